import { SIGN_IN_CODE_LIFETIME_MS } from '@kerbline/contract';
import * as logger from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';
import { createAdminClient } from '../../dev/backend/adminClient';
import { createSignInHarness, type SignInHarness } from './signInHarness';

jest.mock('firebase-functions/logger');

const admin = createAdminClient();
let harness: SignInHarness;

beforeEach(async () => {
  jest.clearAllMocks();
  harness = await createSignInHarness(admin);
});
afterAll(() => admin.close());

function getLogText() {
  return JSON.stringify(
    [logger.info, logger.warn, logger.error].map(
      log => jest.mocked(log).mock.calls,
    ),
  );
}

describe('requestCode', () => {
  test.each([
    ['en', 'is your Kerbline sign-in code'],
    ['de', 'ist Ihr Anmeldecode für Kerbline'],
  ])('writes the mail in language %s', async (language, expectedSubject) => {
    await harness.callAs(null, 'requestCode', {
      email: harness.member.email,
      language,
    });
    expect(harness.sendMail).toHaveBeenCalledWith(
      harness.member.email,
      expect.objectContaining({
        subject: `${harness.getLastCode()} ${expectedSubject}`,
      }),
    );
  });

  test('treats an unknown address like a member', async () => {
    const email = `${randomUUID()}@example.test`;
    expect(await harness.callAs(null, 'requestCode', { email })).toBeNull();
    expect(harness.sendMail).toHaveBeenCalledWith(email, expect.anything());
  });

  test.each([
    'no-domain',
    'a@example.test, b@example.test',
    'a@example.test\r\nBcc: b@example.test',
    42,
  ])('refuses the address %j', async email => {
    await expect(
      harness.callAs(null, 'requestCode', { email }),
    ).rejects.toMatchObject({
      reason: 'invalid_request',
      message: expect.stringMatching(/^email: /),
    });
  });

  test('stores neither the code nor the address', async () => {
    const code = await harness.requestCode();
    const { docs } = await admin.firestore
      .collection('signInCodes')
      .where('requestTimes', 'array-contains', harness.clock.nowMs)
      .get();
    const storedText = JSON.stringify([docs[0].id, docs[0].data()]);
    expect(storedText).not.toMatch(
      new RegExp(`\\b${code}\\b|${harness.member.email}`),
    );
  });

  test('reports a failed delivery as a temporary fault', async () => {
    harness.sendMail.mockRejectedValue(new Error('421 try again later'));
    await expect(harness.requestCode()).rejects.toMatchObject({
      code: 'unavailable',
    });
  });

  test("removes the code and the address from an SMTP server's reply", async () => {
    harness.sendMail.mockImplementation((recipient, { subject }) =>
      Promise.reject(new Error(`550 ${recipient}: ${subject}`)),
    );
    await expect(harness.requestCode()).rejects.toThrow();
    expect(getLogText()).toContain('550 [address]: [code] is your');
  });
});

describe('verifyCode', () => {
  test("returns the member's profile", async () => {
    expect(
      (await harness.verifyCode(await harness.requestCode())).profile,
    ).toEqual(harness.member);
  });

  test('takes the claims from the member, not from the request', async () => {
    const request = {
      email: harness.member.email,
      code: await harness.requestCode(),
      role: 'admin',
      orgId: 'other',
    };
    const { token } = await harness.callAs(null, 'verifyCode', request);
    expect(
      JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()),
    ).toMatchObject({
      uid: harness.member.userId,
      claims: { orgId: harness.member.orgId, role: 'field' },
    });
  });

  test('accepts an address with capitals and spaces', async () => {
    const code = await harness.requestCode(
      ` ${harness.member.email.toUpperCase()} `,
    );
    expect(
      (await harness.verifyCode(code, `${harness.member.email} `)).profile,
    ).toEqual(harness.member);
  });

  test('accepts a pasted code with spaces', async () => {
    const code = await harness.requestCode();
    expect(
      (await harness.verifyCode(`${code.slice(0, 3)} ${code.slice(3)}\n`))
        .profile,
    ).toEqual(harness.member);
  });

  test('accepts a code only once', async () => {
    const code = await harness.requestCode();
    await harness.verifyCode(code);
    await expect(harness.verifyCode(code)).rejects.toMatchObject({
      reason: 'invalid_code',
    });
  });

  test('refuses a code after 10 minutes', async () => {
    const code = await harness.requestCode();
    harness.clock.nowMs += SIGN_IN_CODE_LIFETIME_MS;
    await expect(harness.verifyCode(code)).rejects.toMatchObject({
      reason: 'invalid_code',
    });
  });

  test("refuses another address's code", async () => {
    const code = await harness.requestCode(`${randomUUID()}@example.test`);
    await expect(harness.verifyCode(code)).rejects.toMatchObject({
      reason: 'invalid_code',
    });
  });

  test('does not reveal a missing membership without the code', async () => {
    await expect(
      harness.verifyCode('123456', `${randomUUID()}@example.test`),
    ).rejects.toMatchObject({ reason: 'invalid_code' });
  });

  test('gives no token to an address without an organisation', async () => {
    const email = `${randomUUID()}@example.test`;
    await expect(
      harness.verifyCode(await harness.requestCode(email), email),
    ).rejects.toMatchObject({ reason: 'no_organisation' });
  });

  test('gives no token to a disabled member', async () => {
    await admin.firestore
      .doc(`users/${harness.member.userId}`)
      .update({ isDisabled: true });
    await expect(
      harness.verifyCode(await harness.requestCode()),
    ).rejects.toMatchObject({
      reason: 'no_organisation',
    });
  });

  test('logs no code, token or address', async () => {
    const code = await harness.requestCode();
    await harness.enterWrongCode();
    const { token } = await harness.verifyCode(code);
    expect(getLogText()).toContain(harness.member.userId);
    expect(getLogText()).not.toMatch(
      new RegExp(`\\b${code}\\b|${token}|${harness.member.email}`),
    );
  });
});
