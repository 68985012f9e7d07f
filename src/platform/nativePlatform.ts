import { createNativeAudioPlayer } from './audio/nativeAudioPlayer';
import { createNativeAudioRecorder } from './audio/nativeAudioRecorder';
import { nativeBackButton } from './backButton/nativeBackButton';
import { createNativeHardwareKeys } from './button/nativeHardwareKeys';
import { systemClock } from './clock/clock';
import { createNativeDevice } from './device/nativeDevice';
import { createNativeFeedback } from './feedback/nativeFeedback';
import { createNativeFileSystem } from './files/nativeFileSystem';
import { createNativeLifecycle } from './lifecycle/nativeLifecycle';
import { createNativeLocation } from './location/nativeLocation';
import { createNativeNetwork } from './network/nativeNetwork';
import { nativePermissions } from './permissions/nativePermissions';
import { nativePhotos } from './photos/nativePhotos';
import type { Platform } from './platform';
import { createNativePower } from './power/nativePower';
import { nativeSharing } from './sharing/nativeSharing';
import { createNativeSpeechRecognizer } from './speech/nativeSpeechRecognizer';
import { createNativeStorage } from './storage/nativeStorage';
import { nativeFileTransfer } from './transfer/nativeFileTransfer';

/** The adapters subscribe to native events for the lifetime of the process. */
export async function createNativePlatform(): Promise<Platform> {
  // These two can fail, so they come before any subscription that a retry would duplicate.
  const [files, storage] = await Promise.all([
    createNativeFileSystem(),
    createNativeStorage(),
  ]);
  const lifecycle = createNativeLifecycle();
  const [network, power] = await Promise.all([
    createNativeNetwork(lifecycle),
    createNativePower(lifecycle),
  ]);
  return {
    audioPlayer: createNativeAudioPlayer(systemClock),
    audioRecorder: createNativeAudioRecorder(),
    backButton: nativeBackButton,
    clock: systemClock,
    device: createNativeDevice(),
    feedback: createNativeFeedback(),
    files,
    hardwareKeys: createNativeHardwareKeys(),
    lifecycle,
    location: createNativeLocation(systemClock),
    network,
    permissions: nativePermissions,
    photos: nativePhotos,
    power,
    sharing: nativeSharing,
    speechRecognizer: createNativeSpeechRecognizer(systemClock),
    storage,
    transfer: nativeFileTransfer,
  };
}
