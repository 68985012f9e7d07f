import {
  emailSchema,
  userSchema,
  type Organisation,
  type Profile,
} from '@kerbline/contract';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';

/** `users/{id}` with the sign-in address. The Auth account holds none, since a client could change it there. */
export const userDocumentSchema = userSchema.extend({ email: emailSchema });
export type UserDocument = z.infer<typeof userDocumentSchema>;

/** `email` must be normalized by `emailSchema`. */
export async function findUserByEmail(
  firestore: Firestore,
  email: string,
  transaction?: Transaction,
): Promise<UserDocument | null> {
  const query = firestore
    .collection('users')
    .where('email', '==', email)
    .limit(1);
  const snapshot = await (transaction ? transaction.get(query) : query.get());
  return snapshot.empty
    ? null
    : userDocumentSchema.parse(snapshot.docs[0].data());
}

export function buildProfile(
  { id, email, displayName, role, orgId }: UserDocument,
  organisation: Organisation,
): Profile {
  return {
    userId: id,
    email,
    displayName,
    role,
    orgId,
    organisationName: organisation.name,
    organisationKind: organisation.kind,
  };
}
