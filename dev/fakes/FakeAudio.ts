import type {
  AudioPlayer,
  AudioRecorder,
  RecordedAudio,
} from '../../src/platform/audio/audio';
import {
  computeWavDurationMs,
  encodeWav,
  PCM_BYTES_PER_MS,
} from '../../src/platform/audio/wav';
import type { Clock } from '../../src/platform/clock/clock';
import { waitForTimeout } from '../../src/platform/clock/timers';
import type { FakeDisk } from './FakeDisk';

export class FakeAudioRecorder implements AudioRecorder {
  /** The WAV file that `stop` saves. Null gives silence of the elapsed duration. */
  wavBytes: Uint8Array | null = null;
  /** When set, `start` rejects with it. */
  startError: Error | null = null;

  private readonly clock: Clock;
  private readonly disk: FakeDisk;
  private startedAtMs: number | null = null;

  constructor(clock: Clock, disk: FakeDisk) {
    this.clock = clock;
    this.disk = disk;
  }

  get isRecording(): boolean {
    return this.startedAtMs !== null;
  }

  async start(): Promise<void> {
    if (this.startError) {
      throw this.startError;
    }
    this.startedAtMs = this.clock.now();
  }

  async stop(): Promise<RecordedAudio> {
    if (this.startedAtMs === null) {
      throw new Error('AudioRecorder.stop was called without a recording');
    }
    const elapsedMs = Math.round(this.clock.now() - this.startedAtMs);
    this.startedAtMs = null;
    const bytes =
      this.wavBytes ?? encodeWav(new Uint8Array(elapsedMs * PCM_BYTES_PER_MS));
    return {
      temporaryPath: this.disk.addTemporaryFile(bytes, 'wav'),
      durationMs: computeWavDurationMs(bytes.length),
    };
  }
}

export class FakeAudioPlayer implements AudioPlayer {
  durationMs = 3000;
  readonly playedUris: string[] = [];

  private readonly clock: Clock;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  async play(uri: string, signal: AbortSignal): Promise<void> {
    if (signal.aborted) {
      return;
    }
    this.playedUris.push(uri);
    await waitForTimeout(this.clock, this.durationMs, signal);
  }
}
