import { createStore } from 'zustand/vanilla';
import type { Camera } from '../../src/platform/camera/camera';
import type { Clock } from '../../src/platform/clock/clock';
import type { FakeDisk } from './FakeDisk';
import { createPendingPromise } from './FakeProcess';
import { buildSampleJpeg } from './sampleJpeg';
import { waitForDelay } from './VirtualClock';

/** Gives the JPEG for one exposure. It is called when the photo is requested. */
export type FrameSource = (
  frameIndex: number,
) => Uint8Array | Promise<Uint8Array>;

export interface CameraSessionState {
  isInterrupted: boolean;
  error: Error | null;
}

export class FakeCamera implements Camera {
  latencyMs = 0;
  snapshotLatencyMs = 0;
  /** `hang` never answers and `fail` rejects, until this is set back to null. */
  fault: 'hang' | 'fail' | null = null;
  frameSource: FrameSource = buildSampleJpeg;

  photoCount = 0;
  snapshotCount = 0;
  focusLockCount = 0;
  /** The most exposures that were in flight at once, not counting those that hang. */
  maxConcurrentCount = 0;
  /** The number of sessions that camera views have started, and the number now running. */
  sessionCount = 0;
  activeSessionCount = 0;
  /** Camera views stop their session while it is interrupted, and report `error`. */
  readonly session = createStore<CameraSessionState>(() => ({
    isInterrupted: false,
    error: null,
  }));

  private readonly clock: Clock;
  private readonly disk: FakeDisk;
  private frameCount = 0;
  private concurrentCount = 0;

  constructor(clock: Clock, disk: FakeDisk, supportsSnapshots = true) {
    this.clock = clock;
    this.disk = disk;
    if (!supportsSnapshots) {
      this.takeSnapshot = null;
    }
  }

  takePhoto = (): Promise<string> => {
    this.photoCount += 1;
    return this.exposeFrame(this.latencyMs);
  };

  takeSnapshot: Camera['takeSnapshot'] = () => {
    this.snapshotCount += 1;
    return this.exposeFrame(this.snapshotLatencyMs);
  };

  lockFocus = async (): Promise<void> => {
    this.focusLockCount += 1;
  };

  private async exposeFrame(latencyMs: number): Promise<string> {
    if (this.fault === 'hang') {
      return createPendingPromise();
    }
    if (this.fault === 'fail') {
      throw new Error('simulated capture failure');
    }
    this.concurrentCount += 1;
    this.maxConcurrentCount = Math.max(
      this.maxConcurrentCount,
      this.concurrentCount,
    );
    try {
      const [bytes] = await Promise.all([
        this.frameSource(this.frameCount++),
        waitForDelay(this.clock, latencyMs),
      ]);
      return this.disk.addTemporaryFile(bytes, 'jpg');
    } finally {
      this.concurrentCount -= 1;
    }
  }
}
