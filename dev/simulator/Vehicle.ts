import { computeDistanceM } from '@kerbline/contract';
import type { Clock } from '../../src/platform/clock/clock';
import type { LocationFix } from '../../src/platform/location/location';
import type { FakeLocationProvider } from '../fakes/FakeLocationProvider';
import { getTownLoop } from '../world/town';

const FIX_INTERVAL_MS = 1000;
export const KMH_PER_MPS = 3.6;

/** Carries the phone: drives the town's loop, or replays a recorded trace, and emits GPS fixes. */
export class Vehicle {
  /** A trace plays at its recorded speed while this is above 0. */
  speedKmh = 0;
  /** Null simulates a tunnel: no fix arrives. A trace keeps its recorded accuracy. */
  accuracyM: number | null = 3;
  /** The distance driven up to the latest fix. */
  odometerM = 0;
  traceIndex = 0;

  private readonly clock: Clock;
  private readonly location: FakeLocationProvider;
  private readonly trace: LocationFix[] | null;
  private latestFixMs: number;
  private latestSpeedMps = 0;

  constructor(
    clock: Clock,
    location: FakeLocationProvider,
    trace: LocationFix[] | null = null,
  ) {
    this.clock = clock;
    this.location = location;
    this.trace = trace;
    this.latestFixMs = clock.now();
    this.scheduleFix();
  }

  /** The distance driven up to this instant. */
  estimateOdometerM(): number {
    const elapsedS = (this.clock.now() - this.latestFixMs) / 1000;
    return this.odometerM + elapsedS * this.latestSpeedMps;
  }

  private scheduleFix(): void {
    const current = this.trace?.[this.traceIndex];
    const next = this.speedKmh > 0 && this.trace?.[this.traceIndex + 1];
    const delayMs =
      current && next
        ? next.timestampMs - current.timestampMs
        : FIX_INTERVAL_MS;
    this.clock.setTimeout(() => {
      const fix = current
        ? this.advanceOnTrace(current, next || null)
        : this.advanceOnLoop();
      this.latestFixMs = this.clock.now();
      this.latestSpeedMps = Math.max(0, fix.speedMps);
      this.scheduleFix();
      if (this.accuracyM !== null) {
        this.location.emitFix({
          accuracyM: this.accuracyM,
          ...fix,
          timestampMs: this.latestFixMs,
        });
      }
    }, delayMs);
  }

  private advanceOnTrace(
    current: LocationFix,
    next: LocationFix | null,
  ): LocationFix {
    if (!next) {
      return { ...current, speedMps: 0 };
    }
    this.traceIndex += 1;
    this.odometerM += computeDistanceM(current, next);
    return next;
  }

  private advanceOnLoop(): Omit<LocationFix, 'accuracyM' | 'timestampMs'> {
    const loop = getTownLoop();
    const speedMps = this.speedKmh / KMH_PER_MPS;
    this.odometerM += (speedMps * FIX_INTERVAL_MS) / 1000;
    return { ...loop.getPose(this.odometerM % loop.lengthM), speedMps };
  }
}
