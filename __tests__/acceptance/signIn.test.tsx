import { fireEvent, screen } from '@testing-library/react-native';
import { createAdminClient } from '../../dev/backend/adminClient';
import { fetchSignInCode } from '../../dev/backend/inboxClient';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';
import { renderApp } from '../support/renderApp';

const admin = createAdminClient();
afterAll(() => admin.close());

async function submitEmail(typedEmail) {
  await renderApp(null);
  fireEvent.changeText(await screen.findByLabelText('Work e-mail'), typedEmail);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterMailedCode(email, transformCode = code => code) {
  const codeInput = await screen.findByLabelText('6-digit code');
  const code = await fetchSignInCode(admin.addresses, email);
  fireEvent.changeText(codeInput, transformCode(code));
}

test('signs in with an address typed with capitals and spaces', async () => {
  const { owner } = await createTestOrganisation(admin.firestore);
  await submitEmail(` ${owner.email.toUpperCase()} `);

  await enterMailedCode(owner.email);

  expect(await screen.findByRole('tab', { name: 'Assess' })).toBeSelected();
});

test('signs in with a pasted code', async () => {
  const { owner } = await createTestOrganisation(admin.firestore);
  await submitEmail(owner.email);

  await enterMailedCode(
    owner.email,
    code => ` ${code.slice(0, 3)} ${code.slice(3)}\n`,
  );

  expect(await screen.findByRole('tab', { name: 'Assess' })).toBeSelected();
});

test('refuses a wrong code', async () => {
  const { owner } = await createTestOrganisation(admin.firestore);
  await submitEmail(owner.email);

  await enterMailedCode(owner.email, code =>
    code === '000000' ? '000001' : '000000',
  );

  expect(await screen.findByText(/^This code is wrong/)).toBeOnTheScreen();
});

test('tells an account without an organisation', async () => {
  const email = `visitor-${Date.now()}@example.test`;
  await submitEmail(email);

  await enterMailedCode(email);

  expect(
    await screen.findByText('Account not linked to an organisation'),
  ).toBeOnTheScreen();
});

test('explains a malformed address', async () => {
  await submitEmail('crew@town');

  expect(await screen.findByText(/^Enter an e-mail address/)).toBeOnTheScreen();
});

test('asks a member whose role changed to sign in again', async () => {
  const { owner } = await createTestOrganisation(admin.firestore);
  await admin.firestore.doc(`users/${owner.userId}`).update({ role: 'admin' });

  await renderApp(owner);

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});
