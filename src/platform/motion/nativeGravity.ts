import { useEffect, useState } from 'react';
import { SensorType, useAnimatedSensor } from 'react-native-reanimated';
import type { Gravity } from './motion';

const SAMPLE_INTERVAL_MS = 200;

export function useNativeGravity(): Gravity | null {
  const { sensor } = useAnimatedSensor(SensorType.GRAVITY, {
    interval: SAMPLE_INTERVAL_MS,
    adjustToInterfaceOrientation: true,
  });
  const [gravity, setGravity] = useState<Gravity | null>(null);

  useEffect(() => {
    const timer = setInterval(() => {
      const { x, y, z } = sensor.get();
      // The value stays zero until the first sample, and forever without a sensor.
      setGravity(Math.hypot(x, y, z) === 0 ? null : { x, y, z });
    }, SAMPLE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [sensor]);

  return gravity;
}
