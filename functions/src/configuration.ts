import { defineSecret, defineString } from 'firebase-functions/params';
import { z } from 'zod';
import type { S3Config } from './storage/s3ObjectStore';
import { describeFirstIssue } from './validation';

export const REGION = defineString('REGION', {
  description: 'Region of the functions, such as europe-west1',
});
const MAIL_FROM = defineString('MAIL_FROM', {
  description: 'Sender address of sign-in mails',
});
const STORAGE_ENDPOINT = defineString('STORAGE_ENDPOINT', {
  description: 'HTTPS address of the S3-compatible storage',
});
const STORAGE_REGION = defineString('STORAGE_REGION', {
  description: 'Signing region of the storage',
});
const STORAGE_BUCKET = defineString('STORAGE_BUCKET', {
  description: 'Name of a private bucket',
});
export const SMTP_URL = defineSecret('SMTP_URL');
export const SIGN_IN_CODE_KEY = defineSecret('SIGN_IN_CODE_KEY');
export const STORAGE_ACCESS_KEY_ID = defineSecret('STORAGE_ACCESS_KEY_ID');
export const STORAGE_SECRET_ACCESS_KEY = defineSecret(
  'STORAGE_SECRET_ACCESS_KEY',
);

/** Other query options are refused, since some of nodemailer's turn TLS or its certificate check off. */
const TLS_SMTP_URL_PATTERN =
  /^(smtps:\/\/[^?#]+|smtp:\/\/[^?#]+\?requireTLS=true)$/;
const SMTP_URL_RULE =
  'expected smtps://USER:PASSWORD@HOST:465 or smtp://USER:PASSWORD@HOST:587?requireTLS=true';

const smtpUrlSchema = z
  .url(SMTP_URL_RULE)
  .regex(TLS_SMTP_URL_PATTERN, SMTP_URL_RULE);
const httpsUrlSchema = z.url({
  protocol: /^https$/,
  error: 'expected an https:// address',
});

/** An error names the parameter and never holds its value. */
function readParameter(
  parameter: { name: string; value(): string },
  schema: z.ZodType<string> = z.string(),
): string {
  // A secret that is set from a file or a pipe usually ends with a newline.
  const value = parameter.value().trim();
  if (value === '') {
    throw new Error(`${parameter.name} is not set`);
  }
  const result = schema.safeParse(value);
  if (!result.success) {
    throw new Error(
      `${parameter.name} is invalid: ${describeFirstIssue(result.error)}`,
    );
  }
  return result.data;
}

export function readRegion(): string {
  return readParameter(REGION);
}

export function readSignInCodeKey(): string {
  return readParameter(
    SIGN_IN_CODE_KEY,
    z.string().min(32, 'expected at least 32 characters'),
  );
}

export function readSmtpConfig(): { smtpUrl: string; senderAddress: string } {
  return {
    smtpUrl: readParameter(SMTP_URL, smtpUrlSchema),
    senderAddress: readParameter(MAIL_FROM, z.email()),
  };
}

export function readS3Config(): S3Config {
  return {
    endpoint: readParameter(STORAGE_ENDPOINT, httpsUrlSchema),
    region: readParameter(STORAGE_REGION),
    bucket: readParameter(STORAGE_BUCKET),
    accessKeyId: readParameter(STORAGE_ACCESS_KEY_ID),
    secretAccessKey: readParameter(STORAGE_SECRET_ACCESS_KEY),
  };
}
