import { scaleBox, type ImageSize, type PixelBox } from '../image/boxes';
import { resizeImage, type RgbImage } from '../image/rgbImage';

/** The largest stride of both anonymization models. */
const SIDE_MULTIPLE_PX = 32;

/** A model's input: `region` of a frame, resized. */
export interface ModelView {
  image: RgbImage;
  region: PixelBox;
}

function roundSide(sidePx: number): number {
  return Math.max(1, Math.round(sidePx / SIDE_MULTIPLE_PX)) * SIDE_MULTIPLE_PX;
}

/** The full-width band of a frame between two fractions of its height. */
export function getBand(
  { width, height }: ImageSize,
  top = 0,
  bottom = 1,
): PixelBox {
  const y = Math.round(top * height);
  return { x: 0, y, width, height: Math.round(bottom * height) - y };
}

export async function createModelView(
  frame: RgbImage,
  region: PixelBox,
  scaleX: number,
  scaleY = scaleX,
): Promise<ModelView> {
  const size = {
    width: roundSide(region.width * scaleX),
    height: roundSide(region.height * scaleY),
  };
  return { image: await resizeImage(frame, size, region), region };
}

/** The same region at half the resolution, without reading the whole frame again. */
export async function halveView({
  image,
  region,
}: ModelView): Promise<ModelView> {
  return { ...(await createModelView(image, getBand(image), 0.5)), region };
}

/** Converts `box` from the view's pixels to the frame's. */
export function toFrameBox(
  { image, region }: ModelView,
  box: PixelBox,
): PixelBox {
  const scaled = scaleBox(
    box,
    region.width / image.width,
    region.height / image.height,
  );
  return { ...scaled, x: scaled.x + region.x, y: scaled.y + region.y };
}
