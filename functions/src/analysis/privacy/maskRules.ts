import {
  clipBox,
  computeArea,
  intersectBoxes,
  padBox,
  suppressNonMaxima,
  type ImageSize,
  type PixelBox,
} from '../image/boxes';
import { getBand } from './modelView';
import type { RoadUser } from './roadUserDetector';

/** A needless small mask beside the road hides nothing of value, so little evidence suffices. */
export const MIN_CONFIDENCE = { person: 0.07, vehicle: 0.13 };
/** The required confidence rises to these values with the cost of a false positive. */
const LARGE_BOX = { areaFraction: 0.05, confidence: 0.25 };
const BOX_ON_ROAD = { areaFraction: 0.03, confidence: 0.4 };
const BELOW_HORIZON_CONFIDENCE = 0.3;
/** In dim light even a near vehicle scores low. */
const MAX_DIM_CONFIDENCE = 0.25;
const MAX_IOU = 0.5;

// Fractions of the frame's height.
const DEFAULT_HORIZON = 0.45;
/** Reflections on the bonnet must not pass for the horizon. */
const MAX_HORIZON = 0.65;
const HORIZON_TOLERANCE = 0.08;
const HORIZON_TO_RATED_ROAD = 0.1;
const MAX_DISTANT_BOX_HEIGHT = 0.25;

// Fractions of the frame's short side.
const MIN_PADDING = { around: 0.028, below: 0.01 };
/** In dim light a box may enclose a vehicle's lamps and not the plate below them. */
const MIN_DIM_PADDING = { around: 0.04, below: 0.04 };
const MAX_PLATE_CORE = { width: 0.5, height: 0.1 };
/** The minimum covers a distant plate of which only a few characters are found. */
const PLATE_PADDING_Y = { min: 0.022, max: 0.04 };

/** Fractions of the box's own size. */
const PADDING = { person: 0.2, vehicle: 0.05 };

export interface Scene extends ImageSize {
  /** A fraction of the height. */
  horizon: number;
  isDim: boolean;
}

/** The camera is at about head and roof height, so the tops of distant road users mark the horizon. */
export function estimateHorizon(
  candidates: readonly RoadUser[],
  { height }: ImageSize,
): number {
  const distantCandidates = candidates
    .filter(({ box }) => box.height < MAX_DISTANT_BOX_HEIGHT * height)
    .filter(({ box }) => box.y < MAX_HORIZON * height)
    .sort((first, second) => first.box.y - second.box.y);
  let remainingWeight =
    distantCandidates.reduce(
      (sum, { confidence }) => sum + confidence ** 2,
      0,
    ) / 2;
  const median = distantCandidates.find(({ confidence }) => {
    remainingWeight -= confidence ** 2;
    return remainingWeight <= 0;
  });
  return median ? median.box.y / height : DEFAULT_HORIZON;
}

/**
 * The survey vehicle's bonnet, alone or together with the road, looks like a car. If a real
 * vehicle fills the frame, its plate and its occupants are large enough for their own masks.
 */
function isOwnBonnet(box: PixelBox, { width, height }: ImageSize): boolean {
  const isLowAndFlat =
    box.y > DEFAULT_HORIZON * height &&
    box.width > 0.25 * width &&
    box.width > 1.8 * box.height;
  const spansFrame = box.width > 0.8 * width;
  return box.y + box.height > 0.9 * height && (isLowAndFlat || spansFrame);
}

function computeRequiredConfidence(
  { kind, box }: RoadUser,
  scene: Scene,
): number {
  const interpolate = (confidence: number, fraction: number): number =>
    MIN_CONFIDENCE[kind] +
    (confidence - MIN_CONFIDENCE[kind]) * Math.min(1, fraction);
  const road = getBand(scene, scene.horizon + HORIZON_TO_RATED_ROAD);
  const areaFraction = computeArea(box) / computeArea(scene);
  const roadFraction =
    computeArea(intersectBoxes(box, road)) / computeArea(scene);
  const isBelowHorizon =
    box.y / scene.height > scene.horizon + HORIZON_TOLERANCE;
  const confidence = Math.max(
    interpolate(LARGE_BOX.confidence, areaFraction / LARGE_BOX.areaFraction),
    interpolate(
      BOX_ON_ROAD.confidence,
      Math.sqrt(roadFraction / BOX_ON_ROAD.areaFraction),
    ),
    isBelowHorizon ? BELOW_HORIZON_CONFIDENCE : 0,
  );
  return scene.isDim ? Math.min(confidence, MAX_DIM_CONFIDENCE) : confidence;
}

/** Pads least at the bottom, where a box meets the road. */
function padRoadUser({ kind, box }: RoadUser, scene: Scene): PixelBox {
  const shortSide = Math.min(scene.width, scene.height);
  const { around, below } = scene.isDim ? MIN_DIM_PADDING : MIN_PADDING;
  const paddingX = Math.max(around * shortSide, PADDING[kind] * box.width);
  const paddingTop = Math.max(around * shortSide, PADDING[kind] * box.height);
  return {
    ...padBox(box, paddingX, paddingTop),
    height: paddingTop + box.height + below * shortSide,
  };
}

export function selectRoadUserMasks(
  candidates: readonly RoadUser[],
  scene: Scene,
): PixelBox[] {
  const accepted = candidates
    .map(candidate => ({ ...candidate, box: clipBox(candidate.box, scene) }))
    .filter(
      candidate =>
        candidate.confidence >= computeRequiredConfidence(candidate, scene),
    );
  const people = accepted.filter(({ kind }) => kind === 'person');
  const vehicles = accepted.filter(
    ({ kind, box }) => kind === 'vehicle' && !isOwnBonnet(box, scene),
  );
  return [people, vehicles]
    .flatMap(roadUsers => suppressNonMaxima(roadUsers, MAX_IOU))
    .map(roadUser => padRoadUser(roadUser, scene));
}

/** Keeps the text that has a plate's size and shape; road lettering and railings are larger. */
export function selectPlateMasks(
  textCores: readonly PixelBox[],
  { width, height }: ImageSize,
): PixelBox[] {
  const shortSide = Math.min(width, height);
  return textCores
    .filter(
      core =>
        core.width > core.height &&
        core.width < MAX_PLATE_CORE.width * shortSide &&
        core.height < MAX_PLATE_CORE.height * shortSide,
    )
    .map(core => {
      const { min, max } = PLATE_PADDING_Y;
      const paddingY = Math.min(
        Math.max(1.5 * core.height, min * shortSide),
        max * shortSide,
      );
      return padBox(core, 3 * paddingY, paddingY);
    });
}
