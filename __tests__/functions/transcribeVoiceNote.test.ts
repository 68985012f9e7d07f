import { buildAttachmentKey, type Profile } from '@kerbline/contract';
import { randomUUID } from 'node:crypto';
import { createAdminClient } from '../../dev/backend/adminClient';
import {
  closeEmulatorClient,
  createEmulatorClient,
  signInAs,
} from '../../dev/backend/createEmulatorClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import { callFunction } from '../../src/backend/callFunction';
import { readVoiceNote, VOICE_NOTE_TEXT } from '../support/testAudio';

// These tests go through the Functions emulator and the real speech engine.
const admin = createAdminClient();
const client = createEmulatorClient(admin.addresses);
let owner: Profile;

beforeAll(async () => {
  ({ owner } = await createTestOrganisation(admin.firestore));
  await signInAs(client, owner);
});
afterAll(async () => {
  await closeEmulatorClient(client);
  await admin.close();
});

function buildKey(orgId = owner.orgId) {
  return buildAttachmentKey(orgId, owner.userId, `${randomUUID()}.wav`);
}

async function storeAttachment(content: Buffer, key = buildKey()) {
  await admin.objectStore.putObject(key, content, 'audio/wav');
  return key;
}

function transcribeAttachment(key: string, language = 'en-GB') {
  return callFunction(client, 'transcribeVoiceNote', { key, language });
}

test('transcribes an uploaded note', async () => {
  const key = await storeAttachment(readVoiceNote());
  expect(await transcribeAttachment(key)).toEqual({ text: VOICE_NOTE_TEXT });
});

test('returns no text for a language without offline transcription', async () => {
  const key = await storeAttachment(readVoiceNote());
  expect(await transcribeAttachment(key, 'de-DE')).toEqual({ text: '' });
});

test('refuses a file that is not a WAV', async () => {
  const key = await storeAttachment(Buffer.from('text'));
  await expect(transcribeAttachment(key)).rejects.toMatchObject({
    reason: 'invalid_request',
  });
});

test('refuses a note that is not uploaded yet', async () => {
  await expect(transcribeAttachment(buildKey())).rejects.toMatchObject({
    reason: 'not_found',
  });
});

test("does not reveal another organisation's note", async () => {
  const key = await storeAttachment(readVoiceNote(), buildKey(randomUUID()));
  await expect(transcribeAttachment(key)).rejects.toMatchObject({
    reason: 'not_found',
  });
});
