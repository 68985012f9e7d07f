import type { Profile } from '@kerbline/contract';
import type { Firestore } from 'firebase-admin/firestore';
import { createTestOrganisation } from '../../dev/backend/testOrganisation';

export type Callers = Awaited<ReturnType<typeof createCallers>>;
export type CallerName = keyof Callers;

export const MEMBER_NAMES = ['owner', 'colleague', 'admin'] as const;
/** Their tokens claim the owner's organisation, but `users/{uid}` disagrees. */
export const STALE_CALLER_NAMES = [
  'disabledMember',
  'demotedAdmin',
  'movedMember',
  'deletedMember',
] as const;
export const NON_MEMBER_NAMES = [
  'otherOrganisation',
  'signedOut',
  ...STALE_CALLER_NAMES,
] as const;
export const CALLER_NAMES = [...MEMBER_NAMES, ...NON_MEMBER_NAMES];
export const NON_OWNER_NAMES = CALLER_NAMES.filter(name => name !== 'owner');

/** Creates one caller of each kind that the rules and the functions must tell apart. */
export async function createCallers(firestore: Firestore) {
  const [{ orgId, owner, colleague, admin }, other, former] = await Promise.all(
    [
      createTestOrganisation(firestore),
      createTestOrganisation(firestore),
      createTestOrganisation(firestore),
    ],
  );
  await firestore
    .doc(`users/${former.owner.userId}`)
    .update({ orgId, isDisabled: true });
  await firestore
    .doc(`users/${former.admin.userId}`)
    .update({ orgId, role: 'field' });
  return {
    owner,
    colleague,
    admin,
    otherOrganisation: other.admin,
    signedOut: null,
    disabledMember: { ...former.owner, orgId },
    demotedAdmin: { ...former.admin, orgId },
    movedMember: { ...former.colleague, orgId },
    deletedMember: { ...owner, userId: `deleted-${orgId}` },
  } satisfies Record<string, Profile | null>;
}
