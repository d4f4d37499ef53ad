import { decodeWav, encodeWav, encodeWavData } from '../../../src/services/audio/wav';

const PCM = Int16Array.of(1, -2, 32767, -32768);

test('encodes a 48 kHz mono 16-bit RIFF file', () => {
  expect(Buffer.from(encodeWav(PCM)).toString('hex')).toBe(
    '524946462c00000057415645' +
      '666d7420100000000100010080bb00000077010002001000' +
      '64617461080000000100feffff7f0080',
  );
});

test('encodes only the frames of a subarray', () => {
  expect([...encodeWavData(PCM.subarray(1, 2))]).toEqual([0xfe, 0xff]);
});

test('decodes what it encoded', () => {
  expect(decodeWav(encodeWav(PCM))).toEqual(PCM);
});

test('decodes bytes at an odd offset of their buffer', () => {
  const bytes = Uint8Array.of(0, ...encodeWav(PCM)).subarray(1);

  expect(decodeWav(bytes)).toEqual(PCM);
});

test.each([
  ['an empty file', new Uint8Array(0)],
  ['a truncated file', encodeWav(PCM).subarray(0, 50)],
  ['another frame rate', encodeWav(PCM).fill(0x44, 24, 25)],
])('rejects %s', (_description, bytes) => {
  expect(() => decodeWav(bytes)).toThrow('expected a complete 48000 Hz mono 16-bit WAV file');
});
