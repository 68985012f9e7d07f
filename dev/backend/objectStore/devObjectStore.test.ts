import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { defineObjectStoreContract } from '../../../__tests__/objectStore/objectStoreContract';
import {
  describeUpload,
  putSignedUpload,
} from '../../../__tests__/objectStore/objectStoreRequests';
import { createDevObjectStore } from './devObjectStore';
import {
  startObjectStoreServer,
  type ObjectStoreServer,
} from './objectStoreServer';

let server: ObjectStoreServer;

beforeAll(async () => {
  server = await startObjectStoreServer(0);
});
afterAll(() => server.stop());

defineObjectStoreContract(() => createDevObjectStore(server.url));

test('writes no plaintext to disk', async () => {
  await createDevObjectStore(server.url).putObject(
    'plate.jpg',
    Buffer.from('FL 12345'),
    'image/jpeg',
  );
  const contents = readdirSync(server.directoryPath).map(name =>
    readFileSync(path.join(server.directoryPath, name), 'latin1'),
  );
  expect(contents).toEqual([expect.not.stringContaining('FL 12345')]);
});

test('refuses a body that does not match the signed checksum', async () => {
  const upload = await createDevObjectStore(server.url).signUpload(
    '0.jpg',
    describeUpload(Buffer.from('abc')),
  );
  expect(await putSignedUpload(upload, Buffer.from('abd'))).toBe(400);
});

test.each([
  ['http://127.0.0.1:5199', 'http://127.0.0.1:5199'],
  ['https://example.test', null],
])(
  'answers a preflight from %s with allowed origin %s',
  async (origin, expectedOrigin) => {
    const response = await fetch(server.url, {
      method: 'OPTIONS',
      headers: { origin },
    });
    expect(response.headers.get('access-control-allow-origin')).toBe(
      expectedOrigin,
    );
  },
);
