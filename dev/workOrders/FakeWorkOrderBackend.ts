import type {
  WorkOrder,
  WorkOrderActor,
  WorkOrderEvent,
  WorkOrderMutation,
} from '@kerbline/contract';
import { BackendError } from '../../src/backend/backendError';
import type {
  PullCursor,
  WorkOrderBackend,
  WorkOrderPage,
} from '../../src/backend/workOrderBackend';
import type { Unsubscribe } from '../../src/types/store';
import type { FakePlatform } from '../fakes/createFakePlatform';
import { waitForDelay } from '../fakes/VirtualClock';
import type { MemoryWorkOrderServer } from './MemoryWorkOrderServer';

export const ONE_WAY_LATENCY_MS = 50;

/** One app process's connection to a MemoryWorkOrderServer, with latency and injectable faults. */
export class FakeWorkOrderBackend implements WorkOrderBackend {
  /** The next this many mutations are lost before they reach the server. */
  lostRequestCount = 0;
  /** The replies to the next this many mutations are lost after the commit. */
  lostReplyCount = 0;
  /** While set, every request is rejected with it. */
  requestError: BackendError | null = null;
  /** While set for an order, its mutations are rejected with it. */
  readonly mutationErrorById = new Map<string, BackendError>();
  documentReadCount = 0;
  mutationCount = 0;

  private readonly server: MemoryWorkOrderServer;
  private readonly platform: FakePlatform;
  private readonly actor: WorkOrderActor;

  constructor(
    server: MemoryWorkOrderServer,
    platform: FakePlatform,
    actor: WorkOrderActor,
  ) {
    this.server = server;
    this.platform = platform;
    this.actor = actor;
  }

  async fetchChanges(
    after: PullCursor | null,
    pageSize: number,
  ): Promise<WorkOrderPage> {
    await this.transmitMessage();
    const page = this.server.readPage(after, pageSize);
    this.documentReadCount += page.workOrders.length;
    await this.transmitMessage();
    return page;
  }

  watchChanges(onChange: () => void): Unsubscribe {
    const deliverSnapshot = (): void => {
      this.documentReadCount += 1;
      this.platform.clock.setTimeout(onChange, ONE_WAY_LATENCY_MS);
    };
    this.server.listeners.add(deliverSnapshot);
    deliverSnapshot();
    return () => this.server.listeners.delete(deliverSnapshot);
  }

  async sendMutation(
    base: WorkOrder,
    mutation: WorkOrderMutation,
  ): Promise<WorkOrder> {
    this.mutationCount += 1;
    await this.transmitMessage();
    const error = this.mutationErrorById.get(base.id);
    if (error) {
      throw error;
    }
    if (this.lostRequestCount > 0) {
      this.lostRequestCount -= 1;
      throw new BackendError(
        'unavailable',
        `simulated loss of mutation ${mutation.mutationId}`,
      );
    }
    const order = this.server.commitMutation(base, mutation, this.actor);
    await this.transmitMessage();
    if (this.lostReplyCount > 0) {
      this.lostReplyCount -= 1;
      throw new BackendError(
        'unavailable',
        `simulated loss of the reply to ${mutation.mutationId}`,
      );
    }
    return order;
  }

  async fetchEvents(): Promise<WorkOrderEvent[]> {
    return [];
  }

  async fetchMemberName(): Promise<null> {
    return null;
  }

  private async transmitMessage(): Promise<void> {
    await waitForDelay(this.platform.clock, ONE_WAY_LATENCY_MS);
    if (this.platform.network.getState().connection === 'none') {
      throw new BackendError('unavailable', 'connection is none');
    }
    if (this.requestError) {
      throw this.requestError;
    }
  }
}
