import {
  organisationSchema,
  type CallableRequest,
  type CallableResponse,
} from '@kerbline/contract';
import * as logger from 'firebase-functions/logger';
import type { AnonymousCaller } from '../callable/defineCallable';
import { Refusal } from '../callable/refusal';
import type { FunctionDependencies } from '../dependencies';
import { consumeCode, countIpRequest } from './signInRecords';
import { buildProfile, findUserByEmail } from './users';

export async function verifyCode(
  dependencies: FunctionDependencies,
  { ipAddress }: AnonymousCaller,
  { email, code }: CallableRequest<'verifyCode'>,
): Promise<CallableResponse<'verifyCode'>> {
  const { auth, firestore } = dependencies;
  await countIpRequest(dependencies, ipAddress);
  if (!(await consumeCode(dependencies, email, code))) {
    throw new Refusal('invalid_code', 'code is wrong, expired or already used');
  }

  const user = await findUserByEmail(firestore, email);
  if (!user || user.isDisabled) {
    throw new Refusal('no_organisation', 'email belongs to no active member');
  }
  const { id: userId, orgId, role } = user;
  const snapshot = await firestore.collection('organisations').doc(orgId).get();
  if (!snapshot.exists) {
    throw new Refusal(
      'no_organisation',
      `organisation ${orgId} does not exist`,
    );
  }
  const organisation = organisationSchema.parse(snapshot.data());

  const token = await auth.createCustomToken(userId, { orgId, role });
  logger.info('member signed in', { userId, orgId });
  return { token, profile: buildProfile(user, organisation) };
}
