import {
  applyMutation,
  type WorkOrder,
  type WorkOrderActor,
  type WorkOrderChanges,
  type WorkOrderMutation,
} from '@kerbline/contract';
import { BackendError } from '../../src/backend/backendError';
import type {
  PullCursor,
  WorkOrderPage,
} from '../../src/backend/workOrderBackend';
import type { ObjectDirectory } from '../fakes/FakeMediaStore';
import { VirtualClock } from '../fakes/VirtualClock';
import { ADMIN } from './fixtures';

function compareCursors(first: PullCursor, second: PullCursor): number {
  return (
    first.seconds - second.seconds ||
    first.nanoseconds - second.nanoseconds ||
    Number(first.workOrderId > second.workOrderId) -
      Number(first.workOrderId < second.workOrderId)
  );
}

/** One organisation's orders and attachments in memory, behind the contract's version check and validation. */
export class MemoryWorkOrderServer {
  readonly clock = new VirtualClock();
  /** Every version of every order, oldest first. */
  readonly history: WorkOrder[] = [];
  readonly creationTimeMsById = new Map<string, number>();
  readonly attachmentKeys = new Set<string>();
  readonly listeners = new Set<() => void>();
  readonly attachments: ObjectDirectory = {
    findEntry: key => this.attachmentKeys.has(key),
    writeObject: async key => this.attachmentKeys.add(key),
    deleteObject: async key => {
      this.attachmentKeys.delete(key);
    },
  };

  private readonly documentById = new Map<
    string,
    { order: WorkOrder; cursor: PullCursor }
  >();

  /** The initial orders were written one minute apart. */
  constructor(orders: WorkOrder[] = []) {
    orders.forEach((order, index) =>
      this.writeOrder(
        order,
        this.clock.now() - (orders.length - index) * 60_000,
      ),
    );
  }

  get orders(): WorkOrder[] {
    return [...this.documentById.values()].map(document => document.order);
  }

  /** Advances the clock beyond the longest retry delay. */
  runUntilIdle(): Promise<void> {
    return this.clock.advanceBy(10 * 60_000);
  }

  getOrder(id: string): WorkOrder {
    const document = this.documentById.get(id);
    if (!document) {
      throw new BackendError(
        'refused',
        `work order ${id} does not exist`,
        'not_found',
      );
    }
    return document.order;
  }

  writeOrder(order: WorkOrder, serverUpdatedAtMs = this.clock.now()): void {
    // The virtual clock stands still between timers, so the write count orders writes within a millisecond.
    const nanoseconds = (serverUpdatedAtMs % 1000) * 1e6 + this.history.length;
    const cursor = {
      seconds: Math.floor(serverUpdatedAtMs / 1000),
      nanoseconds,
      workOrderId: order.id,
    };
    if (order.version === 1) {
      this.creationTimeMsById.set(order.id, serverUpdatedAtMs);
    }
    this.documentById.set(order.id, { order, cursor });
    this.history.push(order);
    this.listeners.forEach(listener => listener());
  }

  /** Deletes the document without a tombstone, which the contract forbids. */
  removeDocument(id: string): void {
    this.documentById.delete(id);
  }

  editAsAdmin(workOrderId: string, changes: WorkOrderChanges): void {
    const order = this.getOrder(workOrderId);
    const mutationId = `admin-${this.history.length}`;
    this.commitMutation(
      order,
      {
        mutationId,
        workOrderId,
        baseVersion: order.version,
        changes,
        editedAt: this.clock.now(),
      },
      ADMIN,
    );
  }

  commitMutation(
    base: WorkOrder,
    mutation: WorkOrderMutation,
    actor: WorkOrderActor,
  ): WorkOrder {
    const isCreation = base.version === 0 && !this.documentById.has(base.id);
    const result = applyMutation(
      isCreation ? base : this.getOrder(base.id),
      mutation,
      actor,
    );
    if (result.outcome === 'refused') {
      throw new BackendError(
        result.reason === 'forbidden' ? 'denied' : 'refused',
        result.message,
        result.reason,
      );
    }
    if (result.outcome === 'applied') {
      this.writeOrder(result.workOrder);
    }
    return result.workOrder;
  }

  readPage(after: PullCursor | null, pageSize: number): WorkOrderPage {
    const documents = [...this.documentById.values()]
      .filter(({ cursor }) => !after || compareCursors(cursor, after) > 0)
      .sort((first, second) => compareCursors(first.cursor, second.cursor))
      .slice(0, pageSize);
    return {
      workOrders: documents.map(document => document.order),
      cursor: documents.at(-1)?.cursor ?? null,
      hasMore: documents.length === pageSize,
    };
  }
}
