import { doc, writeBatch } from 'firebase/firestore';
import sharp from 'sharp';
import { createAdminClient } from '../../dev/backend/adminClient';
import {
  closeEmulatorClient,
  createEmulatorClient,
  signInAs,
} from '../../dev/backend/createEmulatorClient';
import { fetchSignInCode } from '../../dev/backend/inboxClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import {
  buildPreviewKey,
  buildRawKey,
} from '../../functions/src/media/objectKeys';
import { createAuthBackend } from '../../src/backend/authBackend';
import { callFunction } from '../../src/backend/callFunction';
import { putSignedUpload } from '../objectStore/objectStoreRequests';
import {
  buildCapture,
  buildInspection,
  waitUntilAnalysisEnds,
} from './inspectionFixtures';

// These tests go through the Functions and Tasks emulators, SMTP and the real models.
const admin = createAdminClient();
const client = createEmulatorClient(admin.addresses);

afterAll(async () => {
  await closeEmulatorClient(client);
  await admin.close();
});

test('a mailed code gives a sign-in that passes the rules', async () => {
  const { owner } = await createTestOrganisation(admin.firestore);
  const authBackend = createAuthBackend(client);
  await authBackend.requestCode(owner.email, 'de');
  const profile = await authBackend.signIn(
    owner.email,
    await fetchSignInCode(admin.addresses, owner.email),
  );
  expect(await authBackend.isMembershipCurrent(profile)).toBe(true);
});

test('an uploaded image ends as a preview, and its raw object is deleted', async () => {
  const { owner } = await createTestOrganisation(admin.firestore);
  await signInAs(client, owner);
  const image = await sharp({
    create: { width: 1920, height: 1080, channels: 3, background: 'gray' },
  })
    .jpeg()
    .toBuffer();
  const inspection = buildInspection(owner, { imageCount: 1 });
  const capture = buildCapture(0, image);
  const inspectionRef = doc(client.firestore, 'inspections', inspection.id);
  await writeBatch(client.firestore)
    .set(inspectionRef, inspection)
    .set(doc(inspectionRef, 'captureChunks', '0'), {
      orgId: owner.orgId,
      index: 0,
      captures: [capture],
    })
    .commit();
  await putSignedUpload(
    await callFunction(client, 'createUpload', {
      inspectionId: inspection.id,
      ...capture,
    }),
    image,
  );

  await callFunction(client, 'completeUpload', {
    inspectionId: inspection.id,
    lostSeqs: [],
  });

  expect(await waitUntilAnalysisEnds(admin, inspection)).toMatchObject({
    status: 'analyzed',
    summary: { previewCount: 1 },
  });
  expect(
    await admin.objectStore.hasObject(buildPreviewKey(inspection, 0)),
  ).toBe(true);
  expect(await admin.objectStore.hasObject(buildRawKey(inspection, 0))).toBe(
    false,
  );
});
