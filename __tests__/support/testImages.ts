import sharp from 'sharp';
import type { RgbImage } from '../../functions/src/analysis/image/rgbImage';

/** A grey image with the level `getLevel(x, y)` at each pixel. */
export function buildGreyImage(
  width: number,
  height: number,
  getLevel: (x: number, y: number) => number,
): RgbImage {
  const pixels = Buffer.alloc(3 * width * height);
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 3) {
      pixels[offset] = pixels[offset + 1] = pixels[offset + 2] = getLevel(x, y);
    }
  }
  return { pixels, width, height };
}

export function toSharp({ pixels, width, height }: RgbImage) {
  return sharp(pixels, { raw: { width, height, channels: 3 } });
}

export const PLATE_BOX = { x: 560, y: 400, width: 170, height: 40 };
export const PERSON_HEAD_BOX = { x: 1036, y: 284, width: 28, height: 32 };

/** A 1280 x 720 street with a pedestrian and a number plate. Strokes need no installed font. */
export function drawStreet() {
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="1280" height="720">
      <rect width="1280" height="324" fill="#cfe0f0"/>
      <rect y="324" width="1280" height="396" fill="#7d8f62"/>
      <path d="M600 324h80L1280 720H0z" fill="#58585c"/>
      <path d="M604 324L90 720h30zM676 324L1190 720h-30z" fill="#eee"/>
      <g transform="translate(560 400)">
        <rect width="170" height="40" fill="#fff"/>
        <path fill="none" stroke="#000" stroke-width="4" d="M14 7v26M30 7L14 21M20 17l11 16M39 7v25h15
          M84 33V8L71 26h18M94 9h16l-10 24M116 14l8-6v25M150 33V8l-13 18h18"/>
      </g>
      <g transform="translate(1050 300)" stroke-linecap="round" stroke-linejoin="round">
        <path d="M-11 100l-7 45-4 48M11 100l7 45 8 48" fill="none" stroke="#27334f" stroke-width="19"/>
        <path d="M-23 30l-12 34 1 32M23 30l12 34 2 32" fill="none" stroke="#93302a" stroke-width="13"/>
        <rect x="-23" y="20" width="46" height="82" rx="10" fill="#a83a32"/>
        <ellipse rx="13" ry="17" fill="#d6a07c"/>
        <path d="M-14-2a14 17 0 0 1 28 0q-14-12-28 0" fill="#2a1c12"/>
      </g>
    </svg>`),
  );
}
