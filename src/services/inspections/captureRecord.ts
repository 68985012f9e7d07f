import { captureMetadataSchema } from '@kerbline/contract';
import { z } from 'zod';

/** Each record repeats the recording's running totals, so the last one restores them after a kill. */
const captureRecordSchema = captureMetadataSchema.extend({
  totalByteCount: z.number(),
  totalSkippedCount: z.number(),
  elapsedMs: z.number(),
});
export type CaptureRecord = z.infer<typeof captureRecordSchema>;

interface Column {
  field: Exclude<keyof CaptureRecord, 'sha256'>;
  width: number;
  decimals?: number;
}

const COLUMNS: Column[] = [
  { field: 'seq', width: 5 },
  { field: 'takenAt', width: 13 },
  { field: 'lat', width: 11, decimals: 7 },
  { field: 'lng', width: 12, decimals: 7 },
  { field: 'headingDeg', width: 5, decimals: 1 },
  { field: 'accuracyM', width: 4, decimals: 1 },
  { field: 'odometerM', width: 10, decimals: 2 },
  { field: 'trackIndex', width: 5 },
  { field: 'byteCount', width: 7 },
  { field: 'totalByteCount', width: 12 },
  { field: 'totalSkippedCount', width: 7 },
  { field: 'elapsedMs', width: 10 },
];

/** Comma-separated columns of fixed width: half the size of JSON, and equally long for every capture. */
export function formatCaptureLine(record: CaptureRecord): string {
  const cells = COLUMNS.map(({ field, width, decimals }) =>
    record[field].toFixed(decimals).padStart(width),
  );
  return [record.sha256, ...cells].join(',');
}

function splitCaptureLine(line: string): unknown {
  const [sha256, ...cells] = line.split(',');
  const fields: Record<string, string | number> = { sha256 };
  COLUMNS.forEach(({ field }, index) => {
    fields[field] = Number(cells[index]);
  });
  return fields;
}

export const captureLineSchema = z
  .string()
  .transform(splitCaptureLine)
  .pipe(captureRecordSchema);
