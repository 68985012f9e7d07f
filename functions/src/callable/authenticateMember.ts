import { userSchema, type User } from '@kerbline/contract';
import type { Firestore } from 'firebase-admin/firestore';
import type { CallableRequest } from 'firebase-functions/https';
import { Refusal } from './refusal';

/** Claims outlive a change of membership, so they count only while `users/{uid}` agrees with them. */
export async function authenticateMember(
  firestore: Firestore,
  auth: NonNullable<CallableRequest['auth']>,
): Promise<User> {
  const snapshot = await firestore.collection('users').doc(auth.uid).get();
  const user = userSchema.safeParse(snapshot.data()).data;
  if (
    !user ||
    user.isDisabled ||
    user.orgId !== auth.token.orgId ||
    user.role !== auth.token.role
  ) {
    throw new Refusal(
      'sign_in_required',
      `the token's claims do not match an active member users/${auth.uid}`,
    );
  }
  return user;
}
