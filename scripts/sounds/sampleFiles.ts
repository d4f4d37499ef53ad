import { readFileSync } from 'node:fs';
import path from 'node:path';
import { decodeWav } from '../../src/services/audio/wav';
import type { SampleId } from '../../src/types/sound';

/** Relative to the repository root, which is the working directory of every npm script. */
export const SOUNDS_DIRECTORY = 'assets/sounds';

const sampleCache = new Map<SampleId, Int16Array>();

export function getSamplePath(sampleId: SampleId): string {
  return path.join(SOUNDS_DIRECTORY, `${sampleId}.wav`);
}

/** Returns a committed sample, for mixing in Node. */
export function readSample(sampleId: SampleId): Int16Array {
  const sample = sampleCache.get(sampleId) ?? decodeWav(readFileSync(getSamplePath(sampleId)));
  sampleCache.set(sampleId, sample);
  return sample;
}
