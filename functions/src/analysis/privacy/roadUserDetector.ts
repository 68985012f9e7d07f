import { join } from 'node:path';
import type { ScoredBox } from '../image/boxes';
import { loadOnnxSession } from '../image/onnxSession';
import { toInterleavedTensor } from '../image/rgbImage';
import { toFrameBox, type ModelView } from './modelView';

const STRIDES = [8, 16, 32];
/** Person first, then bicycle, car, motorcycle, bus and truck. */
const CLASS_COUNT = 6;

export interface RoadUser extends ScoredBox {
  kind: 'person' | 'vehicle';
}

/** Returns every candidate, in frame pixels, without suppressing overlaps. */
export type DetectRoadUsers = (view: ModelView) => Promise<RoadUser[]>;

function getVehicleScore(scores: Float32Array, cellIndex: number): number {
  let score = 0;
  for (let classIndex = 1; classIndex < CLASS_COUNT; classIndex++) {
    score = Math.max(score, scores[cellIndex * CLASS_COUNT + classIndex]);
  }
  return score;
}

/** Loads NanoDet-g, whose outputs have one row per grid cell of each stride. */
export async function loadRoadUserDetector(
  modelDirectory: string,
  minConfidence: number,
): Promise<DetectRoadUsers> {
  const session = await loadOnnxSession(
    join(modelDirectory, 'road-user-detector.onnx'),
  );
  return async view => {
    const { scores, distances } = await session.run(
      toInterleavedTensor(view.image),
    );
    const candidates: RoadUser[] = [];
    let cellIndex = 0;
    for (const stride of STRIDES) {
      for (let y = stride / 2; y < view.image.height; y += stride) {
        for (let x = stride / 2; x < view.image.width; x += stride) {
          const personScore = scores.data[cellIndex * CLASS_COUNT];
          const vehicleScore = getVehicleScore(scores.data, cellIndex);
          if (Math.max(personScore, vehicleScore) >= minConfidence) {
            const [left, top, right, bottom] = distances.data.subarray(
              4 * cellIndex,
            );
            const box = toFrameBox(view, {
              x: x - left,
              y: y - top,
              width: left + right,
              height: top + bottom,
            });
            candidates.push(
              { kind: 'person', confidence: personScore, box },
              { kind: 'vehicle', confidence: vehicleScore, box },
            );
          }
          cellIndex++;
        }
      }
    }
    return candidates.filter(({ confidence }) => confidence >= minConfidence);
  };
}
