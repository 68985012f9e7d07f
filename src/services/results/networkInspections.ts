import {
  analysisSummarySchema,
  decodePolyline,
  inspectionSchema,
  type Inspection,
} from '@kerbline/contract';
import { z } from 'zod';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import { createCoverageGrid } from './coverageGrid';
import { getOverview } from './gradedLines';

const INSPECTIONS_PER_SLICE = 5;

/** What the network map keeps of an inspection. */
export const networkInspectionSchema = inspectionSchema
  .pick({
    id: true,
    name: true,
    startedAt: true,
    distanceM: true,
    status: true,
  })
  .extend(
    analysisSummarySchema.pick({ meanGrade: true, overview: true }).shape,
  );
export type NetworkInspection = z.infer<typeof networkInspectionSchema>;

export function toNetworkInspection(inspection: Inspection): NetworkInspection {
  const { id, name, startedAt, distanceM, status, summary } = inspection;
  return {
    id,
    name,
    startedAt,
    distanceM,
    status,
    meanGrade: summary?.meanGrade ?? null,
    overview: getOverview(inspection),
  };
}

/** Newest first. Each of `updates` replaces the inspection with its id. */
export function mergeInspections(
  inspections: readonly NetworkInspection[],
  updates: readonly NetworkInspection[],
): NetworkInspection[] {
  const inspectionById = new Map(
    [...inspections, ...updates].map(inspection => [inspection.id, inspection]),
  );
  return [...inspectionById.values()].sort(
    (first, second) => second.startedAt - first.startedAt,
  );
}

/**
 * Removes the lines that newer inspections cover, and the inspections left without a line, so that
 * the result grows with the road network and not with its history. `inspections` are newest first.
 */
export async function removeCoveredLines(
  inspections: readonly NetworkInspection[],
): Promise<NetworkInspection[]> {
  const grid = createCoverageGrid();
  const visibleInspections: NetworkInspection[] = [];
  for (const [index, inspection] of inspections.entries()) {
    const visibleLines = inspection.overview
      .map(line => ({ line, positions: decodePolyline(line.polyline) }))
      .filter(({ positions }) => !grid.isLineCovered(positions));
    visibleLines.forEach(({ positions }) => grid.addLine(positions));
    if (visibleLines.length > 0) {
      visibleInspections.push({
        ...inspection,
        overview: visibleLines.map(({ line }) => line),
      });
    }
    if ((index + 1) % INSPECTIONS_PER_SLICE === 0) {
      await yieldToEventLoop();
    }
  }
  return visibleInspections;
}

/** Adds the member's drives that `listed` lacks or has without grades, as of the upload at `latestUploadedAt`. */
export function includeOwnInspections(
  listed: readonly NetworkInspection[],
  latestUploadedAt: number,
  ownInspections: readonly Inspection[],
): NetworkInspection[] {
  const unanalyzedIds = new Set(
    listed.filter(({ status }) => status !== 'analyzed').map(({ id }) => id),
  );
  const updates = ownInspections.filter(
    ({ id, uploadedAt = Infinity }) =>
      uploadedAt > latestUploadedAt || unanalyzedIds.has(id),
  );
  return mergeInspections(listed, updates.map(toNetworkInspection));
}
