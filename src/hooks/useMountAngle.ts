import {
  computeMountAngle,
  type MountAngle,
} from '../services/recording/mountAngle';
import { usePlatformViews } from './useServices';

/** Null on a phone without a gravity sensor. */
export function useMountAngle(): MountAngle | null {
  const { useGravity } = usePlatformViews();
  const gravity = useGravity();
  return gravity && computeMountAngle(gravity);
}
