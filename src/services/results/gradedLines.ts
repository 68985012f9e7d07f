import {
  computeLineLengthM,
  decodeLine,
  getGradeBand,
  type AnalysisSummary,
  type BoundedLine,
  type GradeBand,
  type Inspection,
  type LatLng,
  type Segment,
} from '@kerbline/contract';

export type Overview = AnalysisSummary['overview'];

/** A part of an inspection's track in one colour. */
export interface GradedLine extends BoundedLine {
  inspectionId: string;
  /** Among the lines of the inspection, in driving order. */
  index: number;
  band: GradeBand;
  lengthM: number;
}

export interface SegmentLine extends GradedLine {
  segment: Segment;
}

/** Before the analysis, the whole track counts as not rated. */
export function getOverview({ summary, trackPolylines }: Inspection): Overview {
  return (
    summary?.overview ??
    trackPolylines.map(polyline => ({ band: 'notRated', polyline }))
  );
}

export function decodeOverview(
  inspectionId: string,
  overview: Overview,
): GradedLine[] {
  return overview.map(({ band, polyline }, index) => {
    const { positions, bounds } = decodeLine(polyline);
    return {
      inspectionId,
      index,
      band,
      positions,
      bounds,
      lengthM: computeLineLengthM(positions),
    };
  });
}

export function decodeSegments(
  inspectionId: string,
  segments: readonly Segment[],
): SegmentLine[] {
  return segments.map((segment, index) => {
    const { positions, bounds } = decodeLine(segment.polyline);
    return {
      inspectionId,
      index,
      band: getGradeBand(segment.grade),
      positions,
      bounds,
      lengthM: segment.endM - segment.startM,
      segment,
    };
  });
}

/** Names a segment by its middle, since its ends can lie on a crossing road. */
export function getMidpoint({ positions }: SegmentLine): LatLng {
  return positions[Math.floor(positions.length / 2)];
}
