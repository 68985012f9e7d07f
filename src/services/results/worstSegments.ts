import type { SegmentLine } from './gradedLines';

const MAX_WORST_SEGMENT_COUNT = 5;
/** The start of band 3: better segments need no attention. */
const MIN_LISTED_GRADE = 2.5;
/** Keeps one bad stretch from filling the list. */
const MIN_SEPARATION_M = 100;

/** Worst first. */
export function findWorstSegments(
  lines: readonly SegmentLine[],
): SegmentLine[] {
  const getGrade = (line: SegmentLine): number => line.segment.grade ?? 0;
  const candidates = lines
    .filter(line => getGrade(line) >= MIN_LISTED_GRADE)
    .sort((first, second) => getGrade(second) - getGrade(first));
  const worstLines: SegmentLine[] = [];
  for (const candidate of candidates) {
    if (worstLines.length === MAX_WORST_SEGMENT_COUNT) {
      break;
    }
    if (
      worstLines.every(
        ({ segment }) =>
          Math.abs(segment.startM - candidate.segment.startM) >=
          MIN_SEPARATION_M,
      )
    ) {
      worstLines.push(candidate);
    }
  }
  return worstLines;
}
