import { createRandom } from '../random';

const LATTICE_SIZE = 256;
const LATTICE_OFFSET = LATTICE_SIZE * 4096;
const STRIDE = LATTICE_SIZE + 1;

const random = createRandom(1);
const values = Float32Array.from({ length: LATTICE_SIZE ** 2 }, () =>
  random(-1, 1),
);
// The last row and column repeat the first, so that interpolation needs no wrap-around.
const lattice = Float32Array.from({ length: STRIDE ** 2 }, (_, index) => {
  const row = Math.floor(index / STRIDE) % LATTICE_SIZE;
  return values[row * LATTICE_SIZE + ((index % STRIDE) % LATTICE_SIZE)];
});

/** Value noise in [-1, 1] with a feature size of 1. */
export function sampleNoise(x: number, y: number): number {
  const column = Math.floor(x);
  const row = Math.floor(y);
  const index =
    ((row + LATTICE_OFFSET) % LATTICE_SIZE) * STRIDE +
    ((column + LATTICE_OFFSET) % LATTICE_SIZE);
  return mix(
    mix(lattice[index], lattice[index + 1], x - column),
    mix(lattice[index + STRIDE], lattice[index + STRIDE + 1], x - column),
    y - row,
  );
}

export function sampleFractalNoise(
  x: number,
  y: number,
  octaveCount: number,
): number {
  let sum = 0;
  for (let octave = 0, scale = 1; octave < octaveCount; octave++, scale *= 2) {
    sum += sampleNoise(x * scale + octave * 17.3, y * scale) / scale;
  }
  return sum / 2;
}

/** As in GLSL. */
export function mix(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}

/** As in GLSL. */
export function smoothstep(start: number, end: number, value: number): number {
  const fraction = Math.min(1, Math.max(0, (value - start) / (end - start)));
  return fraction * fraction * (3 - 2 * fraction);
}
