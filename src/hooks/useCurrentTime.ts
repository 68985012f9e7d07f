import { useEffect, useState } from 'react';
import { useAppServices } from './useServices';

/** Unix time in milliseconds, refreshed every `intervalMs`. */
export function useCurrentTime(intervalMs: number): number {
  const { clock } = useAppServices().platform;
  const [nowMs, setNowMs] = useState(() => clock.now());
  useEffect(
    () => clock.setTimeout(() => setNowMs(clock.now()), intervalMs),
    [clock, intervalMs, nowMs],
  );
  return nowMs;
}
