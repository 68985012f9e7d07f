import {
  startSyncedDevice,
  WorkOrderDevice,
} from '../../../dev/workOrders/WorkOrderDevice';
import { BackendError } from '../../backend/backendError';
import { startPendingTranscriptions } from './pendingTranscriptions';

function startTranscriptions(device) {
  const transcribe = jest.fn().mockResolvedValue('blocked drain');
  const { app, platform, profile, workOrders } = device;
  startPendingTranscriptions(
    {
      platform,
      profile,
      session: app.session,
      userDirectory: 'user',
    },
    workOrders,
    transcribe,
  );
  return transcribe;
}

async function recordNoteOffline() {
  const { server, device } = await startSyncedDevice();
  const transcribe = startTranscriptions(device);
  device.setConnection('none');
  device.workOrders.editWorkOrder('order', {
    description: 'Typed.',
    voiceNote: await device.importVoiceNote(),
  });
  async function connectDevice(connection = 'wifi') {
    device.setConnection(connection);
    await server.runUntilIdle();
  }
  return { server, device, transcribe, connectDevice };
}

test('appends the transcript at the next connection', async () => {
  const { server, connectDevice } = await recordNoteOffline();

  await connectDevice();

  expect(server.getOrder('order')).toMatchObject({
    description: 'Typed. Blocked drain',
    voiceNote: { transcription: 'automatic' },
  });
});

test('appends the transcript on mobile data while uploads are Wi-Fi only', async () => {
  const { device, connectDevice } = await recordNoteOffline();

  await connectDevice('cellular');

  expect(device.getEntry('order').order.description).toBe(
    'Typed. Blocked drain',
  );
});

test('a transcript received on mobile data waits for Wi-Fi like any edit', async () => {
  const { server, connectDevice } = await recordNoteOffline();

  await connectDevice('cellular');

  expect(server.getOrder('order').version).toBe(1);
});

test('continues after the user signs in again', async () => {
  const { server, device, transcribe, connectDevice } =
    await recordNoteOffline();
  device.membershipStatus = 'expired';
  transcribe.mockRejectedValueOnce(
    new BackendError('denied', 'unauthenticated'),
  );
  await connectDevice();
  device.membershipStatus = 'current';

  device.sessionStore.setState({ isExpired: false });
  await server.runUntilIdle();

  expect(server.getOrder('order').description).toBe('Typed. Blocked drain');
});

test('appends the transcript again after "keep server" dropped it', async () => {
  const { server, device, connectDevice } = await recordNoteOffline();
  device.app.mediaStore.latencyMs = 5000;
  device.setConnection('cellular');
  void device.workOrders.syncNow();
  await server.runUntilIdle();
  server.editAsAdmin('order', { description: 'Theirs.' });
  await connectDevice();

  device.workOrders.discardLocalEdit('order');
  await server.runUntilIdle();

  expect(server.getOrder('order').description).toBe('Theirs. Blocked drain');
});

test('a refused transcript stays discarded', async () => {
  const { server, device, transcribe, connectDevice } =
    await recordNoteOffline();
  device.app.mediaStore.latencyMs = 5000;
  transcribe.mockImplementation(async () => {
    device.app.backend.mutationErrorById.set(
      'order',
      new BackendError('refused', 'invalid-argument'),
    );
    return 'blocked drain';
  });
  await connectDevice();

  device.workOrders.discardLocalEdit('order');
  await server.runUntilIdle();

  expect(device.getEntry('order').syncState).toBe('synced');
});

test('appends nothing when the note is removed during its transcription', async () => {
  const { server, device, transcribe, connectDevice } =
    await recordNoteOffline();
  transcribe.mockImplementation(async () => {
    device.workOrders.editWorkOrder('order', { voiceNote: null });
    return 'blocked drain';
  });

  await connectDevice();

  expect(server.getOrder('order')).toMatchObject({
    description: 'Typed.',
    voiceNote: null,
  });
});

test('retries after a server failure', async () => {
  const { server, transcribe, connectDevice } = await recordNoteOffline();
  transcribe.mockRejectedValueOnce(new BackendError('unavailable', 'internal'));
  await connectDevice();

  await server.clock.advanceBy(10_000);

  expect(server.getOrder('order').description).toBe('Typed. Blocked drain');
});

test('keeps a refused note as audio without a transcript', async () => {
  const { server, transcribe, connectDevice } = await recordNoteOffline();
  transcribe.mockRejectedValue(new BackendError('refused', 'not a WAV file'));

  await connectDevice();

  expect(server.getOrder('order')).toMatchObject({
    description: 'Typed.',
    voiceNote: { transcription: 'none' },
  });
});

test('appends after the text of a draft that is saved later', async () => {
  const { server, device, connectDevice } = await recordNoteOffline();
  const draft = {
    form: 'editor',
    workOrderId: 'order',
    seenVersion: 1,
    values: { description: 'Typed more.' },
  };
  device.workOrders.drafts.saveDraft(draft);
  await connectDevice();

  device.workOrders.editWorkOrder('order', draft.values);
  device.workOrders.drafts.removeDraft(draft);
  await server.runUntilIdle();

  expect(server.getOrder('order').description).toBe(
    'Typed more. Blocked drain',
  );
});

test('a second phone of the same user does not transcribe the note', async () => {
  const { server, connectDevice } = await recordNoteOffline();
  const transcribeOnSecondPhone = startTranscriptions(
    new WorkOrderDevice(server),
  );

  await connectDevice();

  expect(transcribeOnSecondPhone).not.toHaveBeenCalled();
});
