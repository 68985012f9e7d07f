import {
  changeAppState,
  emitNativeEvent,
  turboModules,
} from '../../../__tests__/nativeModules';
import { flushPromises } from '../../../dev/fakes/VirtualClock';
import { createNativeLifecycle } from '../lifecycle/nativeLifecycle';
import { createNativeNetwork } from './nativeNetwork';

const CHANGE_EVENT = 'netInfo.networkStatusDidChange';
global.fetch = jest.fn();

let network;
beforeEach(async () => {
  network = await createNativeNetwork(createNativeLifecycle());
});

function buildNativeState(type, isConnectionExpensive = false, strength = 80) {
  return {
    type,
    isConnected: true,
    details: { isConnectionExpensive, strength },
  };
}

test.each([
  ['wifi', false, { connection: 'wifi', isMetered: false }],
  ['wifi', true, { connection: 'wifi', isMetered: true }],
  ['cellular', true, { connection: 'cellular', isMetered: true }],
  ['bluetooth', false, { connection: 'cellular', isMetered: true }],
])(
  'maps %s with isConnectionExpensive %s',
  (type, isExpensive, expectedState) => {
    emitNativeEvent(CHANGE_EVENT, buildNativeState(type, isExpensive));
    expect(network.getState()).toEqual(expectedState);
  },
);

test('ignores a change of signal strength', () => {
  emitNativeEvent(CHANGE_EVENT, buildNativeState('wifi'));
  const listener = jest.fn();
  network.subscribe(listener);
  emitNativeEvent(CHANGE_EVENT, buildNativeState('wifi', false, 40));
  expect(listener).not.toHaveBeenCalled();
});

test('sends no reachability probe', async () => {
  emitNativeEvent(CHANGE_EVENT, buildNativeState('wifi'));
  await flushPromises();
  expect(fetch).not.toHaveBeenCalled();
});

test('reads the connection again on return to the foreground', async () => {
  changeAppState('background');
  turboModules.RNCNetInfo.getCurrentState.mockResolvedValueOnce(
    buildNativeState('wifi'),
  );
  changeAppState('active');
  await flushPromises();
  expect(network.getState().connection).toBe('wifi');
});
