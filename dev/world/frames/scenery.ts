import { createRandom } from '../random';
import { LOOP_LENGTH_M, ROAD_LEFT_M, ROAD_RIGHT_M } from './projection';
import {
  createGuardrailSprite,
  createMarkerPostSprite,
  createWarningSignSprite,
} from './roadFurniture';
import type { Sprite } from './sprite';
import {
  createBushSprite,
  createGrassSprite,
  createTreeSprite,
} from './vegetation';

export const SIGN_POSITION_M = 92;
export const GUARDRAIL_START_M = 204;
const GUARDRAIL_SLICE_COUNT = 400;
const GUARDRAIL_SLICE_LENGTH_M = 0.05;

export interface SceneryItem {
  sprite: Sprite;
  positionM: number;
  lateralM: number;
  scale: number;
  /** The item is not drawn beyond this depth. */
  maxDepthM: number;
}

export interface Scenery {
  items: SceneryItem[];
  /** The trees whose shadows reach the road. */
  roadsideTrees: SceneryItem[];
}

interface Row {
  sprites: Sprite[];
  spacingM: number;
  /** Distance from the edge of the road. */
  offsetM: [min: number, max: number];
  scale: [min: number, max: number];
  maxDepthM: number;
}

export function createScenery(): Scenery {
  const random = createRandom(8);
  const trees = Array.from({ length: 4 }, () => createTreeSprite(random));
  const bushes = Array.from({ length: 2 }, () => createBushSprite(random));
  const grasses = Array.from({ length: 6 }, () => createGrassSprite(random));

  function placeOnBothSides(row: Row): SceneryItem[] {
    const length = Math.floor(LOOP_LENGTH_M / row.spacingM) * 2;
    return Array.from({ length }, (_, index) => ({
      sprite: row.sprites[Math.floor(random(0, row.sprites.length))],
      positionM: ((index + random(0, 0.9)) * row.spacingM) / 2,
      lateralM:
        index % 2 === 0
          ? ROAD_RIGHT_M + random(...row.offsetM)
          : ROAD_LEFT_M - random(...row.offsetM),
      scale: random(...row.scale),
      maxDepthM: row.maxDepthM,
    }));
  }

  function placeOnVerge(sprite: Sprite, positionM: number): SceneryItem {
    const lateralM = ROAD_RIGHT_M + 0.9;
    return { sprite, positionM, lateralM, scale: 1, maxDepthM: 150 };
  }

  const roadsideTrees = placeOnBothSides({
    sprites: trees,
    spacingM: 17,
    offsetM: [2.4, 3.2],
    scale: [0.85, 1.2],
    maxDepthM: 420,
  });
  const rows: Row[] = [
    {
      sprites: trees,
      spacingM: 9,
      offsetM: [45, 240],
      scale: [0.8, 1.4],
      maxDepthM: 480,
    },
    {
      sprites: bushes,
      spacingM: 11,
      offsetM: [4.5, 6.5],
      scale: [0.5, 1.2],
      maxDepthM: 240,
    },
    {
      sprites: grasses,
      spacingM: 0.12,
      offsetM: [0.3, 1.3],
      scale: [0.35, 0.8],
      maxDepthM: 45,
    },
    {
      sprites: grasses,
      spacingM: 0.07,
      offsetM: [1.2, 5.5],
      scale: [0.7, 1.5],
      maxDepthM: 60,
    },
    {
      sprites: [createMarkerPostSprite()],
      spacingM: 40,
      offsetM: [0.6, 0.7],
      scale: [1, 1],
      maxDepthM: 150,
    },
  ];
  const [beam, post] = [false, true].map(createGuardrailSprite);
  const guardrail = Array.from({ length: GUARDRAIL_SLICE_COUNT }, (_, index) =>
    placeOnVerge(
      index % 40 === 0 ? post : beam,
      GUARDRAIL_START_M + index * GUARDRAIL_SLICE_LENGTH_M,
    ),
  );
  return {
    roadsideTrees,
    items: [
      ...roadsideTrees,
      ...rows.flatMap(placeOnBothSides),
      ...guardrail,
      placeOnVerge(createWarningSignSprite(), SIGN_POSITION_M),
    ],
  };
}
