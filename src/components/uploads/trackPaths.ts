import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type Bounds,
  type LatLng,
} from '@kerbline/contract';
import type { MapLine } from '../../platform/map/map';

/** Keeps a track of a few metres from filling the whole sketch. */
const MIN_SPAN_DEG = 100 / METRES_PER_DEGREE;

export type SketchLine = Omit<MapLine, 'id'>;

export interface TrackPath {
  color: string;
  width: number;
  /** SVG path data. */
  data: string;
}

export interface SketchFrame {
  bounds: Bounds;
  /** The side of the square, in points. */
  size: number;
  padding: number;
}

interface Point {
  x: number;
  y: number;
}

function createProjection({
  bounds: { south, west, north, east },
  size,
  padding,
}: SketchFrame): (position: LatLng) => Point {
  const lngScale = Math.cos(north * RADIANS_PER_DEGREE);
  const scale =
    (size - 2 * padding) /
    Math.max(north - south, (east - west) * lngScale, MIN_SPAN_DEG);
  return ({ lat, lng }) => ({
    x: size / 2 + (lng - (west + east) / 2) * lngScale * scale,
    y: size / 2 - (lat - (south + north) / 2) * scale,
  });
}

function isSegmentVisible(start: Point, end: Point, size: number): boolean {
  return (
    Math.max(start.x, end.x) >= 0 &&
    Math.min(start.x, end.x) <= size &&
    Math.max(start.y, end.y) >= 0 &&
    Math.min(start.y, end.y) <= size
  );
}

function formatPoint({ x, y }: Point): string {
  return `${x.toFixed(1)} ${y.toFixed(1)}`;
}

/** Leaves out segments that are outside the square, and merges those shorter than a point. */
function buildPathData(points: Point[], size: number): string {
  let data = '';
  let [start] = points;
  let isDrawing = false;
  for (const end of points) {
    const isLast = end === points[points.length - 1];
    if (isLast || Math.hypot(end.x - start.x, end.y - start.y) >= 1) {
      const isVisible = isSegmentVisible(start, end, size);
      if (isVisible) {
        data += `${isDrawing ? '' : `M${formatPoint(start)}`}L${formatPoint(end)}`;
      }
      isDrawing = isVisible;
      start = end;
    }
  }
  return data;
}

/** One path for each pair of colour and width, in the order of first use. */
export function buildTrackPaths(
  lines: readonly SketchLine[],
  frame: SketchFrame,
): TrackPath[] {
  const projectPosition = createProjection(frame);
  const pathByStyle = new Map<string, TrackPath>();
  for (const { color, width, positions } of lines) {
    const style = `${color} ${width}`;
    const path = pathByStyle.get(style) ?? { color, width, data: '' };
    path.data += buildPathData(positions.map(projectPosition), frame.size);
    pathByStyle.set(style, path);
  }
  return [...pathByStyle.values()];
}
