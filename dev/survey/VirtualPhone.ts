import {
  getChunkCount,
  offsetPosition,
  type CaptureMetadata,
  type LatLng,
} from '@kerbline/contract';
import type { MediaStore } from '../../src/backend/mediaStore';
import type { Device } from '../../src/platform/device/device';
import type { LocationFix } from '../../src/platform/location/location';
import type { NetworkState } from '../../src/platform/network/network';
import {
  openCaptureLog,
  type CaptureLog,
} from '../../src/services/inspections/captureLog';
import { listInspections } from '../../src/services/inspections/inspections';
import type { LocalInspection } from '../../src/services/inspections/localInspection';
import type { RecordingSnapshot } from '../../src/services/recording/recordingState';
import type { SurveyContext } from '../../src/services/surveyContext';
import {
  createSurveyServices,
  type SurveyServices,
} from '../../src/services/surveyServices';
import { createStorageProblemStore } from '../../src/store/storageProblemStore';
import {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
import { VirtualClock } from '../fakes/VirtualClock';
import { attachCamera } from './attachCamera';
import { createSurveyContext } from './createSurveyContext';
import { MemoryServer } from './MemoryServer';
import {
  storeInspection,
  type StoredInspectionOptions,
} from './storeInspection';

const ROAD_HEADING_DEG = 60;

export interface VirtualPhoneOptions {
  startMs?: number;
  device?: Partial<Device>;
  /** Defaults to the app's signed-URL uploader against `server`. */
  createMediaStore?(phone: VirtualPhone): MediaStore;
}

/**
 * The real recorder and upload queue on a virtual clock, without screens or emulators, so that a
 * day's drive takes seconds. The phone starts on mobile data, where nothing is uploaded.
 */
export class VirtualPhone {
  readonly clock: VirtualClock;
  readonly server: MemoryServer;
  readonly storageProblems = createStorageProblemStore();
  position: LatLng = { lat: 47.16, lng: 9.5 };
  /** These three are replaced by `restartApp`. */
  platform: FakePlatform;
  context: SurveyContext;
  services: SurveyServices;

  private readonly options: VirtualPhoneOptions;

  constructor(options: VirtualPhoneOptions = {}) {
    this.options = options;
    this.clock = new VirtualClock(options.startMs);
    this.server = new MemoryServer(this.clock);
    this.platform = createFakePlatform({ ...options, clock: this.clock });
    this.setConnection('cellular');
    this.context = this.createContext();
    this.services = this.launchServices();
    void this.signIn();
  }

  get recording(): RecordingSnapshot | null {
    return this.services.recorder.store.getState().recording;
  }

  /** Newest first. */
  get inspections(): LocalInspection[] {
    return listInspections(this.services.inspections.store.getState());
  }

  /** Of the newest inspection. */
  get captureLog(): CaptureLog {
    return openCaptureLog(this.context, this.inspections[0].id);
  }

  /** Of the newest inspection. */
  readCaptures(): CaptureMetadata[] {
    const { captureLog } = this;
    const length = getChunkCount(captureLog.countCaptures());
    return Array.from({ length }, (_, index) => index).flatMap(
      captureLog.readChunk,
    );
  }

  setConnection(connection: NetworkState['connection']): void {
    this.platform.network.setState({ connection });
  }

  signIn(): Promise<void> {
    this.server.isSignInExpired = false;
    return this.context.session.signIn(this.context.profile.email, '');
  }

  /** Kills the app and launches it again on the same disk. */
  restartApp(): void {
    this.platform = this.platform.restartProcess();
    this.services.dispose();
    this.context = this.createContext();
    this.services = this.launchServices();
  }

  /** Drives along a straight road with one fix a second. `fix` overrides what the receiver reports. */
  async drive(
    durationS: number,
    speedMps: number,
    fix: Partial<LocationFix> = {},
  ): Promise<void> {
    for (let second = 0; second <= durationS; second++) {
      await this.clock.advanceBy(second > 0 ? 1000 : 0);
      const distanceM = second > 0 ? speedMps : 0;
      this.position = offsetPosition(
        this.position,
        ROAD_HEADING_DEG,
        distanceM,
      );
      this.platform.location.emitFix({
        ...this.position,
        headingDeg: ROAD_HEADING_DEG,
        speedMps,
        ...fix,
      });
    }
  }

  /** Records and queues an inspection of exactly `imageCount` images. */
  async recordInspection(imageCount: number): Promise<void> {
    await this.services.recorder.start('');
    await this.drive(imageCount, 4);
    await this.clock.advanceBy(500);
    await this.stopRecording();
  }

  /** Runs until the exposure in flight is saved and the inspection is closed. */
  stopRecording(): Promise<void> {
    void this.services.recorder.stop();
    return this.clock.advanceUntil(() => this.recording === null);
  }

  storeInspection(options: StoredInspectionOptions): LocalInspection {
    return storeInspection(this.context, this.services.inspections, {
      disk: this.platform.disk,
      ...options,
    });
  }

  /** Connects to Wi-Fi and runs until the newest inspection has `status`. */
  uploadUntil(status: LocalInspection['status']): Promise<void> {
    this.setConnection('wifi');
    return this.clock.advanceUntil(() => this.inspections[0].status === status);
  }

  private createContext(): SurveyContext {
    const context = createSurveyContext(this.platform, this.server);
    return {
      ...context,
      mediaStore: this.options.createMediaStore?.(this) ?? context.mediaStore,
      reportStorageProblem: this.storageProblems.getState().reportProblem,
    };
  }

  private launchServices(): SurveyServices {
    const services = createSurveyServices(this.context);
    attachCamera(services.recorder, this.platform);
    return services;
  }
}
