import { createRandom } from '../random';
import type { Block, Layout } from './layout';
import {
  computeAngle,
  computeLength,
  computeRadiusM,
  listEdges,
  offsetPoint,
  sampleEdge,
  type Point,
} from './plane';
import { computeRiverDistanceM } from './river';

type Range = [minM: number, maxM: number];
type BuildingStyle = Record<'width' | 'depth' | 'gap' | 'setback', Range>;

const CELL_SIZE_M = 3;
const FLOODPLAIN_WIDTH_M = 48;

function getBuildingStyle({ landUse, corners }: Block): BuildingStyle {
  const radiusM = computeRadiusM(corners);
  if (landUse === 'industrial') {
    return {
      width: [28, 70],
      depth: [22, 42],
      gap: [9, 20],
      setback: [13, 18],
    };
  }
  if (radiusM < 300) {
    return { width: [14, 34], depth: [14, 24], gap: [3, 5], setback: [10, 11] };
  }
  if (radiusM < 560) {
    return { width: [12, 28], depth: [10, 15], gap: [4, 9], setback: [9, 12] };
  }
  return { width: [10, 16], depth: [9, 13], gap: [5, 16], setback: [9, 15] };
}

/** Lines the sides of built-up blocks with footprints; an occupancy grid rejects overlaps. */
export function planBuildings({ blocks }: Layout): Point[][] {
  const random = createRandom(5);
  const occupiedCells = new Set<number>();
  const listCells = (polygon: Point[]): number[] =>
    listEdges(polygon)
      .flatMap(edge => sampleEdge(edge, CELL_SIZE_M / 2))
      .map(
        ({ x, y }) =>
          Math.round(x / CELL_SIZE_M) * 10_000 + Math.round(y / CELL_SIZE_M),
      );

  const footprints: Point[][] = [];
  const builtUpBlocks = blocks.filter(
    ({ landUse }) => landUse === 'housing' || landUse === 'industrial',
  );
  for (const block of builtUpBlocks) {
    const style = getBuildingStyle(block);
    listCells(block.corners).forEach(cell => occupiedCells.add(cell));
    for (const edge of listEdges(block.corners)) {
      const angle = computeAngle(edge);
      const getCorner = (alongM: number, inwardM: number): Point =>
        offsetPoint(
          offsetPoint(edge[0], angle, alongM),
          angle + Math.PI / 2,
          inwardM,
        );
      const marginM = style.setback[1];
      let startM = marginM;
      let endM = startM + random(...style.width);
      while (endM < computeLength(edge) - marginM) {
        const frontM = random(...style.setback);
        const backM = frontM + random(...style.depth);
        const footprint = [
          getCorner(startM, frontM),
          getCorner(endM, frontM),
          getCorner(endM, backM),
          getCorner(startM, backM),
        ];
        const cells = listCells(footprint);
        if (
          cells.every(cell => !occupiedCells.has(cell)) &&
          footprint.every(
            corner => computeRiverDistanceM(corner) > FLOODPLAIN_WIDTH_M,
          )
        ) {
          cells.forEach(cell => occupiedCells.add(cell));
          footprints.push(footprint);
        }
        startM = endM + random(...style.gap);
        endM = startM + random(...style.width);
      }
    }
  }
  return footprints;
}
