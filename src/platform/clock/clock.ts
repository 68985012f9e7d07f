export type CancelTimer = () => void;

/** Services take time from here, so that replays and tests can run them on a virtual clock. */
export interface Clock {
  /** Unix time in milliseconds. The user can set it wrong, and it can jump. */
  now(): number;
  setTimeout(callback: () => void, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  setTimeout(callback, delayMs) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
