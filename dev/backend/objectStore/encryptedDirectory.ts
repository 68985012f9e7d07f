import {
  createCipheriv,
  createDecipheriv,
  createHash,
  randomBytes,
  randomUUID,
} from 'node:crypto';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { StoredObject } from '../../../functions/src/storage/objectStore';

const CIPHER = 'aes-256-gcm';

export interface DirectoryEntry extends StoredObject {
  contentType: string;
  etag: string;
  filePath: string;
  nonce: Buffer;
  authTag: Buffer;
}

/** Objects in a temporary directory, encrypted with a key that exists only in this process. */
export interface EncryptedDirectory {
  path: string;
  findEntry(key: string): DirectoryEntry | undefined;
  /** Returns the entries in key order. */
  listEntries(prefix: string): DirectoryEntry[];
  readBody(entry: DirectoryEntry): Promise<Buffer>;
  /** Returns null, and stores nothing, when `key` exists and `canReplace` is false. */
  writeObject(
    key: string,
    body: Buffer,
    options: { contentType: string; canReplace: boolean },
  ): Promise<DirectoryEntry | null>;
  deleteObject(key: string): Promise<void>;
  dispose(): Promise<void>;
}

export async function createEncryptedDirectory(): Promise<EncryptedDirectory> {
  const directory = await mkdtemp(path.join(tmpdir(), 'kerbline-objects-'));
  const encryptionKey = randomBytes(32);
  const entries = new Map<string, DirectoryEntry>();

  async function writeEncryptedFile(
    body: Buffer,
  ): Promise<Pick<DirectoryEntry, 'filePath' | 'nonce' | 'authTag'>> {
    const filePath = path.join(directory, randomUUID());
    const nonce = randomBytes(12);
    const cipher = createCipheriv(CIPHER, encryptionKey, nonce);
    await writeFile(filePath, [cipher.update(body), cipher.final()]);
    return { filePath, nonce, authTag: cipher.getAuthTag() };
  }

  return {
    path: directory,
    findEntry: key => entries.get(key),
    listEntries: prefix =>
      [...entries.values()]
        .filter(({ key }) => key.startsWith(prefix))
        .sort((left, right) => (left.key < right.key ? -1 : 1)),
    async readBody({ filePath, nonce, authTag }) {
      const decipher = createDecipheriv(
        CIPHER,
        encryptionKey,
        nonce,
      ).setAuthTag(authTag);
      return Buffer.concat([
        decipher.update(await readFile(filePath)),
        decipher.final(),
      ]);
    },
    async writeObject(key, body, { contentType, canReplace }) {
      const file = await writeEncryptedFile(body);
      // Checked after the write, so that exactly one of two concurrent requests succeeds.
      const previousEntry = entries.get(key);
      if (previousEntry && !canReplace) {
        await rm(file.filePath);
        return null;
      }
      const etag = `"${createHash('md5').update(body).digest('hex')}"`;
      const entry = {
        ...file,
        key,
        contentType,
        etag,
        byteCount: body.length,
        storedAtMs: Date.now(),
      };
      entries.set(key, entry);
      if (previousEntry) {
        await rm(previousEntry.filePath);
      }
      return entry;
    },
    async deleteObject(key) {
      const entry = entries.get(key);
      if (entry) {
        entries.delete(key);
        await rm(entry.filePath);
      }
    },
    dispose: () => rm(directory, { recursive: true, force: true }),
  };
}
