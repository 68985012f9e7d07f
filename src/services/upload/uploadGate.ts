import { createStore } from 'zustand/vanilla';
import { subscribeToAll } from '../../store/subscribeToAll';
import type { ReadonlyStore } from '../../types/store';
import type { UserContext } from '../userContext';

/** Every status but `open` names what closes the gate. `meteredWifi` awaits the user's answer. */
export type UploadGateStatus =
  | 'open'
  | 'signInRequired'
  | 'background'
  | 'waitingForWifi'
  | 'offline'
  | 'meteredWifi'
  | 'meteredWifiDeclined';

/** Decides whether files may be sent now. */
export interface UploadGate {
  store: ReadonlyStore<{ status: UploadGateStatus }>;
  isOpen(): boolean;
  /** Aborts when the gate closes; already aborted while it is closed. */
  getSignal(): AbortSignal;
  /** The answer holds until the phone leaves the metered Wi-Fi. */
  setMeteredWifiAllowed(isAllowed: boolean): void;
  dispose(): void;
}

interface UploadGateContext extends Pick<UserContext, 'platform' | 'session'> {
  settings: ReadonlyStore<{ wifiOnly: boolean }>;
}

export function createUploadGate({
  platform: { lifecycle, network },
  session,
  settings,
}: UploadGateContext): UploadGate {
  let isMeteredWifiAllowed: boolean | null = null;
  let controller = new AbortController();
  const store = createStore(() => ({ status: computeStatus() }));

  function computeStatus(): UploadGateStatus {
    const { connection, isMetered } = network.getState();
    if (session.store.getState().isExpired) {
      return 'signInRequired';
    }
    if (!lifecycle.getState().isForeground) {
      return 'background';
    }
    if (!settings.getState().wifiOnly) {
      return connection === 'none' ? 'offline' : 'open';
    }
    if (connection !== 'wifi') {
      return 'waitingForWifi';
    }
    if (!isMetered || isMeteredWifiAllowed) {
      return 'open';
    }
    return isMeteredWifiAllowed === null
      ? 'meteredWifi'
      : 'meteredWifiDeclined';
  }

  function updateStatus(): void {
    const { connection, isMetered } = network.getState();
    if (connection !== 'wifi' || !isMetered) {
      isMeteredWifiAllowed = null;
    }
    const status = computeStatus();
    if (status !== 'open') {
      controller.abort();
    } else if (controller.signal.aborted) {
      controller = new AbortController();
    }
    if (status !== store.getState().status) {
      store.setState({ status });
    }
  }

  updateStatus();
  const unsubscribe = subscribeToAll(
    [lifecycle, network, session.store, settings],
    updateStatus,
  );

  return {
    store,
    isOpen: () => !controller.signal.aborted,
    getSignal: () => controller.signal,
    setMeteredWifiAllowed(isAllowed) {
      isMeteredWifiAllowed = isAllowed;
      updateStatus();
    },
    dispose() {
      unsubscribe();
      controller.abort();
    },
  };
}

/** A gate for small transfers. It ignores the user's `wifiOnly`, so it opens on mobile data and metered Wi-Fi too. */
export function createAnyConnectionGate({
  platform,
  session,
}: Omit<UploadGateContext, 'settings'>): UploadGate {
  const settings = createStore(() => ({ wifiOnly: false }));
  return createUploadGate({ platform, session, settings });
}
