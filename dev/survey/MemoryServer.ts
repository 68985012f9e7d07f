import {
  buildCaptureId,
  type CallableResponse,
  type CaptureMetadata,
  type Inspection,
} from '@kerbline/contract';
import { createStore } from 'zustand/vanilla';
import {
  BackendError,
  type BackendErrorKind,
} from '../../src/backend/backendError';
import type { InspectionBackend } from '../../src/backend/inspectionBackend';
import type { MediaStore } from '../../src/backend/mediaStore';
import {
  createSignedUploader,
  formatMediaKey,
} from '../../src/backend/signedUploader';
import type { Clock } from '../../src/platform/clock/clock';
import type { FakePlatform } from '../fakes/createFakePlatform';
import { waitForDelay } from '../fakes/VirtualClock';
import { MemoryObjectStore } from './MemoryObjectStore';

export const ROUND_TRIP_MS = 60;

/** The backend's upload protocol on a virtual clock, which the emulators cannot follow. */
export class MemoryServer {
  readonly objects: MemoryObjectStore;
  readonly inspections = createStore<Record<string, Inspection>>(() => ({}));
  readonly captureById = new Map<string, CaptureMetadata>();
  /** Every function and database call rejects with this kind until it is set back to null. */
  fault: BackendErrorKind | null = null;
  isSignInExpired = false;

  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
    this.objects = new MemoryObjectStore(clock);
  }

  updateInspection(id: string, changes: Partial<Inspection>): void {
    this.inspections.setState(state => ({
      [id]: { ...state[id], ...changes },
    }));
  }

  /** The app's own signed-URL uploader, over the transfer of `platform`. */
  connectMediaStore(platform: FakePlatform): MediaStore {
    const { files, transfer } = platform;
    transfer.sendBytes = async (request, bytes) =>
      this.objects.receivePut(request, bytes);
    return {
      ...createSignedUploader({
        files,
        transfer,
        signUpload: (key, { sha256 }) =>
          this.serveCall(platform, () => this.objects.signUpload(key, sha256)),
      }),
      getPreviewUrl: async () => null,
      remove: key => this.objects.deleteObject(formatMediaKey(key)),
    };
  }

  connectInspectionBackend(platform: FakePlatform): InspectionBackend {
    const { inspections } = this;
    return {
      saveInspection: inspection =>
        this.serveCall(platform, () => {
          if (!inspections.getState()[inspection.id]?.uploadedAt) {
            this.updateInspection(inspection.id, inspection);
          }
          return inspections.getState()[inspection.id];
        }),
      saveCaptureChunk: (inspectionId, { captures }) =>
        this.serveCall(platform, () => {
          for (const capture of captures) {
            const id = buildCaptureId({ inspectionId, seq: capture.seq });
            this.captureById.set(id, capture);
          }
        }),
      completeUpload: (id, lostSeqs) =>
        this.serveCall(platform, () => this.completeUpload(id, lostSeqs)),
      retryAnalysis: id =>
        this.serveCall(platform, () =>
          this.updateInspection(id, { status: 'processing' }),
        ),
      listConfirmedInspections: uploadedAfter =>
        this.serveCall(platform, () =>
          Object.values(inspections.getState()).filter(
            ({ uploadedAt = 0 }) => uploadedAt > uploadedAfter,
          ),
        ),
      watchInspection: (id, onChange) =>
        inspections.subscribe(state => onChange(state[id])),
    };
  }

  private completeUpload(
    inspectionId: string,
    lostSeqs: number[],
  ): CallableResponse<'completeUpload'> {
    const { imageCount, status, uploadedAt } =
      this.inspections.getState()[inspectionId];
    const missingSeqs: number[] = [];
    for (let seq = 0; seq < imageCount && !uploadedAt; seq++) {
      const captureId = buildCaptureId({ inspectionId, seq });
      if (lostSeqs.includes(seq)) {
        continue;
      }
      if (!this.captureById.has(captureId)) {
        throw new BackendError('refused', `no chunk lists seq ${seq}`);
      }
      if (!this.objects.findEntry(captureId)) {
        missingSeqs.push(seq);
      }
    }
    if (uploadedAt || missingSeqs.length > 0) {
      return { status, missingSeqs };
    }
    this.updateInspection(inspectionId, {
      status: 'uploaded',
      uploadedAt: Math.round(this.clock.now()),
      uploadedCount: imageCount - lostSeqs.length,
      lostCount: lostSeqs.length,
    });
    return { status: 'uploaded', missingSeqs };
  }

  private async serveCall<Result>(
    { clock, network }: FakePlatform,
    handleCall: () => Result,
  ): Promise<Result> {
    await waitForDelay(clock, ROUND_TRIP_MS);
    if (network.getState().connection === 'none') {
      throw new BackendError('unavailable', 'the phone is offline');
    }
    if (this.isSignInExpired || this.fault) {
      throw new BackendError(this.fault ?? 'denied', 'simulated server fault');
    }
    return handleCall();
  }
}
