import { isUploadConfirmed } from '../../../src/services/inspections/localInspection';
import { createRandom } from '../../world/random';
import { VirtualPhone } from '../VirtualPhone';
import { RECORDING_FAULTS, UPLOAD_FAULTS, type Fault } from './faults';
import { SoakAudit } from './SoakAudit';

const FAULT_COUNT_PER_PHASE = 120;
const MAX_FAULT_DURATION_S = 12;
/** A phase that makes no progress for this long has a defect. */
const MAX_STALL_S = 3600;

export interface SoakResult {
  imageCount: number;
  faultCount: number;
  lostCount: number;
  duplicateCount: number;
  closedGateTransferCount: number;
  orphanFileCount: number;
}

interface Phase {
  faults: Fault[];
  getDoneCount(): number;
  /** Does what the user would, then lets one second pass. */
  runSecond(): Promise<void>;
}

/** Records and uploads one inspection of `imageCount` images through faults that `seed` selects. */
export async function runSoak(
  seed: number,
  imageCount: number,
): Promise<SoakResult> {
  const random = createRandom(seed);
  const phone = new VirtualPhone();
  const audit = new SoakAudit(phone);
  let faultCount = 0;

  function prepareLaunch(): void {
    phone.platform.camera.latencyMs = 80;
    phone.platform.transfer.latencyMs = random(100, 900);
    audit.observeLaunch();
  }

  async function runUntil(phase: Phase, isDone: () => boolean): Promise<void> {
    let stallS = 0;
    while (!isDone()) {
      const doneCount = phase.getDoneCount();
      await phase.runSecond();
      stallS = phase.getDoneCount() > doneCount ? 0 : stallS + 1;
      if (stallS > MAX_STALL_S) {
        throw new Error(`seed ${seed} stalled at doneCount ${doneCount}`);
      }
    }
  }

  async function injectFault(phase: Phase): Promise<void> {
    const startFault = phase.faults[Math.floor(random(0, phase.faults.length))];
    const endFault = startFault(phone, random);
    for (
      let durationS = random(1, MAX_FAULT_DURATION_S);
      durationS > 0;
      durationS--
    ) {
      await phase.runSecond();
    }
    await endFault();
    if (phone.platform.process.isKilled) {
      phone.restartApp();
      prepareLaunch();
    }
    faultCount++;
    await phase.runSecond();
  }

  async function runPhase(phase: Phase): Promise<void> {
    const thresholds = Array.from({ length: FAULT_COUNT_PER_PHASE }, () =>
      random(0, imageCount),
    ).sort((left, right) => left - right);
    for (const threshold of thresholds) {
      await runUntil(phase, () => phase.getDoneCount() >= threshold);
      await injectFault(phase);
    }
    await runUntil(phase, () => phase.getDoneCount() >= imageCount);
  }

  const recordingPhase: Phase = {
    faults: RECORDING_FAULTS,
    getDoneCount: () => audit.savedCount,
    async runSecond() {
      if (!phone.recording) {
        void phone.services.recorder.resumeInterrupted(phone.inspections[0].id);
      }
      // The vehicle slows down for the last images, so that it stops at `imageCount`.
      const remainingCount = Math.max(0, imageCount - audit.savedCount);
      await phone.drive(1, Math.min(random(8, 14), remainingCount));
    },
  };

  const uploadPhase: Phase = {
    faults: UPLOAD_FAULTS,
    getDoneCount: () => phone.server.objects.bytesByKey.size,
    async runSecond() {
      await phone.services.uploadQueue.retry(phone.inspections[0].id);
      await phone.clock.advanceBy(1000);
    },
  };

  prepareLaunch();
  await phone.services.recorder.start('');
  await runPhase(recordingPhase);
  await phone.stopRecording();

  phone.setConnection('wifi');
  await runPhase(uploadPhase);
  await runUntil(uploadPhase, () => isUploadConfirmed(phone.inspections[0]));

  return {
    imageCount: audit.savedCount,
    faultCount,
    lostCount: audit.countLostImages(),
    duplicateCount: audit.duplicateCount,
    closedGateTransferCount: audit.closedGateTransferCount,
    orphanFileCount:
      phone.platform.disk.listFilePaths().length -
      phone.inspections[0].imageCount,
  };
}
