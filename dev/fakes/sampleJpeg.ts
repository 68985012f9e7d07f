/** A plain grey 64x36 JPEG. */
const BASE_JPEG = Uint8Array.from(
  atob(
    '/9j/2wBDABALDA4MChAODQ4SERATGCgaGBYWGDEjJR0oOjM9PDkzODdASFxOQERXRTc4UG1RV19iZ2hnPk1xeXBkeFxlZ2P/2wBDARESEhgVGC8aGi9jQjhCY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2NjY2P/wAARCAAkAEADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAT/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFAEBAAAAAAAAAAAAAAAAAAAAAP/EABQRAQAAAAAAAAAAAAAAAAAAAAD/2gAMAwEAAhEDEQA/AIgAAAAAAAAAAAAAAAAAAAAAAAf/2Q==',
  ),
  character => character.charCodeAt(0),
);
const START_MARKER_BYTE_COUNT = 2;
/** A COM marker whose length field covers itself and a 4-byte payload. */
const COMMENT_HEADER = [0xff, 0xfe, 0x00, 0x06];
const PAYLOAD_OFFSET = START_MARKER_BYTE_COUNT + COMMENT_HEADER.length;
const COMMENT_BYTE_COUNT = COMMENT_HEADER.length + 4;

/** A valid JPEG of about 300 bytes whose SHA-256 differs for each `index`. */
export function buildSampleJpeg(index: number): Uint8Array {
  const bytes = new Uint8Array(BASE_JPEG.length + COMMENT_BYTE_COUNT);
  bytes.set(BASE_JPEG.subarray(0, START_MARKER_BYTE_COUNT));
  bytes.set(COMMENT_HEADER, START_MARKER_BYTE_COUNT);
  new DataView(bytes.buffer).setUint32(PAYLOAD_OFFSET, index);
  bytes.set(
    BASE_JPEG.subarray(START_MARKER_BYTE_COUNT),
    START_MARKER_BYTE_COUNT + COMMENT_BYTE_COUNT,
  );
  return bytes;
}
