import { FRAMES_PER_SECOND } from './pcm';

const HEADER_BYTE_COUNT = 44;
const BYTES_PER_FRAME = Int16Array.BYTES_PER_ELEMENT;

function encodeChunkId(chunkId: string): Uint8Array {
  return Uint8Array.from(chunkId, (character) => character.charCodeAt(0));
}

/** Returns the header of a file that will hold `frameCount` frames. */
export function encodeWavHeader(frameCount: number): Uint8Array {
  const dataByteCount = frameCount * BYTES_PER_FRAME;
  const header = new Uint8Array(HEADER_BYTE_COUNT);
  const view = new DataView(header.buffer);
  header.set(encodeChunkId('RIFF'), 0);
  view.setUint32(4, HEADER_BYTE_COUNT - 8 + dataByteCount, true);
  header.set(encodeChunkId('WAVE'), 8);
  header.set(encodeChunkId('fmt '), 12);
  view.setUint32(16, 16, true); // size of the fmt chunk
  view.setUint16(20, 1, true); // integer PCM
  view.setUint16(22, 1, true); // channel count
  view.setUint32(24, FRAMES_PER_SECOND, true);
  view.setUint32(28, FRAMES_PER_SECOND * BYTES_PER_FRAME, true);
  view.setUint16(32, BYTES_PER_FRAME, true);
  view.setUint16(34, BYTES_PER_FRAME * 8, true);
  header.set(encodeChunkId('data'), 36);
  view.setUint32(40, dataByteCount, true);
  return header;
}

/** Returns a view of `pcm`, not a copy: WAV and every supported CPU are little-endian. */
export function encodeWavData(pcm: Int16Array): Uint8Array {
  return new Uint8Array(pcm.buffer, pcm.byteOffset, pcm.byteLength);
}

export function encodeWav(pcm: Int16Array): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTE_COUNT + pcm.byteLength);
  bytes.set(encodeWavHeader(pcm.length));
  bytes.set(encodeWavData(pcm), HEADER_BYTE_COUNT);
  return bytes;
}

/** Accepts only the layout that `encodeWav` writes, so a truncated or resampled file throws. */
export function decodeWav(bytes: Uint8Array): Int16Array {
  const frameCount = (bytes.length - HEADER_BYTE_COUNT) / BYTES_PER_FRAME;
  const hasExpectedHeader = encodeWavHeader(frameCount).every(
    (expectedByte, index) => bytes[index] === expectedByte,
  );
  if (!hasExpectedHeader) {
    throw new Error(
      `expected a complete ${FRAMES_PER_SECOND} Hz mono 16-bit WAV file, received ${bytes.length} bytes with another header`,
    );
  }
  const pcm = new Int16Array(frameCount);
  new Uint8Array(pcm.buffer).set(bytes.subarray(HEADER_BYTE_COUNT));
  return pcm;
}
