const MIME_TYPE_BY_EXTENSION: Partial<Record<string, string>> = {
  jpg: 'image/jpeg',
  wav: 'audio/wav',
};

const urlByBytes = new WeakMap<Uint8Array, string>();

/** Files with the same `bytes` share one Blob; the fragment keeps their URIs distinct. */
export function createFileUri(path: string, bytes: Uint8Array): string {
  const type = MIME_TYPE_BY_EXTENSION[path.slice(path.lastIndexOf('.') + 1)];
  const url =
    urlByBytes.get(bytes) ??
    URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type }));
  urlByBytes.set(bytes, url);
  return `${url}#${path}`;
}
