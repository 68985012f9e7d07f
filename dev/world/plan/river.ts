import type { Point } from './plane';

const RIVER_REACH_M = 4000;
const RIVER_STEP_M = 20;

function computeRiverY(x: number): number {
  return -430 + 0.22 * x + 85 * Math.sin(x / 230 + 1) + 22 * Math.sin(x / 97);
}

export function computeRiverDistanceM({ x, y }: Point): number {
  const slope = computeRiverY(x + 0.5) - computeRiverY(x - 0.5);
  return Math.abs(y - computeRiverY(x)) / Math.hypot(1, slope);
}

export function planRiver(): Point[] {
  const points: Point[] = [];
  for (let x = -RIVER_REACH_M; x <= RIVER_REACH_M; x += RIVER_STEP_M) {
    points.push({ x, y: computeRiverY(x) });
  }
  return points;
}
