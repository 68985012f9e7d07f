import { parentPort } from 'node:worker_threads';
import { drawGround } from './ground';
import { LOOP_LENGTH_M, projectGroundPoint } from './projection';
import { paintRoadSurface } from './roadSurface';
import { createScenery } from './scenery';
import { paintSky } from './sky';
import { drawSprite } from './sprite';

const MIN_SPRITE_DEPTH_M = 2.5;

const sky = paintSky();
const surface = paintRoadSurface();
const scenery = createScenery();

/** Returns the RGB pixels of the view from `cameraM` along the loop. */
function renderPixels(cameraM: number): Uint8ClampedArray {
  const frame = sky.slice();
  drawGround(frame, surface, scenery.roadsideTrees, cameraM);
  const visibleItems = [];
  for (const item of scenery.items) {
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

parentPort?.on('message', (cameraM: number) =>
  parentPort?.postMessage(renderPixels(cameraM)),
);
