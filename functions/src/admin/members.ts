import {
  emailSchema,
  organisationSchema,
  userSchema,
  type Organisation,
} from '@kerbline/contract';
import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import {
  findUserByEmail,
  userDocumentSchema,
  type UserDocument,
} from '../auth/users';
import { hasErrorCode } from '../validation';

export interface AdminServices {
  firestore: Firestore;
  auth: Auth;
}

const memberAddressSchema = z.object({ email: emailSchema });

export function createOrganisation(
  firestore: Firestore,
  {
    id = randomUUID(),
    name,
    kind,
  }: { id?: string; name: string; kind: string },
): Promise<Organisation> {
  const organisation = organisationSchema.parse({ id, orgId: id, name, kind });
  const organisationRef = firestore.collection('organisations').doc(id);
  return firestore.runTransaction(async transaction => {
    if ((await transaction.get(organisationRef)).exists) {
      throw new Error(`organisation ${id} already exists`);
    }
    transaction.create(organisationRef, organisation);
    return organisation;
  });
}

/** Adds a member, or enables a disabled one again under the same id. */
export function addUser(
  firestore: Firestore,
  fields: { orgId: string; email: string; displayName: string; role: string },
): Promise<UserDocument> {
  const newUser = userDocumentSchema.parse({
    ...fields,
    id: randomUUID(),
    isDisabled: false,
  });
  const { orgId, email } = newUser;
  return firestore.runTransaction(async transaction => {
    const organisation = await transaction.get(
      firestore.collection('organisations').doc(orgId),
    );
    if (!organisation.exists) {
      throw new Error(`organisation ${orgId} does not exist`);
    }
    const existingUser = await findUserByEmail(firestore, email, transaction);
    if (existingUser && !existingUser.isDisabled) {
      throw new Error(
        `${email} is already a member of organisation ${existingUser.orgId}`,
      );
    }
    const user = { ...newUser, id: existingUser?.id ?? newUser.id };
    transaction.set(firestore.collection('users').doc(user.id), user, {
      merge: true,
    });
    return user;
  });
}

/** The document ends access at once; revoking the refresh tokens also signs the phone out. */
async function changeMembership(
  { firestore, auth }: AdminServices,
  email: string,
  changes: Partial<Pick<UserDocument, 'role' | 'isDisabled'>>,
): Promise<UserDocument> {
  const previousUser = await findUserByEmail(firestore, email);
  if (!previousUser) {
    throw new Error(`no user has the address ${email}`);
  }
  const user = { ...previousUser, ...changes };
  await firestore.collection('users').doc(user.id).update(changes);
  if (user.isDisabled || user.role !== previousUser.role) {
    await auth.revokeRefreshTokens(user.id).catch(error => {
      // The first sign-in creates the Auth account.
      if (!hasErrorCode(error, 'auth/user-not-found')) {
        throw error;
      }
    });
  }
  return user;
}

export function setRole(
  services: AdminServices,
  fields: { email: string; role: string },
): Promise<UserDocument> {
  const { email, role } = memberAddressSchema
    .extend({ role: userSchema.shape.role })
    .parse(fields);
  return changeMembership(services, email, { role });
}

export function disableUser(
  services: AdminServices,
  fields: { email: string },
): Promise<UserDocument> {
  return changeMembership(services, memberAddressSchema.parse(fields).email, {
    isDisabled: true,
  });
}
