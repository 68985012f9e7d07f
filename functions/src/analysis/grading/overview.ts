import {
  decodePolyline,
  encodePolyline,
  getGradeBand,
  simplifyLine,
  type AnalysisSummary,
  type GradeBand,
  type LatLng,
  type Segment,
} from '@kerbline/contract';
import { computeMeanGrade } from './grade';

// Together these keep the overview under 40 kB.
const MAX_LINE_COUNT = 300;
const SAMPLED_POSITION_COUNT = 3000;
const TOLERANCE_M = 2;

/** Consecutive segments that are drawn in one colour. */
interface Run {
  band: GradeBand;
  segments: Segment[];
}

function computeBand(segments: readonly Segment[]): GradeBand {
  const ratedCount = segments.filter(({ grade }) => grade !== null).length;
  return getGradeBand(
    2 * ratedCount > segments.length ? computeMeanGrade(segments) : null,
  );
}

/** Averages each `windowSize` segments of one track, and joins neighbours of equal band. */
function buildRuns(segments: readonly Segment[], windowSize: number): Run[] {
  const runs: Run[] = [];
  for (let index = 0; index < segments.length; index += windowSize) {
    const windowSegments = segments.slice(index, index + windowSize);
    const band = computeBand(windowSegments);
    const latestRun = runs.at(-1);
    if (latestRun?.band === band) {
      latestRun.segments.push(...windowSegments);
    } else {
      runs.push({ band, segments: windowSegments });
    }
  }
  return runs;
}

/** Widens the averaging window until the runs fit. Of a badly fragmented drive, the longest remain. */
function buildBoundedRuns(segmentsByTrack: readonly Segment[][]): Run[] {
  const maxWindowSize = (4 * segmentsByTrack.flat().length) / MAX_LINE_COUNT;
  for (let windowSize = 1; ; windowSize *= 2) {
    const runs = segmentsByTrack.flatMap(segments =>
      buildRuns(segments, windowSize),
    );
    if (runs.length <= MAX_LINE_COUNT) {
      return runs;
    }
    if (windowSize >= maxWindowSize) {
      return runs
        .sort((first, second) => second.segments.length - first.segments.length)
        .slice(0, MAX_LINE_COUNT);
    }
  }
}

/** Sampling first bounds both the result's size and the simplification's quadratic worst case. */
function simplifyLines(lines: readonly LatLng[][]): LatLng[][] {
  const step = Math.ceil(lines.flat().length / SAMPLED_POSITION_COUNT);
  return lines.map(line =>
    simplifyLine(
      line.filter(
        (_, index) => index % step === 0 || index === line.length - 1,
      ),
      TOLERANCE_M,
    ),
  );
}

export function buildOverview(
  segmentsByTrack: readonly Segment[][],
): AnalysisSummary['overview'] {
  const runs = buildBoundedRuns(segmentsByTrack);
  const lines = runs.map(({ segments }) =>
    segments.flatMap(({ polyline }) => decodePolyline(polyline)),
  );
  return simplifyLines(lines).map((line, index) => ({
    band: runs[index].band,
    polyline: encodePolyline(line),
  }));
}
