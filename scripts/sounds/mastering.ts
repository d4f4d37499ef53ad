import { convertSecondsToFrames } from '../../src/services/audio/pcm';
import { applyBandPass, getEnergy, getPeak, type Signal } from './signal';

/** Leaves 0.5 dB for the overshoot of a resampler. */
const PEAK_LEVEL = 0.94;
const INT16_MAX = 32_767;

// The band in which a phone speaker is efficient and hearing is sensitive.
const SPEAKER_LOW_HZ = 500;
const SPEAKER_HIGH_HZ = 12_000;
/** Hearing sums the energy of a sound this short, so every click is measured over one window. */
const LOUDNESS_WINDOW_FRAME_COUNT = convertSecondsToFrames(0.08);
const LOUDNESS_ITERATION_COUNT = 12;

/** Rounds the peaks off, which raises loudness without raising the peak level. */
function applySoftLimiter(signal: Signal, gain: number): Signal {
  return signal.map((value) => PEAK_LEVEL * Math.tanh(value * gain));
}

/** Returns the RMS level through a model of a phone speaker, in dB relative to full scale. */
export function measureLoudnessDb(signal: Signal): number {
  const energy = getEnergy(applyBandPass(signal, SPEAKER_LOW_HZ, SPEAKER_HIGH_HZ));
  return 10 * Math.log10(energy / LOUDNESS_WINDOW_FRAME_COUNT);
}

/** The limiter is not linear, so the gain is found by iteration. */
export function normalizeLoudness(signal: Signal, loudnessDb: number): Signal {
  let gain = 1;
  for (let iteration = 0; iteration < LOUDNESS_ITERATION_COUNT; iteration++) {
    const errorDb = loudnessDb - measureLoudnessDb(applySoftLimiter(signal, gain));
    gain *= 10 ** (errorDb / 20);
  }
  return applySoftLimiter(signal, gain);
}

export function normalizePeak(signal: Signal): Signal {
  const gain = PEAK_LEVEL / getPeak(signal);
  return signal.map((value) => value * gain);
}

export function quantizeSignal(signal: Signal): Int16Array {
  return Int16Array.from(signal, (value) => Math.round(value * INT16_MAX));
}
