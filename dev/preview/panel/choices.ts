import { RADIANS_PER_DEGREE } from '@kerbline/contract';
import type {
  PermissionName,
  PermissionStatus,
} from '../../../src/platform/permissions/permissions';
import type { FakeCamera } from '../../fakes/FakeCamera';
import type { TransferFault } from '../../fakes/FakeFileTransfer';
import { DISPLAYS } from '../display';
import type { BrowserPhone } from '../phone/BrowserPhone';

const GRAVITY_MPS2 = 9.81;
const CAMERA_LATENCY_MS = 60;

type Action = (phone: BrowserPhone) => void;

/** The user changes these in the system settings, so the app leaves the foreground meanwhile. */
function changeSystemSetting(change: Action): Action {
  return phone => {
    const { isForeground } = phone.platform.lifecycle.getState();
    phone.setForeground(false);
    change(phone);
    phone.setForeground(isForeground);
  };
}

function setPermission(name: PermissionName, status: PermissionStatus): Action {
  return changeSystemSetting(({ platform }) =>
    platform.permissions.setStatus(name, status),
  );
}

function setLocationEnabled(isEnabled: boolean): Action {
  return changeSystemSetting(({ platform }) =>
    Object.assign(platform.location, { isEnabled }),
  );
}

function setSpeed(speedKmh: number): Action {
  return ({ vehicle }) => Object.assign(vehicle, { speedKmh });
}

function setAccuracy(accuracyM: number | null): Action {
  return ({ vehicle }) => Object.assign(vehicle, { accuracyM });
}

function setTilt(rollDeg: number): Action {
  const roll = rollDeg * RADIANS_PER_DEGREE;
  return ({ platform }) =>
    platform.gravity.setState({
      x: GRAVITY_MPS2 * Math.sin(roll),
      y: -GRAVITY_MPS2 * Math.cos(roll),
    });
}

function setFreeBytes(freeBytes: number): Action {
  return ({ platform }) => Object.assign(platform.disk, { freeBytes });
}

function setBattery(level: number, isPluggedIn: boolean): Action {
  return ({ platform }) =>
    platform.power.battery.setState({ level, isPluggedIn });
}

function setCameraFault(
  fault: FakeCamera['fault'],
  latencyMs = CAMERA_LATENCY_MS,
): Action {
  return ({ platform }) =>
    Object.assign(platform.camera, {
      fault,
      latencyMs,
      snapshotLatencyMs: latencyMs,
    });
}

function setUploadFault(fault: TransferFault | null, latencyMs = 0): Action {
  return ({ platform }) =>
    Object.assign(platform.transfer, { fault, latencyMs });
}

/** The panel's single-choice controls: label, then option, then its effect. The first option is the default. */
const CHOICES = {
  Speed: {
    Parked: setSpeed(0),
    '15 km/h': setSpeed(15),
    '30 km/h': setSpeed(30),
    '50 km/h': setSpeed(50),
    '90 km/h': setSpeed(90),
  },
  'GPS accuracy': {
    '3 m': setAccuracy(3),
    '12 m': setAccuracy(12),
    '30 m': setAccuracy(30),
    'No fix': setAccuracy(null),
  },
  Tilt: {
    Level: setTilt(0),
    '10° left': setTilt(-10),
    '10° right': setTilt(10),
  },
  Network: {
    'Wi-Fi': phone => phone.setConnection('wifi'),
    Hotspot: phone => phone.setConnection('wifi', true),
    Mobile: phone => phone.setConnection('cellular'),
    Offline: phone => phone.setConnection('none'),
  },
  App: {
    Foreground: phone => phone.setForeground(true),
    Background: phone => phone.setForeground(false),
  },
  Display: {
    Portrait: ({ display }) => display.setState(DISPLAYS.portrait),
    Landscape: ({ display }) => display.setState(DISPLAYS.landscape),
    Small: ({ display }) => display.setState(DISPLAYS.small),
    '200% text': ({ display }) => display.setState(DISPLAYS.largeText),
  },
  'Free storage': {
    '27 GB': setFreeBytes(27e9),
    '700 MB': setFreeBytes(700e6),
    '400 MB': setFreeBytes(400e6),
  },
  Battery: {
    Charging: setBattery(0.9, true),
    Unplugged: setBattery(0.6, false),
    '4% left': setBattery(0.04, false),
  },
  'Camera access': {
    Granted: setPermission('camera', 'granted'),
    Denied: setPermission('camera', 'blocked'),
  },
  'Location access': {
    Granted: setPermission('location', 'granted'),
    Approximate: setPermission('location', 'approximate'),
    Denied: setPermission('location', 'blocked'),
  },
  'Microphone access': {
    Granted: setPermission('microphone', 'granted'),
    Denied: setPermission('microphone', 'blocked'),
  },
  'Location services': {
    On: setLocationEnabled(true),
    Off: setLocationEnabled(false),
  },
  Camera: {
    Works: setCameraFault(null),
    Slow: setCameraFault(null, 2000),
    Hangs: setCameraFault('hang'),
    Fails: setCameraFault('fail'),
  },
  Upload: {
    Works: setUploadFault(null),
    Slow: setUploadFault(null, 1500),
    Drops: setUploadFault('networkError'),
    'HTTP 503': setUploadFault(503),
    'Reply lost': setUploadFault('lostReply'),
    'Captive portal': setUploadFault('captivePortal'),
  },
} satisfies Record<string, Record<string, Action>>;

export type ChoiceLabel = keyof typeof CHOICES;

export function listOptions(label: ChoiceLabel): string[] {
  return Object.keys(CHOICES[label]);
}

export function getSelectedOption(label: ChoiceLabel): string {
  return localStorage.getItem(`choice.${label}`) ?? listOptions(label)[0];
}

export function selectOption(
  phone: BrowserPhone,
  label: ChoiceLabel,
  option: string,
): void {
  const actionByOption: Record<string, Action> = CHOICES[label];
  localStorage.setItem(`choice.${label}`, option);
  actionByOption[option](phone);
}

export function applyStoredChoices(phone: BrowserPhone): void {
  for (const label of Object.keys(CHOICES) as ChoiceLabel[]) {
    selectOption(phone, label, getSelectedOption(label));
  }
}
