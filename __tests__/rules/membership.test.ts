import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  CALLER_NAMES,
  MEMBER_NAMES,
  NON_MEMBER_NAMES,
} from '../functions/callers';
import { createRulesHarness, type RulesHarness } from './rulesHarness';

let rules: RulesHarness;

beforeAll(async () => {
  rules = await createRulesHarness();
});
afterAll(() => rules.close());

describe.each([
  ['the organisation', () => `organisations/${rules.orgId}`, { plan: 'paid' }],
  [
    "the owner's user document",
    () => `users/${rules.callers.owner.userId}`,
    { role: 'admin' },
  ],
])('%s', (_, getPath, forgedFields) => {
  test.each(MEMBER_NAMES)('is readable by %s', async name => {
    await assertSucceeds(rules.getDatabase(name).doc(getPath()).get());
  });

  test.each(NON_MEMBER_NAMES)('is not readable by %s', async name => {
    await assertFails(rules.getDatabase(name).doc(getPath()).get());
  });

  test.each(CALLER_NAMES)('is not writable by %s', async name => {
    await assertFails(
      rules.getDatabase(name).doc(getPath()).update(forgedFields),
    );
    await assertFails(rules.getDatabase(name).doc(getPath()).delete());
  });
});

describe("the list of an organisation's users", () => {
  test.each(MEMBER_NAMES)('is readable by %s', async name => {
    await assertSucceeds(
      rules
        .getDatabase(name)
        .collection('users')
        .where('orgId', '==', rules.orgId)
        .get(),
    );
  });

  test.each(NON_MEMBER_NAMES)('is not readable by %s', async name => {
    await assertFails(
      rules
        .getDatabase(name)
        .collection('users')
        .where('orgId', '==', rules.orgId)
        .get(),
    );
  });
});

test.each(['users', 'organisations'])(
  'an admin cannot list all %s',
  async collection => {
    await assertFails(rules.getDatabase('admin').collection(collection).get());
  },
);

test('a deleted member cannot create their user document again', async () => {
  const { userId: id, orgId, role, displayName } = rules.callers.deletedMember;
  await assertFails(
    rules
      .getDatabase('deletedMember')
      .doc(`users/${id}`)
      .set({ id, orgId, role, displayName, isDisabled: false }),
  );
});

describe.each([
  'signInCodes',
  'signInRequests',
  'orphanedAttachments',
  'unlisted',
])('the collection %s', collection => {
  beforeAll(() =>
    rules.serverDatabase
      .doc(`${collection}/${rules.orgId}`)
      .set({ orgId: rules.orgId }),
  );

  test.each(CALLER_NAMES)('is closed to %s', async name => {
    const documentRef = rules
      .getDatabase(name)
      .doc(`${collection}/${rules.orgId}`);
    await assertFails(documentRef.get());
    await assertFails(documentRef.set({ orgId: rules.orgId }));
  });
});
