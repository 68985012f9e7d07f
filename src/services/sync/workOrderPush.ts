import { v4 as createUuid } from 'uuid';
import type { WorkOrderBackend } from '../../backend/workOrderBackend';
import type { Session } from '../auth/session';
import { hasSendableEdit } from '../workOrders/workOrderRecord';
import type { WorkOrderRepository } from '../workOrders/workOrderRepository';
import { getRefusalReason } from './refusal';
import {
  prepareMutation,
  receiveRefusal,
  receiveServerCopy,
} from './syncTransitions';

const PUSH_BATCH_SIZE = 5;

export interface PushContext {
  backend: WorkOrderBackend;
  repository: WorkOrderRepository;
  session: Pick<Session, 'verifyMembership'>;
  /** Aborted at sign-out, after which nothing may be written or sent. */
  signal: AbortSignal;
}

async function pushEdit(
  { backend, repository, session, signal }: PushContext,
  id: string,
): Promise<void> {
  // The mutation is stored before it is sent, so that a resend after a kill has the same id.
  repository.updateRecord(id, record => prepareMutation(record, createUuid()));
  const sent = repository.getEntry(id)?.record;
  if (!sent?.sentMutation || !hasSendableEdit(sent)) {
    return;
  }
  const { mutationId } = sent.sentMutation;
  const reply = await backend
    .sendMutation(sent.base, sent.sentMutation)
    .catch(error => getRefusalReason(error, session));
  if (!signal.aborted) {
    repository.updateRecord(id, record =>
      typeof reply === 'string'
        ? receiveRefusal(record, mutationId, reply)
        : receiveServerCopy(record, reply),
    );
  }
}

/** Sends one order's unresolved mutation, and then the edits made since. */
async function pushOrder(context: PushContext, id: string): Promise<void> {
  await pushEdit(context, id);
  if (!context.signal.aborted) {
    await pushEdit(context, id);
  }
}

/** Sends every sendable edit. One failing order holds back no other; rejects if any failed. */
export async function pushEdits(context: PushContext): Promise<void> {
  const ids = context.repository
    .getUnsentEntries()
    .filter(entry => hasSendableEdit(entry.record))
    .map(entry => entry.order.id);
  const errors: unknown[] = [];
  // As many failures as a batch holds mean an outage, in which every further order would only time out.
  while (
    ids.length > 0 &&
    errors.length < PUSH_BATCH_SIZE &&
    !context.signal.aborted
  ) {
    await Promise.all(
      ids
        .splice(0, PUSH_BATCH_SIZE)
        .map(id => pushOrder(context, id).catch(error => errors.push(error))),
    );
  }
  if (errors.length > 0) {
    throw errors[0];
  }
}
