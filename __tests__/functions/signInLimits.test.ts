import { randomUUID } from 'node:crypto';
import { createAdminClient } from '../../dev/backend/adminClient';
import { DAY_MS, HOUR_MS } from '../../functions/src/limits';
import { createSignInHarness, type SignInHarness } from './signInHarness';

jest.mock('firebase-functions/logger');

const admin = createAdminClient();
let harness: SignInHarness;

beforeEach(async () => {
  harness = await createSignInHarness(admin);
});
afterAll(() => admin.close());

async function repeatAction(count: number, action: () => Promise<unknown>) {
  for (let index = 0; index < count; index++) {
    await action();
  }
}

test('accepts the code after 4 wrong attempts', async () => {
  const code = await harness.requestCode();
  await repeatAction(4, harness.enterWrongCode);
  expect((await harness.verifyCode(code)).profile).toEqual(harness.member);
});

test('invalidates the code after 5 concurrent wrong attempts', async () => {
  const code = await harness.requestCode();
  await Promise.all(Array.from({ length: 5 }, harness.enterWrongCode));
  await expect(harness.verifyCode(code)).rejects.toMatchObject({
    reason: 'invalid_code',
  });
});

describe('after 5 codes for one address', () => {
  beforeEach(() => repeatAction(5, harness.requestCode));

  test('refuses another within the hour', async () => {
    harness.clock.nowMs += HOUR_MS - 1;
    await expect(harness.requestCode()).rejects.toMatchObject({
      reason: 'rate_limited',
    });
  });

  test('sends another after an hour', async () => {
    harness.clock.nowMs += HOUR_MS;
    await harness.requestCode();
    expect(harness.sendMail).toHaveBeenCalledTimes(6);
  });
});

describe('after 20 wrong attempts for one address', () => {
  beforeEach(() =>
    repeatAction(4, async () => {
      await harness.requestCode();
      await repeatAction(5, harness.enterWrongCode);
    }),
  );

  test('refuses a correct code within the day', async () => {
    harness.clock.nowMs += DAY_MS - 1;
    await expect(
      harness.verifyCode(await harness.requestCode()),
    ).rejects.toMatchObject({
      reason: 'rate_limited',
    });
  });

  test('accepts a correct code after a day', async () => {
    harness.clock.nowMs += DAY_MS;
    expect(
      (await harness.verifyCode(await harness.requestCode())).profile,
    ).toEqual(harness.member);
  });
});

describe('after 100 requests from one IP address', () => {
  const ipAddress = randomUUID();

  beforeAll(async () => {
    const { callAs } = await createSignInHarness(admin);
    await repeatAction(100, () =>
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
          { email: harness.member.email, code: '123456' },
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
        { email: harness.member.email },
        `203.0.113.7, ${ipAddress}`,
      ),
    ).rejects.toMatchObject({
      reason: 'rate_limited',
    });
  });

  test('accepts a request after an hour', async () => {
    harness.clock.nowMs += HOUR_MS;
    expect(
      await harness.callAs(
        null,
        'requestCode',
        { email: harness.member.email },
        ipAddress,
      ),
    ).toBeNull();
  });
});
