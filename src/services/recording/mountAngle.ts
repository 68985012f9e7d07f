import { RADIANS_PER_DEGREE } from '@kerbline/contract';
import type { Gravity } from '../../platform/motion/motion';

const MAX_ROLL_DEG = 3;
/** Beyond this the camera sees the dashboard or the sky, and the roll has no meaning. */
const MAX_PITCH_DEG = 30;

export interface MountAngle {
  /** From the nearest quarter turn, because the camera follows the device and not the interface. */
  rollDeg: number;
  status: 'level' | 'tilted' | 'notUpright';
}

export function computeMountAngle({ x, y, z }: Gravity): MountAngle {
  const angleDeg = Math.atan2(x, -y) / RADIANS_PER_DEGREE;
  const rollDeg = Math.round(angleDeg - 90 * Math.round(angleDeg / 90));
  const pitchDeg = Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE;
  if (Math.abs(pitchDeg) > MAX_PITCH_DEG) {
    return { rollDeg: 0, status: 'notUpright' };
  }
  return {
    rollDeg,
    status: Math.abs(rollDeg) <= MAX_ROLL_DEG ? 'level' : 'tilted',
  };
}
