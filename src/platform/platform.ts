import type { ComponentType } from 'react';
import type { ReadonlyStore } from '../types/store';
import type { AudioPlayer, AudioRecorder } from './audio/audio';
import type { BackButton } from './backButton/backButton';
import type { HardwareKeys } from './button/hardwareKeys';
import type { CameraViewProps } from './camera/camera';
import type { Clock } from './clock/clock';
import type { Device } from './device/device';
import type { Feedback } from './feedback/feedback';
import type { FileSystem } from './files/fileSystem';
import type { LifecycleState } from './lifecycle/lifecycle';
import type { LocationProvider } from './location/location';
import type { MapViewProps } from './map/map';
import type { UseGravity } from './motion/motion';
import type { NetworkState } from './network/network';
import type { Permissions } from './permissions/permissions';
import type { Photos } from './photos/photos';
import type { Power } from './power/power';
import type { Sharing } from './sharing/sharing';
import type { SpeechRecognizer } from './speech/speechRecognizer';
import type { StorageProvider } from './storage/storage';
import type { FileTransfer } from './transfer/fileTransfer';

/** The device capabilities that services use. None of them needs React. */
export interface Platform {
  audioPlayer: AudioPlayer;
  audioRecorder: AudioRecorder;
  backButton: BackButton;
  clock: Clock;
  device: Device;
  feedback: Feedback;
  files: FileSystem;
  hardwareKeys: HardwareKeys;
  lifecycle: ReadonlyStore<LifecycleState>;
  location: LocationProvider;
  network: ReadonlyStore<NetworkState>;
  permissions: Permissions;
  photos: Photos;
  power: Power;
  sharing: Sharing;
  speechRecognizer: SpeechRecognizer;
  storage: StorageProvider;
  transfer: FileTransfer;
}

/** The device capabilities that exist only as React components or hooks. */
export interface PlatformViews {
  CameraView: ComponentType<CameraViewProps>;
  MapView: ComponentType<MapViewProps>;
  useGravity: UseGravity;
}
