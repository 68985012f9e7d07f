import { createSprite, scaleColor, type Color, type Sprite } from './sprite';

const PIXELS_PER_METRE = 200;
const WHITE: Color = [226, 226, 220];
const BLACK: Color = [30, 30, 32];
const RED: Color = [184, 44, 42];
const STEEL: Color = [156, 161, 166];

/** `getColor` returns null where the sprite is transparent. */
function rasterizeSprite(
  widthM: number,
  heightM: number,
  getColor: (x: number, y: number) => Color | null,
): Sprite {
  const stepM = 1 / PIXELS_PER_METRE;
  const size = { widthM, heightM, pixelsPerMetre: PIXELS_PER_METRE };
  return createSprite(size, paintDisc => {
    for (let y = 0; y <= heightM; y += stepM) {
      for (let x = -widthM / 2; x <= widthM / 2; x += stepM) {
        const color = getColor(x, y);
        if (color) {
          paintDisc(x, y, stepM * 0.75, color);
        }
      }
    }
  });
}

export function createMarkerPostSprite(): Sprite {
  return rasterizeSprite(0.16, 1, (x, y) => {
    const isBand = Math.abs(y - 0.76 - x * 0.5) < 0.12;
    const isReflector = Math.abs(x) < 0.018 && Math.abs(y - 0.76) < 0.08;
    const color = isBand && !isReflector ? BLACK : WHITE;
    return Math.abs(x) < 0.055
      ? scaleColor(color, 0.72 + y * 0.24 - x * 2)
      : null;
  });
}

export function createWarningSignSprite(): Sprite {
  return rasterizeSprite(0.96, 2.72, (x, y) => {
    const insetM = Math.min(y - 1.9, (2.68 - y) / 2 - Math.abs(x) * 0.866);
    const isSymbol =
      (Math.abs(x) < 0.022 && Math.abs(y - 2.25) < 0.11) ||
      Math.hypot(x, y - 2.07) < 0.03;
    if (insetM > 0.075) {
      return isSymbol ? BLACK : WHITE;
    }
    if (insetM > 0) {
      return RED;
    }
    return Math.abs(x) < 0.03 && y < 2 ? scaleColor(STEEL, 0.8 - x * 9) : null;
  });
}

/** One short slice of the beam; a row of slices forms the guardrail. */
export function createGuardrailSprite(hasPost: boolean): Sprite {
  return rasterizeSprite(0.08, 0.72, (x, y) => {
    if (y > 0.42) {
      return scaleColor(STEEL, 0.9 + 0.3 * Math.sin(y * 42));
    }
    return hasPost ? scaleColor(STEEL, 0.5 - x * 3) : null;
  });
}
