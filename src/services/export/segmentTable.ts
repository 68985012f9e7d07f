import type { Inspection } from '@kerbline/contract';
import { getMidpoint, type SegmentLine } from '../results/gradedLines';
import type { Roads } from '../roads/roads';
import {
  formatTimestamp,
  toCoordinates,
  type FeatureTable,
} from './featureTable';

function roundMetres(metres: number): number {
  return Math.round(metres * 10) / 10;
}

export function buildSegmentTable(
  inspection: Inspection,
  lines: readonly SegmentLine[],
  roads: Pick<Roads, 'findRoadName'>,
): FeatureTable<SegmentLine> {
  const surveyedAt = formatTimestamp(inspection.startedAt);
  return {
    rows: lines,
    columns: {
      inspection_id: () => inspection.id,
      inspection_name: () => inspection.name,
      surveyed_at: () => surveyedAt,
      road_name: line => roads.findRoadName(getMidpoint(line)),
      start_m: ({ segment }) => roundMetres(segment.startM),
      end_m: ({ segment }) => roundMetres(segment.endM),
      grade: ({ segment }) => segment.grade,
      defect_count: ({ segment }) => segment.defectCount,
      image_count: ({ segment }) => segment.seqs.length,
    },
    getGeometry: ({ positions }) => ({
      type: 'LineString',
      coordinates: positions.map(toCoordinates),
    }),
  };
}
