import type { Layout } from './layout';
import { computeLength, type Point } from './plane';

const JUNCTION_TOLERANCE_M = 1e-6;

/** Maps each junction to its neighbours. Streets meet only where one of them ends. */
export function buildStreetGraph({ streets }: Layout): Map<Point, Point[]> {
  const edges = streets.flatMap(street => street.edges);
  const junctions = [...new Set(edges.flat())];
  const graph = new Map<Point, Point[]>(junctions.map(point => [point, []]));
  for (const [start, end] of edges) {
    const lengthM = computeLength([start, end]);
    const chain = junctions
      .filter(
        point =>
          computeLength([start, point]) + computeLength([point, end]) <
          lengthM + JUNCTION_TOLERANCE_M,
      )
      .sort(
        (first, second) =>
          computeLength([start, first]) - computeLength([start, second]),
      );
    chain.slice(1).forEach((point, index) => {
      graph.get(point)?.push(chain[index]);
      graph.get(chain[index])?.push(point);
    });
  }
  return graph;
}

/**
 * The shortest path from the junction `start` to the reachable junction nearest to `target`,
 * through no junction in `excluded`.
 */
export function findPath(
  graph: Map<Point, Point[]>,
  start: Point,
  target: Point,
  excluded: Point[],
): Point[] {
  const routes = new Map([[start, { lengthM: 0, path: [start] }]]);
  const queue = [...routes];
  for (const [junction, { lengthM, path }] of queue) {
    for (const neighbour of graph.get(junction) ?? []) {
      const route = {
        lengthM: lengthM + computeLength([junction, neighbour]),
        path: [...path, neighbour],
      };
      if (
        !excluded.includes(neighbour) &&
        route.lengthM < (routes.get(neighbour)?.lengthM ?? Infinity)
      ) {
        routes.set(neighbour, route);
        queue.push([neighbour, route]);
      }
    }
  }
  const [[, nearestRoute]] = [...routes]
    .filter(([junction]) => graph.get(junction)?.length !== 1)
    .sort(
      ([first], [second]) =>
        computeLength([first, target]) - computeLength([second, target]),
    );
  return nearestRoute.path;
}
