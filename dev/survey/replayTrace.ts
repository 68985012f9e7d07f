import type { CaptureMetadata } from '@kerbline/contract';
import type { LocationFix } from '../../src/platform/location/location';
import type { Recorder } from '../../src/services/recording/recorder';
import type { FakePlatform } from '../fakes/createFakePlatform';
import type { VirtualClock } from '../fakes/VirtualClock';
import { VirtualPhone } from './VirtualPhone';

/** Records one inspection along `fixes`, whose timestamps are shifted to start at `clock`'s time. */
export async function recordTrace(
  recorder: Recorder,
  { clock, platform }: { clock: VirtualClock; platform: FakePlatform },
  fixes: LocationFix[],
): Promise<void> {
  await recorder.start('');
  const offsetMs = clock.now() - fixes[0].timestampMs;
  for (const fix of fixes) {
    const timestampMs = fix.timestampMs + offsetMs;
    await clock.advanceTo(timestampMs);
    platform.location.emitFix({ ...fix, timestampMs });
  }
  await Promise.all([
    recorder.stop(),
    clock.advanceBy(platform.camera.latencyMs),
  ]);
}

export async function replayTrace(
  fixes: LocationFix[],
  cameraLatencyMs: number,
): Promise<CaptureMetadata[]> {
  // iOS has no preview snapshots, so every image takes `cameraLatencyMs`.
  const phone = new VirtualPhone({
    startMs: fixes[0].timestampMs,
    device: { os: 'ios' },
  });
  phone.platform.camera.latencyMs = cameraLatencyMs;
  await recordTrace(phone.services.recorder, phone, fixes);
  return phone.inspections.length > 0 ? phone.readCaptures() : [];
}
