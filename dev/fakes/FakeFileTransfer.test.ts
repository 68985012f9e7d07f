import { createFakePlatform } from './createFakePlatform';
import { buildSampleJpeg } from './sampleJpeg';

function buildRequest(fileUri, signal = new AbortController().signal) {
  return {
    url: 'https://store.test/1',
    headers: {},
    fileUri,
    signal,
    onProgress() {},
  };
}

test('refuses a file URI from before the data directory moved', async () => {
  const { disk, files, transfer } = createFakePlatform();
  disk.setFile('0.jpg', buildSampleJpeg(0));
  const request = buildRequest(files.getUri('0.jpg'));
  disk.moveDataDirectory();
  await expect(transfer.putFile(request)).rejects.toThrow('cannot be read');
});

test('sends the bytes of a transfer whose reply is lost', async () => {
  const { disk, files, transfer } = createFakePlatform();
  disk.setFile('0.jpg', buildSampleJpeg(0));
  transfer.sendBytes = async () => ({
    status: 200,
    etag: '"1"',
    contentType: null,
  });
  transfer.queueFault('lostReply');
  await expect(
    transfer.putFile(buildRequest(files.getUri('0.jpg'))),
  ).rejects.toThrow('network');
  expect(transfer.sentUrls).toHaveLength(1);
});

test('rejects a hanging transfer when it is aborted', async () => {
  const { disk, files, transfer } = createFakePlatform();
  const controller = new AbortController();
  disk.setFile('0.jpg', buildSampleJpeg(0));
  transfer.fault = 'hang';
  const response = transfer.putFile(
    buildRequest(files.getUri('0.jpg'), controller.signal),
  );
  controller.abort();
  await expect(response).rejects.toThrow('aborted');
});
