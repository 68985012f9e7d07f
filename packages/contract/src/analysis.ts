import { z } from 'zod';
import { DAMAGE_CLASS_NAMES } from './damage';
import { boundsSchema } from './geodesy';

export const SEGMENT_LENGTH_M = 20;

/** The colour band of a grade: '1' is very good and '5' is very poor. */
export const GRADE_BANDS = ['1', '2', '3', '4', '5', 'notRated'] as const;
export type GradeBand = (typeof GRADE_BANDS)[number];

/** Bands change at grades 1.5, 2.5, 3.5 and 4.5. */
export function getGradeBand(grade: number | null): GradeBand {
  return grade === null ? 'notRated' : GRADE_BANDS[Math.round(grade) - 1];
}

/** At most 20 m of one unbroken track. */
export const segmentSchema = z.object({
  /** Odometer values within the inspection. */
  startM: z.number(),
  endM: z.number(),
  /** 1.0 (very good) to 5.0 (very poor), or null when not rated. */
  grade: z.number().nullable(),
  /** The segment's start, the position of each capture in `seqs`, and its end. */
  polyline: z.string(),
  /** The captures taken on this segment, ascending. */
  seqs: z.array(z.number()),
  defectCount: z.number(),
});
export type Segment = z.infer<typeof segmentSchema>;

/** `inspections/{inspectionId}/segmentChunks/{index}`: the grades of the capture chunk with that index. */
export const segmentChunkSchema = z.object({
  orgId: z.string(),
  index: z.number(),
  segments: z.array(segmentSchema),
});
export type SegmentChunk = z.infer<typeof segmentChunkSchema>;

/** Written by the server into the inspection document together with status `analyzed`. */
export const analysisSummarySchema = z.object({
  metresByGrade: z.record(z.enum(GRADE_BANDS), z.number()),
  /** Length-weighted; null when no segment is rated. */
  meanGrade: z.number().nullable(),
  defectCountByClass: z.partialRecord(z.enum(DAMAGE_CLASS_NAMES), z.number()),
  previewCount: z.number(),
  ratingCount: z.number(),
  bounds: boundsSchema.nullable(),
  /** A coarse outline of bounded size, for thumbnails and the network map. */
  overview: z.array(
    z.object({ band: z.enum(GRADE_BANDS), polyline: z.string() }),
  ),
});
export type AnalysisSummary = z.infer<typeof analysisSummarySchema>;
