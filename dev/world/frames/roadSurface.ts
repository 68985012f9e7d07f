import { mix, sampleFractalNoise, sampleNoise, smoothstep } from './noise';
import { LOOP_LENGTH_M, ROAD_LEFT_M, ROAD_RIGHT_M } from './projection';
import {
  ROAD_DAMAGE,
  type DrawnDamageClass,
  type RoadDamage,
} from './roadDamage';

export const TEXEL_WIDTH_M = 0.008;
export const TEXEL_LENGTH_M = 0.016;
export const SURFACE_COLUMN_COUNT = Math.round(
  (ROAD_RIGHT_M - ROAD_LEFT_M) / TEXEL_WIDTH_M,
);
export const SURFACE_ROW_COUNT = LOOP_LENGTH_M / TEXEL_LENGTH_M;

const ASPHALT = 112;
const CRACK = 34;
const PAINT = 222;
const LINE_WIDTH_M = 0.12;

type Area = Omit<RoadDamage, 'className'>;

/** Returns the new brightness at `x`, `y`, in metres from the centre of the area. */
type Shader = (x: number, y: number, brightness: number) => number;

function shadeCrack(
  distanceM: number,
  widthM: number,
  brightness: number,
): number {
  const stained = brightness * mix(0.88, 1, smoothstep(0, 0.06, distanceM));
  return mix(CRACK, stained, smoothstep(widthM * 0.3, widthM, distanceM));
}

/** Below 1 inside an irregular ellipse that fills `area`. */
function computeBlobRadius(x: number, y: number, area: Area): number {
  return (
    Math.hypot(x / area.widthM, y / area.lengthM) * 2.2 +
    0.3 * sampleFractalNoise(x * 4 + area.startM, y * 3, 4)
  );
}

/** Cracks follow the borders of a Voronoi diagram. */
function createAlligatorShader(area: Area): Shader {
  const cellSizeM = 0.24;
  return (x, y, brightness) => {
    const cellX = x / cellSizeM + 0.14 * sampleNoise(x * 19, y * 14);
    const cellY = y / cellSizeM / 1.5 + 0.12 * sampleNoise(y * 14, x * 19 + 50);
    let nearest = Infinity;
    let secondNearest = Infinity;
    for (let index = 0; index < 9; index++) {
      const column = Math.round(cellX) + (index % 3) - 1;
      const row = Math.round(cellY) + Math.floor(index / 3) - 1;
      const offsetX = column + 0.45 * sampleNoise(column, row) - cellX;
      const offsetY = row + 0.45 * sampleNoise(row + 90, column) - cellY;
      const distance = Math.sqrt(offsetX ** 2 + offsetY ** 2);
      secondNearest = Math.min(secondNearest, Math.max(nearest, distance));
      nearest = Math.min(nearest, distance);
    }
    const cracked = shadeCrack(
      ((secondNearest - nearest) * cellSizeM) / 2,
      0.011 + 0.008 * sampleNoise(x * 5, y * 4 + area.startM),
      brightness * 1.04,
    );
    const fade = smoothstep(0.85, 1.15, computeBlobRadius(x, y, area));
    return mix(cracked, brightness, fade);
  };
}

function createPotholeShader(area: Area): Shader {
  return (x, y, brightness) => {
    const radius = computeBlobRadius(x, y, area);
    const gravel = sampleFractalNoise(x * 42, y * 20, 2);
    if (radius > 0.86) {
      const rim = brightness * 1.18 + 75 * gravel;
      return mix(rim, brightness, smoothstep(0.86, 1.12, radius));
    }
    // From the windshield, the far wall covers a band of the floor.
    const wall = smoothstep(0.7, 0.95, computeBlobRadius(x, y + 0.24, area));
    return mix(82 + 80 * gravel, 34 + 30 * gravel, wall);
  };
}

