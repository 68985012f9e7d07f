import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  MAX_TITLE_LENGTH,
  type WorkOrder,
  type WorkOrderCategory,
  type WorkOrderPriority,
} from '@kerbline/contract';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { z } from 'zod';
import { StartupError } from '../backend/startupError';
import { buildWorkOrder } from './fixtures';

/** The source has no priority, so it follows from the type too. */
const CLASSIFICATIONS: [RegExp, WorkOrderCategory, WorkOrderPriority][] = [
  [/pothole/i, 'pothole', 'high'],
  [/roadway/i, 'crack', 'medium'],
  [/marking/i, 'marking', 'low'],
  [/sign/i, 'sign', 'medium'],
  [/basin/i, 'drain', 'medium'],
  [/\btree/i, 'vegetation', 'low'],
  [/knock|bridge/i, 'other', 'urgent'],
];

const numberSchema = z.string().min(1).transform(Number);

const requestSchema = z.object({
  id: idSchema,
  type: z.string().min(1),
  status: z.enum(['open', 'closed']),
  opened_at: z.iso.datetime({ local: true }),
  lat: numberSchema.pipe(latitudeSchema),
  lng: numberSchema.pipe(longitudeSchema),
  street: z.string(),
});

function convertRequest(request: z.infer<typeof requestSchema>): WorkOrder {
  const { id, type, street, lat, lng } = request;
  const [, category = 'other', priority = 'low'] =
    CLASSIFICATIONS.find(([pattern]) => pattern.test(type)) ?? [];
  return buildWorkOrder({
    id,
    title: [type, street].filter(Boolean).join(', ').slice(0, MAX_TITLE_LENGTH),
    category,
    priority,
    lat,
    lng,
    status: request.status === 'closed' ? 'done' : 'open',
    createdAt: Date.parse(request.opened_at),
  });
}

/** Reads a UTF-8 CSV export of street service requests, with the columns of `requestSchema`, as work orders. */
export function readServiceRequests(csvPath: string): WorkOrder[] {
  const { data: rows } = Papa.parse(readFileSync(csvPath, 'utf8'), {
    header: true,
    skipEmptyLines: 'greedy',
    transformHeader: header => header.trim().toLowerCase(),
    transform: cell => cell.trim(),
  });
  if (rows.length === 0) {
    throw new StartupError(`${csvPath} has no data rows`);
  }
  return rows.map((row, index) => {
    const result = requestSchema.safeParse(row);
    if (!result.success) {
      const [{ path, message }] = result.error.issues;
      throw new StartupError(
        `${csvPath} (read as UTF-8), data row ${index + 1}, column ${String(path[0])}: ${message}`,
      );
    }
    return convertRequest(result.data);
  });
}
