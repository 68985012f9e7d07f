import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import path from 'node:path';
import { createCloudTasksQueue } from './analysis/queue/cloudTasksQueue';
import {
  readRegion,
  readS3Config,
  readSignInCodeKey,
  readSmtpConfig,
  REGION,
  SIGN_IN_CODE_KEY,
  SMTP_URL,
  STORAGE_ACCESS_KEY_ID,
  STORAGE_SECRET_ACCESS_KEY,
} from './configuration';
import { createFunctions } from './createFunctions';
import { PRODUCTION_LIMITS } from './limits';
import { defineModelResources } from './modelResources';
import { defineResource } from './resource';

initializeApp();

module.exports = createFunctions({
  region: REGION,
  firestore: getFirestore(),
  auth: getAuth(),
  objectStore: defineResource(async () => {
    const { createS3ObjectStore } = await import('./storage/s3ObjectStore');
    return createS3ObjectStore(readS3Config());
  }, [STORAGE_ACCESS_KEY_ID, STORAGE_SECRET_ACCESS_KEY]),
  mailer: defineResource(async () => {
    const { createSmtpMailer } = await import('./mail/smtpMailer');
    const { smtpUrl, senderAddress } = readSmtpConfig();
    return createSmtpMailer(smtpUrl, senderAddress);
  }, [SMTP_URL]),
  signInCodeKey: defineResource(
    async () => readSignInCodeKey(),
    [SIGN_IN_CODE_KEY],
  ),
  analysisQueue: createCloudTasksQueue(readRegion),
  ...defineModelResources(path.join(__dirname, '../models')),
  limits: PRODUCTION_LIMITS,
  getNowMs: Date.now,
});
