import { createFunctionHarness, type FunctionHarness } from './functionHarness';
import { SIGN_IN_CODE_LIFETIME_MS, type Profile } from '@kerbline/contract';
import * as logger from 'firebase-functions/logger';
import { randomUUID } from 'node:crypto';
import { createAdminClient } from '../../dev/backend/adminClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import { DAY_MS, HOUR_MS } from '../../functions/src/limits';
import { defineResource } from '../../functions/src/resource';

const admin = createAdminClient();
const sendMail = jest.fn();
let harness: FunctionHarness;
let member: Profile;
let nowMs: number;

beforeEach(async () => {
  jest.resetAllMocks();
  nowMs = Date.now();
  harness = createFunctionHarness(admin, {
    getNowMs: () => nowMs,
    mailer: defineResource(async () => ({ sendMail })),
  });
  member = (await createTestOrganisation(admin.firestore)).owner;
});
afterAll(() => admin.close());

function getLastCode(): string {
  return sendMail.mock.lastCall[1].text.match(/\d{6}/)[0];
}

async function requestCode(email = member.email) {
  await harness.callAs(null, 'requestCode', { email });
  return getLastCode();
}

function verifyCode(code: string, email = member.email) {
  return harness.callAs(null, 'verifyCode', { email, code });
}

async function enterWrongCode() {
  const wrongCode = getLastCode() === '000000' ? '111111' : '000000';
  await expect(verifyCode(wrongCode)).rejects.toMatchObject({
    reason: 'invalid_code',
  });
}

async function repeatAction(count: number, action: () => Promise<unknown>) {
  for (let index = 0; index < count; index++) {
    await action();
  }
}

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
      email: member.email,
      language,
    });
    expect(sendMail).toHaveBeenCalledWith(
      member.email,
      expect.objectContaining({
        subject: `${getLastCode()} ${expectedSubject}`,
      }),
    );
  });

  test('treats an unknown address like a member', async () => {
    const email = `${randomUUID()}@example.test`;
    expect(await harness.callAs(null, 'requestCode', { email })).toBeNull();
    expect(sendMail).toHaveBeenCalledWith(email, expect.anything());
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
    const code = await requestCode();
    const { docs } = await admin.firestore
      .collection('signInCodes')
      .where('requestTimes', 'array-contains', nowMs)
      .get();
    const storedText = JSON.stringify([docs[0].id, docs[0].data()]);
    expect(storedText).not.toMatch(new RegExp(`\\b${code}\\b|${member.email}`));
  });

  test('reports a failed delivery as a temporary fault', async () => {
    sendMail.mockRejectedValue(new Error('421 try again later'));
    await expect(requestCode()).rejects.toMatchObject({ code: 'unavailable' });
  });

  test("removes the code and the address from an SMTP server's reply", async () => {
    sendMail.mockImplementation((recipient, { subject }) =>
      Promise.reject(new Error(`550 ${recipient}: ${subject}`)),
    );
    await expect(requestCode()).rejects.toThrow();
    expect(getLogText()).toContain('550 [address]: [code] is your');
  });
});

