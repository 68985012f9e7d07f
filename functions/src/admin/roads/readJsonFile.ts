import { readFile, stat } from 'node:fs/promises';

const MAX_FILE_BYTES = 200_000_000;

function decodeUtf8(bytes: Uint8Array, path: string): string {
  try {
    // TextDecoder drops a byte order mark.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new Error(
      `${path} is not UTF-8 text. Export the layer as GeoJSON with the encoding UTF-8`,
    );
  }
}

export async function readJsonFile(path: string): Promise<unknown> {
  const { size } = await stat(path);
  if (size > MAX_FILE_BYTES) {
    throw new Error(
      `${path} has ${size} bytes; the limit is ${MAX_FILE_BYTES}`,
    );
  }
  const text = decodeUtf8(await readFile(path), path);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`${path} is not valid JSON (${String(error)})`);
  }
}
