import { FakeMediaStore } from '../../../dev/fakes/FakeMediaStore';
import { VirtualPhone } from '../../../dev/survey/VirtualPhone';

let phone: VirtualPhone;
let mediaStore: FakeMediaStore;

beforeEach(() => {
  phone = new VirtualPhone({
    createMediaStore({ platform, server }) {
      mediaStore = new FakeMediaStore(platform, server.objects);
      return mediaStore;
    },
  });
});

test('retries after 2, 4, 8 … 300 s and fails with the 10th failure', async () => {
  phone.storeInspection({ imageCount: 1 });
  mediaStore.remainingFailureCount = Infinity;

  await phone.uploadUntil('failed');

  const { putTimesMs } = mediaStore;
  const delaysS = putTimesMs
    .slice(1)
    .map((timeMs, index) => (timeMs - putTimesMs[index]) / 1000);
  expect(delaysS).toEqual([2, 4, 8, 16, 32, 64, 128, 256, 300]);
});

test.each([
  ['one failure', 1000, false],
  ['two failures', 3000, true],
  ['the transfer that follows them', 7000, false],
])('after %s, at %i ms, isStalled is %s', async (_, elapsedMs, expected) => {
  phone.storeInspection({ imageCount: 1 });
  mediaStore.remainingFailureCount = 2;

  phone.setConnection('wifi');
  await phone.clock.advanceBy(elapsedMs);

  expect(phone.services.uploadQueue.store.getState().isStalled).toBe(expected);
});

test('counts failures per capture', async () => {
  phone.storeInspection({ imageCount: 3 });
  mediaStore.remainingFailureCount = 27;

  await phone.uploadUntil('uploaded');

  expect(mediaStore.putTimesMs).toHaveLength(30);
});

test('keeps the slot of a capture in backoff', async () => {
  phone.storeInspection({ imageCount: 10 });
  mediaStore.remainingFailureCount = 3;

  phone.setConnection('wifi');
  await phone.clock.advanceBy(1900);

  expect(mediaStore.putTimesMs).toHaveLength(3);
});

test('counts no failure when the gate closes', async () => {
  phone.storeInspection({ imageCount: 3 });
  mediaStore.latencyMs = 5000;

  for (let dropCount = 0; dropCount < 20; dropCount++) {
    phone.setConnection('wifi');
    await phone.clock.advanceBy(1000);
    phone.setConnection('cellular');
  }

  expect(phone.inspections[0].status).toBe('uploading');
});

test('fails at once on a refusal', async () => {
  phone.storeInspection({ imageCount: 1 });
  mediaStore.isRefusing = true;

  await phone.uploadUntil('failed');

  expect(mediaStore.putTimesMs).toHaveLength(1);
  expect(phone.inspections[0].uploadFailure).toBe('refused');
});

test('reports a failed upload to the server', async () => {
  const { id } = phone.storeInspection({ imageCount: 1 });
  mediaStore.isRefusing = true;

  await phone.uploadUntil('failed');
  await phone.clock.advanceBy(1000);

  expect(phone.server.inspections.getState()[id].status).toBe('failed');
});

test('gives each capture 10 new attempts on Retry', async () => {
  const { id } = phone.storeInspection({ imageCount: 1 });
  mediaStore.remainingFailureCount = 19;
  await phone.uploadUntil('failed');

  await phone.services.uploadQueue.retry(id);
  await phone.uploadUntil('uploaded');

  expect(mediaStore.putTimesMs).toHaveLength(20);
});

test('goes on to the next inspection after one has failed', async () => {
  phone.storeInspection({ imageCount: 1, fields: { startedAt: 1 } });
  phone.storeInspection({ imageCount: 1 });
  mediaStore.remainingFailureCount = 10;

  await phone.uploadUntil('uploaded');

  expect(phone.inspections.map(({ status }) => status)).toEqual([
    'uploaded',
    'failed',
  ]);
});
