export const SAMPLE_RATE_HZ = 16_000;
const BYTES_PER_SAMPLE = 2;
export const PCM_BYTES_PER_MS = (SAMPLE_RATE_HZ * BYTES_PER_SAMPLE) / 1000;
const HEADER_BYTE_COUNT = 44;

/** Wraps 16 kHz mono 16-bit little-endian samples in a RIFF/WAVE header. */
export function encodeWav(pcmBytes: Uint8Array): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + pcmBytes.length);
  const view = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string): void =>
    bytes.set(
      Array.from(tag, character => character.charCodeAt(0)),
      offset,
    );

  writeTag(0, 'RIFF');
  view.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVE');
  writeTag(12, 'fmt ');
  view.setUint32(16, 16, true); // Chunk size.
  view.setUint16(20, 1, true); // Format: linear PCM.
  view.setUint16(22, 1, true); // Channel count.
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  view.setUint16(32, BYTES_PER_SAMPLE, true);
  view.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  writeTag(36, 'data');
  view.setUint32(40, pcmBytes.length, true);
  bytes.set(pcmBytes, HEADER_BYTE_COUNT);
  return bytes;
}

/** The duration of a file that `encodeWav` wrote. */
export function computeWavDurationMs(fileByteCount: number): number {
  return Math.round(
    Math.max(0, fileByteCount - HEADER_BYTE_COUNT) / PCM_BYTES_PER_MS,
  );
}
