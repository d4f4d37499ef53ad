import { DEFAULT_METRONOME_STATE } from '../../constants/defaultMetronomeState';
import { CLICK_ROLES, type SampleId } from '../../types/sound';
import type { AudioBackend } from './AudioBackend';
import { SAMPLE_IDS } from './sampleIds';
import { decodeWav } from './wav';

interface SampleBank {
  /** Loads every sample that is not in memory yet. One that fails is retried by the next call. */
  loadMissingSamples: () => Promise<void>;
  /**
   * Returns the sample or, after calling `onFallback`, its counterpart in the default set.
   * Throws if neither is loaded.
   */
  getSample: (sampleId: SampleId, onFallback: () => void) => Int16Array;
}

function getFallbackSampleId(sampleId: SampleId): SampleId {
  const role = CLICK_ROLES.find((clickRole) => sampleId.includes(`-${clickRole}`)) ?? 'beat';
  return `${DEFAULT_METRONOME_STATE.soundSet}-${role}`;
}

export function createSampleBank(readSampleFile: AudioBackend['readSampleFile']): SampleBank {
  const samples = new Map<SampleId, Int16Array>();
  const loadErrors = new Map<SampleId, unknown>();

  async function loadSample(sampleId: SampleId): Promise<void> {
    try {
      samples.set(sampleId, decodeWav(await readSampleFile(sampleId)));
    } catch (error) {
      loadErrors.set(sampleId, error);
    }
  }

  return {
    async loadMissingSamples() {
      await Promise.all(SAMPLE_IDS.filter((sampleId) => !samples.has(sampleId)).map(loadSample));
    },
    getSample(sampleId, onFallback) {
      const sample = samples.get(sampleId);
      if (sample) return sample;

      const fallbackSampleId = getFallbackSampleId(sampleId);
      const fallbackSample = samples.get(fallbackSampleId);
      if (!fallbackSample) {
        const message = `sampleId=${sampleId} and its fallback ${fallbackSampleId} failed to load`;
        throw new Error(message, { cause: loadErrors.get(sampleId) });
      }
      onFallback();
      return fallbackSample;
    },
  };
}
