import { randomUUID } from 'node:crypto';
import { createS3ObjectStore } from '../../functions/src/storage/s3ObjectStore';
import { defineObjectStoreContract } from './objectStoreContract';
import { describeUpload, putSignedUpload } from './objectStoreRequests';

function readVariable(name: string) {
  const value = process.env[name];
  if (!value) {
    throw new Error(`${name} is not set: see "Checks" in docs/deployment.md`);
  }
  return value;
}

const store = createS3ObjectStore({
  endpoint: readVariable('TEST_S3_ENDPOINT'),
  region: readVariable('TEST_S3_REGION'),
  bucket: readVariable('TEST_S3_BUCKET'),
  accessKeyId: readVariable('TEST_S3_ACCESS_KEY_ID'),
  secretAccessKey: readVariable('TEST_S3_SECRET_ACCESS_KEY'),
});

defineObjectStoreContract(() => store);

describe('server-side encryption', () => {
  const body = Buffer.from('image');
  const key = `contract-test/${randomUUID()}.jpg`;

  async function fetchEncryptionAlgorithm() {
    const response = await fetch(await store.signDownload(key));
    return response.headers.get('x-amz-server-side-encryption');
  }

  afterEach(() => store.deleteObjects([key]));

  test('applies to a signed upload', async () => {
    await putSignedUpload(
      await store.signUpload(key, describeUpload(body)),
      body,
    );
    expect(await fetchEncryptionAlgorithm()).toBe('AES256');
  });

  test('applies to an object that the server stores', async () => {
    await store.putObject(key, body, 'image/jpeg');
    expect(await fetchEncryptionAlgorithm()).toBe('AES256');
  });
});
