import { SAMPLE_RATE } from './samples';

const HEADER_BYTE_LENGTH = 44;

/** Wraps mono 16-bit PCM in a WAV header without touching each sample. */
export function encodeWav(samples: Int16Array): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_LENGTH + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const writeTag = (offset: number, tag: string) =>
    bytes.set(new TextEncoder().encode(tag), offset);

  writeTag(0, 'RIFF');
  header.setUint32(4, bytes.length - 8, true);
  writeTag(8, 'WAVEfmt ');
  header.setUint32(16, 16, true); // format chunk size
  header.setUint16(20, 1, true); // PCM
  header.setUint16(22, 1, true); // channel count
  header.setUint32(24, SAMPLE_RATE, true);
  header.setUint32(28, SAMPLE_RATE * Int16Array.BYTES_PER_ELEMENT, true); // byte rate
  header.setUint16(32, Int16Array.BYTES_PER_ELEMENT, true); // block alignment
  header.setUint16(34, 16, true); // bits per sample
  writeTag(36, 'data');
  header.setUint32(40, samples.byteLength, true);
  bytes.set(
    new Uint8Array(samples.buffer, samples.byteOffset, samples.byteLength),
    HEADER_BYTE_LENGTH,
  );
  return bytes;
}
