import { z } from 'zod';
import { analysisSummarySchema } from './analysis';
import { latitudeSchema, longitudeSchema } from './geodesy';
import { epochMsSchema, idSchema, sha256Schema } from './identifiers';
import { createTextSchema } from './text';

export const CAPTURE_INTERVAL_M = 4;
export const CAPTURES_PER_CHUNK = 250;
export const MAX_IMAGES_PER_INSPECTION = 100_000;
export const MAX_IMAGE_BYTES = 8_000_000;
export const MAX_INSPECTION_NAME_LENGTH = 80;
export const MAX_ERROR_MESSAGE_LENGTH = 500;
export const MAX_TRACK_POLYLINE_COUNT = 2000;

const INSPECTION_STATUSES = [
  'recording',
  'queued',
  'uploading',
  'uploaded',
  'processing',
  'analyzed',
  'failed',
] as const;
export type InspectionStatus = (typeof INSPECTION_STATUSES)[number];

/** Captures are numbered from 0 to `imageCount` - 1 without gaps. */
export const seqSchema = z.number().int().min(0).lt(MAX_IMAGES_PER_INSPECTION);
const imageCountSchema = z.number().int().min(0).max(MAX_IMAGES_PER_INSPECTION);

/** `inspections/{id}`. The owner writes it until the server sets `uploadedAt`. */
export const inspectionSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  userId: idSchema,
  name: createTextSchema(MAX_INSPECTION_NAME_LENGTH).nullable(),
  startedAt: epochMsSchema,
  endedAt: epochMsSchema.nullable(),
  distanceM: z.number().nonnegative(),
  imageCount: imageCountSchema,
  uploadedCount: imageCountSchema,
  /** Captures that were due while the camera was busy or stopped. */
  skippedCount: z.number().int().nonnegative(),
  status: z.enum(INSPECTION_STATUSES),
  errorMsg: createTextSchema(MAX_ERROR_MESSAGE_LENGTH).nullable(),
  /** The simplified track: one encoded polyline per unbroken part. */
  trackPolylines: z.array(z.string()).max(MAX_TRACK_POLYLINE_COUNT),
  /** Server only: when every capture was confirmed. With status `failed`, it marks an analysis failure. */
  uploadedAt: epochMsSchema.optional(),
  /** Server only: captures whose local file was missing or corrupt. */
  lostCount: imageCountSchema.optional(),
  /** Server only: the number of times that the analysis was started again. */
  analysisRunIndex: z.number().int().nonnegative().optional(),
  /** Server only. */
  summary: analysisSummarySchema.optional(),
});
export type Inspection = z.infer<typeof inspectionSchema>;

export const captureMetadataSchema = z.object({
  seq: seqSchema,
  takenAt: epochMsSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  headingDeg: z.number(),
  accuracyM: z.number(),
  /** The inspection's odometer at the exposure. */
  odometerM: z.number().nonnegative(),
  /** Index of the unbroken part of the track; no line joins captures with different values. */
  trackIndex: z.number().int().nonnegative(),
  sha256: sha256Schema,
  byteCount: z.number().int().positive().max(MAX_IMAGE_BYTES),
});
export type CaptureMetadata = z.infer<typeof captureMetadataSchema>;

/** `inspections/{inspectionId}/captureChunks/{index}`: the captures from seq `index` * 250. */
export const captureChunkSchema = z.object({
  orgId: idSchema,
  index: z.number().int().nonnegative(),
  captures: z.array(captureMetadataSchema).min(1).max(CAPTURES_PER_CHUNK),
});
export type CaptureChunk = z.infer<typeof captureChunkSchema>;

export const captureRefSchema = z.object({
  inspectionId: idSchema,
  seq: seqSchema,
});
export type CaptureRef = z.infer<typeof captureRefSchema>;

export function buildCaptureId({ inspectionId, seq }: CaptureRef): string {
  return `${inspectionId}_${seq}`;
}

export function getChunkIndex(seq: number): number {
  return Math.floor(seq / CAPTURES_PER_CHUNK);
}

export function getChunkCount(imageCount: number): number {
  return Math.ceil(imageCount / CAPTURES_PER_CHUNK);
}
