import sharp from 'sharp';
import { drawGround } from './ground';
import {
  FRAME_HEIGHT,
  FRAME_WIDTH,
  LOOP_LENGTH_M,
  projectGroundPoint,
} from './projection';
import { paintRoadSurface } from './roadSurface';
import { createScenery, type Scenery } from './scenery';
import { paintSky } from './sky';
import { drawSprite } from './sprite';

const MIN_SPRITE_DEPTH_M = 2.5;
const JPEG_QUALITY = 72;

interface Scene {
  sky: Uint8ClampedArray;
  surface: Uint8ClampedArray;
  scenery: Scenery;
}

let scene: Scene | undefined;
const jpegByPosition = new Map<number, Promise<Buffer>>();

function renderPixels(cameraM: number): Uint8ClampedArray {
  scene ??= {
    sky: paintSky(),
    surface: paintRoadSurface(),
    scenery: createScenery(),
  };
  const frame = scene.sky.slice();
  drawGround(frame, scene.surface, scene.scenery.roadsideTrees, cameraM);
  const visibleItems = [];
  for (const item of scene.scenery.items) {
    const firstDepthM = item.positionM - cameraM;
    for (
      let depthM = firstDepthM;
      depthM < item.maxDepthM;
      depthM += LOOP_LENGTH_M
    ) {
      if (depthM > MIN_SPRITE_DEPTH_M) {
        visibleItems.push({ item, depthM });
      }
    }
  }
  visibleItems.sort((first, second) => second.depthM - first.depthM);
  for (const { item, depthM } of visibleItems) {
    const base = projectGroundPoint(cameraM, item.lateralM, depthM);
    drawSprite(frame, item.sprite, base, depthM, item.scale);
  }
  return frame;
}

/** The view through the windshield, as JPEG, after `distanceM` on the generated road. */
export function renderFrame(distanceM: number): Promise<Buffer> {
  const cameraM = distanceM % LOOP_LENGTH_M;
  const jpeg =
    jpegByPosition.get(cameraM) ??
    sharp(renderPixels(cameraM), {
      raw: { width: FRAME_WIDTH, height: FRAME_HEIGHT, channels: 3 },
    })
      .jpeg({ quality: JPEG_QUALITY })
      .toBuffer();
  jpegByPosition.set(cameraM, jpeg);
  return jpeg;
}
