import {
  computeBounds,
  computeDistanceM,
  WORK_ORDER_PRIORITIES,
  type Bounds,
  type LatLng,
  type WorkOrderPriority,
} from '@kerbline/contract';
import type { MapViewport } from '../../platform/map/map';
import { projectPosition, TILE_SIZE } from '../../platform/map/viewport';
import { getPriorityRank } from './workOrderQuery';
import type { WorkOrderEntry } from './workOrderRepository';

/** With the user's own marker, the map draws at most 150. */
const MAX_CLUSTER_COUNT = 149;
/** In screen points. It is the grid's cell size and the least distance between two markers. */
export const MARKER_SPACING = 52;
/** The diagonal of a grid cell at zoom 18, the closest that the map fits bounds: nearer orders may never split. */
const SAME_POINT_RADIUS_M = 45;

export interface Cluster {
  position: LatLng;
  /** The highest priority of its unfinished orders, or of all when `isDone`. */
  priority: WorkOrderPriority;
  isDone: boolean;
  entries: WorkOrderEntry[];
}

/** An order in Web Mercator coordinates from 0 to 1. */
export interface ClusterPoint {
  x: number;
  y: number;
  /**
   * Rises with priority; every unfinished order ranks above every done one. Its fraction breaks
   * ties by position, so that clusters do not depend on the sequence in which orders arrived.
   */
  rank: number;
  entry: WorkOrderEntry;
}

/** Points that share a marker. It stands on the highest-ranking one, so it is always on a road. */
interface Group {
  anchor: ClusterPoint;
  entries: WorkOrderEntry[];
}

const PRIORITY_COUNT = WORK_ORDER_PRIORITIES.length;

/** The only work that a filter change needs: no index is built. Leaves out orders that need placement. */
export function projectEntries(
  entries: readonly WorkOrderEntry[],
): ClusterPoint[] {
  return entries
    .filter(entry => !entry.order.needsPlacement)
    .map(entry => {
      const { order } = entry;
      const { x, y } = projectPosition(order);
      const rank =
        getPriorityRank(order.priority) +
        (order.status === 'done' ? 0 : PRIORITY_COUNT);
      return { x, y, rank: rank + (x + y) / 4, entry };
    });
}

function selectVisiblePoints(
  points: readonly ClusterPoint[],
  bounds: Bounds,
  margin: number,
): ClusterPoint[] {
  const northWest = projectPosition({ lat: bounds.north, lng: bounds.west });
  const southEast = projectPosition({ lat: bounds.south, lng: bounds.east });
  const [minX, minY] = [northWest.x - margin, northWest.y - margin];
  const [maxX, maxY] = [southEast.x + margin, southEast.y + margin];
  const crossesAntimeridian = bounds.west > bounds.east;
  return points.filter(
    ({ x, y }) =>
      y >= minY &&
      y <= maxY &&
      (crossesAntimeridian ? x >= minX || x <= maxX : x >= minX && x <= maxX),
  );
}

/** The grid is fixed to the world and not to the screen, so that a pan regroups nothing. */
function groupByCell(
  points: readonly ClusterPoint[],
  cellSize: number,
): Group[] {
  const columnCount = Math.ceil(1 / cellSize) + 1;
  const groupByCellIndex = new Map<number, Group>();
  for (const point of points) {
    const cellIndex =
      Math.floor(point.y / cellSize) * columnCount +
      Math.floor(point.x / cellSize);
    const group = groupByCellIndex.get(cellIndex);
    if (!group) {
      groupByCellIndex.set(cellIndex, {
        anchor: point,
        entries: [point.entry],
      });
      continue;
    }
    group.entries.push(point.entry);
    if (point.rank > group.anchor.rank) {
      group.anchor = point;
    }
  }
  return [...groupByCellIndex.values()];
}

/** Merges each group into a higher-ranking one whose marker it would overlap. */
function mergeOverlappingGroups(groups: Group[], spacing: number): Group[] {
  const keptGroups: Group[] = [];
  for (const group of groups.sort(
    (first, second) => second.anchor.rank - first.anchor.rank,
  )) {
    const { x, y } = group.anchor;
    const overlapped = keptGroups.find(
      ({ anchor }) => (anchor.x - x) ** 2 + (anchor.y - y) ** 2 < spacing ** 2,
    );
    if (overlapped) {
      overlapped.entries = overlapped.entries.concat(group.entries);
    } else {
      keptGroups.push(group);
    }
  }
  return keptGroups;
}

function groupPoints(
  points: readonly ClusterPoint[],
  spacing: number,
): Group[] {
  const groups = mergeOverlappingGroups(groupByCell(points, spacing), spacing);
  return groups.length <= MAX_CLUSTER_COUNT
    ? groups
    : groupPoints(points, spacing * Math.SQRT2);
}

/** At most `MAX_CLUSTER_COUNT` markers that do not overlap, in time linear in the number of points. */
export function computeClusters(
  points: readonly ClusterPoint[],
  { bounds, zoom }: MapViewport,
): Cluster[] {
  // The reported zoom jitters during a pan; quarter steps keep the grid unchanged.
  const spacing =
    MARKER_SPACING / (TILE_SIZE * 2 ** (Math.round(zoom * 4) / 4));
  return groupPoints(selectVisiblePoints(points, bounds, spacing), spacing).map(
    ({ anchor, entries }) => ({
      position: { lat: anchor.entry.order.lat, lng: anchor.entry.order.lng },
      priority: anchor.entry.order.priority,
      isDone: anchor.entry.order.status === 'done',
      entries,
    }),
  );
}

/** The bounds to zoom to so that `cluster` splits; null when its orders are at one point. */
export function getExpansionBounds(cluster: Cluster): Bounds | null {
  const bounds = computeBounds(cluster.entries.map(entry => entry.order));
  const isSpread = cluster.entries.some(
    entry =>
      computeDistanceM(cluster.position, entry.order) > SAME_POINT_RADIUS_M,
  );
  return isSpread ? bounds : null;
}
