import { AppState, type AppStateStatus } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { ReadonlyStore } from '../../types/store';
import type { LifecycleState } from './lifecycle';

/** iOS is `inactive` under a system dialog or Control Centre, where camera and network keep running. */
function isForegroundStatus(status: AppStateStatus): boolean {
  return status !== 'background';
}

export function createNativeLifecycle(): ReadonlyStore<LifecycleState> {
  const store = createStore<LifecycleState>(() => ({
    isForeground: isForegroundStatus(AppState.currentState),
  }));
  AppState.addEventListener('change', status => {
    const isForeground = isForegroundStatus(status);
    if (isForeground !== store.getState().isForeground) {
      store.setState({ isForeground });
    }
  });
  return store;
}
