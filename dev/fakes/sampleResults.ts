import {
  CAPTURE_INTERVAL_M,
  encodePolyline,
  offsetPosition,
  type Inspection,
  type LatLng,
  type Segment,
} from '@kerbline/contract';
import type {
  DamageFinding,
  ImageFindings,
} from '../../functions/src/analysis/grading/findings';
import {
  gradeInspection,
  type GradedInspection,
} from '../../functions/src/analysis/grading/gradeInspection';
import { LOOP_LENGTH_M } from '../world/frames/projection';
import { listVisibleDamage } from '../world/frames/roadDamage';
import { createRoute, type Route } from '../world/route';
import { TOWN_CENTER } from '../world/town';

const SERPENTINE_ROW_LENGTH_M = 2000;
const SERPENTINE_ROW_SPACING_M = 100;
const UPLOAD_DELAY_MS = 3_600_000;

export interface SampleResults extends GradedInspection {
  inspection: Inspection;
  segments: Segment[];
}

export interface SampleResultsOptions extends Partial<Inspection> {
  route: Route;
  getFindings?(odometerM: number): ImageFindings | null;
}

/** Runs east and west in rows that are 100 m apart, northwards from `start`. */
export function buildSerpentineRoute(
  lengthM: number,
  start: LatLng = TOWN_CENTER,
): Route {
  const bearingsDeg = [90, 0, 270, 0];
  const positions = [start];
  for (let index = 0, remainingM = lengthM; remainingM > 0; index++) {
    const legM = Math.min(
      remainingM,
      index % 2 === 0 ? SERPENTINE_ROW_LENGTH_M : SERPENTINE_ROW_SPACING_M,
    );
    positions.push(
      offsetPosition(
        positions[index],
        bearingsDeg[index % bearingsDeg.length],
        legM,
      ),
    );
    remainingM -= legM;
  }
  return createRoute(positions);
}

export function buildFindings(detections: DamageFinding[]): ImageFindings {
  return { quality: 'usable', aspectRatio: 16 / 9, detections };
}

/** The damage that the generated frame at `odometerM` was drawn with. */
export function getDrawnFindings(odometerM: number): ImageFindings {
  return buildFindings(
    listVisibleDamage(odometerM % LOOP_LENGTH_M).map((damage, index) => ({
      ...damage,
      confidence: 0.87 - 0.13 * index,
      isPossible: damage.className === 'sealed_crack',
    })),
  );
}

/** An analyzed inspection along `route`, graded by the server's own code but without the detector. */
export function buildSampleResults({
  route,
  getFindings = getDrawnFindings,
  ...overrides
}: SampleResultsOptions): SampleResults {
  const {
    id = 'inspection-1',
    orgId = 'organisation-1',
    startedAt = Date.UTC(2027, 0, 7, 12),
  } = overrides;
  const imageCount = Math.round(route.lengthM / CAPTURE_INTERVAL_M);
  const captures = Array.from({ length: imageCount }, (_, seq) => {
    const odometerM = seq * CAPTURE_INTERVAL_M;
    return {
      ...route.getPose(odometerM),
      seq,
      odometerM,
      trackIndex: 0,
      findings: getFindings(odometerM),
    };
  });
  const graded = gradeInspection({ orgId, inspectionId: id, captures });
  return {
    ...graded,
    segments: graded.segmentChunks.flatMap(chunk => chunk.segments),
    inspection: {
      id,
      orgId,
      userId: 'colleague',
      name: 'School routes',
      startedAt,
      endedAt: startedAt + UPLOAD_DELAY_MS / 2,
      uploadedAt: startedAt + UPLOAD_DELAY_MS,
      distanceM: route.lengthM,
      imageCount,
      uploadedCount: imageCount,
      skippedCount: 0,
      lostCount: 0,
      status: 'analyzed',
      errorMsg: null,
      trackPolylines: [encodePolyline(route.positions)],
      summary: graded.summary,
      ...overrides,
    },
  };
}
