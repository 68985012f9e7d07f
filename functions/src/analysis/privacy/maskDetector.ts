import {
  clipBox,
  computeArea,
  roundBoxOutward,
  type PixelBox,
} from '../image/boxes';
import type { RgbImage } from '../image/rgbImage';
import {
  computeLuma,
  computeQuantile,
  convertToGrey,
  equalizeChannels,
} from '../image/tones';
import {
  estimateHorizon,
  MIN_CONFIDENCE,
  selectPlateMasks,
  selectRoadUserMasks,
} from './maskRules';
import {
  createModelView,
  getBand,
  halveView,
  type ModelView,
} from './modelView';
import { loadRoadUserDetector } from './roadUserDetector';
import { loadTextDetector } from './textDetector';

// Each width is that of a 16:9 frame's view; another shape gets the same number of pixels.
const OVERVIEW_WIDTH_PX = 640;
const HORIZON_VIEW_WIDTH_PX = 1280;
const PLATE_VIEW_WIDTH_PX = 640;
const DIM_PLATE_VIEW_WIDTH_PX = 960;
/** Letter height limits the text detector, so rows are worth more than columns. */
const PLATE_VIEW_STRETCH = 1.5;

// Fractions of the frame's height.
const HORIZON_BAND = { above: 0.14, height: 0.36 };
const PLATE_BAND = { above: 0.05, maxTop: 0.3 };

/** A frame is dim when 90% of it is darker than this, which daylight sky is not. */
const DIM_LUMA = 170;

/** Returns the integer boxes of `frame` that may show a person, a vehicle or a plate. */
export type DetectMasks = (frame: RgbImage) => Promise<PixelBox[]>;

function computeScale(frame: RgbImage, viewWidthPx: number): number {
  return viewWidthPx / Math.sqrt((computeArea(frame) * 16) / 9);
}

function equalizeView(view: ModelView): ModelView {
  return { ...view, image: equalizeChannels(view.image) };
}

function createHorizonView(
  frame: RgbImage,
  horizon: number,
): Promise<ModelView> {
  const top = Math.min(
    Math.max(0, horizon - HORIZON_BAND.above),
    1 - HORIZON_BAND.height,
  );
  return createModelView(
    frame,
    getBand(frame, top, top + HORIZON_BAND.height),
    computeScale(frame, HORIZON_VIEW_WIDTH_PX),
  );
}

/** Plates are mounted lower than the camera, so the view leaves out the sky. */
async function createPlateView(
  frame: RgbImage,
  horizon: number,
  isDim: boolean,
): Promise<ModelView> {
  const top = Math.min(
    Math.max(0, horizon - PLATE_BAND.above),
    PLATE_BAND.maxTop,
  );
  const scale = computeScale(
    frame,
    isDim ? DIM_PLATE_VIEW_WIDTH_PX : PLATE_VIEW_WIDTH_PX,
  );
  const view = await createModelView(
    frame,
    getBand(frame, top),
    scale,
    scale * PLATE_VIEW_STRETCH,
  );
  return { ...view, image: convertToGrey(view.image) };
}

export async function loadMaskDetector(
  modelDirectory: string,
): Promise<DetectMasks> {
  const [detectRoadUsers, detectText] = await Promise.all([
    loadRoadUserDetector(modelDirectory, MIN_CONFIDENCE.person),
    loadTextDetector(modelDirectory),
  ]);
  return async frame => {
    const overview = await createModelView(
      frame,
      getBand(frame),
      computeScale(frame, OVERVIEW_WIDTH_PX),
    );
    const isDim = computeQuantile(computeLuma(overview.image), 0.9) < DIM_LUMA;
    const nearRoadUsers = [
      ...(await detectRoadUsers(await halveView(overview))),
      ...(await detectRoadUsers(equalizeView(overview))),
    ];
    const horizon = estimateHorizon(nearRoadUsers, frame);
    const distantRoadUsers = await detectRoadUsers(
      equalizeView(await createHorizonView(frame, horizon)),
    );

    const textCores = await detectText(
      await createPlateView(frame, horizon, isDim),
    );

    const scene = { width: frame.width, height: frame.height, horizon, isDim };
    return [
      ...selectRoadUserMasks([...nearRoadUsers, ...distantRoadUsers], scene),
      ...selectPlateMasks(textCores, scene),
    ].map(mask => clipBox(roundBoxOutward(mask), frame));
  };
}
