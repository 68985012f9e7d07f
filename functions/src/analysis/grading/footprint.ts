import type { RelativeBox } from '@kerbline/contract';

// A level phone with its main camera, behind the windshield of a car or van.
const HORIZON_HEIGHT_FRACTION = 0.45;
const CAMERA_HEIGHT_M = 1.4;
const FOCAL_LENGTH_PER_SHORT_SIDE = 1.3;

// Near the horizon one degree of pitch doubles the distance, so estimates are capped.
const MAX_DISTANCE_M = 20;
const MAX_LENGTH_M = 8;

/** The rectangle of road that a box shows, relative to the camera. */
export interface Footprint {
  /** From the camera to the near edge. */
  distanceM: number;
  /** Along the direction of travel. */
  lengthM: number;
  /** From the camera's axis to the centre; positive is right. */
  lateralOffsetM: number;
  widthM: number;
}

/** Projects `box` onto a flat road through a pinhole camera. */
export function computeFootprint(
  box: RelativeBox,
  aspectRatio: number,
): Footprint {
  // In units of the image's height.
  const focalLength = FOCAL_LENGTH_PER_SHORT_SIDE * Math.min(1, aspectRatio);
  const minDepression = (focalLength * CAMERA_HEIGHT_M) / MAX_DISTANCE_M;
  // Damage lies on the road, so a box above the assumed horizon shows that the camera is tilted down.
  const horizonY = Math.min(HORIZON_HEIGHT_FRACTION, box.y - minDepression);
  const computeRowDistanceM = (y: number): number =>
    (focalLength * CAMERA_HEIGHT_M) / (y - horizonY);

  const distanceM = computeRowDistanceM(box.y + box.height);
  const imageWidthM =
    (computeRowDistanceM(box.y + box.height / 2) * aspectRatio) / focalLength;
  return {
    distanceM,
    lengthM: Math.min(MAX_LENGTH_M, computeRowDistanceM(box.y) - distanceM),
    lateralOffsetM: (box.x + box.width / 2 - 0.5) * imageWidthM,
    widthM: box.width * imageWidthM,
  };
}
