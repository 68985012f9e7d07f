import {
  readS3Config,
  readSignInCodeKey,
  readSmtpConfig,
} from './configuration';

beforeEach(() => {
  Object.assign(process.env, {
    SMTP_URL: 'smtps://mailer:hunter2@smtp.example.test:465',
    MAIL_FROM: 'sign-in@example.test',
    STORAGE_ENDPOINT: 'https://s3.example.test',
    STORAGE_REGION: 'eu-central-1',
    STORAGE_BUCKET: 'kerbline',
    STORAGE_ACCESS_KEY_ID: 'access-key',
    STORAGE_SECRET_ACCESS_KEY: 'secret-key',
  });
});

test.each([
  'smtps://mailer:hunter2@smtp.example.test:465',
  'smtp://mailer:hunter2@smtp.example.test:587?requireTLS=true',
])('accepts the TLS address %s', smtpUrl => {
  process.env.SMTP_URL = smtpUrl;
  expect(readSmtpConfig().smtpUrl).toBe(smtpUrl);
});

test.each([
  'smtp://smtp.example.test:587',
  'smtp://smtp.example.test:587?requireTLS=false',
  'smtps://smtp.example.test:465?tls.rejectUnauthorized=false',
  'smtp.example.test',
])('refuses the SMTP address %s by name', smtpUrl => {
  process.env.SMTP_URL = smtpUrl;
  expect(readSmtpConfig).toThrow('SMTP_URL is invalid');
});

test('keeps the password out of the error message', () => {
  process.env.SMTP_URL = 'smtp://mailer:hunter2@smtp.example.test';
  expect(readSmtpConfig).toThrow(
    expect.objectContaining({
      message: expect.not.stringContaining('hunter2'),
    }),
  );
});

test('names a missing SMTP address', () => {
  process.env.SMTP_URL = '';
  expect(readSmtpConfig).toThrow('SMTP_URL is not set');
});

test('names a missing storage address', () => {
  delete process.env.STORAGE_ENDPOINT;
  expect(readS3Config).toThrow('STORAGE_ENDPOINT is not set');
});

test('refuses a storage address without TLS', () => {
  process.env.STORAGE_ENDPOINT = 'http://s3.example.test';
  expect(readS3Config).toThrow(
    'STORAGE_ENDPOINT is invalid: expected an https:// address',
  );
});

test("drops a secret's trailing newline", () => {
  process.env.STORAGE_SECRET_ACCESS_KEY = 'secret-key\n';
  expect(readS3Config().secretAccessKey).toBe('secret-key');
});

test('refuses a short sign-in code key', () => {
  process.env.SIGN_IN_CODE_KEY = 'short';
  expect(readSignInCodeKey).toThrow('SIGN_IN_CODE_KEY is invalid');
});
