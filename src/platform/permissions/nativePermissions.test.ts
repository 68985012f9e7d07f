import {
  permissionStatuses,
  setPlatform,
  turboModules,
} from '../../../__tests__/nativeModules';
import { nativePermissions } from './nativePermissions';

// Each platform's build of the library defines only its own permission names.
jest.mock('react-native-permissions', () => ({
  ...jest.requireActual('react-native-permissions'),
  PERMISSIONS: require('react-native-permissions/mock').PERMISSIONS,
}));

const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';

test.each([
  ['granted', 'granted', 'granted'],
  ['denied', 'granted', 'approximate'],
  ['denied', 'denied', 'denied'],
  ['blocked', 'blocked', 'blocked'],
])(
  'maps Android fine location %s and coarse location %s to %s',
  async (fine, coarse, expectedStatus) => {
    setPlatform('android');
    permissionStatuses.set(FINE_LOCATION, fine).set(COARSE_LOCATION, coarse);
    expect(await nativePermissions.request('location')).toBe(expectedStatus);
  },
);

test('bases speech recognition on the microphone on Android', async () => {
  setPlatform('android');
  permissionStatuses.set('android.permission.RECORD_AUDIO', 'denied');
  expect(await nativePermissions.check('speechRecognition')).toBe('denied');
});

test('reports reduced accuracy on iOS as approximate', async () => {
  setPlatform('ios');
  turboModules.RNPermissions.checkLocationAccuracy.mockResolvedValueOnce(
    'reduced',
  );
  expect(await nativePermissions.check('location')).toBe('approximate');
});

test('reports an unavailable camera as blocked', async () => {
  setPlatform('ios');
  permissionStatuses.set('ios.permission.CAMERA', 'unavailable');
  expect(await nativePermissions.check('camera')).toBe('blocked');
});

test('shows no dialog for a check', async () => {
  setPlatform('ios');
  await nativePermissions.check('microphone');
  expect(turboModules.RNPermissions.request).not.toHaveBeenCalled();
});
