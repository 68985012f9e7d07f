import { randomUUID } from 'node:crypto';
import pMap from 'p-map';
import {
  MAX_KEYS_PER_REQUEST,
  SIGNED_URL_LIFETIME_S,
  type ObjectStore,
} from '../../functions/src/storage/objectStore';
import {
  describeUpload,
  listAllObjects,
  listObjectNames,
  putSignedUpload,
} from './objectStoreRequests';

const BODY = Buffer.from('first image');
const OTHER_BODY = Buffer.from('another, longer image');

/** Signs at a time that lies more than a URL's lifetime in the past. */
async function signExpired<Result>(sign: () => Promise<Result>) {
  jest.useFakeTimers({ now: Date.now() - (SIGNED_URL_LIFETIME_S + 5) * 1000 });
  try {
    return await sign();
  } finally {
    jest.useRealTimers();
  }
}

/** Declares the tests that every ObjectStore implementation must pass. */
export function defineObjectStoreContract(getStore: () => ObjectStore) {
  let store: ObjectStore;
  let prefix: string;
  let key: string;

  beforeEach(() => {
    store = getStore();
    prefix = `contract-test/${randomUUID()}/`;
    key = `${prefix}0.jpg`;
  });

  afterEach(async () => {
    await store.deleteObjects(
      (await listAllObjects(store, prefix)).map(object => object.key),
    );
  });

  test('reads back a stored object', async () => {
    await store.putObject(key, BODY, 'image/jpeg');
    expect(await store.getObject(key)).toEqual(BODY);
  });

  test('lets the server replace an object', async () => {
    await store.putObject(key, BODY, 'image/jpeg');
    await store.putObject(key, OTHER_BODY, 'image/jpeg');
    expect(await store.getObject(key)).toEqual(OTHER_BODY);
  });

  test('reads a missing object as null', async () => {
    expect(await store.getObject(key)).toBeNull();
  });

  test('tells a stored object from a missing one', async () => {
    await store.putObject(key, BODY, 'image/jpeg');
    expect(await store.hasObject(key)).toBe(true);
    expect(await store.hasObject(`${prefix}1.jpg`)).toBe(false);
  });

  test('stores the body of a signed upload', async () => {
    await putSignedUpload(
      await store.signUpload(key, describeUpload(BODY)),
      BODY,
    );
    expect(await store.getObject(key)).toEqual(BODY);
  });

  test('confirms a signed upload with an ETag', async () => {
    const { url, headers } = await store.signUpload(key, describeUpload(BODY));
    const response = await fetch(url, { method: 'PUT', headers, body: BODY });
    expect(response.headers.get('etag')).toMatch(/^".+"$/);
  });

  test('answers a second signed upload with 412 and keeps the first body', async () => {
    await putSignedUpload(
      await store.signUpload(key, describeUpload(BODY)),
      BODY,
    );
    const upload = await store.signUpload(key, describeUpload(OTHER_BODY));
    expect(await putSignedUpload(upload, OTHER_BODY)).toBe(412);
    expect(await store.getObject(key)).toEqual(BODY);
  });

  test('refuses a body of another size than was signed', async () => {
    const upload = await store.signUpload(key, describeUpload(BODY));
    expect(await putSignedUpload(upload, OTHER_BODY)).toBe(403);
  });

  test('refuses a signed upload to another key', async () => {
    const { url, headers } = await store.signUpload(key, describeUpload(BODY));
    expect(
      await putSignedUpload(
        { url: url.replace('/0.jpg', '/1.jpg'), headers },
        BODY,
      ),
    ).toBe(403);
  });

  test('stores nothing when any signed header is left out', async () => {
    const { url, headers } = await store.signUpload(key, describeUpload(BODY));
    for (const omittedName of Object.keys(headers)) {
      const otherHeaders = Object.entries(headers).filter(
        ([name]) => name !== omittedName,
      );
      await putSignedUpload(
        { url, headers: Object.fromEntries(otherHeaders) },
        BODY,
      );
    }
    expect(await store.hasObject(key)).toBe(false);
  });

  test('refuses an expired upload URL', async () => {
    const upload = await signExpired(() =>
      store.signUpload(key, describeUpload(BODY)),
    );
    expect(await putSignedUpload(upload, BODY)).toBe(403);
  });

  test('serves an object with its content type through a signed URL', async () => {
    await store.putObject(key, BODY, 'audio/wav');
    const response = await fetch(await store.signDownload(key));
    expect(response.headers.get('content-type')).toBe('audio/wav');
    expect(await response.text()).toBe(BODY.toString());
  });

  test('refuses an expired download URL', async () => {
    await store.putObject(key, BODY, 'image/jpeg');
    const response = await fetch(
      await signExpired(() => store.signDownload(key)),
    );
    expect(response.status).toBe(403);
  });

  test('refuses a download without a signature', async () => {
    await store.putObject(key, BODY, 'image/jpeg');
    const [unsignedUrl] = (await store.signDownload(key)).split('?');
    expect((await fetch(unsignedUrl)).status).toBe(403);
  });

  test('refuses a download through an upload URL', async () => {
    const upload = await store.signUpload(key, describeUpload(BODY));
    await putSignedUpload(upload, BODY);
    expect((await fetch(upload.url)).status).toBe(403);
  });

  test('lists only the objects under a prefix, with size and time', async () => {
    await store.putObject(`${prefix}a/0.jpg`, BODY, 'image/jpeg');
    await store.putObject(`${prefix}ab/0.jpg`, BODY, 'image/jpeg');
    expect(await listAllObjects(store, `${prefix}a/`)).toEqual([
      {
        key: `${prefix}a/0.jpg`,
        byteCount: BODY.length,
        storedAtMs: expect.closeTo(Date.now(), -7),
      },
    ]);
  });

  test('lists more objects than one page holds', async () => {
    const names = Array.from(
      { length: MAX_KEYS_PER_REQUEST + 1 },
      (_, index) => `${index}.jpg`,
    );
    await pMap(
      names,
      name => store.putObject(prefix + name, BODY, 'image/jpeg'),
      { concurrency: 8 },
    );
    expect(await listObjectNames(store, prefix)).toEqual(names.sort());
  });

  test('deletes only the named objects', async () => {
    await store.putObject(key, BODY, 'image/jpeg');
    await store.putObject(`${prefix}1.jpg`, BODY, 'image/jpeg');
    await store.deleteObjects([key]);
    expect(await listObjectNames(store, prefix)).toEqual(['1.jpg']);
  });

  test('deletes an object that follows a full request of missing keys', async () => {
    await store.putObject(key, BODY, 'image/jpeg');
    const missingKeys = Array.from(
      { length: MAX_KEYS_PER_REQUEST },
      (_, index) => `${prefix}missing-${index}`,
    );
    await store.deleteObjects([...missingKeys, key]);
    expect(await store.hasObject(key)).toBe(false);
  });
}
