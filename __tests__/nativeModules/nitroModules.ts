const sessionListeners = new Map();

function createListenerRegistration(name) {
  return listener => {
    sessionListeners.set(name, listener);
    return { remove: () => sessionListeners.delete(name) };
  };
}

export function emitCameraEvent(name, payload?) {
  sessionListeners.get(name)?.(payload);
}

export const photoOutput = {
  capturePhotoToFile: jest.fn(async () => ({ filePath: '/cache/photo.jpg' })),
};
export const previewView = {
  createMeteringPoint: (x, y) => ({ x, y }),
  takeSnapshot: jest.fn(),
};
export const cameraController = {
  device: { supportsFocusMetering: true },
  configure: async () => {},
  focusTo: jest.fn(async () => {}),
  dispose() {},
};
export const cameraSession = {
  configure: async () => [cameraController],
  start: jest.fn(async () => {}),
  stop: jest.fn(async () => {}),
  dispose() {},
  addOnStartedListener: createListenerRegistration('started'),
  addOnStoppedListener: createListenerRegistration('stopped'),
  addOnErrorListener: createListenerRegistration('error'),
  addOnInterruptionStartedListener: createListenerRegistration(
    'interruptionStarted',
  ),
  addOnInterruptionEndedListener:
    createListenerRegistration('interruptionEnded'),
};
export const cameraFactory = {
  createCameraSession: async () => cameraSession,
  createPhotoOutput: jest.fn(() => photoOutput),
  createPreviewOutput: () => ({}),
  createDeviceFactory: async () => ({
    cameraDevices: [],
    addOnCameraDevicesChangedListener: () => ({ remove() {} }),
  }),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
};
export const imageFactory = { loadFromFileAsync: jest.fn() };

const HYBRID_OBJECTS = {
  CameraFactory: cameraFactory,
  ImageFactory: imageFactory,
  ImageUtils: { thumbHashToBase64String() {}, thumbhashFromBase64String() {} },
};

function HybridView({ hybridRef }) {
  hybridRef(previewView);
  return null;
}

/** Replaces react-native-nitro-modules, through which the camera and image libraries reach native code. */
export const nitroRuntime = {
  NitroModules: { createHybridObject: name => HYBRID_OBJECTS[name] ?? {} },
  getHostComponent: () => HybridView,
  callback: handler => handler,
};
