import { createOperationCounts } from '../../../dev/fakes/FakeProcess';
import { VirtualPhone } from '../../../dev/survey/VirtualPhone';
import { openUploadCursor } from '../upload/uploadCursor';

/** Counts the key-value and file operations of `action`. */
async function measureCost({ platform: { files, storage } }, action) {
  Object.assign(files.counts, createOperationCounts());
  Object.assign(storage.counts, createOperationCounts());
  await action();
  return { files: { ...files.counts }, storage: { ...storage.counts } };
}

async function measureSaveCost(ordinal) {
  const phone = new VirtualPhone();
  const { id } = phone.storeInspection({
    imageCount: ordinal - 1,
    fields: { status: 'recording' },
  });
  void phone.services.recorder.resumeInterrupted(id);
  await phone.clock.advanceBy(0);
  return measureCost(phone, () => phone.drive(1, 5));
}

async function measureUploadCost(ordinal) {
  const phone = new VirtualPhone();
  const inspection = phone.storeInspection({ imageCount: ordinal + 30 });
  const cursor = openUploadCursor(
    phone.platform.storage.openStorage('uploads'),
    inspection,
  );
  for (let seq = 0; seq < ordinal - 60; seq++) {
    cursor.markCaptureSent(seq);
  }
  phone.restartApp();
  phone.platform.transfer.latencyMs = 1000;
  phone.setConnection('wifi');
  const uploadUpTo = count =>
    phone.clock.advanceUntil(
      () => phone.services.uploadQueue.store.getState().sentCount === count,
    );
  await uploadUpTo(ordinal - 1);
  return measureCost(phone, () => uploadUpTo(ordinal));
}

function measureLaunchCost(imageCount, status) {
  const phone = new VirtualPhone();
  phone.storeInspection({ imageCount, fields: { status } });
  phone.restartApp();
  return phone.platform.storage.counts.readCount;
}

test('saves image 30,000 at the cost of image 250', async () => {
  const expectedCost = await measureSaveCost(250);

  expect(expectedCost.storage.writeCount).toBe(2);
  expect(await measureSaveCost(30_000)).toEqual(expectedCost);
});

test('uploads image 30,000 at the cost of image 250', async () => {
  const expectedCost = await measureUploadCost(250);

  expect(expectedCost.storage.writeCount).toBe(1);
  expect(await measureUploadCost(30_000)).toEqual(expectedCost);
});

test('reads no capture of a queued inspection at launch', () => {
  expect(measureLaunchCost(3000, 'queued')).toBe(
    measureLaunchCost(0, 'queued'),
  );
});

test('reads a bounded number of captures of an interrupted recording at launch', () => {
  expect(measureLaunchCost(3000, 'recording')).toBeLessThan(30);
});
