import type { AdminClient } from '../../dev/backend/adminClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import { defineResource } from '../../functions/src/resource';
import { createFunctionHarness } from './functionHarness';

export type SignInHarness = Awaited<ReturnType<typeof createSignInHarness>>;

/** Runs the sign-in functions for a new member, with a mock mailer and a clock that the test sets. */
export async function createSignInHarness(admin: AdminClient) {
  const clock = { nowMs: Date.now() };
  const sendMail = jest.fn();
  const { callAs } = createFunctionHarness(admin, {
    getNowMs: () => clock.nowMs,
    mailer: defineResource(async () => ({ sendMail })),
  });
  const { owner: member } = await createTestOrganisation(admin.firestore);

  function getLastCode(): string {
    return sendMail.mock.lastCall[1].text.match(/\d{6}/)[0];
  }

  async function requestCode(email = member.email) {
    await callAs(null, 'requestCode', { email });
    return getLastCode();
  }

  function verifyCode(code: string, email = member.email) {
    return callAs(null, 'verifyCode', { email, code });
  }

  async function enterWrongCode() {
    const wrongCode = getLastCode() === '000000' ? '111111' : '000000';
    await expect(verifyCode(wrongCode)).rejects.toMatchObject({
      reason: 'invalid_code',
    });
  }

  return {
    member,
    clock,
    sendMail,
    callAs,
    getLastCode,
    requestCode,
    verifyCode,
    enterWrongCode,
  };
}
