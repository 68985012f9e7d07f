/** A fix that seems older on arrival is cached, or the phone's clock is wrong. */
const MAX_DELIVERY_DELAY_MS = 1500;
/** Two consecutive fixes whose ages agree this closely are both live. */
const MAX_AGE_JITTER_MS = 500;

/** Returns null for a repeated or stale fix. */
export type ConvertFixTime = (
  timestampMs: number,
  nowMs: number,
) => number | null;

/** Converts satellite time to the phone's clock, which the user can set wrong. */
export function createFixTimeConverter(): ConvertFixTime {
  let clockOffsetMs = 0;
  let previous: { timestampMs: number; ageMs: number } | null = null;

  return (timestampMs, nowMs) => {
    if (timestampMs === previous?.timestampMs) {
      return null;
    }
    const ageMs = nowMs - timestampMs;
    const isLive =
      previous !== null && Math.abs(ageMs - previous.ageMs) < MAX_AGE_JITTER_MS;
    previous = { timestampMs, ageMs };

    const delayMs = ageMs - clockOffsetMs;
    if (delayMs > MAX_DELIVERY_DELAY_MS && !isLive) {
      return null;
    }
    if (delayMs > MAX_DELIVERY_DELAY_MS || delayMs < 0) {
      clockOffsetMs = ageMs;
    }
    return timestampMs + clockOffsetMs;
  };
}
