import { CAPTURE_INTERVAL_M, SEGMENT_LENGTH_M } from '@kerbline/contract';
import type { AnalyzedCapture } from '../../functions/src/analysis/grading/findings';
import { FRAME_HEIGHT, FRAME_WIDTH } from '../world/frames/projection';
import { listVisibleDamage } from '../world/frames/roadDamage';
import type { Point } from '../world/plan/plane';
import { createRandom } from '../world/random';
import type { Route } from '../world/route';
import type { MemberName } from './organisations';

/** The 20 m sections of the generated road that show each condition. */
const SECTIONS_BY_CONDITION = {
  intact: [0, 11, 0, 1, 11],
  repaired: [3, 10, 2, 9, 4],
  cracked: [5],
  potholed: [8],
  broken: [6, 7],
  underpass: [0],
};
type Condition = keyof typeof SECTIONS_BY_CONDITION;

export interface InspectionFixture {
  slug: string;
  name: string;
  member: MemberName;
  ageDays: number;
  waypoints: Point[];
  /** The route is divided equally among these. */
  conditions: Condition[];
}

export const INSPECTION_FIXTURES: InspectionFixture[] = [
  {
    slug: 'school-routes',
    name: 'School routes',
    member: 'driver',
    ageDays: 2,
    waypoints: [
      { x: -250, y: 100 },
      { x: -560, y: 200 },
      { x: -400, y: 470 },
      { x: -150, y: 620 },
      { x: 150, y: 480 },
      { x: 150, y: 220 },
    ],
    conditions: [
      'intact',
      'intact',
      'repaired',
      'cracked',
      'potholed',
      'broken',
      'cracked',
      'repaired',
      'repaired',
      'underpass',
      'intact',
      'intact',
      'repaired',
      'cracked',
      'repaired',
      'intact',
    ],
  },
  {
    slug: 'industrial-park',
    name: 'Industrial park',
    member: 'driver',
    ageDays: 5,
    waypoints: [
      { x: 600, y: -50 },
      { x: 950, y: -150 },
      { x: 1080, y: -150 },
    ],
    conditions: [
      'repaired',
      'cracked',
      'cracked',
      'potholed',
      'broken',
      'cracked',
    ],
  },
  {
    slug: 'riverside',
    name: 'Riverside',
    member: 'worker',
    ageDays: 12,
    waypoints: [
      { x: -100, y: -250 },
      { x: -200, y: -800 },
      { x: 200, y: -850 },
    ],
    conditions: [
      'intact',
      'intact',
      'repaired',
      'intact',
      'intact',
      'cracked',
      'repaired',
      'intact',
    ],
  },
];

export interface FixtureCapture extends AnalyzedCapture {
  /** The position on the generated road whose frame is this capture's image. */
  cameraM: number;
}

/** The detections are the damage that each frame draws; only their confidence is invented. */
export function buildFixtureCaptures(
  route: Route,
  conditions: Condition[],
): FixtureCapture[] {
  const random = createRandom(conditions.length);
  const segmentCount = Math.floor(route.lengthM / SEGMENT_LENGTH_M);
  const length = (segmentCount * SEGMENT_LENGTH_M) / CAPTURE_INTERVAL_M;
  return Array.from({ length }, (_, seq) => {
    const odometerM = seq * CAPTURE_INTERVAL_M;
    const segmentIndex = Math.floor(odometerM / SEGMENT_LENGTH_M);
    const condition =
      conditions[Math.floor((segmentIndex / segmentCount) * conditions.length)];
    const sections = SECTIONS_BY_CONDITION[condition];
    const cameraM =
      sections[segmentIndex % sections.length] * SEGMENT_LENGTH_M +
      (odometerM % SEGMENT_LENGTH_M);
    return {
      ...route.getPose(odometerM),
      seq,
      odometerM,
      trackIndex: 0,
      cameraM,
      findings: {
        quality: condition === 'underpass' ? 'dark' : 'usable',
        aspectRatio: FRAME_WIDTH / FRAME_HEIGHT,
        detections: listVisibleDamage(cameraM).map(damage => ({
          ...damage,
          confidence: random(0.55, 0.93),
          isPossible: false,
        })),
      },
    };
  });
}
