/** Metres east and north of the town centre. */
export interface Point {
  x: number;
  y: number;
}

export type Edge = [start: Point, end: Point];

export function computeLength([start, end]: Edge): number {
  return Math.hypot(end.x - start.x, end.y - start.y);
}

export function computeAngle([start, end]: Edge): number {
  return Math.atan2(end.y - start.y, end.x - start.x);
}

export function interpolatePoint([start, end]: Edge, fraction: number): Point {
  return {
    x: start.x + (end.x - start.x) * fraction,
    y: start.y + (end.y - start.y) * fraction,
  };
}

export function offsetPoint(
  { x, y }: Point,
  angle: number,
  distanceM: number,
): Point {
  return {
    x: x + Math.cos(angle) * distanceM,
    y: y + Math.sin(angle) * distanceM,
  };
}

/** Evenly spaced points at most `maxStepM` apart, including both ends. */
export function sampleEdge(edge: Edge, maxStepM: number): Point[] {
  const stepCount = Math.max(1, Math.ceil(computeLength(edge) / maxStepM));
  return Array.from({ length: stepCount + 1 }, (_, index) =>
    interpolatePoint(edge, index / stepCount),
  );
}

export function listEdges(polygon: Point[]): Edge[] {
  return polygon.map((point, index) => [
    point,
    polygon[(index + 1) % polygon.length],
  ]);
}

/** Distance of the mean of `points` from the town centre. */
export function computeRadiusM(points: Point[]): number {
  const sumX = points.reduce((sum, { x }) => sum + x, 0);
  const sumY = points.reduce((sum, { y }) => sum + y, 0);
  return Math.hypot(sumX, sumY) / points.length;
}
