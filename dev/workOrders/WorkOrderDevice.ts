import type { Profile, VoiceNote, WorkOrder } from '@kerbline/contract';
import { createStore } from 'zustand/vanilla';
import type { NetworkState } from '../../src/platform/network/network';
import type {
  MembershipStatus,
  Session,
  SessionState,
} from '../../src/services/auth/session';
import { createUploadGate } from '../../src/services/upload/uploadGate';
import type { WorkOrderEntry } from '../../src/services/workOrders/workOrderRepository';
import {
  createWorkOrderService,
  type WorkOrderService,
} from '../../src/services/workOrders/workOrderService';
import {
  createSettingsStore,
  type SettingsStore,
} from '../../src/store/settingsStore';
import { createStorageProblemStore } from '../../src/store/storageProblemStore';
import {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
import { FakeMediaStore } from '../fakes/FakeMediaStore';
import { FakeWorkOrderBackend } from './FakeWorkOrderBackend';
import { buildWorkOrder, OWNER } from './fixtures';
import { MemoryWorkOrderServer } from './MemoryWorkOrderServer';

/** What one launch of the app consists of. */
interface AppProcess {
  backend: FakeWorkOrderBackend;
  mediaStore: FakeMediaStore;
  session: Session;
  settings: SettingsStore;
  workOrders: WorkOrderService;
}

/** The real work order service on a fake phone and the server's virtual clock. It starts on Wi-Fi. */
export class WorkOrderDevice {
  readonly profile: Profile;
  readonly sessionStore = createStore<SessionState>(() => ({
    profile: null,
    isExpired: false,
  }));
  readonly storageProblems = createStorageProblemStore();
  /** How far the phone's clock is ahead of the server's. */
  clockOffsetMs = 0;
  membershipStatus: MembershipStatus = 'current';
  /** These two are replaced by `restartApp`. */
  platform: FakePlatform;
  app: AppProcess;

  private readonly server: MemoryWorkOrderServer;

  constructor(server: MemoryWorkOrderServer, profile = OWNER) {
    this.server = server;
    this.profile = profile;
    this.platform = createFakePlatform({
      clock: {
        now: () => server.clock.now() + this.clockOffsetMs,
        setTimeout: server.clock.setTimeout,
      },
    });
    this.app = this.launchApp();
  }

  get workOrders(): WorkOrderService {
    return this.app.workOrders;
  }

  getEntry(id: string): WorkOrderEntry {
    const entry = this.workOrders.getEntry(id);
    if (!entry) {
      throw new Error(
        `work order ${id} is not on the device of ${this.profile.userId}`,
      );
    }
    return entry;
  }

  setConnection(connection: NetworkState['connection']): void {
    this.platform.network.setState({ connection });
  }

  /** Resolves to the key of a new photo. */
  importPhoto(): Promise<string> {
    return this.importAttachment('jpg');
  }

  /** Resolves to a new recording that awaits transcription. */
  async importVoiceNote(): Promise<VoiceNote> {
    return {
      key: await this.importAttachment('wav'),
      language: 'en-GB',
      durationMs: 4000,
      transcription: 'pending',
    };
  }

  /** Kills the app and launches it again on the same disk. */
  restartApp(): void {
    this.platform = this.platform.restartProcess();
    this.workOrders.dispose();
    this.app = this.launchApp();
  }

  private importAttachment(extension: 'jpg' | 'wav'): Promise<string> {
    const temporaryPath = this.platform.disk.addTemporaryFile(
      Uint8Array.of(1),
      extension,
    );
    return this.workOrders.importAttachment(temporaryPath, extension);
  }

  private launchApp(): AppProcess {
    const { platform, profile, server } = this;
    const { reportProblem } = this.storageProblems.getState();
    const deviceStorage = platform.storage.openStorage('device');
    const settings = createSettingsStore(
      deviceStorage,
      platform.device,
      reportProblem,
    );
    const session: Session = {
      store: this.sessionStore,
      requestCode: async () => {},
      signIn: async () => {},
      signOut: async () => {},
      dispose() {},
      verifyMembership: async () => {
        this.sessionStore.setState({
          isExpired: this.membershipStatus === 'expired',
        });
        return this.membershipStatus;
      },
    };
    const backend = new FakeWorkOrderBackend(server, platform, profile);
    const mediaStore = new FakeMediaStore(platform, server.attachments);
    const uploadGate = createUploadGate({ platform, session, settings });
    const workOrders = createWorkOrderService(
      {
        deviceStorage,
        mediaStore,
        platform,
        profile,
        reportStorageProblem: reportProblem,
        session,
        settings,
        userDirectory: 'user',
        userStorage: platform.storage,
      },
      backend,
      {
        uploadGate,
        uploadQueue: {
          putAttachment: (key, file, signal) =>
            mediaStore.put(key, file, () => {}, signal),
        },
      },
    );
    return { backend, mediaStore, session, settings, workOrders };
  }
}

/** A server with `orders`, by default one with the id `order`, and a device that has pulled them. */
export async function startSyncedDevice(
  orders: WorkOrder[] = [buildWorkOrder()],
  profile = OWNER,
): Promise<{ server: MemoryWorkOrderServer; device: WorkOrderDevice }> {
  const server = new MemoryWorkOrderServer(orders);
  const device = new WorkOrderDevice(server, profile);
  await server.runUntilIdle();
  return { server, device };
}
