import type {
  CaptureMetadata,
  DamageClassName,
  RelativeBox,
} from '@kerbline/contract';

/** Only an image of quality `usable` contributes to a grade. */
export type ImageQuality =
  'usable' | 'dark' | 'overexposed' | 'blurred' | 'obstructed';

export interface DamageFinding {
  className: DamageClassName;
  confidence: number;
  /** The class's validation precision is too low for it to affect a grade. */
  isPossible: boolean;
  box: RelativeBox;
}

/** What grading needs to know about one image. Plain JSON, so Firestore can store it. */
export interface ImageFindings {
  quality: ImageQuality;
  /** Width divided by height. */
  aspectRatio: number;
  detections: DamageFinding[];
}

export type CapturePosition = Pick<
  CaptureMetadata,
  'seq' | 'lat' | 'lng' | 'headingDeg' | 'odometerM' | 'trackIndex'
>;

export interface AnalyzedCapture extends CapturePosition {
  /** Null when the image was lost or unreadable, and so has no preview. */
  findings: ImageFindings | null;
}