const SHADER_FACTORIES: Record<DrawnDamageClass, (area: Area) => Shader> = {
  alligator_crack: createAlligatorShader,
  pothole: createPotholeShader,
  longitudinal_crack: area => (x, y, brightness) => {
    const pathM =
      sampleFractalNoise(y * 0.9, area.startM, 6) * area.widthM * 0.6;
    const taper = smoothstep(area.lengthM / 2, area.lengthM / 4, Math.abs(y));
    const widthM = 0.016 + 0.008 * sampleNoise(y * 7, 3);
    const cracked = shadeCrack(Math.abs(x - pathM), widthM, brightness);
    return mix(brightness, cracked, taper);
  },
  transverse_crack: area => (x, y, brightness) => {
    const pathM =
      sampleFractalNoise(x * 2, area.startM, 6) * area.lengthM * 0.6;
    const taper = smoothstep(area.widthM / 2, area.widthM / 3, Math.abs(x));
    const widthM = 0.03 + 0.016 * sampleNoise(x * 11, 8);
    const cracked = shadeCrack(Math.abs(y - pathM), widthM, brightness);
    return mix(brightness, cracked, taper);
  },
  sealed_crack: area => (x, y, brightness) => {
    const pathM =
      sampleFractalNoise(y * 0.8, area.startM, 3) * area.widthM * 0.6;
    return Math.abs(x - pathM) < 0.028 + 0.008 * sampleNoise(y * 9, 1)
      ? 58
      : brightness;
  },
  patch: area => (x, y, brightness) => {
    const insetM =
      Math.min(area.widthM / 2 - Math.abs(x), area.lengthM / 2 - Math.abs(y)) +
      0.012 * sampleNoise(x * 14, y * 9);
    if (insetM < 0.015) {
      return brightness;
    }
    return insetM < 0.055 ? 58 : 80 + 8 * sampleFractalNoise(x * 5, y * 2, 3);
  },
  faded_lane_line: () => (x, y, brightness) =>
    mix(
      brightness,
      ASPHALT,
      0.92 * smoothstep(-0.4, 0.05, sampleFractalNoise(x * 28, y * 5, 3)),
    ),
  manhole_cover: area => (x, y, brightness) => {
    const radius = Math.hypot(x, y) / (area.widthM / 2);
    if (radius > 0.84) {
      return radius > 1 ? brightness : 138;
    }
    return radius > 0.76 ? 40 : 74 + 26 * Math.sin(x * 75) * Math.sin(y * 60);
  },
};

const shadePaint: Shader = (x, y, brightness) =>
  mix(
    PAINT,
    brightness,
    0.6 * smoothstep(0.1, 0.6, sampleFractalNoise(x * 45, y * 9, 2)),
  );

/** A top-down greyscale texture of the whole loop: asphalt, markings and damage. */
export function paintRoadSurface(): Uint8ClampedArray {
  const texture = new Uint8ClampedArray(
    SURFACE_COLUMN_COUNT * SURFACE_ROW_COUNT,
  ).fill(ASPHALT);

  function paintArea(area: Area, shader: Shader): void {
    const firstRow = Math.round(area.startM / TEXEL_LENGTH_M);
    const firstColumn = Math.round((area.leftM - ROAD_LEFT_M) / TEXEL_WIDTH_M);
    for (let row = 0; row < area.lengthM / TEXEL_LENGTH_M; row++) {
      for (let column = 0; column < area.widthM / TEXEL_WIDTH_M; column++) {
        const index =
          (firstRow + row) * SURFACE_COLUMN_COUNT + firstColumn + column;
        texture[index] = shader(
          column * TEXEL_WIDTH_M - area.widthM / 2,
          row * TEXEL_LENGTH_M - area.lengthM / 2,
          texture[index],
        );
      }
    }
  }

  function paintLine(leftM: number, startM: number, lengthM: number): void {
    paintArea({ leftM, widthM: LINE_WIDTH_M, startM, lengthM }, shadePaint);
  }

  paintLine(ROAD_LEFT_M + 0.22, 0, LOOP_LENGTH_M);
  paintLine(ROAD_RIGHT_M - 0.34, 0, LOOP_LENGTH_M);
  for (let startM = 0; startM < LOOP_LENGTH_M; startM += 7.5) {
    paintLine((ROAD_LEFT_M + ROAD_RIGHT_M - LINE_WIDTH_M) / 2, startM, 3);
  }
  for (const damage of ROAD_DAMAGE) {
    paintArea(damage, SHADER_FACTORIES[damage.className](damage));
  }
  return texture;
}
