import {
  startSyncedDevice,
  WorkOrderDevice,
} from '../../../dev/workOrders/WorkOrderDevice';
import { BackendError } from '../../backend/backendError';
import { startPendingTranscriptions } from './pendingTranscriptions';

function startTranscriptions(device) {
  const transcribe = jest.fn().mockResolvedValue('blocked drain');
  const { platform, profile, sessionStore, workOrders } = device;
  startPendingTranscriptions(
    {
      platform,
      profile,
      session: { store: sessionStore },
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
  const temporaryPath = device.platform.disk.addTemporaryFile(
    Uint8Array.of(1),
    'wav',
  );
  const key = await device.workOrders.importAttachment(temporaryPath, 'wav');
  device.workOrders.editWorkOrder('order', {
    description: 'Typed.',
    voiceNote: {
      key,
      language: 'en-GB',
      durationMs: 1000,
      transcription: 'pending',
    },
  });
  async function connectDevice() {
    device.setConnection('wifi');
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
