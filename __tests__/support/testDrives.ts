import { offsetPosition } from '@kerbline/contract';
import { gradeInspection } from '../../functions/src/analysis/grading/gradeInspection';

export const ORIGIN = { lat: 47.16, lng: 9.51 };
const ASPECT_RATIO = 16 / 9;

/** The detection of a rectangle on the road, as the assumed camera sees it. */
export function buildDetection({
  className = 'pothole',
  distanceM = 5,
  lengthM = 0.6,
  widthM = 0.6,
  lateralOffsetM = 0,
  confidence = 0.6,
  isPossible = false,
} = {}) {
  const top = 0.45 + 1.82 / (distanceM + lengthM);
  const bottom = 0.45 + 1.82 / distanceM;
  const widthPerMetre = ((top + bottom) / 2 - 0.45) / 1.4 / ASPECT_RATIO;
  const box = {
    x: 0.5 + (lateralOffsetM - widthM / 2) * widthPerMetre,
    y: top,
    width: widthM * widthPerMetre,
    height: bottom - top,
  };
  return { className, confidence, isPossible, box };
}

/** Grades a drive to the north with a capture every 4 m. `describeCapture` overrides fields by seq. */
export function gradeDrive(captureCount, describeCapture = _seq => ({})) {
  const captures = Array.from({ length: captureCount }, (_, seq) => {
    const {
      quality = 'usable',
      detections = [],
      odometerM = 4 * seq,
      ...overrides
    } = describeCapture(seq) ?? {};
    return {
      seq,
      ...offsetPosition(ORIGIN, 0, odometerM),
      headingDeg: 0,
      odometerM,
      trackIndex: 0,
      findings: { quality, aspectRatio: ASPECT_RATIO, detections },
      ...overrides,
    };
  });
  const result = gradeInspection({ orgId: 'org', inspectionId: 'a', captures });
  const segments = result.segmentChunks.flatMap(chunk => chunk.segments);
  return { ...result, segments, grades: segments.map(({ grade }) => grade) };
}

/** Grades one segment whose first images have these detections. */
export function gradeImages(...images) {
  return gradeDrive(6, seq => ({
    detections: (images[seq] ?? []).map(buildDetection),
  }));
}
