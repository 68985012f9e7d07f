import {
  doBoundsIntersect,
  expandBounds,
  findNearestLine,
  getGradeBand,
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  SEGMENT_LENGTH_M,
  type BoundedLine,
  type GradeBand,
  type LatLng,
} from '@kerbline/contract';
import type { MapViewport } from '../../platform/map/map';
import type { GradedLine } from './gradedLines';

/** The width of the world at zoom 0. */
const WORLD_WIDTH_PT = 256;
/** Lines this far outside the viewport are drawn, so that a short pan shows no truncated line. */
const VIEWPORT_MARGIN_PT = 150;
const MIN_EDGE_PT = 2;
const TAP_RADIUS_PT = 28;

export interface DrawnLine {
  id: string;
  inspectionId: string;
  band: GradeBand;
  positions: LatLng[];
}

export interface VisibleLines {
  drawnLines: DrawnLine[];
  /** The shortest separate stretches were omitted to stay within the limit. */
  isPartial: boolean;
}

/** Consecutive lines, each of which starts where the previous one ends. */
interface Chain {
  lines: GradedLine[];
  lengthM: number;
}

/** A part of a chain that is drawn in one colour. */
interface Run {
  lines: GradedLine[];
  band: GradeBand;
}

export function computeMetresPerPoint({ bounds, zoom }: MapViewport): number {
  const circumferenceM =
    360 *
    METRES_PER_DEGREE *
    Math.cos(((bounds.north + bounds.south) / 2) * RADIANS_PER_DEGREE);
  return circumferenceM / (WORLD_WIDTH_PT * 2 ** zoom);
}

export function findTappedLine<Line extends BoundedLine>(
  lines: readonly Line[],
  position: LatLng,
  viewport: MapViewport,
): Line | undefined {
  return findNearestLine(
    lines,
    position,
    TAP_RADIUS_PT * computeMetresPerPoint(viewport),
  );
}

function isConnected(previous: GradedLine, next: GradedLine): boolean {
  const end = previous.positions[previous.positions.length - 1];
  const start = next.positions[0];
  return (
    previous.inspectionId === next.inspectionId &&
    end.lat === start.lat &&
    end.lng === start.lng
  );
}

function buildChains(lines: readonly GradedLine[]): Chain[] {
  const chains: Chain[] = [];
  lines.forEach((line, index) => {
    if (index === 0 || !isConnected(lines[index - 1], line)) {
      chains.push({ lines: [], lengthM: 0 });
    }
    const chain = chains[chains.length - 1];
    chain.lines.push(line);
    chain.lengthM += line.lengthM;
  });
  return chains;
}

/** Preserves the order of `chains`, which is the drawing order. */
function keepLongestChains(
  chains: readonly Chain[],
  maxCount: number,
): Chain[] {
  const longestChains = new Set(
    [...chains]
      .sort((first, second) => second.lengthM - first.lengthM)
      .slice(0, maxCount),
  );
  return chains.filter(chain => longestChains.has(chain));
}

/** The length-weighted mean; not rated when most of the length is not. */
function computeMeanBand(lines: readonly GradedLine[]): GradeBand {
  let lengthM = 0;
  let ratedLengthM = 0;
  let weightedSum = 0;
  for (const line of lines) {
    lengthM += line.lengthM;
    if (line.band !== 'notRated') {
      ratedLengthM += line.lengthM;
      weightedSum += line.lengthM * Number(line.band);
    }
  }
  return getGradeBand(
    2 * ratedLengthM > lengthM ? weightedSum / ratedLengthM : null,
  );
}

/** Averages each `windowM` of the chain, and joins neighbours of equal band. */
function buildRuns({ lines }: Chain, windowM: number): Run[] {
  const runs: Run[] = [];
  for (let index = 0; index < lines.length;) {
    const startIndex = index;
    let lengthM = lines[index++].lengthM;
    while (
      index < lines.length &&
      lengthM + lines[index].lengthM / 2 < windowM
    ) {
      lengthM += lines[index++].lengthM;
    }
    const windowLines = lines.slice(startIndex, index);
    const band =
      windowLines.length === 1
        ? windowLines[0].band
        : computeMeanBand(windowLines);
    const latestRun = runs.at(-1);
    if (latestRun?.band === band) {
      latestRun.lines.push(...windowLines);
    } else {
      runs.push({ lines: windowLines, band });
    }
  }
  return runs;
}

/** Joins `lines`, dropping each position that is within `minEdgeDeg` of the previous one. */
function joinPositions(
  lines: readonly GradedLine[],
  minEdgeDeg: number,
): LatLng[] {
  let latest = lines[0].positions[0];
  let end = latest;
  const positions = [latest];
  for (const line of lines) {
    for (const position of line.positions) {
      end = position;
      if (
        Math.abs(position.lat - latest.lat) +
          Math.abs(position.lng - latest.lng) >
        minEdgeDeg
      ) {
        positions.push(position);
        latest = position;
      }
    }
  }
  return latest === end ? positions : [...positions, end];
}

/**
 * Reduces the `lines` around `viewport` to at most `maxCount`. Grades are exact where they fit;
 * otherwise they are averaged over the shortest length that does.
 */
export function selectVisibleLines(
  lines: readonly GradedLine[],
  viewport: MapViewport,
  maxCount: number,
): VisibleLines {
  const metresPerPoint = computeMetresPerPoint(viewport);
  const bounds = expandBounds(
    viewport.bounds,
    VIEWPORT_MARGIN_PT * metresPerPoint,
  );
  const visibleChains = buildChains(
    lines.filter(line => doBoundsIntersect(line.bounds, bounds)),
  );
  const chains = keepLongestChains(visibleChains, maxCount);

  let runs = chains.flatMap(chain => buildRuns(chain, 0));
  for (
    let windowM = 2 * SEGMENT_LENGTH_M;
    runs.length > maxCount;
    windowM *= 2
  ) {
    runs = chains.flatMap(chain => buildRuns(chain, windowM));
  }

  const minEdgeDeg = (MIN_EDGE_PT * metresPerPoint) / METRES_PER_DEGREE;
  return {
    drawnLines: runs.map(run => ({
      id: `${run.lines[0].inspectionId}/${run.lines[0].index}`,
      inspectionId: run.lines[0].inspectionId,
      band: run.band,
      positions: joinPositions(run.lines, minEdgeDeg),
    })),
    isPartial: chains.length < visibleChains.length,
  };
}
