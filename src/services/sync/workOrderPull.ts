import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import {
  pullCursorSchema,
  type PullCursor,
  type WorkOrderBackend,
} from '../../backend/workOrderBackend';
import type { WorkOrderRepository } from '../workOrders/workOrderRepository';
import { receiveServerCopy } from './syncTransitions';

export const PULL_PAGE_SIZE = 250;

/**
 * Firestore assigns a server timestamp shortly before the commit, so a write can appear behind
 * a cursor that has just passed. This bounds that delay.
 */
const MAX_COMMIT_DELAY_S = 5;

export const pullStateSchema = z.object({
  cursor: pullCursorSchema.nullable(),
  /** The start of the range in which a late commit may have been missed. */
  recheckCursor: pullCursorSchema.nullable(),
  /** By the phone's clock, for display only. Null until the first sync completes. */
  lastSyncedAt: z.number().nullable(),
});
export type PullState = z.infer<typeof pullStateSchema>;

export const INITIAL_PULL_STATE: PullState = {
  cursor: null,
  recheckCursor: null,
  lastSyncedAt: null,
};

export interface PullContext {
  backend: WorkOrderBackend;
  repository: WorkOrderRepository;
  pullState: StoreApi<PullState>;
  /** Aborted at sign-out, after which nothing may be written. */
  signal: AbortSignal;
}

/** Stores every order that changed since the cursor. Only a tombstone deletes an order, so it can stop at any point. */
export async function pullChanges({
  backend,
  repository,
  pullState,
  signal,
}: PullContext): Promise<void> {
  const earlierRecheckCursor = pullState.getState().recheckCursor;
  for (let hasMore = true; hasMore;) {
    const page = await backend.fetchChanges(
      pullState.getState().cursor,
      PULL_PAGE_SIZE,
    );
    if (signal.aborted || !page.cursor) {
      return;
    }
    repository.saveRecords(
      page.workOrders.map(order =>
        receiveServerCopy(repository.getEntry(order.id)?.record, order),
      ),
    );
    pullState.setState({
      cursor: page.cursor,
      recheckCursor: earlierRecheckCursor ?? rewindCursor(page.cursor),
    });
    hasMore = page.hasMore;
  }
}

/** Pulls again from `recheckCursor`. Call it at least `MAX_COMMIT_DELAY_S` after the pull that set it. */
export async function recheckLateCommits(context: PullContext): Promise<void> {
  const { pullState, signal } = context;
  const { cursor: previousCursor, recheckCursor } = pullState.getState();
  pullState.setState({ cursor: recheckCursor ?? previousCursor });
  await pullChanges(context);
  const { cursor } = pullState.getState();
  if (cursor && !signal.aborted) {
    const hasAdvanced =
      cursor.seconds !== previousCursor?.seconds ||
      cursor.nanoseconds !== previousCursor.nanoseconds;
    pullState.setState({
      recheckCursor: hasAdvanced ? rewindCursor(cursor) : null,
    });
  }
}

function rewindCursor(cursor: PullCursor): PullCursor {
  return { ...cursor, seconds: cursor.seconds - MAX_COMMIT_DELAY_S };
}
