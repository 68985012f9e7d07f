import { ADMIN } from '../../../dev/workOrders/fixtures';
import { startSyncedDevice } from '../../../dev/workOrders/WorkOrderDevice';
import { getAttachmentPath } from './attachmentFiles';

async function startDevice() {
  const { server, device } = await startSyncedDevice();
  async function relaunchApp() {
    await server.runUntilIdle();
    device.restartApp();
    await server.runUntilIdle();
  }
  return { server, device, relaunchApp };
}

async function startWithPhoto() {
  const fixture = await startDevice();
  const key = await fixture.device.importPhoto();
  return { ...fixture, key, path: getAttachmentPath('user', key) };
}

/** The voice note is on the server, and its order only on the phone. */
async function startWithUploadedVoiceNote() {
  const { server, device, relaunchApp } = await startDevice();
  device.setConnection('cellular');
  const voiceNote = await device.importVoiceNote();
  const id = device.workOrders.createWorkOrder({
    title: 'Crack',
    category: 'crack',
    voiceNote,
  });
  await server.clock.advanceUntil(() =>
    server.attachmentKeys.has(voiceNote.key),
  );
  return { server, device, id, relaunchApp };
}

describe('cleanup at launch', () => {
  test('keeps the photo of an open order for offline viewing', async () => {
    const { device, key, path, relaunchApp } = await startWithPhoto();
    device.workOrders.editWorkOrder('order', { photoKeys: [key] });

    await relaunchApp();

    expect(device.platform.disk.listFilePaths()).toEqual([path]);
  });

  test('keeps the photo of a draft', async () => {
    const { device, key, path, relaunchApp } = await startWithPhoto();
    device.workOrders.drafts.saveDraft({
      form: 'editor',
      workOrderId: 'new',
      seenVersion: null,
      values: { photoKeys: [key] },
    });

    await relaunchApp();

    expect(device.platform.disk.listFilePaths()).toEqual([path]);
  });

  test.each([
    ['workOrders', 'order'],
    ['workOrderState', 'drafts'],
  ])(
    'keeps every file while the record %s/%s is unreadable',
    async (storageId, storageKey) => {
      const { device, path, relaunchApp } = await startWithPhoto();
      device.platform.disk.setValue(storageId, storageKey, '{');

      await relaunchApp();

      expect(device.platform.disk.listFilePaths()).toEqual([path]);
    },
  );

  test('keeps the photo of an order whose deletion is not sent yet', async () => {
    const { server, device } = await startSyncedDevice(undefined, ADMIN);
    device.setConnection('cellular');
    device.workOrders.editWorkOrder('order', {
      photoKeys: [await device.importPhoto()],
    });
    void device.workOrders.syncNow();
    await server.runUntilIdle();
    // Pushing this order keeps the launch's sync running while the other is deleted.
    device.workOrders.createWorkOrder({ title: 'Crack', category: 'crack' });
    device.restartApp();
    await server.clock.advanceUntil(
      () => device.app.backend.mutationCount === 1,
    );

    device.workOrders.deleteWorkOrder('order');
    await server.clock.advanceBy(1000);

    expect(device.platform.disk.listFilePaths()).toHaveLength(1);
  });

  test('frees only the local copy of a done order', async () => {
    const { server, device, key, relaunchApp } = await startWithPhoto();
    device.workOrders.editWorkOrder('order', { photoKeys: [key] });
    device.workOrders.markDone('order');

    await relaunchApp();

    expect(device.platform.disk.listFilePaths()).toEqual([]);
    expect([...server.attachmentKeys]).toEqual([key]);
  });

  test('deletes a removed photo from the phone and the server', async () => {
    const { server, device, key, relaunchApp } = await startWithPhoto();
    device.workOrders.editWorkOrder('order', { photoKeys: [key] });
    await server.runUntilIdle();
    device.workOrders.editWorkOrder('order', { photoKeys: [] });

    await relaunchApp();

    expect(device.platform.disk.listFilePaths()).toEqual([]);
    expect(server.attachmentKeys.size).toBe(0);
  });

  test('deletes an uploaded voice note whose order was deleted before it was sent', async () => {
    const { server, device, id, relaunchApp } =
      await startWithUploadedVoiceNote();
    device.workOrders.deleteWorkOrder(id);

    await relaunchApp();

    expect(server.attachmentKeys.size).toBe(0);
  });
});
