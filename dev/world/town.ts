import { offsetPosition, type LatLng } from '@kerbline/contract';
import { planLayout, type Layout, type StreetKind } from './plan/layout';
import { listEdges, sampleEdge, type Edge, type Point } from './plan/plane';
import { buildStreetGraph, findPath } from './plan/routing';
import { createRoute, type Route } from './route';

/** The town is fictional; the coordinates are arbitrary. */
export const TOWN_CENTER: LatLng = { lat: 52.31, lng: 9.42 };

const CURVE_STEP_M = 15;

export interface Street {
  name: string;
  kind: StreetKind;
  positions: LatLng[];
}

export interface Town {
  layout: Layout;
  streets: Street[];
}

/** Places a planned point on the map. A smooth displacement turns straight edges into curves. */
export function projectPoint({ x, y }: Point): LatLng {
  const eastM = x + 70 * Math.sin(y / 410) + 11 * Math.sin(y / 95 + x / 330);
  const northM = y - 60 * Math.sin(x / 360) + 10 * Math.sin(x / 85 - y / 290);
  return offsetPosition(offsetPosition(TOWN_CENTER, 90, eastM), 0, northM);
}

/** Projects a chain of edges, each of which starts where the previous one ends. */
export function projectEdges(edges: Edge[]): LatLng[] {
  return [
    edges[0][0],
    ...edges.flatMap(edge => sampleEdge(edge, CURVE_STEP_M).slice(1)),
  ].map(projectPoint);
}

let town: Town | undefined;

export function getTown(): Town {
  if (!town) {
    const layout = planLayout();
    const streets = layout.streets.map(({ name, kind, edges }) => ({
      name,
      kind,
      positions: projectEdges(edges),
    }));
    town = { layout, streets };
  }
  return town;
}

/** `fraction` runs from 0 at the start of the street to 1 at its end. */
export function getStreetPosition(
  streetName: string,
  fraction: number,
): LatLng {
  const street = getTown().streets.find(({ name }) => name === streetName);
  if (!street) {
    throw new Error(`streetName "${streetName}" does not exist in the town`);
  }
  const route = createRoute(street.positions);
  const { lat, lng } = route.getPose(route.lengthM * fraction);
  return { lat, lng };
}

/** Follows the streets through the junctions nearest to `waypoints`, passing no junction twice. */
export function findRoute([origin, ...waypoints]: Point[]): Route {
  const graph = buildStreetGraph(getTown().layout);
  const [center] = graph.keys();
  const path = findPath(graph, center, origin, []).slice(-1);
  for (const waypoint of waypoints) {
    const junction = path[path.length - 1];
    path.push(...findPath(graph, junction, waypoint, path.slice(1)).slice(1));
  }
  return createRoute(projectEdges(listEdges(path).slice(0, -1)));
}

let townLoop: Route | undefined;

/** A closed route that starts on High Street, heading north. */
export function getTownLoop(): Route {
  const start = { x: -60, y: 265 };
  townLoop ??= findRoute([
    start,
    { x: -150, y: 620 },
    { x: 400, y: 620 },
    { x: 580, y: 50 },
    { x: 0, y: 0 },
    start,
  ]);
  return townLoop;
}
