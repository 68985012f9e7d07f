import { VirtualPhone } from '../../../dev/survey/VirtualPhone';

let phone: VirtualPhone;
let id: string;

beforeEach(async () => {
  phone = new VirtualPhone();
  id = phone.storeInspection({ imageCount: 5 }).id;
  await phone.uploadUntil('uploaded');
});

test('takes over the status and summary of the analysis', () => {
  const changes = { status: 'analyzed', summary: { meanGrade: 2.5 } };

  phone.server.updateInspection(id, changes);

  expect(phone.inspections[0]).toMatchObject(changes);
});

test('does not listen in the background', () => {
  phone.platform.lifecycle.setState({ isForeground: false });

  phone.server.updateInspection(id, { status: 'analyzed' });

  expect(phone.inspections[0].status).toBe('uploaded');
});

test('lists the confirmed inspections again after a reinstall', async () => {
  const { disk } = phone.platform;
  disk.listStorageIds().forEach(storageId => disk.removeStorage(storageId));

  phone.restartApp();
  await phone.clock.advanceBy(1000);

  expect(phone.inspections).toMatchObject([{ id, localByteCount: 0 }]);
});

test('repeats a listing that failed', async () => {
  phone.platform.disk.removeStorage('inspections');
  phone.server.fault = 'unavailable';
  phone.restartApp();
  await phone.clock.advanceBy(1000);

  phone.server.fault = null;
  await phone.clock.advanceBy(60_000);

  expect(phone.inspections).toHaveLength(1);
});

test('retries a failed analysis on the server without uploading again', async () => {
  phone.server.updateInspection(id, { status: 'failed' });

  void phone.services.uploadQueue.retry(id);
  await phone.uploadUntil('processing');

  expect(phone.server.inspections.getState()[id].status).toBe('processing');
  expect(phone.platform.transfer.requestCount).toBe(5);
});
