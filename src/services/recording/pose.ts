import { interpolatePosition, offsetPosition } from '@kerbline/contract';
import type { Motion, Pose } from './motion';

/** Prediction ends this long after the last usable fix. */
export const MAX_PREDICTION_MS = 3000;

/** The pose at `timeMs`: interpolated between the fixes around it, or extrapolated from the last. */
export function computePose(history: readonly Motion[], timeMs: number): Pose {
  let startIndex = history.length - 1;
  while (startIndex > 0 && history[startIndex].timeMs > timeMs) {
    startIndex--;
  }
  const start = history[startIndex];
  const end = history.at(startIndex + 1);
  const elapsedMs = Math.max(0, timeMs - start.timeMs);
  const position = end
    ? interpolatePosition(start, end, elapsedMs / (end.timeMs - start.timeMs))
    : offsetPosition(
        start,
        start.headingDeg,
        (start.speedMps * Math.min(elapsedMs, MAX_PREDICTION_MS)) / 1000,
      );
  const { headingDeg, accuracyM } = end ?? start;
  return { ...position, headingDeg, accuracyM };
}
