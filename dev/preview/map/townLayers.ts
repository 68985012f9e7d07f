import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import type { TownPalette } from './townPalette';

const ROUND_LINE = { 'line-cap': 'round', 'line-join': 'round' } as const;
const MAJOR_STREET_KINDS = ['primary', 'secondary'];
const STREET_KINDS = [...MAJOR_STREET_KINDS, 'residential'];

function matchKind(...kinds: string[]): ExpressionSpecification {
  return ['in', ['get', 'kind'], ['literal', kinds]];
}

/** About `widthM` on the ground when zoomed in, exaggerated when zoomed out, plus `extraPoints`. */
function scaleWidth(
  widthM: number | ExpressionSpecification,
  extraPoints = 0,
): ExpressionSpecification {
  const getWidth = (pointsPerMetre: number): ExpressionSpecification => [
    '+',
    ['*', widthM, pointsPerMetre],
    extraPoints,
  ];
  return [
    'interpolate',
    ['exponential', 1.8],
    ['zoom'],
    11,
    getWidth(0.08),
    20,
    getWidth(16),
  ];
}

function blendByShade(colors: string[]): ExpressionSpecification {
  const stops = colors.flatMap((color, index) => [
    index / colors.length,
    color,
  ]);
  return ['interpolate', ['linear'], ['get', 'shade'], ...stops];
}

const STREET_WIDTH_M: ExpressionSpecification = [
  'match',
  ['get', 'kind'],
  'primary',
  14,
  'secondary',
  12,
  8,
];

/** The town, then the app's lines and circles. */
export function buildLayers(palette: TownPalette): LayerSpecification[] {
  const buildLineLayer = (
    id: string,
    kinds: string[],
    color: string,
    width: ExpressionSpecification,
  ): LayerSpecification => ({
    id,
    type: 'line',
    source: 'town',
    filter: matchKind(...kinds),
    layout: ROUND_LINE,
    paint: { 'line-color': color, 'line-width': width },
  });
  const buildLabelLayer = (
    kinds: string[],
    minzoom: number,
  ): LayerSpecification => ({
    id: `${kinds[0]}-label`,
    type: 'symbol',
    source: 'town',
    filter: matchKind(...kinds),
    minzoom,
    layout: {
      'symbol-placement': 'line',
      'text-field': ['get', 'name'],
      'text-font': ['Poppins-Medium'],
      'text-size': ['interpolate', ['linear'], ['zoom'], 13, 9.5, 17, 12],
    },
    paint: {
      'text-color': palette.label,
      'text-halo-color': palette.labelHalo,
      'text-halo-width': 1.2,
    },
  });
  return [
    {
      id: 'land',
      type: 'background',
      paint: { 'background-color': palette.land },
    },
    ...Object.entries(palette.areas).map(
      ([kind, colors]): LayerSpecification => ({
        id: kind,
        type: 'fill',
        source: 'town',
        filter: matchKind(kind),
        paint: { 'fill-color': blendByShade(colors) },
      }),
    ),
    buildLineLayer(
      'riverbank',
      ['river'],
      palette.areas.park[0],
      scaleWidth(62),
    ),
    buildLineLayer('river', ['river'], palette.water, scaleWidth(26)),
    buildLineLayer(
      'street-outline',
      STREET_KINDS,
      palette.roadOutline,
      scaleWidth(STREET_WIDTH_M, 1.2),
    ),
    buildLineLayer(
      'street',
      ['residential'],
      palette.road,
      scaleWidth(STREET_WIDTH_M),
    ),
    buildLineLayer(
      'major-street',
      MAJOR_STREET_KINDS,
      palette.majorRoad,
      scaleWidth(STREET_WIDTH_M),
    ),
    buildLabelLayer(['residential'], 14.3),
    buildLabelLayer([...MAJOR_STREET_KINDS, 'river'], 12.5),
    {
      id: 'overlay-line',
      type: 'line',
      source: 'lines',
      layout: ROUND_LINE,
      paint: { 'line-color': ['get', 'color'], 'line-width': ['get', 'width'] },
    },
    {
      id: 'overlay-circle',
      type: 'fill',
      source: 'circles',
      paint: { 'fill-color': ['get', 'color'] },
    },
    {
      id: 'overlay-circle-outline',
      type: 'line',
      source: 'circles',
      paint: { 'line-color': ['get', 'outlineColor'] },
    },
  ];
}
