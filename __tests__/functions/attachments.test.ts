import { buildAttachmentKey, type Profile } from '@kerbline/contract';
import { randomUUID } from 'node:crypto';
import { createAdminClient } from '../../dev/backend/adminClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import {
  describeUpload,
  putSignedUpload,
} from '../objectStore/objectStoreRequests';
import { createFunctionHarness } from './functionHarness';

jest.mock('firebase-functions/logger');

const admin = createAdminClient();
const { firestore, objectStore } = admin;
const { callAs } = createFunctionHarness(admin);
let owner: Profile;

beforeAll(async () => {
  ({ owner } = await createTestOrganisation(firestore));
});
afterAll(() => admin.close());

async function uploadAttachment(extension = 'jpg') {
  const key = buildAttachmentKey(
    owner.orgId,
    owner.userId,
    `${randomUUID()}.${extension}`,
  );
  const body = Buffer.from('attachment');
  await putSignedUpload(
    await callAs(owner, 'createAttachmentUpload', {
      key,
      ...describeUpload(body),
    }),
    body,
  );
  return key;
}

test.each([
  ['jpg', 'image/jpeg'],
  ['wav', 'audio/wav'],
])(
  'serves an uploaded %s file as %s',
  async (extension, expectedContentType) => {
    const key = await uploadAttachment(extension);
    const { url } = await callAs(owner, 'getPreviewUrl', { key });
    const response = await fetch(String(url));
    expect(response.headers.get('content-type')).toBe(expectedContentType);
  },
);

test('refuses an upload of another file type', async () => {
  await expect(uploadAttachment('html')).rejects.toMatchObject({
    reason: 'invalid_request',
  });
});

test('deletes an attachment that no work order refers to', async () => {
  const key = await uploadAttachment();
  await callAs(owner, 'removeMedia', { key });
  expect(await objectStore.hasObject(key)).toBe(false);
});

test("keeps a deleted work order's photo when its uploader removes it", async () => {
  const key = await uploadAttachment();
  await firestore
    .collection('workOrders')
    .add({ orgId: owner.orgId, deletedAt: 1, photoKeys: [key] });
  await callAs(owner, 'removeMedia', { key });
  expect(await objectStore.hasObject(key)).toBe(true);
});

test.each<[string, (key: string) => object]>([
  ['photo', key => ({ photoKeys: [key] })],
  ['completion photo', key => ({ completionPhotoKey: key })],
  ['voice note', key => ({ voiceNote: { key } })],
])("keeps a work order's %s", async (_, buildReference) => {
  const key = await uploadAttachment();
  await firestore
    .collection('workOrders')
    .add({ orgId: owner.orgId, deletedAt: null, ...buildReference(key) });
  await expect(callAs(owner, 'removeMedia', { key })).rejects.toMatchObject({
    reason: 'invalid_state',
  });
});
