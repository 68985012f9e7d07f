import { startSyncedDevice } from '../../../dev/workOrders/WorkOrderDevice';
import { getAttachmentPath } from '../workOrders/attachmentFiles';
import { MAX_VOICE_NOTE_FAILURE_COUNT } from './attachmentSync';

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
  };
}

describe('photo', () => {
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

  test('does not send a photo that was removed during an earlier transfer', async () => {
    const { server, device, key } = await startWithPhoto();
    device.app.mediaStore.latencyMs = 5000;
    device.workOrders.editWorkOrder('order', {
      photoKeys: [key, await device.importPhoto()],
    });
    await server.clock.advanceBy(1000);

    device.workOrders.editWorkOrder('order', { photoKeys: [key] });
    await server.runUntilIdle();

    expect([...server.attachmentKeys]).toEqual([key]);
  });

  test('aborts the transfer when Wi-Fi drops to mobile data', async () => {
    const { server, device, attachPhoto } = await startWithPhoto();
    device.app.mediaStore.latencyMs = 5000;
    attachPhoto();
    await server.clock.advanceBy(1000);

    device.setConnection('cellular');
    await server.runUntilIdle();

    expect(server.attachmentKeys.size).toBe(0);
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

describe('voice note', () => {
  /** Saves a new order with a photo and a voice note while offline. */
  async function startWithVoiceNote(overrides = {}) {
    const { server, device } = await startSyncedDevice([]);
    device.setConnection('none');
    const voiceNote = { ...(await device.importVoiceNote()), ...overrides };
    device.workOrders.createWorkOrder({
      title: 'Crack',
      category: 'crack',
      photoKeys: [await device.importPhoto()],
      voiceNote,
    });
    async function connectDevice(connection, isMetered = false) {
      device.platform.network.setState({ connection, isMetered });
      await server.runUntilIdle();
    }
    return { server, device, key: voiceNote.key, connectDevice };
  }

  async function exhaustAttemptsOnMobileData() {
    const fixture = await startWithVoiceNote();
    fixture.device.app.mediaStore.remainingFailureCount =
      MAX_VOICE_NOTE_FAILURE_COUNT;
    await fixture.connectDevice('cellular');
    await fixture.server.clock.advanceBy(3_600_000);
    return fixture;
  }

  test.each([
    ['mobile data', 'cellular'],
    ['metered Wi-Fi', 'wifi'],
  ])('is the only attachment that is sent on %s', async (_, connection) => {
    const { server, key, connectDevice } = await startWithVoiceNote();

    await connectDevice(connection, true);

    expect([...server.attachmentKeys]).toEqual([key]);
  });

  test.each([
    ['cellular', false],
    ['wifi', true],
  ])(
    'in a language without server transcription, being sent on %s is %s',
    async (connection, expected) => {
      const { server, key, connectDevice } = await startWithVoiceNote({
        language: 'de-DE',
        transcription: 'none',
      });

      await connectDevice(connection);

      expect(server.attachmentKeys.has(key)).toBe(expected);
    },
  );

  describe.each([
    [
      'the app is in the background',
      (device, isPaused) =>
        device.platform.lifecycle.setState({ isForeground: !isPaused }),
    ],
    [
      'the sign-in is expired',
      (device, isPaused) =>
        device.sessionStore.setState({ isExpired: isPaused }),
    ],
  ])('while %s', (_, setPaused) => {
    test('is not sent', async () => {
      const { server, device, connectDevice } = await startWithVoiceNote();
      setPaused(device, true);

      await connectDevice('cellular');

      expect(server.attachmentKeys.size).toBe(0);
    });

    test('is sent afterwards', async () => {
      const { server, device, key, connectDevice } = await startWithVoiceNote();
      setPaused(device, true);
      await connectDevice('cellular');

      setPaused(device, false);
      await server.runUntilIdle();

      expect([...server.attachmentKeys]).toEqual([key]);
    });
  });

  test('stops using mobile data after repeated failures', async () => {
    const { device } = await exhaustAttemptsOnMobileData();

    expect(device.app.mediaStore.putTimesMs).toHaveLength(
      MAX_VOICE_NOTE_FAILURE_COUNT,
    );
  });

  test('is tried again on the next connection after repeated failures', async () => {
    const { server, device, key, connectDevice } =
      await exhaustAttemptsOnMobileData();
    device.setConnection('none');

    await connectDevice('cellular');

    expect([...server.attachmentKeys]).toEqual([key]);
  });
});
