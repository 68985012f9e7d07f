import { computeDistanceM, type LatLng } from '@kerbline/contract';
import { z } from 'zod';
import { describeFirstIssue } from '../../validation';

const MAX_NAME_LENGTH = 200;
/** A longer straight edge is a misplaced position, such as (0, 0). */
const MAX_EDGE_M = 100_000;
const MAX_LISTED_PROPERTY_COUNT = 20;

/** WGS 84 and the geographic systems within 2 m of it: ETRS89, NAD83, GDA, NZGD2000, SIRGAS and JGD2011. */
const WGS84_COMPATIBLE_CRS =
  /\b(CRS:?8[34]h?|4326|4979|4258|4937|4171|4269|4617|6318|4283|7844|4167|4674|6668)$/i;
const REPROJECTION_ADVICE =
  'Export the layer as WGS 84 (EPSG:4326), for example with: ogr2ogr -t_srs EPSG:4326 OUTPUT.geojson INPUT';

/** Values of `highway` that identify an OpenStreetMap extract. */
const OSM_STREET_CLASSES: unknown[] = [
  'primary',
  'secondary',
  'tertiary',
  'unclassified',
  'residential',
];

const featureSchema = z.object({
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: z
    .object({ type: z.string(), coordinates: z.unknown().optional() })
    .nullish(),
});
type Feature = z.infer<typeof featureSchema>;

const featureCollectionSchema = z.object({
  type: z.literal('FeatureCollection'),
  crs: z
    .object({ properties: z.object({ name: z.string().optional() }).nullish() })
    .nullish(),
  features: z.array(featureSchema),
});

/** Elevations and measures follow the longitude and latitude, and can be null. */
const linesSchema = z.array(
  z.array(z.tuple([z.number(), z.number()], z.unknown())),
);

export interface Road {
  name: string;
  lines: LatLng[][];
}

export interface ParsedRoads {
  roads: Road[];
  skippedCounts: { notLine: number; notRoad: number; unnamed: number };
}

function readFeatures(geoJson: unknown): Feature[] {
  const result = featureCollectionSchema.safeParse(geoJson);
  if (!result.success) {
    throw new Error(
      `the file is not a GeoJSON FeatureCollection (${describeFirstIssue(result.error)})`,
    );
  }
  const crsName = result.data.crs?.properties?.name;
  if (crsName !== undefined && !WGS84_COMPATIBLE_CRS.test(crsName)) {
    throw new Error(
      `the file's crs "${crsName}" is a projected coordinate system or has another datum than WGS 84. ${REPROJECTION_ADVICE}`,
    );
  }
  return result.data.features;
}

function assertPlausibleLine(positions: LatLng[], featureLabel: string): void {
  positions.forEach(({ lat, lng }, index) => {
    if (Math.abs(lng) > 180 || Math.abs(lat) > 180) {
      throw new Error(
        `${featureLabel}: position [${lng}, ${lat}] is not in degrees, so the file uses a projected coordinate system. ${REPROJECTION_ADVICE}`,
      );
    }
    if (Math.abs(lat) > 90) {
      throw new Error(
        `${featureLabel}: latitude ${lat} is out of range; GeoJSON positions are [longitude, latitude]`,
      );
    }
    if (
      index > 0 &&
      computeDistanceM(positions[index - 1], positions[index]) > MAX_EDGE_M
    ) {
      throw new Error(
        `${featureLabel}: position [${lng}, ${lat}] is more than ${MAX_EDGE_M / 1000} km from the previous one`,
      );
    }
  });
}

/** Empty unless the feature is a LineString or MultiLineString with at least one edge. */
function readLines({ geometry }: Feature, featureLabel: string): LatLng[][] {
  if (geometry?.type !== 'LineString' && geometry?.type !== 'MultiLineString') {
    return [];
  }
  const result = linesSchema.safeParse(
    geometry.type === 'LineString'
      ? [geometry.coordinates]
      : geometry.coordinates,
  );
  if (!result.success) {
    throw new Error(
      `${featureLabel}: the coordinates of the ${geometry.type} are not [longitude, latitude] numbers`,
    );
  }
  const lines = result.data.map(line =>
    line.map(([lng, lat]) => ({ lat, lng })),
  );
  lines.forEach(line => assertPlausibleLine(line, featureLabel));
  return lines.filter(line => line.length >= 2);
}

/** Empty when the feature has no name. A key in the given case takes precedence over other cases. */
function readName(
  feature: Feature,
  nameProperty: string,
  featureLabel: string,
): string {
  const properties = feature.properties ?? {};
  const value =
    properties[nameProperty] ??
    Object.entries(properties).find(
      ([key]) => key.toLowerCase() === nameProperty.toLowerCase(),
    )?.[1];
  if (typeof value !== 'string' && typeof value !== 'number') {
    return '';
  }
  const name = String(value)
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  if (name.length > MAX_NAME_LENGTH) {
    throw new Error(
      `${featureLabel}: "${nameProperty}" has ${name.length} characters; the limit is ${MAX_NAME_LENGTH}`,
    );
  }
  return name;
}

function describeMissingRoads(
  unnamedFeatures: Feature[],
  nameProperty: string,
): string {
  if (unnamedFeatures.length === 0) {
    return 'the file has no LineString or MultiLineString feature';
  }
  const keys = new Set(
    unnamedFeatures.flatMap(({ properties }) => Object.keys(properties ?? {})),
  );
  const keyList =
    [...keys].slice(0, MAX_LISTED_PROPERTY_COUNT).join(', ') || 'none';
  return `no line has a value for the property "${nameProperty}". Choose another with --name-property; the lines' properties are: ${keyList}`;
}

/** Reads the named road centrelines of `geoJson`. Throws an Error that names the cause and the feature. */
export function parseRoads(
  geoJson: unknown,
  nameProperty = 'name',
): ParsedRoads {
  const features = readFeatures(geoJson);
  // An OpenStreetMap extract also has named streams and railways, which lack `highway`.
  const isOsmExtract = features.some(({ properties }) =>
    OSM_STREET_CLASSES.includes(properties?.highway),
  );
  const roads: Road[] = [];
  const unnamedFeatures: Feature[] = [];
  const skippedCounts = { notLine: 0, notRoad: 0 };
  features.forEach((feature, index) => {
    const featureLabel = `feature ${index + 1}`;
    const lines = readLines(feature, featureLabel);
    if (lines.length === 0) {
      skippedCounts.notLine++;
      return;
    }
    if (isOsmExtract && !feature.properties?.highway) {
      skippedCounts.notRoad++;
      return;
    }
    const name = readName(feature, nameProperty, featureLabel);
    if (name) {
      roads.push({ name, lines });
    } else {
      unnamedFeatures.push(feature);
    }
  });
  if (roads.length === 0) {
    throw new Error(describeMissingRoads(unnamedFeatures, nameProperty));
  }
  return {
    roads,
    skippedCounts: { ...skippedCounts, unnamed: unnamedFeatures.length },
  };
}
