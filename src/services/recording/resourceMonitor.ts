import type { Unsubscribe } from '../../types/store';
import type { SurveyContext } from '../surveyContext';
import { isStorageLow, type Readiness } from './readiness';
import type { StopReason } from './recordingState';

/** Keeps the screen on, warns when storage or power gets low, and requests a stop before either runs out. */
export function monitorResources(
  { alerts, platform: { power } }: SurveyContext,
  readiness: Readiness,
  requestStop: (reason: StopReason) => void,
): Unsubscribe {
  const cleanups = [
    power.acquireWakeLock(),
    readiness.startPolling(),
    readiness.store.subscribe(({ blocker, freeBytes }, previous) => {
      if (blocker === 'storageFull' || blocker === 'batteryEmpty') {
        requestStop(blocker);
      } else if (isStorageLow(freeBytes) && !isStorageLow(previous.freeBytes)) {
        alerts.playAlert('warning');
      }
    }),
    power.battery.subscribe((battery, previous) => {
      if (previous.isPluggedIn && !battery.isPluggedIn) {
        alerts.playAlert('warning');
      }
    }),
  ];
  return () => cleanups.forEach(cleanup => cleanup());
}