describe('verifyCode', () => {
  test("returns the member's profile", async () => {
    expect((await verifyCode(await requestCode())).profile).toEqual(member);
  });

  test('takes the claims from the member, not from the request', async () => {
    const request = {
      email: member.email,
      code: await requestCode(),
      role: 'admin',
      orgId: 'other',
    };
    const { token } = await harness.callAs(null, 'verifyCode', request);
    expect(
      JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()),
    ).toMatchObject({
      uid: member.userId,
      claims: { orgId: member.orgId, role: 'field' },
    });
  });

  test('accepts an address with capitals and spaces', async () => {
    const code = await requestCode(` ${member.email.toUpperCase()} `);
    expect((await verifyCode(code, `${member.email} `)).profile).toEqual(
      member,
    );
  });

  test('accepts a pasted code with spaces', async () => {
    const code = await requestCode();
    expect(
      (await verifyCode(`${code.slice(0, 3)} ${code.slice(3)}\n`)).profile,
    ).toEqual(member);
  });

  test('accepts a code only once', async () => {
    const code = await requestCode();
    await verifyCode(code);
    await expect(verifyCode(code)).rejects.toMatchObject({
      reason: 'invalid_code',
    });
  });

  test('refuses a code after 10 minutes', async () => {
    const code = await requestCode();
    nowMs += SIGN_IN_CODE_LIFETIME_MS;
    await expect(verifyCode(code)).rejects.toMatchObject({
      reason: 'invalid_code',
    });
  });

  test("refuses another address's code", async () => {
    const code = await requestCode(`${randomUUID()}@example.test`);
    await expect(verifyCode(code)).rejects.toMatchObject({
      reason: 'invalid_code',
    });
  });

  test('does not reveal a missing membership without the code', async () => {
    await expect(
      verifyCode('123456', `${randomUUID()}@example.test`),
    ).rejects.toMatchObject({ reason: 'invalid_code' });
  });

  test('gives no token to an address without an organisation', async () => {
    const email = `${randomUUID()}@example.test`;
    await expect(
      verifyCode(await requestCode(email), email),
    ).rejects.toMatchObject({ reason: 'no_organisation' });
  });

  test('gives no token to a disabled member', async () => {
    await admin.firestore
      .doc(`users/${member.userId}`)
      .update({ isDisabled: true });
    await expect(verifyCode(await requestCode())).rejects.toMatchObject({
      reason: 'no_organisation',
    });
  });

  test('logs no code, token or address', async () => {
    const code = await requestCode();
    await enterWrongCode();
    const { token } = await verifyCode(code);
    expect(getLogText()).toContain(member.userId);
    expect(getLogText()).not.toMatch(
      new RegExp(`\\b${code}\\b|${token}|${member.email}`),
    );
  });
});

describe('limits', () => {
  test('accepts the code after 4 wrong attempts', async () => {
    const code = await requestCode();
    await repeatAction(4, enterWrongCode);
    expect((await verifyCode(code)).profile).toEqual(member);
  });

  test('invalidates the code after 5 concurrent wrong attempts', async () => {
    const code = await requestCode();
    await Promise.all(Array.from({ length: 5 }, enterWrongCode));
    await expect(verifyCode(code)).rejects.toMatchObject({
      reason: 'invalid_code',
    });
  });

  describe('after 5 codes for one address', () => {
    beforeEach(() => repeatAction(5, requestCode));

    test('refuses another within the hour', async () => {
      nowMs += HOUR_MS - 1;
      await expect(requestCode()).rejects.toMatchObject({
        reason: 'rate_limited',
      });
    });

    test('sends another after an hour', async () => {
      nowMs += HOUR_MS;
      await requestCode();
      expect(sendMail).toHaveBeenCalledTimes(6);
    });
  });

  describe('after 20 wrong attempts for one address', () => {
    beforeEach(() =>
      repeatAction(4, async () => {
        await requestCode();
        await repeatAction(5, enterWrongCode);
      }),
    );

    test('refuses a correct code within the day', async () => {
      nowMs += DAY_MS - 1;
      await expect(verifyCode(await requestCode())).rejects.toMatchObject({
        reason: 'rate_limited',
      });
    });

    test('accepts a correct code after a day', async () => {
      nowMs += DAY_MS;
      expect((await verifyCode(await requestCode())).profile).toEqual(member);
    });
  });

  describe('after 100 requests from one IP address', () => {
    const ipAddress = randomUUID();

    beforeAll(() => {
      const { callAs } = createFunctionHarness(admin, {
        mailer: defineResource(async () => ({ sendMail })),
      });
      return repeatAction(100, () =>
        callAs(
          null,
          'requestCode',
          { email: `${randomUUID()}@example.test` },
          ipAddress,
        ),
      );
    });

    test.each(['requestCode', 'verifyCode'] as const)(
      'refuses %s',
      async name => {
        await expect(
          harness.callAs(
            null,
            name,
            { email: member.email, code: '123456' },
            ipAddress,
          ),
        ).rejects.toMatchObject({
          reason: 'rate_limited',
        });
      },
    );

    test("ignores the client's own X-Forwarded-For entry", async () => {
      await expect(
        harness.callAs(
          null,
          'requestCode',
          { email: member.email },
          `203.0.113.7, ${ipAddress}`,
        ),
      ).rejects.toMatchObject({
        reason: 'rate_limited',
      });
    });

    test('accepts a request after an hour', async () => {
      nowMs += HOUR_MS;
      expect(
        await harness.callAs(
          null,
          'requestCode',
          { email: member.email },
          ipAddress,
        ),
      ).toBeNull();
    });
  });
});
