import { VirtualPhone } from '../../../dev/survey/VirtualPhone';
import { getFreeableBytes, getUsedBytes } from './inspections';

let phone: VirtualPhone;

beforeEach(() => {
  phone = new VirtualPhone();
});

describe('with one confirmed and one queued inspection', () => {
  let confirmed;
  let queued;

  beforeEach(async () => {
    confirmed = phone.storeInspection({ imageCount: 5 });
    await phone.uploadUntil('uploaded');
    phone.setConnection('cellular');
    queued = phone.storeInspection({ imageCount: 3 });
  });

  test('counts both as used', () => {
    const state = phone.services.inspections.store.getState();

    expect(getUsedBytes(state)).toBe(
      confirmed.localByteCount + queued.localByteCount,
    );
  });

  test('counts only the confirmed one as freeable', () => {
    const state = phone.services.inspections.store.getState();

    expect(getFreeableBytes(state)).toBe(confirmed.localByteCount);
  });

  test('frees the images and records of confirmed uploads only', async () => {
    await phone.services.inspections.deleteConfirmedCopies();

    expect(phone.platform.disk.listFilePaths()).toHaveLength(3);
    expect(phone.platform.disk.listKeys(`captures.${confirmed.id}`)).toEqual(
      [],
    );
  });

  test('keeps listing an inspection without its local copy', async () => {
    await phone.services.inspections.deleteLocalCopy(confirmed.id);
    phone.restartApp();

    expect(phone.inspections[1]).toMatchObject({
      imageCount: 5,
      localByteCount: 0,
    });
  });

  test('refuses to delete the only copy', async () => {
    await expect(
      phone.services.inspections.deleteLocalCopy(queued.id),
    ).rejects.toThrow('confirmed upload');
  });
});

describe.each([
  ['unreadable', '{"version":1,"val'],
  ['newerVersion', '{"version":2,"value":{}}'],
])('a record with problem %s', (problem, text) => {
  const listProblems = () =>
    Object.values(phone.storageProblems.getState().problemByKey);

  test('of an inspection is preserved and reported', async () => {
    const { id } = phone.storeInspection({ imageCount: 5 });
    await phone.uploadUntil('uploaded');
    phone.platform.disk.setValue('inspections', id, text);

    phone.restartApp();
    await phone.clock.advanceBy(1000);

    expect(phone.platform.disk.getValue('inspections', id)).toBe(text);
    expect(phone.platform.disk.listFilePaths()).toHaveLength(5);
    expect(listProblems()).toEqual([problem]);
  });

  test('of upload progress is preserved and reported while the upload starts over', async () => {
    const { id } = phone.storeInspection({ imageCount: 5 });
    phone.platform.disk.setValue('uploads', `cursor.${id}`, text);

    phone.restartApp();
    await phone.uploadUntil('uploaded');

    expect(phone.platform.disk.getValue('uploads', `cursor.${id}`)).toBe(text);
    expect(listProblems()).toEqual([problem]);
  });

  test('of a capture is reported while the other captures upload', async () => {
    const { id } = phone.storeInspection({ imageCount: 5 });
    phone.platform.disk.setValue(`captures.${id}`, 'capture.000002', text);

    await phone.uploadUntil('uploaded');

    expect(phone.inspections[0]).toMatchObject({
      uploadedCount: 4,
      lostCount: 1,
    });
    expect(listProblems()).toEqual([problem]);
  });
});
