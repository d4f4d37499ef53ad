// Usage: npm run build:sounds
// Synthesises every sample into assets/sounds. The output is the same on every run.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { encodeWav } from '../src/services/audio/wav';
import { getSamplePath, SOUNDS_DIRECTORY } from './sounds/sampleFiles';
import { synthesizeSamples } from './sounds/synthesizeSamples';

const samples = synthesizeSamples();
rmSync(SOUNDS_DIRECTORY, { recursive: true, force: true });
mkdirSync(SOUNDS_DIRECTORY, { recursive: true });
for (const [sampleId, pcm] of samples) writeFileSync(getSamplePath(sampleId), encodeWav(pcm));
console.log(`Wrote ${samples.size} samples to ${SOUNDS_DIRECTORY}`);
