import type { SignedUpload } from '@kerbline/contract';
import { computeSha256 } from '../../functions/src/storage/checksum';
import type {
  ObjectStore,
  StoredObject,
} from '../../functions/src/storage/objectStore';

export function describeUpload(body: Buffer) {
  return {
    contentType: 'image/jpeg',
    byteCount: body.length,
    sha256: computeSha256(body),
  };
}

/** Returns the HTTP status. */
export async function putSignedUpload(
  { url, headers }: SignedUpload,
  body: Buffer,
) {
  const response = await fetch(url, {
    method: 'PUT',
    headers,
    body: new Uint8Array(body),
  });
  await response.arrayBuffer();
  return response.status;
}

export async function listAllObjects(store: ObjectStore, prefix: string) {
  const objects: StoredObject[] = [];
  for await (const page of store.listObjects(prefix)) {
    objects.push(...page);
  }
  return objects;
}

/** Returns the keys without `prefix`. */
export async function listObjectNames(store: ObjectStore, prefix: string) {
  return (await listAllObjects(store, prefix)).map(({ key }) =>
    key.slice(prefix.length),
  );
}
