import { createRandom } from '../random';
import {
  computeLength,
  computeRadiusM,
  interpolatePoint,
  listEdges,
  offsetPoint,
  sampleEdge,
  type Edge,
  type Point,
} from './plane';
import { computeRiverDistanceM } from './river';
import {
  getStreetName,
  RADIAL_ROAD_NAMES,
  RING_ROAD_NAMES,
} from './streetNames';

export type StreetKind = 'primary' | 'secondary' | 'residential';
export type LandUse = 'housing' | 'industrial' | 'park' | 'field' | 'forest';

export interface PlannedStreet {
  name: string;
  kind: StreetKind;
  edges: Edge[];
}

export interface Block {
  landUse: LandUse;
  /** Four corners, counter-clockwise. */
  corners: Point[];
}

export interface Layout {
  streets: PlannedStreet[];
  blocks: Block[];
}

/** Junction distances from the centre: the centre, the three ring roads, and the end of the farmland. */
const JUNCTION_RADII_M = [0, 270, 660, 1100, 2400];
const MAX_BLOCK_LENGTH_M = 165;
const MAX_FIELD_LENGTH_M = 380;
const RIVER_CLEARANCE_M = 30;

/** Mean length of each pair of opposite sides. */
function computeSpansM(corners: Point[]): [number, number] {
  const [first, second, third, fourth] = listEdges(corners).map(computeLength);
  return [(first + third) / 2, (second + fourth) / 2];
}

/** Lays out radial and ring roads, then splits the quadrilaterals between them recursively. */
export function planLayout(): Layout {
  const random = createRandom(11);
  // Streets that meet share the junction object, which the street graph uses as a key.
  const center = { x: 0, y: 0 };
  const radials = RADIAL_ROAD_NAMES.map((_, index) => {
    const angle =
      (2 * Math.PI * (index + random(-0.2, 0.2))) / RADIAL_ROAD_NAMES.length;
    return JUNCTION_RADII_M.map(radiusM =>
      offsetPoint(
        center,
        angle + random(-0.1, 0.1),
        radiusM * random(0.8, 1.2),
      ),
    ).with(0, center);
  });
  const getNextRadial = (index: number): Point[] =>
    radials[(index + 1) % radials.length];

  const blocks: Block[] = [];
  const streets: PlannedStreet[] = [
    ...RADIAL_ROAD_NAMES.map((name, index): PlannedStreet => ({
      name,
      kind: 'primary',
      edges: listEdges(radials[index]).slice(0, -1),
    })),
    ...RING_ROAD_NAMES.map((name, index): PlannedStreet => ({
      name,
      kind: 'secondary',
      edges: listEdges(radials.map(junctions => junctions[index + 1])),
    })),
  ];
  let deadEndCount = 0;

  function splitBlock(corners: Point[]): { cut: Edge; halves: Point[][] } {
    const [firstSpanM, secondSpanM] = computeSpansM(corners);
    const [first, second, third, fourth] =
      firstSpanM >= secondSpanM ? corners : [...corners.slice(1), corners[0]];
    const fraction = random(0.4, 0.6);
    const start = interpolatePoint([first, second], fraction);
    const end = interpolatePoint(
      [fourth, third],
      fraction + random(-0.06, 0.06),
    );
    return {
      cut: [start, end],
      halves: [
        [first, start, end, fourth],
        [start, second, third, end],
      ],
    };
  }

  /** Minor streets have no bridges: one that meets the river ends before it. */
  function addMinorStreet(cut: Edge, isDeadEnd: boolean): void {
    const points = sampleEdge(cut, 10);
    const riverIndex = points.findIndex(
      point => computeRiverDistanceM(point) < RIVER_CLEARANCE_M,
    );
    const lastRiverIndex = points.findLastIndex(
      point => computeRiverDistanceM(point) < RIVER_CLEARANCE_M,
    );
    const parts =
      riverIndex === -1
        ? [isDeadEnd ? points.slice(0, points.length * 0.7) : points]
        : [points.slice(0, riverIndex), points.slice(lastRiverIndex + 1)];
    for (const part of parts.filter(({ length }) => length > 4)) {
      streets.push({
        name: getStreetName(
          isDeadEnd ? deadEndCount++ : streets.length,
          isDeadEnd,
        ),
        kind: 'residential',
        edges: [[part[0], part[part.length - 1]]],
      });
    }
  }

  function addFarmland(corners: Point[]): void {
    if (Math.max(...computeSpansM(corners)) < MAX_FIELD_LENGTH_M) {
      blocks.push({ corners, landUse: random() < 0.22 ? 'forest' : 'field' });
    } else {
      splitBlock(corners).halves.forEach(addFarmland);
    }
  }

  function addDistrict(corners: Point[], landUse: LandUse): void {
    const lengthM = Math.max(...computeSpansM(corners));
    const radiusM = computeRadiusM(corners);
    if (lengthM < 480 && radiusM > 820 && random() < 0.16) {
      addFarmland(corners);
    } else if (lengthM < 260 && radiusM > 180 && random() < 0.06) {
      blocks.push({ corners, landUse: 'park' });
    } else if (lengthM < MAX_BLOCK_LENGTH_M * random(0.8, 1.15)) {
      blocks.push({ corners, landUse });
    } else {
      const { cut, halves } = splitBlock(corners);
      const isDeadEnd =
        computeLength(cut) < MAX_BLOCK_LENGTH_M * 0.8 && random() < 0.4;
      addMinorStreet(cut, isDeadEnd);
      halves.forEach(half => addDistrict(half, landUse));
    }
  }

  radials.forEach((junctions, radialIndex) => {
    const nextJunctions = getNextRadial(radialIndex);
    for (let index = 0; index < junctions.length - 1; index++) {
      const corners = [
        junctions[index],
        junctions[index + 1],
        nextJunctions[index + 1],
        nextJunctions[index],
      ];
      const isIndustrial = radialIndex === radials.length - 1 && index === 2;
      if (index === RING_ROAD_NAMES.length) {
        addFarmland(corners);
      } else {
        addDistrict(corners, isIndustrial ? 'industrial' : 'housing');
      }
    }
  });
  return { streets, blocks };
}
