import {
  SEGMENT_LENGTH_M,
  type DamageClassName,
  type RelativeBox,
} from '@kerbline/contract';
import {
  computeGroundDepthM,
  FRAME_HEIGHT,
  FRAME_WIDTH,
  projectGroundPoint,
} from './projection';

export type DrawnDamageClass = Extract<
  DamageClassName,
  | 'longitudinal_crack'
  | 'transverse_crack'
  | 'alligator_crack'
  | 'sealed_crack'
  | 'pothole'
  | 'patch'
  | 'faded_lane_line'
  | 'manhole_cover'
>;

/** A rectangle on the road, from its near left corner. */
export interface RoadDamage {
  className: DrawnDamageClass;
  startM: number;
  lengthM: number;
  leftM: number;
  widthM: number;
}

type DamageRow = [
  className: DrawnDamageClass,
  startM: number,
  lengthM: number,
  leftM: number,
  widthM: number,
];

/** The damage of each 20 m section of the loop; `startM` is relative to the section. */
const DAMAGE_BY_SECTION: DamageRow[][] = [
  [],
  [['manhole_cover', 12.6, 0.7, -0.5, 0.7]],
  [
    ['sealed_crack', 8.5, 6, -0.9, 0.5],
    ['transverse_crack', 16.6, 0.6, -0.6, 1.8],
  ],
  [
    ['patch', 8.4, 2.6, 0, 1.3],
    ['transverse_crack', 16.6, 0.6, -1.1, 1.6],
  ],
  [
    ['longitudinal_crack', 8.2, 6, 0.4, 0.5],
    ['transverse_crack', 16.5, 0.7, -1.2, 2.5],
  ],
  [
    ['alligator_crack', 8.2, 3.4, -1.1, 1.3],
    ['longitudinal_crack', 14, 4.5, 0.5, 0.5],
  ],
  [
    ['alligator_crack', 8.1, 3.6, -1.1, 2.3],
    ['pothole', 12.4, 1.2, 0.1, 0.95],
    ['alligator_crack', 15.9, 3.6, -0.9, 2],
  ],
  [
    ['pothole', 8.3, 1.3, -0.9, 1.05],
    ['alligator_crack', 12, 3.6, -0.7, 2],
    ['pothole', 16.5, 1, 0.3, 0.8],
  ],
  [
    ['patch', 8.2, 3.2, -1.1, 1.5],
    ['pothole', 16.5, 0.8, 0.3, 0.6],
  ],
  [
    ['faded_lane_line', 8, 9, 1.38, 0.3],
    ['longitudinal_crack', 12, 5, -0.8, 0.5],
  ],
  [['transverse_crack', 12.6, 0.6, -1, 2]],
  [],
];

export const ROAD_DAMAGE: RoadDamage[] = DAMAGE_BY_SECTION.flatMap(
  (rows, sectionIndex) =>
    rows.map(([className, startM, lengthM, leftM, widthM]) => ({
      className,
      startM: sectionIndex * SEGMENT_LENGTH_M + startM,
      lengthM,
      leftM,
      widthM,
    })),
);

const MIN_DEPTH_M = computeGroundDepthM(FRAME_HEIGHT);
const MAX_DEPTH_M = 11;
const MIN_VISIBLE_LENGTH_M = 0.5;

/** The damage that the frame at `cameraM` shows up close, with its box in that frame. */
export function listVisibleDamage(
  cameraM: number,
): { className: DrawnDamageClass; box: RelativeBox }[] {
  return ROAD_DAMAGE.flatMap(
    ({ className, startM, lengthM, leftM, widthM }) => {
      const nearM = Math.max(MIN_DEPTH_M, startM - cameraM);
      const farM = startM + lengthM - cameraM;
      if (nearM > MAX_DEPTH_M || farM - nearM < MIN_VISIBLE_LENGTH_M) {
        return [];
      }
      const corners = [nearM, farM].flatMap(depthM => [
        projectGroundPoint(cameraM, leftM, depthM),
        projectGroundPoint(cameraM, leftM + widthM, depthM),
      ]);
      const xs = corners.map(({ x }) => x / FRAME_WIDTH);
      const ys = corners.map(({ y }) => y / FRAME_HEIGHT);
      const x = Math.min(...xs);
      const y = Math.min(...ys);
      const width = Math.max(...xs) - x;
      const height = Math.max(...ys) - y;
      return [{ className, box: { x, y, width, height } }];
    },
  );
}
