/** The gravity vector in screen coordinates, in m/s². */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

/** A hook that samples the sensor a few times a second. Returns null without a sensor or before the first sample. */
export type UseGravity = () => Gravity | null;
