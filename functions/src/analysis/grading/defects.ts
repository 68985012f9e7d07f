import {
  offsetPosition,
  type DamageClassName,
  type LatLng,
} from '@kerbline/contract';
import { computeArea } from '../image/boxes';
import type { AnalyzedCapture, DamageFinding } from './findings';
import { computeFootprint, type Footprint } from './footprint';
import type { GradedDefect } from './grade';
import { computeSeverity } from './severity';

/** A defect that the detector misses in one image keeps its identity. */
const MAX_SEQ_GAP = 2;
const POSITION_TOLERANCE_M = 0.5;
/** The distance error that about one degree of pitch causes at 15 m. */
const DISTANCE_TOLERANCE_FRACTION = 0.2;

/** One detection of a defect in one image. */
export interface Observation extends DamageFinding {
  id: string;
  capture: AnalyzedCapture;
  footprint: Footprint;
}

/** Class, severity and position come from the observation with the largest box. */
export interface Defect extends GradedDefect {
  id: string;
  /** The capture that shows the defect largest. */
  seq: number;
  position: LatLng;
  observations: Observation[];
}

function listObservations(capture: AnalyzedCapture): Observation[] {
  if (capture.findings?.quality !== 'usable') {
    return [];
  }
  const { detections, aspectRatio } = capture.findings;
  return detections.map((detection, index) => ({
    ...detection,
    id: `${capture.seq}_${index}`,
    capture,
    footprint: computeFootprint(detection.box, aspectRatio),
  }));
}

/** These two classes differ by box size alone, so a pothole can become a breakup as it nears. */
function getTrackedClass({ className }: Observation): DamageClassName {
  return className === 'surface_breakup' ? 'pothole' : className;
}

function computeCentreOdometerM({ capture, footprint }: Observation): number {
  return capture.odometerM + footprint.distanceM + footprint.lengthM / 2;
}

/** The distance between the footprints' centres, or Infinity when they cannot be one defect. */
function computeMatchDistanceM(first: Observation, later: Observation): number {
  const alongM = computeCentreOdometerM(later) - computeCentreOdometerM(first);
  const acrossM =
    later.footprint.lateralOffsetM - first.footprint.lateralOffsetM;
  const maxAlongM =
    (first.footprint.lengthM + later.footprint.lengthM) / 2 +
    first.footprint.distanceM * DISTANCE_TOLERANCE_FRACTION +
    POSITION_TOLERANCE_M;
  const maxAcrossM =
    (first.footprint.widthM + later.footprint.widthM) / 2 +
    POSITION_TOLERANCE_M;
  const isMatch =
    getTrackedClass(first) === getTrackedClass(later) &&
    Math.abs(alongM) <= maxAlongM &&
    Math.abs(acrossM) <= maxAcrossM;
  return isMatch ? Math.hypot(alongM, acrossM) : Infinity;
}

/**
 * Compares with each group's first observation, not its latest, so that a crack along a whole
 * street becomes a series of defects and counts in every segment.
 */
function findMatchingGroup(
  groups: readonly Observation[][],
  observation: Observation,
): Observation[] | undefined {
  let nearestGroup: Observation[] | undefined;
  let nearestDistanceM = Infinity;
  for (const group of groups) {
    const distanceM = computeMatchDistanceM(group[0], observation);
    if (
      distanceM < nearestDistanceM &&
      getLatestSeq(group) < observation.capture.seq
    ) {
      nearestGroup = group;
      nearestDistanceM = distanceM;
    }
  }
  return nearestGroup;
}

function getLatestSeq(group: readonly Observation[]): number {
  return group[group.length - 1].capture.seq;
}

function buildDefect(observations: Observation[]): Defect {
  const { className, isPossible, capture, footprint } = observations.reduce(
    (largest, observation) =>
      computeArea(observation.box) > computeArea(largest.box)
        ? observation
        : largest,
  );
  const positionAhead = offsetPosition(
    capture,
    capture.headingDeg,
    footprint.distanceM + footprint.lengthM / 2,
  );
  return {
    id: observations[0].id,
    seq: capture.seq,
    className,
    isPossible,
    severity: computeSeverity(className, footprint),
    position: offsetPosition(
      positionAhead,
      capture.headingDeg + 90,
      footprint.lateralOffsetM,
    ),
    observations,
  };
}

/** Groups the detections of one unbroken track by the piece of road that they show. */
export function identifyDefects(
  captures: readonly AnalyzedCapture[],
): Defect[] {
  const groups: Observation[][] = [];
  let openGroups: Observation[][] = [];
  for (const capture of captures) {
    openGroups = openGroups.filter(
      group => capture.seq - getLatestSeq(group) <= MAX_SEQ_GAP,
    );
    for (const observation of listObservations(capture)) {
      const matchingGroup = findMatchingGroup(openGroups, observation);
      if (matchingGroup) {
        matchingGroup.push(observation);
      } else {
        const group = [observation];
        groups.push(group);
        openGroups.push(group);
      }
    }
  }
  return groups.map(buildDefect);
}
