import {
  inspectionSchema,
  MAX_INSPECTION_NAME_LENGTH,
  type Inspection,
  type Profile,
} from '@kerbline/contract';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

const MAX_IGNORED_SKIPPED_COUNT = 5;
const MIN_COMPLETE_COVERAGE = 0.98;

/**
 * - `exhausted`: a request failed 10 times.
 * - `refused`: the server or the URL policy rejected a request.
 * - `damaged`: an interrupted recording has images whose records are lost.
 */
const UPLOAD_FAILURES = ['exhausted', 'refused', 'damaged'] as const;

export const localInspectionSchema = inspectionSchema.extend({
  /** The size of the images on this phone; 0 without a local copy. */
  localByteCount: z.number().nonnegative(),
  uploadFailure: z.enum(UPLOAD_FAILURES).nullable(),
});
export type LocalInspection = z.infer<typeof localInspectionSchema>;

export function buildInspection(
  profile: Profile,
  name: string,
  nowMs: number,
): LocalInspection {
  return {
    id: createUuid(),
    orgId: profile.orgId,
    userId: profile.userId,
    name: name.trim().slice(0, MAX_INSPECTION_NAME_LENGTH) || null,
    startedAt: Math.round(nowMs),
    endedAt: null,
    distanceM: 0,
    imageCount: 0,
    uploadedCount: 0,
    skippedCount: 0,
    status: 'recording',
    errorMsg: null,
    trackPolylines: [],
    localByteCount: 0,
    uploadFailure: null,
  };
}

/** Whether the server has confirmed every capture. */
export function isUploadConfirmed({ uploadedAt }: Inspection): boolean {
  return uploadedAt !== undefined;
}

export function isUploadPending({ status }: Inspection): boolean {
  return status === 'queued' || status === 'uploading';
}

export function isAnalysisPending({ status }: Inspection): boolean {
  return status === 'uploaded' || status === 'processing';
}

export function canDeleteLocalCopy(inspection: LocalInspection): boolean {
  return isUploadConfirmed(inspection) && inspection.localByteCount > 0;
}

type CaptureCounts = Pick<Inspection, 'imageCount' | 'skippedCount'>;

/** The share of the due captures that were saved. */
export function computeCoverage({
  imageCount,
  skippedCount,
}: CaptureCounts): number {
  return skippedCount === 0 ? 1 : imageCount / (imageCount + skippedCount);
}

/** Ignores the few captures that are due while the camera starts. */
export function isCoverageIncomplete(counts: CaptureCounts): boolean {
  return (
    counts.skippedCount > MAX_IGNORED_SKIPPED_COUNT &&
    computeCoverage(counts) < MIN_COMPLETE_COVERAGE
  );
}
