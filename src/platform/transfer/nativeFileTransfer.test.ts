import { emitNativeEvent } from '../../../__tests__/nativeModules';
import { NativeModules } from 'react-native';
import { nativeFileTransfer } from './nativeFileTransfer';

const REQUEST_ID = 7;
const { Networking } = NativeModules;

// Jest's preset does not install React Native's XMLHttpRequest.
global.XMLHttpRequest = jest.requireActual(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
Networking.sendRequest.mockImplementation((_request, reportId) =>
  reportId(REQUEST_ID),
);

function putFile(overrides = {}) {
  return nativeFileTransfer.putFile({
    url: 'https://store.test/0.jpg?signature=secret',
    headers: { 'Content-Type': 'image/jpeg' },
    fileUri: 'file:///data/0.jpg',
    signal: new AbortController().signal,
    onProgress() {},
    ...overrides,
  });
}

test('hands the file to native code by URI, with a timeout', () => {
  void putFile();
  expect(Networking.sendRequest.mock.lastCall[0]).toMatchObject({
    method: 'PUT',
    data: { uri: 'file:///data/0.jpg' },
    headers: { 'content-type': 'image/jpeg' },
    timeout: 120_000,
  });
});

test.each([200, 412, 503])(
  'resolves with status %d and the ETag',
  async status => {
    const response = putFile();
    emitNativeEvent('didReceiveNetworkResponse', [
      REQUEST_ID,
      status,
      { etag: '"a"' },
    ]);
    emitNativeEvent('didCompleteNetworkResponse', [REQUEST_ID, null]);
    expect(await response).toEqual({ status, etag: '"a"', contentType: null });
  },
);

test('reports the sent bytes', () => {
  const onProgress = jest.fn();
  void putFile({ onProgress });
  emitNativeEvent('didSendNetworkData', [REQUEST_ID, 1000, 4000]);
  emitNativeEvent('didCompleteNetworkResponse', [REQUEST_ID, null]);
  expect(onProgress).toHaveBeenCalledWith(1000);
});

test('rejects a network failure without the signed URL', async () => {
  const response = putFile();
  emitNativeEvent('didCompleteNetworkResponse', [
    REQUEST_ID,
    'failed: signature=secret',
  ]);
  await expect(response).rejects.toThrow(/^PUT failed without a response$/);
});

test('rejects on timeout', async () => {
  const response = putFile();
  emitNativeEvent('didCompleteNetworkResponse', [
    REQUEST_ID,
    'timed out',
    true,
  ]);
  await expect(response).rejects.toThrow('timeout');
});

test('aborts the native request', async () => {
  const controller = new AbortController();
  const response = putFile({ signal: controller.signal });
  controller.abort();
  await expect(response).rejects.toThrow('aborted');
  expect(Networking.abortRequest).toHaveBeenCalledWith(REQUEST_ID);
});

test('sends nothing when the signal is already aborted', async () => {
  await expect(putFile({ signal: AbortSignal.abort() })).rejects.toThrow(
    'aborted',
  );
  expect(Networking.sendRequest).not.toHaveBeenCalled();
});
