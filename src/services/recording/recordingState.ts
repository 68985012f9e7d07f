import type { LatLng } from '@kerbline/contract';
import type { Tone } from '../../platform/feedback/feedback';
import type { Pose } from './motion';

/** `interrupted` is the pause during a call or in the background, which ends by itself. */
export type RecordingStatus =
  | 'starting'
  | 'recording'
  | 'paused'
  | 'interrupted'
  | 'waitingForGps'
  | 'tooFast'
  | 'cameraStopped'
  | 'stopping';

/** The camera supervisor sounds the alarm of `cameraStopped`, at each restart. */
export const TONE_BY_STATUS: Partial<Record<RecordingStatus, Tone>> = {
  recording: 'start',
  paused: 'stop',
  interrupted: 'stop',
  waitingForGps: 'warning',
  tooFast: 'warning',
};

export type StopReason =
  'user' | 'storageFull' | 'batteryEmpty' | 'writeFailed' | 'imageLimit';

export interface RecordingSnapshot {
  inspectionId: string;
  status: RecordingStatus;
  distanceM: number;
  imageCount: number;
  skippedCount: number;
  /** Excludes pauses. */
  elapsedMs: number;
  /** Of the last fix; both are null without a usable one. */
  position: Pose | null;
  speedMps: number | null;
  /** The highest speed at which the camera keeps up. */
  maxSpeedMps: number;
  /** The track so far, one line per unbroken part. The arrays grow in place. */
  trackLines: readonly (readonly LatLng[])[];
  isCameraActive: boolean;
  /** The camera view's React key. */
  cameraRestartCount: number;
}

export interface RecordingOutcome {
  reason: StopReason;
  /** `unfinished`: the images are safe, but the inspection could not be closed and awaits Finish. */
  result: 'queued' | 'empty' | 'unfinished';
}
