import type {
  Recorder,
  RecorderState,
} from '../../src/services/recording/recorder';
import type { FakePlatform } from '../fakes/createFakePlatform';

function getSessionKey({ recording }: RecorderState): number | null {
  return recording?.isCameraActive ? recording.cameraRestartCount : null;
}

/** Does what the recording screen's camera view does, for runs without screens. */
export function attachCamera(
  recorder: Recorder,
  { camera, clock }: FakePlatform,
): void {
  recorder.store.subscribe((state, previousState) => {
    const sessionKey = getSessionKey(state);
    if (sessionKey !== getSessionKey(previousState)) {
      clock.setTimeout(
        () => recorder.setCamera(sessionKey === null ? null : camera),
        0,
      );
    }
  });
}
