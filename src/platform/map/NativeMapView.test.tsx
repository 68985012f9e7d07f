import { setPlatform } from '../../../__tests__/nativeModules';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Text } from 'react-native';
import LibraryMapView, { MapMarker, MapPolyline } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { createNativeViews } from '../nativeViews';
import { MAP_PALETTES } from './mapPalette';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

const CENTER = { lat: 47.16, lng: 9.51 };
const COORDINATE = { latitude: 47.16, longitude: 9.51 };
const MARKER = {
  id: '1',
  position: CENTER,
  content: <Text>1</Text>,
  accessibilityLabel: 'Pothole',
};
const animateToRegion = jest
  .spyOn(LibraryMapView.prototype, 'animateToRegion')
  .mockImplementation(() => {});
jest.useFakeTimers();

function renderMap(props = {}, os = 'android', hasGoogleMapsKey = true) {
  setPlatform(os);
  const { MapView } = createNativeViews({ device: { os } }, hasGoogleMapsKey);
  const buildMap = changedProps => (
    <MapView
      initialTarget={{ center: CENTER, zoom: 15 }}
      mapStyle="standard"
      isDark={false}
      accessibilityLabel="Map"
      unavailableContent={<Text>No map</Text>}
      {...props}
      {...changedProps}
    />
  );
  render(buildMap());
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 512, height: 600 } },
  });
  return { updateMap: changedProps => screen.rerender(buildMap(changedProps)) };
}

function emitMapEvent(name, nativeEvent = {}) {
  fireEvent(screen.getByLabelText('Map'), name, { nativeEvent });
}

test('shows the fallback on Android without a Maps key', () => {
  renderMap({}, 'android', false);
  expect(screen.getByText('No map')).toBeOnTheScreen();
});

test("uses Apple's muted map without a key", () => {
  renderMap({ mapStyle: 'muted', isDark: true }, 'ios', false);
  expect(screen.getByLabelText('Map').props).toMatchObject({
    mapType: 'mutedStandard',
    userInterfaceStyle: 'dark',
  });
});

test('gives Google Maps the bundled dark style', () => {
  renderMap({ isDark: true });
  expect(screen.getByLabelText('Map').props.customMapStyleString).toContain(
    MAP_PALETTES.standard.dark.land,
  );
});

test('reports the zoom of the initial region as the target zoom', () => {
  const onViewportChange = jest.fn();
  renderMap({ onViewportChange });
  emitMapEvent('regionChangeComplete', {
    region: screen.getByLabelText('Map').props.initialRegion,
  });
  expect(onViewportChange.mock.lastCall[0].zoom).toBeCloseTo(15);
});

test('holds a move until the native map is ready', () => {
  const ref = createRef();
  renderMap({ ref });
  act(() => ref.current.moveTo({ center: CENTER, zoom: 10 }));
  expect(animateToRegion).not.toHaveBeenCalled();
  emitMapEvent('mapReady');
  expect(animateToRegion.mock.lastCall[0].longitudeDelta).toBeCloseTo(
    (2 * 360) / 2 ** 10,
  );
});

test('moves without animation when motion is reduced', () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  const ref = createRef();
  renderMap({ ref });
  emitMapEvent('mapReady');
  act(() => ref.current.moveTo({ center: CENTER, zoom: 10 }));
  expect(animateToRegion).toHaveBeenLastCalledWith(expect.anything(), 0);
});

test('does not report a marker press as a map press', () => {
  const onPress = jest.fn();
  renderMap({ onPress }, 'ios');
  emitMapEvent('press', { action: 'marker-press', coordinate: COORDINATE });
  expect(onPress).not.toHaveBeenCalled();
});

test('reports the position of a map press', () => {
  const onPress = jest.fn();
  renderMap({ onPress });
  emitMapEvent('press', { coordinate: COORDINATE });
  expect(onPress).toHaveBeenCalledWith(CENTER);
});

test('adds a line to Apple Maps again when another is inserted beneath it', () => {
  const topLine = { id: 'top', positions: [CENTER], color: 'red', width: 5 };
  const { updateMap } = renderMap({ lines: [topLine] }, 'ios');
  emitMapEvent('mapReady');
  const firstInstance = screen.UNSAFE_getByType(MapPolyline).instance;
  updateMap({ lines: [{ ...topLine, id: 'bottom' }, topLine] });
  expect(screen.UNSAFE_getAllByType(MapPolyline)[1].instance).not.toBe(
    firstInstance,
  );
});

test('stops rasterizing a marker once it is drawn', () => {
  renderMap({ markers: [MARKER] });
  emitMapEvent('mapReady');
  act(() => jest.advanceTimersByTime(500));
  expect(screen.UNSAFE_getByType(MapMarker).props.tracksViewChanges).toBe(
    false,
  );
});
