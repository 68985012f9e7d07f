import { SIGN_IN_CODE_LENGTH, type Language } from '@kerbline/contract';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { randomInt } from 'node:crypto';
import type { AnonymousCaller } from '../callable/defineCallable';
import type { FunctionDependencies } from '../dependencies';
import { buildSignInMail } from './signInMail';
import { countIpRequest, storeCode } from './signInRecords';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    '0',
  );
}

/** Never reads the member list, so neither its answer nor its duration reveals a membership. */
export async function requestCode(
  dependencies: FunctionDependencies,
  { ipAddress }: AnonymousCaller,
  { email, language }: { email: string; language: Language },
): Promise<null> {
  const mailer = await dependencies.mailer.load();
  await countIpRequest(dependencies, ipAddress);
  const code = generateCode();
  await storeCode(dependencies, email, code);
  try {
    await mailer.sendMail(email, buildSignInMail(code, language));
  } catch (error) {
    // An SMTP server's reply can quote the recipient and the subject.
    const detail = String(error)
      .replaceAll(email, '[address]')
      .replaceAll(code, '[code]');
    logger.error('sign-in mail not sent', { detail });
    throw new HttpsError(
      'unavailable',
      'the SMTP server did not accept the mail',
    );
  }
  return null;
}
