import Papa from 'papaparse';
import type { LocationFix } from '../../src/platform/location/location';

const COLUMNS = [
  'timestamp_ms',
  'lat',
  'lng',
  'accuracy_m',
  'speed_mps',
  'heading_deg',
];
const DEFAULT_ACCURACY_M = 5;
/** How iOS reports an unknown speed or heading. */
const UNKNOWN_VALUE = -1;
const DECIMAL_PATTERN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** Excludes seconds, and exponents: a spreadsheet that writes 1.39584E+12 has dropped digits. */
const EPOCH_MS_PATTERN = /^\+?\d{12,13}([.,]\d*)?$/;

function normalizeColumnName(cell: string): string {
  return cell
    .trim()
    .toLowerCase()
    .replace(/[\s-]+/g, '_');
}

function parseFix(
  cells: string[],
  header: string[],
  lineNumber: number,
): LocationFix {
  const getText = (column: string): string =>
    cells[header.indexOf(column)]?.trim() ?? '';

  function parseCell(column: string, limit: number, fallback?: number): number {
    const text = getText(column);
    if (text === '' && fallback !== undefined) {
      return fallback;
    }
    if (!DECIMAL_PATTERN.test(text)) {
      throw new Error(
        `line ${lineNumber}: ${column} is "${text}"; expected a number`,
      );
    }
    const value = Number(text.replace(',', '.'));
    if (Math.abs(value) > limit) {
      throw new Error(
        `line ${lineNumber}: ${column} is ${text}; expected a value within ±${limit}`,
      );
    }
    return value;
  }

  if (cells.slice(header.length).some(cell => cell.trim() !== '')) {
    throw new Error(
      `line ${lineNumber}: found ${cells.length} cells; the header has ${header.length}`,
    );
  }
  if (!EPOCH_MS_PATTERN.test(getText('timestamp_ms'))) {
    throw new Error(
      `line ${lineNumber}: timestamp_ms is "${getText('timestamp_ms')}"; expected Unix time in milliseconds, with all its digits`,
    );
  }
  return {
    timestampMs: parseCell('timestamp_ms', Infinity),
    lat: parseCell('lat', 90),
    lng: parseCell('lng', 180),
    accuracyM: parseCell('accuracy_m', Infinity, DEFAULT_ACCURACY_M),
    speedMps: parseCell('speed_mps', Infinity, UNKNOWN_VALUE),
    headingDeg: parseCell('heading_deg', 360, UNKNOWN_VALUE),
  };
}

/**
 * Parses a GPS trace with the header `timestamp_ms,lat,lng,accuracy_m,speed_mps,heading_deg` and
 * returns its fixes in time order. Cells of the last three columns may be empty.
 */
export function parseTrace(csvText: string): LocationFix[] {
  const lines = csvText.split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex(line => /timestamp.ms/i.test(line));
  if (headerIndex === -1) {
    throw new Error(
      `found no header; expected UTF-8 text with the columns ${COLUMNS.join(',')}`,
    );
  }
  const { delimiter } = Papa.parse(lines[headerIndex]).meta;
  const [headerCells, ...rows] = Papa.parse<string[]>(
    lines.slice(headerIndex).join('\n'),
    { delimiter },
  ).data;
  const header = headerCells.map(normalizeColumnName);
  const missingColumns = COLUMNS.filter(column => !header.includes(column));
  if (missingColumns.length > 0) {
    throw new Error(
      `line ${headerIndex + 1}: the header lacks ${missingColumns.join(', ')}`,
    );
  }
  const fixes = rows.flatMap((cells, rowIndex) =>
    cells.every(cell => cell.trim() === '')
      ? []
      : [parseFix(cells, header, headerIndex + rowIndex + 2)],
  );
  if (fixes.length === 0) {
    throw new Error('the trace has a header and no fixes');
  }
  return fixes.sort((left, right) => left.timestampMs - right.timestampMs);
}
