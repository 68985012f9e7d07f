import { Platform } from 'react-native';
import {
  checkLocationAccuracy,
  checkMultiple,
  openSettings,
  PERMISSIONS,
  requestMultiple,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from './permissions';

type QueryStatuses = typeof checkMultiple;

/** iOS reports location as `unavailable` while the system-wide switch is off. */
const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'denied',
  blocked: 'blocked',
  unavailable: 'blocked',
};

async function queryAndroid(
  name: PermissionName,
  queryStatuses: QueryStatuses,
): Promise<PermissionStatus> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, CAMERA, RECORD_AUDIO } =
    PERMISSIONS.ANDROID;
  if (name !== 'location') {
    // The speech recognizer needs only the microphone.
    const permission = name === 'camera' ? CAMERA : RECORD_AUDIO;
    return STATUSES[(await queryStatuses([permission]))[permission]];
  }
  // Android 12 ignores a request for precise location that does not include approximate location.
  const statuses = await queryStatuses([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  const preciseStatus = STATUSES[statuses[ACCESS_FINE_LOCATION]];
  return preciseStatus !== 'granted' &&
    statuses[ACCESS_COARSE_LOCATION] === 'granted'
    ? 'approximate'
    : preciseStatus;
}

async function queryIos(
  name: PermissionName,
  queryStatuses: QueryStatuses,
): Promise<PermissionStatus> {
  const permission = {
    camera: PERMISSIONS.IOS.CAMERA,
    location: PERMISSIONS.IOS.LOCATION_WHEN_IN_USE,
    microphone: PERMISSIONS.IOS.MICROPHONE,
    speechRecognition: PERMISSIONS.IOS.SPEECH_RECOGNITION,
  }[name];
  const status = STATUSES[(await queryStatuses([permission]))[permission]];
  const isApproximate =
    name === 'location' &&
    status === 'granted' &&
    (await checkLocationAccuracy()) === 'reduced';
  return isApproximate ? 'approximate' : status;
}

function queryStatus(
  name: PermissionName,
  queryStatuses: QueryStatuses,
): Promise<PermissionStatus> {
  return Platform.OS === 'android'
    ? queryAndroid(name, queryStatuses)
    : queryIos(name, queryStatuses);
}

export const nativePermissions: Permissions = {
  check: name => queryStatus(name, checkMultiple),
  request: name => queryStatus(name, requestMultiple),
  openSettings: () => openSettings('application'),
};
