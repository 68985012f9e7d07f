import type { LatLng } from '@kerbline/contract';
import Papa from 'papaparse';

/** Spreadsheets evaluate a cell that starts with one of these. The library's own pattern misses multi-line cells. */
const FORMULA_START = /^[=+\-@\t\r]/;
/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = '\ufeff';
const COORDINATE_FACTOR = 1e6;

type Coordinates = [longitude: number, latitude: number];
export type Geometry =
  | { type: 'Point'; coordinates: Coordinates }
  | { type: 'LineString'; coordinates: Coordinates[] };
type CellValue = string | number | null;

/** Rows with a geometry. Both formats have the same columns. */
export interface FeatureTable<Row> {
  rows: readonly Row[];
  columns: Record<string, (row: Row) => CellValue>;
  /** Null for a row without a position. */
  getGeometry(row: Row): Geometry | null;
}

/** Six decimal places, as RFC 7946 recommends. */
export function roundCoordinate(degrees: number): number {
  return Math.round(degrees * COORDINATE_FACTOR) / COORDINATE_FACTOR;
}

export function toCoordinates({ lat, lng }: LatLng): Coordinates {
  return [roundCoordinate(lng), roundCoordinate(lat)];
}

export function formatTimestamp(epochMs: number | null): string | null {
  return epochMs === null ? null : new Date(epochMs).toISOString();
}

function formatWkt(geometry: Geometry): string {
  return geometry.type === 'Point'
    ? `POINT (${geometry.coordinates.join(' ')})`
    : `LINESTRING (${geometry.coordinates.map(position => position.join(' ')).join(', ')})`;
}

export function formatGeoJson<Row>({
  rows,
  columns,
  getGeometry,
}: FeatureTable<Row>): string {
  const columnEntries = Object.entries(columns);
  return JSON.stringify({
    type: 'FeatureCollection',
    features: rows.map(row => ({
      type: 'Feature',
      geometry: getGeometry(row),
      properties: Object.fromEntries(
        columnEntries.map(([name, getValue]) => [name, getValue(row)]),
      ),
    })),
  });
}

/** RFC 4180. GIS programs take the geometry from the last column, `WKT`. */
export function formatCsv<Row>({
  rows,
  columns,
  getGeometry,
}: FeatureTable<Row>): string {
  const valueGetters = Object.values(columns);
  const records = rows.map(row => {
    const geometry = getGeometry(row);
    return [
      ...valueGetters.map(getValue => getValue(row)),
      geometry && formatWkt(geometry),
    ];
  });
  const header = [...Object.keys(columns), 'WKT'];
  return `${BYTE_ORDER_MARK}${Papa.unparse([header, ...records], { escapeFormulae: FORMULA_START })}\r\n`;
}
