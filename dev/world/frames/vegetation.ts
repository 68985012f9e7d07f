import type { Random } from '../random';
import { mix, sampleNoise, smoothstep } from './noise';
import {
  createSprite,
  scaleColor,
  type Color,
  type PaintDisc,
  type Sprite,
} from './sprite';

const BARK: Color = [104, 94, 78];
const SHADED_LEAF: Color = [17, 29, 19];
const LEAVES_PER_CLUSTER = 210;

interface Crown {
  centerY: number;
  radiusM: number;
  clusterCount: number;
  leafRadiusM: number;
}

/** A random point of the unit ball; `z` points at the camera. */
function sampleBall(random: Random): { x: number; y: number; z: number } {
  const point = { x: random(-1, 1), y: random(-1, 1), z: random(-1, 1) };
  return point.x ** 2 + point.y ** 2 + point.z ** 2 > 1
    ? sampleBall(random)
    : point;
}

/** Paints clusters of leaves from back to front, lit from the upper left. */
function paintCrown(paintDisc: PaintDisc, crown: Crown, random: Random): void {
  const litLeaf = [random(112, 146), random(142, 160), random(56, 74)];
  const clusters = Array.from({ length: crown.clusterCount }, () =>
    sampleBall(random),
  ).sort((first, second) => first.z - second.z);
  for (const cluster of clusters) {
    const lobe =
      1 + 0.22 * sampleNoise(cluster.x * 2.5, cluster.y * 2.5 + litLeaf[0]);
    const sizeM = crown.leafRadiusM * random(11, 22);
    const clusterLight =
      -0.3 * cluster.x +
      0.3 * cluster.y +
      0.3 * cluster.z +
      random(-0.15, 0.15);
    for (let index = 0; index < LEAVES_PER_CLUSTER; index++) {
      const leaf = sampleBall(random);
      const light = smoothstep(
        -0.8,
        1.1,
        clusterLight - 0.2 * leaf.x + 0.4 * leaf.y + random(-0.35, 0.35),
      );
      paintDisc(
        cluster.x * crown.radiusM * lobe + leaf.x * sizeM,
        crown.centerY +
          cluster.y * crown.radiusM * lobe +
          (leaf.y * 0.6 - leaf.x * cluster.x * 0.35) * sizeM,
        crown.leafRadiusM * random(0.5, 1.2),
        [
          mix(SHADED_LEAF[0], litLeaf[0], light),
          mix(SHADED_LEAF[1], litLeaf[1], light),
          mix(SHADED_LEAF[2], litLeaf[2], light),
        ],
      );
    }
  }
}

export function createTreeSprite(random: Random): Sprite {
  const size = { widthM: 9.6, heightM: 12, pixelsPerMetre: 80 };
  return createSprite(size, paintDisc => {
    function paintBranch(
      startX: number,
      startY: number,
      startAngle: number,
      lengthM: number,
      radiusM: number,
    ): void {
      let [x, y, angle] = [startX, startY, startAngle];
      const stepM = 0.015;
      for (let distanceM = 0; distanceM < lengthM; distanceM += stepM) {
        angle += random(-0.003, 0.003) / radiusM;
        x += Math.sin(angle) * stepM;
        y += Math.cos(angle) * stepM;
        const halfWidthM =
          radiusM * (1 - (0.25 * distanceM) / lengthM + 0.5 * Math.exp(-y * 3));
        for (
          let offsetM = -halfWidthM;
          offsetM < halfWidthM;
          offsetM += stepM
        ) {
          const light =
            (0.72 - (0.34 * offsetM) / halfWidthM) *
            (1 + 0.35 * sampleNoise(offsetM * 42, y * 7)) *
            (1 + 0.25 * sampleNoise(offsetM * 7, y * 3)) *
            mix(1, 0.45, smoothstep(1.5, 4, y));
          paintDisc(x + offsetM, y, stepM, scaleColor(BARK, light));
        }
      }
      if (radiusM > 0.04) {
        for (const turn of [random(-0.7, -0.25), random(0.25, 0.7)]) {
          paintBranch(
            x,
            y - 0.1,
            angle * 0.7 + turn,
            lengthM * 0.58,
            radiusM * 0.56,
          );
        }
      }
    }
    paintBranch(0, 0, random(-0.04, 0.04), random(3, 3.6), random(0.2, 0.26));
    paintCrown(
      paintDisc,
      { centerY: 6.9, radiusM: 3.4, clusterCount: 190, leafRadiusM: 0.036 },
      random,
    );
  });
}

export function createBushSprite(random: Random): Sprite {
  const size = { widthM: 4, heightM: 2.8, pixelsPerMetre: 80 };
  return createSprite(size, paintDisc =>
    paintCrown(
      paintDisc,
      { centerY: 0.6, radiusM: 1.25, clusterCount: 90, leafRadiusM: 0.024 },
      random,
    ),
  );
}

export function createGrassSprite(random: Random): Sprite {
  const size = { widthM: 0.8, heightM: 0.4, pixelsPerMetre: 240 };
  const dryness = random(0, 40);
  return createSprite(size, paintDisc => {
    for (let index = 0; index < 110; index++) {
      const rootX = random(-0.14, 0.14) + random(-0.14, 0.14);
      const rootY = random(0, 0.07);
      const heightM = random(0.05, 0.17) * random(0.6, 1.8);
      const leanM = random(-0.11, 0.11);
      const color = scaleColor(
        [random(100, 124) + dryness, 138 + dryness / 3, 62 + dryness / 2],
        random(0.6, 1.15),
      );
      for (let fraction = 0; fraction < 1; fraction += 0.015) {
        paintDisc(
          rootX + leanM * fraction ** 2,
          rootY + heightM * fraction,
          0.0036 - 0.0018 * fraction,
          scaleColor(color, 0.55 + 0.6 * fraction),
        );
      }
    }
  });
}
