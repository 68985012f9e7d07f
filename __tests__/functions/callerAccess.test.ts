import {
  buildAttachmentKey,
  type CallableName,
  type Inspection,
} from '@kerbline/contract';
import { createAdminClient } from '../../dev/backend/adminClient';
import {
  createCallers,
  STALE_CALLER_NAMES,
  type CallerName,
  type Callers,
} from './callers';
import { createFunctionHarness } from './functionHarness';
import { buildCapture, storeInspection } from './inspectionFixtures';

jest.mock('firebase-functions/logger');

const admin = createAdminClient();
let callers: Callers;
let inspection: Inspection;

beforeAll(async () => {
  callers = await createCallers(admin.firestore);
  inspection = await storeInspection(admin, callers.owner);
});
afterAll(() => admin.close());

const NON_MEMBER_OUTCOMES = {
  otherOrganisation: 'not_found',
  signedOut: 'sign_in_required',
  ...Object.fromEntries(
    STALE_CALLER_NAMES.map(name => [name, 'sign_in_required']),
  ),
};
const OWNER_ONLY = {
  owner: 'allowed',
  colleague: 'forbidden',
  admin: 'forbidden',
  ...NON_MEMBER_OUTCOMES,
};
const ANY_MEMBER = {
  owner: 'allowed',
  colleague: 'allowed',
  admin: 'allowed',
  ...NON_MEMBER_OUTCOMES,
};

const { sha256, byteCount } = buildCapture(0);
const buildCaptureRef = () => ({ inspectionId: inspection.id, seq: 0 });
const buildPhotoKey = () =>
  buildAttachmentKey(inspection.orgId, inspection.userId, 'photo.jpg');

async function buildRetryRequest() {
  const { id } = await storeInspection(admin, callers.owner, {
    status: 'failed',
    uploadedAt: 1,
  });
  return { inspectionId: id };
}

describe.each<[CallableName, string, object, () => object]>([
  [
    'createUpload',
    'a capture',
    OWNER_ONLY,
    () => ({ ...buildCaptureRef(), sha256, byteCount }),
  ],
  [
    'createAttachmentUpload',
    'an attachment',
    OWNER_ONLY,
    () => ({ key: buildPhotoKey(), sha256, byteCount }),
  ],
  [
    'completeUpload',
    'an inspection',
    OWNER_ONLY,
    () => ({ inspectionId: inspection.id, lostSeqs: [] }),
  ],
  [
    'getPreviewUrl',
    'a capture',
    ANY_MEMBER,
    () => ({ key: buildCaptureRef() }),
  ],
  [
    'getPreviewUrl',
    'an attachment',
    ANY_MEMBER,
    () => ({ key: buildPhotoKey() }),
  ],
  ['removeMedia', 'a capture', ANY_MEMBER, () => ({ key: buildCaptureRef() })],
  [
    'removeMedia',
    'an attachment',
    OWNER_ONLY,
    () => ({ key: buildPhotoKey() }),
  ],
  ['retryAnalysis', 'an inspection', ANY_MEMBER, buildRetryRequest],
])('%s on %s', (name, _subject, outcomes, buildRequest) => {
  const { callAs } = createFunctionHarness(admin);

  test.each(Object.entries(outcomes) as [CallerName, string][])(
    'answers %s with %s, whatever identity the request claims',
    async (callerName, expectedOutcome) => {
      const request = {
        ...(await buildRequest()),
        orgId: inspection.orgId,
        userId: inspection.userId,
        role: 'admin',
      };
      const outcome = await callAs(callers[callerName], name, request).then(
        () => 'allowed',
        error => error.reason ?? error,
      );
      expect(outcome).toBe(expectedOutcome);
    },
  );
});

describe("after a member's 60 calls of completeUpload in a minute", () => {
  const { callAs } = createFunctionHarness(admin);

  beforeAll(() =>
    Promise.allSettled(
      Array.from({ length: 60 }, () =>
        callAs(callers.colleague, 'completeUpload', {}),
      ),
    ),
  );

  test("refuses that member's next call", async () => {
    await expect(
      callAs(callers.colleague, 'completeUpload', {}),
    ).rejects.toMatchObject({ reason: 'rate_limited' });
  });

  test('still serves another member', async () => {
    const response = await callAs(callers.owner, 'completeUpload', {
      inspectionId: inspection.id,
      lostSeqs: [],
    });
    expect(response.missingSeqs).toEqual([0, 1, 2]);
  });
});
