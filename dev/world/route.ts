import {
  computeBearingDeg,
  computeDistanceM,
  interpolatePosition,
  type LatLng,
} from '@kerbline/contract';

export interface Pose extends LatLng {
  headingDeg: number;
}

export interface Route {
  positions: LatLng[];
  lengthM: number;
  /** `distanceM` runs from 0 to `lengthM`. */
  getPose(distanceM: number): Pose;
}

export function createRoute(positions: LatLng[]): Route {
  let lengthM = 0;
  const legs = positions.slice(1).map((end, index) => {
    const start = positions[index];
    const startM = lengthM;
    lengthM += computeDistanceM(start, end);
    return { start, end, startM, endM: lengthM };
  });
  return {
    positions,
    lengthM,
    getPose(distanceM) {
      const { start, end, startM, endM } =
        legs.find(leg => leg.endM >= distanceM) ?? legs[legs.length - 1];
      const fraction = (distanceM - startM) / (endM - startM);
      return {
        ...interpolatePosition(start, end, fraction),
        headingDeg: computeBearingDeg(start, end),
      };
    },
  };
}
