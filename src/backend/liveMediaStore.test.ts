import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { callFunction } from './callFunction';
import { createLiveMediaStore } from './liveMediaStore';

jest.mock('./callFunction', () => ({ callFunction: jest.fn() }));

const KEY = { inspectionId: 'inspection', seq: 0 };
const FILE = { path: 'image.jpg', sha256: '', byteCount: 5 };

async function connectStore(url) {
  const { files, transfer } = createFakePlatform();
  await files.writeTextFile(FILE.path, 'image');
  transfer.sendBytes = async () => ({
    status: 200,
    etag: '"1"',
    contentType: null,
  });
  jest.mocked(callFunction).mockResolvedValue({ url, headers: {} });
  const store = createLiveMediaStore({ firebase: null, files, transfer });
  const putImage = () =>
    store.put(KEY, FILE, () => {}, new AbortController().signal);
  return { store, transfer, putImage };
}

test('sends a file to an HTTPS URL', async () => {
  const { putImage, transfer } = await connectStore('https://media.test/0');

  await putImage();

  expect(transfer.sentUrls).toEqual(['https://media.test/0']);
});

test('refuses an upload URL without TLS', async () => {
  const { putImage, transfer } = await connectStore('http://media.test/0');

  await expect(putImage()).rejects.toMatchObject({ kind: 'refused' });
  expect(transfer.requestCount).toBe(0);
});

test('refuses a preview URL without TLS', async () => {
  const { store } = await connectStore('http://media.test/0');

  await expect(store.getPreviewUrl(KEY)).rejects.toMatchObject({
    kind: 'refused',
  });
});
