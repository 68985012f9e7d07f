import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { ReadonlyStore } from '../../types/store';
import type { LifecycleState } from '../lifecycle/lifecycle';
import type { NetworkState } from './network';

/** A connection of unknown cost, such as Bluetooth tethering, counts as mobile data. */
function toNetworkState(state: NetInfoState): NetworkState {
  if (!state.isConnected) {
    return { connection: 'none', isMetered: false };
  }
  if (state.type === 'wifi' || state.type === 'ethernet') {
    return {
      connection: 'wifi',
      isMetered: state.details.isConnectionExpensive,
    };
  }
  return { connection: 'cellular', isMetered: true };
}

export async function createNativeNetwork(
  lifecycle: ReadonlyStore<LifecycleState>,
): Promise<ReadonlyStore<NetworkState>> {
  // The app does not read `isInternetReachable`, for which iOS would poll a Google server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const initialState = toNetworkState(await NetInfo.fetch());
  const store = createStore<NetworkState>(() => initialState);

  NetInfo.addEventListener(nativeState => {
    const state = toNetworkState(nativeState);
    // Android also reports each change of signal strength.
    if (!shallow(state, store.getState())) {
      store.setState(state);
    }
  });
  // iOS sends no network event to a suspended app.
  lifecycle.subscribe(({ isForeground }) => {
    if (isForeground) {
      void NetInfo.refresh();
    }
  });
  return store;
}
