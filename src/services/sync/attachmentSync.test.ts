import { startSyncedDevice } from '../../../dev/workOrders/WorkOrderDevice';
import { getAttachmentPath } from '../workOrders/attachmentFiles';

async function startWithPhoto() {
  const { server, device } = await startSyncedDevice();
  const key = await device.importPhoto();
  const path = getAttachmentPath('user', key);
  return {
    server,
    device,
    key,
    path,
    attachPhoto: () =>
      device.workOrders.editWorkOrder('order', { photoKeys: [key] }),
    async relaunchApp() {
      await server.runUntilIdle();
      device.restartApp();
      await server.runUntilIdle();
    },
  };
}

describe('upload', () => {
  test.each([
    ['record', 5000, server => server.getOrder('order').version === 2],
    ['photo', 1, server => server.attachmentKeys.size === 1],
  ])(
    'a kill between record and photo loses neither (%s first)',
    async (_, photoLatencyMs, hasFirstArrived) => {
      const { server, device, key, attachPhoto } = await startWithPhoto();
      device.app.mediaStore.latencyMs = photoLatencyMs;
      attachPhoto();
      await server.clock.advanceUntil(() => hasFirstArrived(server));
      expect(
        server.getOrder('order').photoKeys.length + server.attachmentKeys.size,
      ).toBe(1);

      device.restartApp();
      await server.runUntilIdle();

      expect(server.getOrder('order').photoKeys).toEqual([key]);
      expect([...server.attachmentKeys]).toEqual([key]);
      expect(device.getEntry('order').syncState).toBe('synced');
    },
  );

  test('an order is not synced while its photo waits for Wi-Fi', async () => {
    const { server, device, key, attachPhoto } = await startWithPhoto();
    device.setConnection('cellular');
    attachPhoto();

    void device.workOrders.syncNow();
    await server.runUntilIdle();

    expect(server.getOrder('order').photoKeys).toEqual([key]);
    expect(server.attachmentKeys.size).toBe(0);
    expect(device.getEntry('order').syncState).toBe('local');
  });

  test('sends a voice note like a photo', async () => {
    const { server, device } = await startSyncedDevice();
    const temporaryPath = device.platform.disk.addTemporaryFile(
      Uint8Array.of(1),
      'wav',
    );
    const key = await device.workOrders.importAttachment(temporaryPath, 'wav');

    device.workOrders.createWorkOrder({
      title: 'Crack',
      category: 'crack',
      voiceNote: {
        key,
        language: 'en-GB',
        durationMs: 4000,
        transcription: 'pending',
      },
    });
    await server.runUntilIdle();

    expect([...server.attachmentKeys]).toEqual([key]);
  });

  test('retries a failed upload', async () => {
    const { server, device, attachPhoto } = await startWithPhoto();
    device.app.mediaStore.remainingFailureCount = 4;

    attachPhoto();
    await server.runUntilIdle();

    expect(device.getEntry('order').syncState).toBe('synced');
  });

  test('does not send a photo that was removed before the sync', async () => {
    const { server, device, attachPhoto } = await startWithPhoto();
    device.setConnection('none');
    attachPhoto();
    device.workOrders.editWorkOrder('order', { photoKeys: [] });

    device.setConnection('wifi');
    await server.runUntilIdle();

    expect(server.attachmentKeys.size).toBe(0);
    expect(device.getEntry('order').syncState).toBe('synced');
  });

  test('a missing file is shown as a refusal', async () => {
    const { server, device, path, attachPhoto } = await startWithPhoto();
    device.platform.disk.removePath(path);

    attachPhoto();
    await server.runUntilIdle();

    expect(device.getEntry('order').syncState).toBe('refused');
  });

  test('discarding a refused photo removes it from the order', async () => {
    const { server, device, attachPhoto } = await startWithPhoto();
    device.app.mediaStore.isRefusing = true;
    attachPhoto();
    await server.runUntilIdle();

    device.workOrders.discardLocalEdit('order');
    await server.runUntilIdle();

    expect(device.getEntry('order')).toMatchObject({
      syncState: 'synced',
      order: { photoKeys: [] },
    });
  });
});

describe('cleanup at launch', () => {
  test('keeps the photo of an open order for offline viewing', async () => {
    const { device, path, attachPhoto, relaunchApp } = await startWithPhoto();
    attachPhoto();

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

  test('frees only the local copy of a done order', async () => {
    const { server, device, key, attachPhoto, relaunchApp } =
      await startWithPhoto();
    attachPhoto();
    device.workOrders.markDone('order');

    await relaunchApp();

    expect(device.platform.disk.listFilePaths()).toEqual([]);
    expect([...server.attachmentKeys]).toEqual([key]);
  });

  test('deletes a removed photo from the phone and the server', async () => {
    const { server, device, attachPhoto, relaunchApp } = await startWithPhoto();
    attachPhoto();
    await server.runUntilIdle();
    device.workOrders.editWorkOrder('order', { photoKeys: [] });

    await relaunchApp();

    expect(device.platform.disk.listFilePaths()).toEqual([]);
    expect(server.attachmentKeys.size).toBe(0);
  });
});
