import {
  applyMutation,
  canWriteDirectly,
  userSchema,
  workOrderEventSchema,
  workOrderSchema,
  type WorkOrder,
  type WorkOrderActor,
  type WorkOrderEvent,
  type WorkOrderMutation,
} from '@kerbline/contract';
import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  startAfter,
  Timestamp,
  where,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { z } from 'zod';
import type { Unsubscribe } from '../types/store';
import { BackendError, toBackendError } from './backendError';
import { callFunction } from './callFunction';
import type { FirebaseClient } from './firebaseClient';

const MAX_EVENT_COUNT = 100;

/** A position in the organisation's orders, sorted by `serverUpdatedAt` and then by id. */
export const pullCursorSchema = z.object({
  seconds: z.number(),
  nanoseconds: z.number(),
  workOrderId: z.string(),
});
export type PullCursor = z.infer<typeof pullCursorSchema>;

export interface WorkOrderPage {
  workOrders: WorkOrder[];
  /** The position of the page's last document; null for an empty page. */
  cursor: PullCursor | null;
  hasMore: boolean;
}

/** One organisation's work orders on the server. Calls reject with a BackendError. */
export interface WorkOrderBackend {
  fetchChanges(
    after: PullCursor | null,
    pageSize: number,
  ): Promise<WorkOrderPage>;
  /** Signals that some order changed, at the cost of one document read. It ends after `onError`. */
  watchChanges(onChange: () => void, onError: () => void): Unsubscribe;
  /** Resolves to the server's current order, whether or not `mutation` was applied to `base`. */
  sendMutation(
    base: WorkOrder,
    mutation: WorkOrderMutation,
  ): Promise<WorkOrder>;
  /** The latest events, newest first. */
  fetchEvents(workOrderId: string): Promise<WorkOrderEvent[]>;
  fetchMemberName(userId: string): Promise<string | null>;
}

function throwBackendError(error: unknown): never {
  throw toBackendError(error);
}

/** Skips a malformed document, so that one bad write by the web system cannot block every later change. */
function parseDocuments<Value>(
  documents: QueryDocumentSnapshot[],
  schema: z.ZodType<Value>,
): Value[] {
  return documents.flatMap(document => {
    const result = schema.safeParse(document.data());
    if (!result.success) {
      console.warn(
        `Skipped ${document.ref.path}: ${z.prettifyError(result.error)}`,
      );
    }
    return result.success ? [result.data] : [];
  });
}

function getCursor(document: QueryDocumentSnapshot): PullCursor {
  const { seconds, nanoseconds }: Timestamp = document.get('serverUpdatedAt');
  return { seconds, nanoseconds, workOrderId: document.id };
}

export function createWorkOrderBackend(
  firebase: FirebaseClient,
  actor: WorkOrderActor,
): WorkOrderBackend {
  const { firestore } = firebase;
  const workOrders = collection(firestore, 'workOrders');
  const inOrganisation = where('orgId', '==', actor.orgId);
  // A range filter matches only values of its own type, so every result has a valid cursor.
  const timestampedOrders = query(
    workOrders,
    inOrganisation,
    where('serverUpdatedAt', '>', new Timestamp(0, 0)),
  );

  function commitMutation(
    base: WorkOrder,
    mutation: WorkOrderMutation,
  ): Promise<WorkOrder> {
    const reference = doc(workOrders, base.id);
    return runTransaction(
      firestore,
      async transaction => {
        const snapshot = await transaction.get(reference);
        if (!snapshot.exists() && base.version > 0) {
          throw new BackendError(
            'refused',
            `${reference.path} does not exist`,
            'not_found',
          );
        }
        const current = snapshot.exists()
          ? workOrderSchema.safeParse(snapshot.data()).data
          : base;
        if (!current) {
          throw new BackendError(
            'refused',
            `${reference.path} is malformed`,
            'invalid_state',
          );
        }
        const result = applyMutation(current, mutation, actor);
        if (result.outcome === 'refused') {
          throw new BackendError('refused', result.message, result.reason);
        }
        if (result.outcome === 'applied') {
          // `merge` preserves fields that a later release or the web system added.
          transaction.set(
            reference,
            { ...result.workOrder, serverUpdatedAt: serverTimestamp() },
            { merge: true },
          );
        }
        return result.workOrder;
      },
      { maxAttempts: 2 },
    ).catch(error => {
      // A transaction that lost every race ends as `failed-precondition`, which is no refusal.
      const backendError = toBackendError(error);
      const isContention =
        backendError.kind === 'refused' && backendError.reason === null;
      throw isContention
        ? new BackendError('unavailable', backendError.message)
        : backendError;
    });
  }

  return {
    async fetchChanges(after, pageSize) {
      const start = after
        ? [
            startAfter(
              new Timestamp(after.seconds, after.nanoseconds),
              after.workOrderId,
            ),
          ]
        : [];
      const { docs } = await getDocsFromServer(
        query(
          timestampedOrders,
          orderBy('serverUpdatedAt'),
          orderBy(documentId()),
          ...start,
          limit(pageSize),
        ),
      ).catch(throwBackendError);
      return {
        workOrders: parseDocuments(docs, workOrderSchema),
        cursor: docs.length > 0 ? getCursor(docs[docs.length - 1]) : null,
        hasMore: docs.length === pageSize,
      };
    },
    watchChanges: (onChange, onError) =>
      onSnapshot(
        query(timestampedOrders, orderBy('serverUpdatedAt', 'desc'), limit(1)),
        onChange,
        onError,
      ),
    async sendMutation(base, mutation) {
      if (!canWriteDirectly(base, mutation.changes, actor)) {
        return (await callFunction(firebase, 'updateWorkOrder', mutation))
          .workOrder;
      }
      // The rules deny a commit that raced with another write, because its version is then stale.
      // A second transaction reads that write and reports the conflict.
      return commitMutation(base, mutation).catch((error: BackendError) =>
        error.kind === 'denied'
          ? commitMutation(base, mutation)
          : throwBackendError(error),
      );
    },
    async fetchEvents(workOrderId) {
      const { docs } = await getDocsFromServer(
        query(
          collection(workOrders, workOrderId, 'events'),
          inOrganisation,
          orderBy('version', 'desc'),
          limit(MAX_EVENT_COUNT),
        ),
      ).catch(throwBackendError);
      return parseDocuments(docs, workOrderEventSchema);
    },
    async fetchMemberName(userId) {
      const snapshot = await getDocFromServer(
        doc(firestore, 'users', userId),
      ).catch(throwBackendError);
      return userSchema.safeParse(snapshot.data()).data?.displayName ?? null;
    },
  };
}
