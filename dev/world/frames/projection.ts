export const FRAME_WIDTH = 1280;
export const FRAME_HEIGHT = 720;
export const HORIZON_Y = FRAME_HEIGHT * 0.45;
export const FOCAL_LENGTH = FRAME_HEIGHT * 1.3;
const CAMERA_HEIGHT_M = 1.4;

/** The generated road repeats after this distance. */
export const LOOP_LENGTH_M = 240;
/** Lateral positions are metres to the right of the camera's path. */
export const ROAD_LEFT_M = -4.6;
export const ROAD_RIGHT_M = 1.8;

const MAX_CURVATURE = 0.0016;
const VISIBILITY_M = 700;
export const HAZE_COLOR = [196, 208, 216];

/** Distance ahead of the ground that pixel row `y` shows. */
export function computeGroundDepthM(y: number): number {
  return (FOCAL_LENGTH * CAMERA_HEIGHT_M) / (y - HORIZON_Y);
}

/** The pixel of a ground point, seen from `cameraM` along the loop. */
export function projectGroundPoint(
  cameraM: number,
  lateralM: number,
  depthM: number,
): { x: number; y: number } {
  const curvature =
    MAX_CURVATURE * Math.cos((2 * Math.PI * cameraM) / LOOP_LENGTH_M);
  const bendM = (curvature * depthM * Math.min(depthM, 250)) / 2;
  return {
    x: FRAME_WIDTH / 2 + (FOCAL_LENGTH * (lateralM + bendM)) / depthM,
    y: HORIZON_Y + (FOCAL_LENGTH * CAMERA_HEIGHT_M) / depthM,
  };
}

export function computeHaze(depthM: number): number {
  return 1 - Math.exp(-depthM / VISIBILITY_M);
}
