import { FakeStorageProvider } from '../../../dev/fakes/FakeStorageProvider';
import { SEED_ORGANISATIONS } from '../../../dev/seed/organisations';
import { BackendError } from '../../backend/backendError';
import { createSession } from './session';

const profile = SEED_ORGANISATIONS[0].members.driver;

async function createSignedInSession() {
  const storage = new FakeStorageProvider().openStorage('device');
  const backend = {
    signIn: async () => ({ ...profile }),
    signOut: async () => {},
    isMembershipCurrent: jest.fn(),
    watchUserId(onChange) {
      backend.emitUserId = onChange;
      return () => {};
    },
  };
  const openSession = () => createSession(backend, storage, jest.fn());
  const session = openSession();
  await session.signIn(profile.email, '123456');
  return { backend, session, openSession };
}

test('restores the profile after a restart without the server', async () => {
  const { openSession } = await createSignedInSession();

  expect(openSession().store.getState()).toEqual({ profile, isExpired: false });
});

test('expires but keeps the profile when the credentials are gone', async () => {
  const { backend, session } = await createSignedInSession();

  backend.emitUserId(null);

  expect(session.store.getState()).toEqual({ profile, isExpired: true });
});

test('expires when the membership has changed', async () => {
  const { backend, session } = await createSignedInSession();
  backend.isMembershipCurrent.mockResolvedValue(false);

  await session.verifyMembership();

  expect(session.store.getState().isExpired).toBe(true);
});

test('does not take an outage for an expired sign-in', async () => {
  const { backend, session } = await createSignedInSession();
  backend.isMembershipCurrent.mockRejectedValue(
    new BackendError('unavailable', 'offline'),
  );

  expect(await session.verifyMembership()).toBe('unknown');
});

test('signing in again clears the expiry', async () => {
  const { backend, session } = await createSignedInSession();
  backend.emitUserId(null);

  await session.signIn(profile.email, '123456');

  expect(session.store.getState().isExpired).toBe(false);
});

test('stays signed out after a restart', async () => {
  const { session, openSession } = await createSignedInSession();

  await session.signOut();

  expect(openSession().store.getState().profile).toBeNull();
});
