import {
  cameraController,
  cameraFactory,
  changeAppState,
  emitCameraEvent,
  photoOutput,
  previewView,
  setPlatform,
} from '../../../__tests__/nativeModules';
import {
  act,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { createNativeLifecycle } from '../lifecycle/nativeLifecycle';
import { createNativeViews } from '../nativeViews';

const onCameraChange = jest.fn();
const onError = jest.fn();

async function renderCamera(os) {
  setPlatform(os);
  const { CameraView } = createNativeViews(
    { device: { os }, lifecycle: createNativeLifecycle() },
    true,
  );
  await renderAsync(
    <CameraView isActive onCameraChange={onCameraChange} onError={onError} />,
  );
}

async function startCamera(os) {
  await renderCamera(os);
  act(() => emitCameraEvent('started'));
  return onCameraChange.mock.lastCall[0];
}

test.each([
  ['android', 'balanced'],
  ['ios', 'speed'],
])(
  'asks %s for full HD JPEG photos with priority %s',
  async (os, qualityPrioritization) => {
    await renderCamera(os);
    expect(cameraFactory.createPhotoOutput.mock.lastCall[0]).toMatchObject({
      containerFormat: 'jpeg',
      targetResolution: { width: 1080, height: 1920 },
      quality: 0.8,
      qualityPrioritization,
    });
  },
);

test('offers no camera before the session has started', async () => {
  await renderCamera('ios');
  expect(onCameraChange).not.toHaveBeenCalled();
});

test('takes a silent photo without flash', async () => {
  const camera = await startCamera('ios');
  expect(await camera.takePhoto()).toBe('/cache/photo.jpg');
  expect(photoOutput.capturePhotoToFile).toHaveBeenCalledWith(
    { flashMode: 'off', enableShutterSound: false },
    {},
  );
});

test('does not reach native code during an interruption', async () => {
  const camera = await startCamera('ios');
  act(() => emitCameraEvent('interruptionStarted'));
  await expect(camera.takePhoto()).rejects.toThrow('not running');
  expect(photoOutput.capturePhotoToFile).not.toHaveBeenCalled();
});

test('offers a working camera again after an interruption', async () => {
  await startCamera('ios');
  act(() => emitCameraEvent('interruptionStarted'));
  act(() => emitCameraEvent('interruptionEnded'));
  expect(await onCameraChange.mock.lastCall[0].takePhoto()).toBe(
    '/cache/photo.jpg',
  );
});

test('withdraws the camera in the background', async () => {
  await startCamera('ios');
  act(() => changeAppState('background'));
  expect(onCameraChange).toHaveBeenLastCalledWith(null);
});

test('withdraws the camera after a session error', async () => {
  await startCamera('android');
  act(() => emitCameraEvent('error', new Error('camera is disabled')));
  expect(onCameraChange).toHaveBeenLastCalledWith(null);
});

test('reports a session error', async () => {
  const error = new Error('camera is disabled');
  await startCamera('android');
  act(() => emitCameraEvent('error', error));
  expect(onError).toHaveBeenCalledWith(error);
});

test('locks the focus on the road without an automatic reset', async () => {
  const camera = await startCamera('android');
  fireEvent(
    screen.getByTestId('camera-preview').findByProps({ device: 'back' }),
    'layout',
    {
      nativeEvent: { layout: { width: 400, height: 300 } },
    },
  );
  await camera.lockFocus();
  expect(cameraController.focusTo).toHaveBeenCalledWith(
    { x: 200, y: 180 },
    { modes: ['AF'], adaptiveness: 'locked', autoResetAfter: null },
  );
});

test.each([
  ['portrait', { width: 400, height: 800 }, { width: 360, height: 640 }],
  ['landscape', { width: 800, height: 400 }, { width: 640, height: 360 }],
])(
  'lays the %s preview out at the pixel size of a photo',
  async (_, windowSize, expectedSize) => {
    Dimensions.set({ window: { ...windowSize, scale: 3, fontScale: 1 } });
    await renderCamera('android');
    expect(screen.getByTestId('camera-preview')).toHaveStyle(expectedSize);
  },
);

test('scales the preview to cover its frame', async () => {
  Dimensions.set({
    window: { width: 800, height: 400, scale: 3, fontScale: 1 },
  });
  await renderCamera('android');
  fireEvent(screen.root, 'layout', {
    nativeEvent: { layout: { width: 180, height: 180 } },
  });
  expect(screen.getByTestId('camera-preview')).toHaveStyle({
    transform: [{ scale: 0.5 }],
  });
});

test('frees the bitmap of a snapshot that cannot be saved', async () => {
  const image = {
    saveToTemporaryFileAsync: () => Promise.reject(new Error('ENOSPC')),
    dispose: jest.fn(),
  };
  previewView.takeSnapshot.mockResolvedValueOnce(image);
  const camera = await startCamera('android');
  await expect(camera.takeSnapshot()).rejects.toThrow('ENOSPC');
  expect(image.dispose).toHaveBeenCalled();
});

test('offers no snapshots on iOS', async () => {
  expect((await startCamera('ios')).takeSnapshot).toBeNull();
});
