import { fetchSignInCode } from '../../backend/inboxClient';
import type { Scenario, UserActions } from '../scenario';

async function requestCode(
  { fill, tap, waitForText }: UserActions,
  email: string,
): Promise<void> {
  await fill('Work e-mail', email);
  await tap('Send code');
  await waitForText('Check your e-mail');
}

export const scenarios: Scenario[] = [
  {
    name: 'email',
    member: null,
    expectedConsoleMessages: [/Failed to load resource.*requestCode/],
    async run({ capture, control, fill, page, tap, waitForText }) {
      await waitForText('Send code');
      await capture('email', ['small', 'largeText']);

      await fill('Work e-mail', 'dana@alderford');
      await tap('Send code');
      await waitForText(/^Enter an e-mail address/);
      await capture('email-invalid');

      await control(phone => phone.setConnection('none'));
      await fill('Work e-mail', 'driver@alderford.test');
      await tap('Send code');
      await waitForText(/^You are offline/);
      await capture('email-offline');

      await control(phone => phone.setConnection('wifi'));
      await page.route(/requestCode/, route => route.abort());
      await tap('Send code');
      await waitForText(/^Kerbline could not be reached/);
      await capture('email-unreachable');

      await page.route(/requestCode/, () => {});
      await tap('Send code');
      await capture('email-sending');
    },
  },
  {
    name: 'code',
    member: null,
    expectedConsoleMessages: [/status of 4\d\d.*verifyCode/],
    async run(context) {
      const { admin, capture, control, fill, organisation, waitForText } =
        context;
      const email = organisation.members.driver.email.replace(
        'driver',
        'visitor',
      );
      await requestCode(context, email);
      const code = await fetchSignInCode(admin.addresses, email);
      await fill('6-digit code', code.slice(0, 4));
      await capture('code', ['small', 'largeText']);

      await fill('6-digit code', code === '481736' ? '481737' : '481736');
      await waitForText(/^This code is wrong/);
      await control(phone => phone.clock.advanceBy(60_000));
      await capture('code-wrong');

      await fill('6-digit code', code);
      await waitForText('Account not linked to an organisation');
      await capture('no-organisation', ['small']);
    },
  },
  {
    name: 'expired',
    async run({ capture, control, waitForText }) {
      await control(phone => phone.expireSignIn());
      await waitForText('Please sign in again');
      await capture('expired', ['small']);
    },
  },
];
