import {
  METRES_PER_DEGREE,
  RADIANS_PER_DEGREE,
  type LatLng,
} from '@kerbline/contract';

/** A line covers its cells and their neighbours: 8 to 16 m, about the GPS offset of two drives. */
const CELL_SIZE_M = 8;
/** Cells are separate per direction, so that a road does not cover the one that crosses it. */
const DIRECTION_COUNT = 4;
/** Exceeds the number of cells around the equator. */
const ROW_STRIDE = 2 ** 23;
const NEIGHBOUR_OFFSETS = [0, -ROW_STRIDE, ROW_STRIDE].flatMap(row => [
  row,
  row - 1,
  row + 1,
]);

/** The ground that a set of lines covers, whichever way they were driven. */
export interface CoverageGrid {
  addLine(positions: readonly LatLng[]): void;
  isLineCovered(positions: readonly LatLng[]): boolean;
}

interface Sample {
  cell: number;
  /** A bit for each of the two directions nearest to the line's. */
  directionMask: number;
}

export function createCoverageGrid(): CoverageGrid {
  const directionMaskByCell = new Map<number, number>();
  const rowsPerDegree = METRES_PER_DEGREE / CELL_SIZE_M;
  let origin: LatLng | undefined;

  function sampleLine(positions: readonly LatLng[]): Sample[] {
    const samples: Sample[] = [];
    for (let index = 1; index < positions.length; index++) {
      const start = positions[index - 1];
      origin ??= start;
      const columnsPerDegree =
        rowsPerDegree * Math.cos(origin.lat * RADIANS_PER_DEGREE);
      const startRow = (start.lat - origin.lat) * rowsPerDegree;
      const startColumn = (start.lng - origin.lng) * columnsPerDegree;
      const rowSpan = (positions[index].lat - start.lat) * rowsPerDegree;
      const columnSpan = (positions[index].lng - start.lng) * columnsPerDegree;
      const direction = Math.floor(
        (Math.atan2(rowSpan, columnSpan) / Math.PI + 1) * DIRECTION_COUNT,
      );
      const directionMask =
        2 ** (direction % DIRECTION_COUNT) +
        2 ** ((direction + 1) % DIRECTION_COUNT);
      const sampleCount = Math.ceil(Math.hypot(rowSpan, columnSpan));
      for (let step = 0.5; step < sampleCount; step++) {
        const row = Math.floor(startRow + (rowSpan * step) / sampleCount);
        const column = Math.floor(
          startColumn + (columnSpan * step) / sampleCount,
        );
        samples.push({ cell: row * ROW_STRIDE + column, directionMask });
      }
    }
    return samples;
  }

  function getDirectionMask(cell: number): number {
    return directionMaskByCell.get(cell) ?? 0;
  }

  /* eslint-disable no-bitwise -- the directions of a cell are a bit mask */
  return {
    addLine(positions) {
      for (const { cell, directionMask } of sampleLine(positions)) {
        directionMaskByCell.set(cell, getDirectionMask(cell) | directionMask);
      }
    },
    isLineCovered: positions =>
      sampleLine(positions).every(({ cell, directionMask }) =>
        NEIGHBOUR_OFFSETS.some(
          offset => getDirectionMask(cell + offset) & directionMask,
        ),
      ),
  };
  /* eslint-enable no-bitwise */
}
