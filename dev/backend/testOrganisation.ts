import type { Organisation, Profile, Role } from '@kerbline/contract';
import type { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import {
  buildProfile,
  type UserDocument,
} from '../../functions/src/auth/users';

export interface TestOrganisation {
  orgId: string;
  /** Role `field`. */
  owner: Profile;
  /** Role `field`. */
  colleague: Profile;
  admin: Profile;
}

/** Creates an organisation with unique ids and addresses, so that tests can share one database. */
export async function createTestOrganisation(
  firestore: Firestore,
): Promise<TestOrganisation> {
  const orgId = randomUUID();
  const organisation: Organisation = {
    id: orgId,
    orgId,
    name: 'Town of Testwick',
    kind: 'municipality',
  };
  const batch = firestore.batch();
  batch.create(firestore.doc(`organisations/${orgId}`), organisation);

  function addMember(
    mailbox: string,
    displayName: string,
    role: Role,
  ): Profile {
    const user: UserDocument = {
      id: randomUUID(),
      orgId,
      email: `${mailbox}@${orgId}.test`,
      displayName,
      role,
      isDisabled: false,
    };
    batch.create(firestore.doc(`users/${user.id}`), user);
    return buildProfile(user, organisation);
  }

  const owner = addMember('owner', 'Olivia Owens', 'field');
  const colleague = addMember('colleague', 'Colin Clarke', 'field');
  const admin = addMember('admin', 'Ada Adams', 'admin');
  await batch.commit();
  return { orgId, owner, colleague, admin };
}
