import { VirtualPhone } from '../../../dev/survey/VirtualPhone';
import { describeFile } from './mediaFile';

const IMAGE_COUNT = 20;
const ALL_SEQS = Array.from({ length: IMAGE_COUNT }, (_, seq) => seq);

let phone: VirtualPhone;

const getStoredCount = () => phone.server.objects.bytesByKey.size;
const getProgress = () => phone.services.uploadQueue.store.getState();
const listSentSeqs = () =>
  phone.platform.transfer.sentUrls.map(url => Number(url.split('_').at(-1)));

/** Leaves 6 captures confirmed and 3 in flight. */
async function uploadSixImages() {
  phone.setConnection('wifi');
  await phone.clock.advanceBy(2500);
}

beforeEach(async () => {
  phone = new VirtualPhone();
  await phone.recordInspection(IMAGE_COUNT);
  phone.platform.transfer.latencyMs = 1000;
});

test('sends the captures in order', async () => {
  await phone.uploadUntil('uploaded');

  expect(listSentSeqs()).toEqual(ALL_SEQS);
});

test('sends three captures at a time', async () => {
  await phone.uploadUntil('uploaded');

  expect(phone.platform.transfer.maxActiveCount).toBe(3);
});

test('sends the metadata of every capture', async () => {
  await phone.uploadUntil('uploaded');

  expect([...phone.server.captureById.values()]).toEqual(phone.readCaptures());
});

test('requests URLs ahead, so that no slot waits for one', async () => {
  phone.platform.transfer.latencyMs = 60;

  phone.setConnection('wifi');
  await phone.clock.advanceBy(2 * 60 + Math.ceil(IMAGE_COUNT / 3) * 60);

  expect(getStoredCount()).toBe(IMAGE_COUNT);
});

test('gives an attachment the next free slot', async () => {
  await phone.platform.files.writeTextFile('photo.jpg', 'photo');
  const file = await describeFile(phone.platform.files, 'photo.jpg');
  await uploadSixImages();

  void phone.services.uploadQueue.putAttachment(
    'attachment',
    file,
    new AbortController().signal,
  );
  await phone.uploadUntil('uploaded');

  expect(phone.platform.transfer.sentUrls.slice(9, 12)).toContain(
    'https://media.test/attachment',
  );
  expect(phone.platform.transfer.maxActiveCount).toBe(3);
});

test('rejects an attachment whose signal is aborted', async () => {
  const file = { path: 'photo.jpg', sha256: '', byteCount: 1 };

  await expect(
    phone.services.uploadQueue.putAttachment(
      'attachment',
      file,
      AbortSignal.abort(),
    ),
  ).rejects.toMatchObject({ kind: 'unavailable' });
});

test('aborts all three transfers at once when Wi-Fi drops to mobile data', async () => {
  await uploadSixImages();

  phone.setConnection('cellular');

  expect(phone.platform.transfer.abortCount).toBe(3);
});

test('sends no confirmed capture again after a restart', async () => {
  await uploadSixImages();

  phone.restartApp();
  await phone.uploadUntil('uploaded');

  expect(listSentSeqs()).toEqual(ALL_SEQS.slice(6));
});

test('shows the progress so far after a restart', async () => {
  await uploadSixImages();

  phone.restartApp();

  expect(getProgress()).toMatchObject({ sentCount: 6, unsentImageCount: 14 });
});

test('counts a capture once when its reply is lost', async () => {
  phone.platform.transfer.queueFault('lostReply', 2);

  await phone.uploadUntil('uploaded');

  expect(getStoredCount()).toBe(IMAGE_COUNT);
  expect(phone.inspections[0].uploadedCount).toBe(IMAGE_COUNT);
});

test('replaces a signed URL that has expired, without a backoff', async () => {
  phone.server.objects.urlLifetimeMs = 1500;

  phone.setConnection('wifi');
  await phone.clock.advanceBy(3500);

  expect(getStoredCount()).toBe(6);
});

test.each([429, 500, 503, 'captivePortal', 'networkError'])(
  'never marks a capture uploaded on %s',
  async fault => {
    phone.platform.transfer.fault = fault;

    await phone.uploadUntil('failed');

    expect(getProgress().unsentImageCount).toBe(IMAGE_COUNT);
    expect(phone.platform.transfer.requestCount).toBe(3 * 10);
  },
);

test.each([
  ['missing', (disk, path) => disk.removePath(path)],
  [
    'corrupt',
    (disk, path) =>
      disk.setFile(
        path,
        disk.getFile(path).map(() => 0),
      ),
  ],
])(
  'finishes without a local file that is %s, and counts it as lost',
  async (_, damageFile) => {
    damageFile(phone.platform.disk, phone.captureLog.getImagePath(7));

    await phone.uploadUntil('uploaded');

    expect(phone.inspections[0]).toMatchObject({
      uploadedCount: 19,
      lostCount: 1,
    });
  },
);

test('sends a capture again that the server reports as missing', async () => {
  await uploadSixImages();
  await phone.server.objects.deleteObject(`${phone.inspections[0].id}_2`);

  await phone.uploadUntil('uploaded');

  expect(listSentSeqs()).toEqual([...ALL_SEQS, 2]);
});

test('pauses when the sign-in expires', async () => {
  await uploadSixImages();

  phone.server.isSignInExpired = true;
  await phone.clock.advanceBy(3_600_000);

  expect(phone.services.uploadGate.store.getState().status).toBe(
    'signInRequired',
  );
  expect(phone.inspections[0].status).toBe('uploading');
});

test('resumes after a new sign-in', async () => {
  phone.server.isSignInExpired = true;
  await uploadSixImages();

  await phone.signIn();
  await phone.uploadUntil('uploaded');

  expect(listSentSeqs()).toEqual(ALL_SEQS);
});

test('uploads after an app update has moved the data directory', async () => {
  phone.platform.disk.moveDataDirectory();
  phone.restartApp();

  await phone.uploadUntil('uploaded');

  expect(getStoredCount()).toBe(IMAGE_COUNT);
});

test('uploads from a phone that cannot write', async () => {
  phone.platform.process.isFailingWrites = true;

  await phone.uploadUntil('uploaded');

  expect(getStoredCount()).toBe(IMAGE_COUNT);
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with isPluggedIn %s holds %d wake locks while uploading',
  async (isPluggedIn, expectedCount) => {
    await uploadSixImages();

    phone.platform.power.battery.setState({ isPluggedIn });

    expect(phone.platform.power.wakeLockCount).toBe(expectedCount);
  },
);

test('lets the screen turn off after the upload', async () => {
  await phone.uploadUntil('uploaded');

  expect(phone.platform.power.wakeLockCount).toBe(0);
});

test('estimates the time left from the recent transfers', async () => {
  phone.storeInspection({ imageCount: 580 });

  phone.setConnection('wifi');
  await phone.clock.advanceBy(100_000);

  expect(getProgress().remainingMs / 100_000).toBeCloseTo(1, 1);
});

test('keeps a finished inspection in the total until the queue is empty', async () => {
  phone.storeInspection({ imageCount: 30 });

  await phone.uploadUntil('uploading');

  expect(getProgress()).toMatchObject({ sentCount: 20, totalCount: 50 });
});
