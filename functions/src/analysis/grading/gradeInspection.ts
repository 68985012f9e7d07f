import {
  buildCaptureId,
  computeBounds,
  getChunkCount,
  getDamageClass,
  getGradeBand,
  GRADE_BANDS,
  type AnalysisSummary,
  type DamageRating,
  type Segment,
  type SegmentChunk,
} from '@kerbline/contract';
import { identifyDefects, type Defect } from './defects';
import type { AnalyzedCapture } from './findings';
import { computeMeanGrade } from './grade';
import { buildOverview } from './overview';
import {
  buildSegments,
  splitIntoTracks,
  type ChunkedSegment,
} from './segments';

export interface AnalyzedInspection {
  orgId: string;
  inspectionId: string;
  /** Every capture whose position is known, in ascending `seq`. */
  captures: readonly AnalyzedCapture[];
}

export interface GradedInspection {
  ratings: DamageRating[];
  /** One per capture chunk. */
  segmentChunks: SegmentChunk[];
  summary: AnalysisSummary;
}

function buildRatings(
  { orgId, inspectionId }: AnalyzedInspection,
  defect: Defect,
): DamageRating[] {
  return defect.observations.map(
    ({ id, capture: { seq }, confidence, box }) => ({
      id,
      orgId,
      captureId: buildCaptureId({ inspectionId, seq }),
      seq,
      damageClass: getDamageClass(defect.className),
      severity: defect.severity,
      confidence,
      isPossible: defect.isPossible,
      defectId: defect.id,
      box,
      ...defect.position,
    }),
  );
}

function buildSegmentChunks(
  { orgId, captures }: AnalyzedInspection,
  chunkedSegments: readonly ChunkedSegment[],
): SegmentChunk[] {
  const lastSeq = captures.at(-1)?.seq ?? -1;
  const chunks = Array.from(
    { length: getChunkCount(lastSeq + 1) },
    (_, index): SegmentChunk => ({ orgId, index, segments: [] }),
  );
  for (const { chunkIndex, segment } of chunkedSegments) {
    chunks[chunkIndex].segments.push(segment);
  }
  return chunks;
}

function sumMetresByGrade(
  segments: readonly Segment[],
): AnalysisSummary['metresByGrade'] {
  const metres = { 1: 0, 2: 0, 3: 0, 4: 0, 5: 0, notRated: 0 };
  for (const { startM, endM, grade } of segments) {
    metres[getGradeBand(grade)] += endM - startM;
  }
  for (const band of GRADE_BANDS) {
    metres[band] = Math.round(metres[band]);
  }
  return metres;
}

function countDefectsByClass(
  defects: readonly Defect[],
): AnalysisSummary['defectCountByClass'] {
  const counts: AnalysisSummary['defectCountByClass'] = {};
  for (const { className } of defects) {
    counts[className] = (counts[className] ?? 0) + 1;
  }
  return counts;
}

/** Turns the findings of every image into ratings, segment grades and a summary. Deterministic. */
export function gradeInspection(
  inspection: AnalyzedInspection,
): GradedInspection {
  const { captures } = inspection;
  const tracks = splitIntoTracks(captures);
  const defectsByTrack = tracks.map(identifyDefects);
  const chunkedSegmentsByTrack = tracks.map((track, index) =>
    buildSegments(track, defectsByTrack[index]),
  );
  const segmentsByTrack = chunkedSegmentsByTrack.map(chunkedSegments =>
    chunkedSegments.map(({ segment }) => segment),
  );
  const segments = segmentsByTrack.flat();
  const defects = defectsByTrack.flat();
  const ratings = defects.flatMap(defect => buildRatings(inspection, defect));
  return {
    ratings,
    segmentChunks: buildSegmentChunks(
      inspection,
      chunkedSegmentsByTrack.flat(),
    ),
    summary: {
      metresByGrade: sumMetresByGrade(segments),
      meanGrade: computeMeanGrade(segments),
      defectCountByClass: countDefectsByClass(
        defects.filter(({ isPossible }) => !isPossible),
      ),
      previewCount: captures.filter(({ findings }) => findings !== null).length,
      ratingCount: ratings.length,
      bounds: computeBounds(captures),
      overview: buildOverview(segmentsByTrack),
    },
  };
}
