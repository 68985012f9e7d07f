import { computeDistanceM } from '@kerbline/contract';
import type { Clock } from '../../src/platform/clock/clock';
import type { LocationFix } from '../../src/platform/location/location';
import type { FakeLocationProvider } from '../fakes/FakeLocationProvider';
import { getTownLoop } from '../world/town';

const FIX_INTERVAL_MS = 1000;
/** Milliseconds per metre at 1 km/h. */
export const MS_PER_METRE_AT_1_KMH = 3600;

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
    const elapsedMs = this.trace ? 0 : this.clock.now() - this.latestFixMs;
    return this.odometerM + (elapsedMs * this.speedKmh) / MS_PER_METRE_AT_1_KMH;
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
    const speedMps = (this.speedKmh * 1000) / MS_PER_METRE_AT_1_KMH;
    this.odometerM += (speedMps * FIX_INTERVAL_MS) / 1000;
    return { ...loop.getPose(this.odometerM % loop.lengthM), speedMps };
  }
}
