import { browserLocalPersistence } from 'firebase/auth';
import type { SharedFile } from '../../../src/platform/sharing/sharing';
import { createEmulatorClient } from '../../backend/createEmulatorClient';
import { RealTimeClock } from '../../simulator/RealTimeClock';
import type { PreviewConfig } from '../previewApi';
import { BrowserPhone } from './BrowserPhone';
import { openPersistentDisk } from './persistentDisk';

const SNAPSHOT_KEY = 'kerbline-simulation';

interface SimulationSnapshot {
  runId: string;
  /** How far fast-forwarding has moved the phone's clock ahead. */
  clockOffsetMs: number;
  odometerM: number;
  traceIndex: number;
}

/** Clears the sign-in and the panel's settings when they belong to an earlier run. */
function restoreSnapshot(runId: string): SimulationSnapshot {
  const snapshot: SimulationSnapshot | null = JSON.parse(
    localStorage.getItem(SNAPSHOT_KEY) ?? 'null',
  );
  if (snapshot?.runId === runId) {
    return snapshot;
  }
  localStorage.clear();
  return { runId, clockOffsetMs: 0, odometerM: 0, traceIndex: 0 };
}

function saveSnapshot({ clock, config, vehicle }: BrowserPhone): void {
  const snapshot: SimulationSnapshot = {
    runId: config.runId,
    clockOffsetMs: clock.now() - Date.now(),
    odometerM: vehicle.odometerM,
    traceIndex: vehicle.traceIndex,
  };
  localStorage.setItem(SNAPSHOT_KEY, JSON.stringify(snapshot));
}

async function downloadFile({ uri, fileName }: SharedFile): Promise<void> {
  Object.assign(document.createElement('a'), {
    href: uri,
    download: fileName,
  }).click();
}

/** The phone of `npm run dev`: its sign-in, disk and position survive a page reload. */
export async function openInteractivePhone(
  config: PreviewConfig,
): Promise<BrowserPhone> {
  const { clockOffsetMs, odometerM, traceIndex } = restoreSnapshot(
    config.runId,
  );
  const phone = new BrowserPhone(config, {
    clock: new RealTimeClock(Date.now() + clockOffsetMs),
    device: { locales: [...navigator.languages] },
    disk: await openPersistentDisk(config.runId),
    firebase: createEmulatorClient(config.addresses, {
      appName: 'preview',
      persistence: browserLocalPersistence,
    }),
  });
  Object.assign(phone.vehicle, { odometerM, traceIndex });
  phone.platform.sharing.shareFile = downloadFile;
  saveSnapshot(phone);
  window.addEventListener('pagehide', () => saveSnapshot(phone));
  return phone;
}
