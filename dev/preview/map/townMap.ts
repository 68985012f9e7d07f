import { offsetPosition } from '@kerbline/contract';
import type { Feature, FeatureCollection } from 'geojson';
import {
  Map as MapLibreMap,
  setWorkerUrl,
  type GeoJSONSource,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import type {
  MapCircle,
  MapLine,
  MapTarget,
  MapViewport,
  MapViewProps,
} from '../../../src/platform/map/map';
import {
  computeViewport,
  type MapSize,
} from '../../../src/platform/map/viewport';
import { buildLineFeature, buildPolygonFeature } from '../../world/townGeoJson';
import { buildLayers } from './townLayers';
import type { TownPalette } from './townPalette';

/** MapLibre's tiles are 512 points wide, so its zoom is 1 below the app's. */
const ZOOM_OFFSET = 1;
const CIRCLE_VERTEX_COUNT = 24;

type Padding = MapViewProps['padding'];
const NO_PADDING = { top: 0, bottom: 0 };

setWorkerUrl(workerUrl);

function collectFeatures(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

/** The map has no layers until `applyPalette`. `data-is-idle` on `container` tells when it is fully drawn. */
export function createTownMap(
  container: HTMLElement,
  isInteractive: boolean,
): MapLibreMap {
  const map = new MapLibreMap({
    container,
    interactive: isInteractive,
    attributionControl: false,
    dragRotate: false,
    fadeDuration: 0,
    style: {
      version: 8,
      transition: { duration: 0 },
      sources: {
        town: { type: 'geojson', data: `${location.origin}/api/town` },
        lines: { type: 'geojson', data: collectFeatures([]), tolerance: 0 },
        circles: { type: 'geojson', data: collectFeatures([]), tolerance: 0 },
      },
      layers: [],
    },
  });
  container.dataset.isIdle = 'false';
  for (const eventName of ['dataloading', 'render', 'idle'] as const) {
    map.on(eventName, () => {
      container.dataset.isIdle = String(eventName === 'idle');
    });
  }
  return map;
}

export function applyPalette(map: MapLibreMap, palette: TownPalette): void {
  map.getLayersOrder().forEach(id => map.removeLayer(id));
  buildLayers(palette).forEach(layer => map.addLayer(layer));
}

export function drawLines(
  map: MapLibreMap,
  lines: readonly MapLine[] = [],
): void {
  const features = lines.map(({ positions, color, width }) =>
    buildLineFeature(positions, { color, width }),
  );
  void map
    .getSource<GeoJSONSource>('lines')
    ?.setData(collectFeatures(features));
}

export function drawCircles(
  map: MapLibreMap,
  circles: readonly MapCircle[] = [],
): void {
  const features = circles.map(({ center, radiusM, color, outlineColor }) =>
    buildPolygonFeature(
      Array.from({ length: CIRCLE_VERTEX_COUNT }, (_, index) =>
        offsetPosition(center, (360 * index) / CIRCLE_VERTEX_COUNT, radiusM),
      ),
      { color, outlineColor },
    ),
  );
  void map
    .getSource<GeoJSONSource>('circles')
    ?.setData(collectFeatures(features));
}

function getUncoveredSize(
  map: MapLibreMap,
  { top, bottom } = NO_PADDING,
): MapSize {
  const { clientWidth, clientHeight } = map.getContainer();
  return {
    width: clientWidth,
    height: Math.max(1, clientHeight - top - bottom),
  };
}

export function moveToTarget(
  map: MapLibreMap,
  target: MapTarget,
  padding: Padding,
  durationMs: number,
): void {
  const { bounds, zoom } = computeViewport(
    target,
    getUncoveredSize(map, padding),
  );
  map.easeTo({
    center: [
      (bounds.west + bounds.east) / 2,
      (bounds.south + bounds.north) / 2,
    ],
    zoom: zoom - ZOOM_OFFSET,
    padding: padding ?? NO_PADDING,
    duration: durationMs,
  });
}

/** As on the phone, the viewport excludes the padding. */
export function getViewport(map: MapLibreMap, padding: Padding): MapViewport {
  const target = { center: map.getCenter(), zoom: map.getZoom() + ZOOM_OFFSET };
  return computeViewport(target, getUncoveredSize(map, padding));
}
