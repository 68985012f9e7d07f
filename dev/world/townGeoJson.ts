import type { LatLng } from '@kerbline/contract';
import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';
import { toCoordinates } from '../../src/services/export/featureTable';
import { planBuildings } from './plan/buildings';
import { listEdges } from './plan/plane';
import { planRiver } from './plan/river';
import { createRandom } from './random';
import { getTown, projectEdges, projectPoint } from './town';

export function buildPolygonFeature(
  ring: LatLng[],
  properties: GeoJsonProperties,
): Feature {
  const coordinates = [[...ring, ring[0]].map(toCoordinates)];
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'Polygon', coordinates },
  };
}

export function buildLineFeature(
  positions: readonly LatLng[],
  properties: GeoJsonProperties,
): Feature {
  return {
    type: 'Feature',
    properties,
    geometry: { type: 'LineString', coordinates: positions.map(toCoordinates) },
  };
}

/** The street centrelines in the format that the road import reads. */
export function buildStreetsGeoJson(): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: getTown().streets.map(({ name, kind, positions }) =>
      buildLineFeature(positions, { name, kind }),
    ),
  };
}

/** Everything that the preview's map draws. `kind` selects the layer; `shade` (0 to 1) varies its colour. */
export function buildTownGeoJson(): FeatureCollection {
  const { layout } = getTown();
  const random = createRandom(3);
  return {
    type: 'FeatureCollection',
    features: [
      ...layout.blocks.map(({ corners, landUse }) =>
        buildPolygonFeature(projectEdges(listEdges(corners)).slice(1), {
          kind: landUse,
          shade: random(),
        }),
      ),
      ...planBuildings(layout).map(footprint =>
        buildPolygonFeature(footprint.map(projectPoint), {
          kind: 'building',
          shade: random(),
        }),
      ),
      buildLineFeature(planRiver().map(projectPoint), {
        kind: 'river',
        name: 'River Alder',
      }),
      ...buildStreetsGeoJson().features,
    ],
  };
}
