import { createStore, type StoreApi } from 'zustand/vanilla';
import { systemClock, type Clock } from '../../src/platform/clock/clock';
import { version } from '../../package.json';
import type { Device } from '../../src/platform/device/device';
import type { LifecycleState } from '../../src/platform/lifecycle/lifecycle';
import type { Gravity } from '../../src/platform/motion/motion';
import type { NetworkState } from '../../src/platform/network/network';
import type { Platform } from '../../src/platform/platform';
import { FakeAudioPlayer, FakeAudioRecorder } from './FakeAudio';
import { FakeBackButton } from './FakeBackButton';
import { FakeCamera } from './FakeCamera';
import { FakeDisk } from './FakeDisk';
import { FakeFeedback } from './FakeFeedback';
import { FakeFileSystem, type CreateFileUri } from './FakeFileSystem';
import { FakeFileTransfer } from './FakeFileTransfer';
import { FakeHardwareKeys } from './FakeHardwareKeys';
import { FakeLocationProvider } from './FakeLocationProvider';
import { FakePermissions } from './FakePermissions';
import { FakePhotos } from './FakePhotos';
import { FakePower } from './FakePower';
import { FakeProcess } from './FakeProcess';
import { FakeSharing } from './FakeSharing';
import { FakeSpeechRecognizer } from './FakeSpeechRecognizer';
import { FakeStorageProvider } from './FakeStorageProvider';

export interface FakePlatformOptions {
  /** Defaults to the system clock. */
  clock?: Clock;
  device?: Partial<Device>;
  disk?: FakeDisk;
  createFileUri?: CreateFileUri;
}

/** The parts of the phone that keep their identity and state when the app restarts. */
interface FakeHardware {
  audioPlayer: FakeAudioPlayer;
  audioRecorder: FakeAudioRecorder;
  backButton: FakeBackButton;
  camera: FakeCamera;
  device: Device;
  disk: FakeDisk;
  feedback: FakeFeedback;
  gravity: StoreApi<Gravity | null>;
  hardwareKeys: FakeHardwareKeys;
  lifecycle: StoreApi<LifecycleState>;
  location: FakeLocationProvider;
  network: StoreApi<NetworkState>;
  permissions: FakePermissions;
  photos: FakePhotos;
  power: FakePower;
  sharing: FakeSharing;
  speechRecognizer: FakeSpeechRecognizer;
}

export interface FakePlatform
  extends FakeHardware, Omit<Platform, keyof FakeHardware> {
  files: FakeFileSystem;
  process: FakeProcess;
  storage: FakeStorageProvider;
  transfer: FakeFileTransfer;
  /** Kills this process and returns the platform of the next launch on the same phone. */
  restartProcess(): FakePlatform;
}

function createHardware(
  clock: Clock,
  { device: deviceOverrides, disk = new FakeDisk() }: FakePlatformOptions,
): FakeHardware {
  const device: Device = {
    os: 'android',
    appVersion: version,
    locales: ['en-GB'],
    usesMetricSystem: true,
    hideLaunchScreen() {},
    ...deviceOverrides,
  };
  return {
    audioPlayer: new FakeAudioPlayer(clock),
    audioRecorder: new FakeAudioRecorder(clock, disk),
    backButton: new FakeBackButton(),
    camera: new FakeCamera(clock, disk, device.os === 'android'),
    device,
    disk,
    feedback: new FakeFeedback(),
    gravity: createStore<Gravity | null>(() => ({ x: 0, y: -9.81, z: 0 })),
    hardwareKeys: new FakeHardwareKeys(),
    lifecycle: createStore<LifecycleState>(() => ({ isForeground: true })),
    location: new FakeLocationProvider(clock),
    network: createStore<NetworkState>(() => ({
      connection: 'wifi',
      isMetered: false,
    })),
    permissions: new FakePermissions(device.os),
    photos: new FakePhotos(disk),
    power: new FakePower(),
    sharing: new FakeSharing(),
    speechRecognizer: new FakeSpeechRecognizer(),
  };
}

/** A simulated phone: upright, charging, on Wi-Fi and in the foreground, with every permission granted. */
export function createFakePlatform(
  options: FakePlatformOptions = {},
): FakePlatform {
  const hardwareClock = options.clock ?? systemClock;
  const hardware = createHardware(hardwareClock, options);
  const { disk, network } = hardware;

  function launchProcess(): FakePlatform {
    const process = new FakeProcess();
    const clock = process.bindClock(hardwareClock);
    const files = new FakeFileSystem(disk, process, options.createFileUri);
    return {
      ...hardware,
      clock,
      files,
      process,
      storage: new FakeStorageProvider(disk, process),
      transfer: new FakeFileTransfer({ clock, files, network, process }),
      restartProcess() {
        process.kill();
        return launchProcess();
      },
    };
  }

  return launchProcess();
}
