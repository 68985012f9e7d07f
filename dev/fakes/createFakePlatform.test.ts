import { createHash } from 'node:crypto';
import { createFakePlatform } from './createFakePlatform';
import { buildSampleJpeg } from './sampleJpeg';
import { VirtualClock } from './VirtualClock';

function buildRequest(fileUri, signal = new AbortController().signal) {
  return {
    url: 'https://store.test/1',
    headers: {},
    fileUri,
    signal,
    onProgress() {},
  };
}

test('runs virtual timers in due order, with promise callbacks between them', async () => {
  const clock = new VirtualClock(0);
  const times = [];
  clock.setTimeout(() => times.push(clock.now()), 30);
  clock.setTimeout(async () => {
    await Promise.resolve();
    clock.setTimeout(() => times.push(clock.now()), 5);
  }, 10);
  await clock.advanceBy(100);
  expect(times).toEqual([15, 30]);
});

test('keeps the writes before a kill and discards the rest', () => {
  const platform = createFakePlatform();
  const storage = platform.storage.openStorage('queue');
  platform.process.killAtWrite(2);
  ['a', 'b', 'c'].forEach(key => storage.set(key, '1'));
  expect(
    platform.restartProcess().storage.openStorage('queue').getAllKeys(),
  ).toEqual(['a']);
});

test('never fires the timers of a killed process', async () => {
  const clock = new VirtualClock();
  const platform = createFakePlatform({ clock });
  const callback = jest.fn();
  platform.clock.setTimeout(callback, 10);
  platform.restartProcess();
  await clock.advanceBy(100);
  expect(callback).not.toHaveBeenCalled();
});

test('hashes an imported photo as Node does', async () => {
  const { camera, files } = createFakePlatform();
  await files.importFile(await camera.takePhoto(), 'images/0.jpg');
  expect(await files.computeSha256('images/0.jpg')).toBe(
    createHash('sha256').update(buildSampleJpeg(0)).digest('hex'),
  );
});

test('frees the bytes of a removed directory tree', async () => {
  const { files } = createFakePlatform();
  const expectedFreeBytes = await files.getFreeBytes();
  await files.writeTextFile('exports/2027/roads.csv', 'name,grade');
  await files.remove('exports');
  expect(await files.getFreeBytes()).toBe(expectedFreeBytes);
});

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
