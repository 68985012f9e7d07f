/** The gravity vector in m/s², with x to the right of the screen and y to its top: upright is y = -9.81. */
export interface Gravity {
  x: number;
  y: number;
  z: number;
}

/** A hook that samples the sensor a few times a second. Returns null without a sensor or before the first sample. */
export type UseGravity = () => Gravity | null;
