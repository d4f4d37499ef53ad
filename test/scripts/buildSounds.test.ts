import { readdirSync, readFileSync } from 'node:fs';
import { measureLoudnessDb } from '../../scripts/sounds/mastering';
import { getSamplePath, readSample, SOUNDS_DIRECTORY } from '../../scripts/sounds/sampleFiles';
import { getPeak } from '../../scripts/sounds/signal';
import { synthesizeSamples } from '../../scripts/sounds/synthesizeSamples';
import { MAX_SAMPLE_FRAME_COUNT } from '../../src/services/audio/createMixer';
import { SAMPLE_IDS } from '../../src/services/audio/sampleIds';
import { encodeWav } from '../../src/services/audio/wav';
import { SOUND_SETS } from '../../src/types/metronome';
import type { SampleId } from '../../src/types/sound';

const STROKE_IDS = SAMPLE_IDS.filter((sampleId) => sampleId.startsWith('stroke'));
const CLICK_IDS = SAMPLE_IDS.filter((sampleId) => !sampleId.startsWith('stroke'));

function readSignal(sampleId: SampleId) {
  return Float64Array.from(readSample(sampleId), (value) => value / 32_767);
}

test('the committed files equal the output of the script', () => {
  const staleIds = [...synthesizeSamples()]
    .filter(([sampleId, pcm]) => !readFileSync(getSamplePath(sampleId)).equals(encodeWav(pcm)))
    .map(([sampleId]) => sampleId);

  expect(staleIds).toEqual([]);
});

test('the directory holds one file for each sample id', () => {
  const expectedFileNames = SAMPLE_IDS.map((sampleId) => `${sampleId}.wav`);

  expect(readdirSync(SOUNDS_DIRECTORY).sort()).toEqual(expectedFileNames.sort());
});

test('no two samples are equal', () => {
  expect(new Set(SAMPLE_IDS.map((sampleId) => readSample(sampleId).join())).size).toBe(39);
});

test('every sample reaches 40 % of full scale in frame 0', () => {
  expect(SAMPLE_IDS.filter((sampleId) => Number(readSignal(sampleId)[0]) < 0.4)).toEqual([]);
});

test('every sample ends at zero', () => {
  expect(SAMPLE_IDS.filter((sampleId) => readSample(sampleId).at(-1) !== 0)).toEqual([]);
});

test('no click is longer than 80 ms', () => {
  expect(CLICK_IDS.filter((sampleId) => readSample(sampleId).length > 3840)).toEqual([]);
});

test('no stroke is longer than MAX_SAMPLE_FRAME_COUNT', () => {
  const frameCounts = STROKE_IDS.map((sampleId) => readSample(sampleId).length);

  expect(Math.max(...frameCounts)).toBeLessThanOrEqual(MAX_SAMPLE_FRAME_COUNT);
});

test.each(SOUND_SETS)('the %s set has the common loudness in each role', (soundSet) => {
  expect(measureLoudnessDb(readSignal(`${soundSet}-downbeat`))).toBeCloseTo(-13, 1);
  expect(measureLoudnessDb(readSignal(`${soundSet}-accent`))).toBeCloseTo(-13, 1);
  expect(measureLoudnessDb(readSignal(`${soundSet}-beat`))).toBeCloseTo(-14, 1);
  expect(measureLoudnessDb(readSignal(`${soundSet}-subdivision`))).toBeCloseTo(-16, 1);
});

test.each(STROKE_IDS)('%s is peak-normalised', (sampleId) => {
  expect(getPeak(readSignal(sampleId))).toBeCloseTo(0.94, 3);
});
