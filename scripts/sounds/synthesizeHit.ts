import { convertFramesToSeconds, convertSecondsToFrames } from '../../src/services/audio/pcm';
import type { Random } from '../createRandom';
import { applyBandPass, getEnergy, type Signal } from './signal';

interface Envelope {
  /** The initial peak of a mode, or the initial RMS of a noise band. */
  amplitude: number;
  /** The time before the decay begins. Only an electronic tone has one. */
  holdMs?: number;
  /** The time in which the amplitude falls to 1/e. */
  decayMs: number;
}

/** One resonance of the struck body: a decaying sinusoid. */
export interface Mode extends Envelope {
  frequencyHz: number;
}

/** Stick contact, snare wires, or resonances too dense to list. */
interface NoiseBand extends Envelope {
  lowHz: number;
  highHz: number;
}

export interface Instrument {
  durationMs: number;
  modes: Mode[];
  noiseBands: NoiseBand[];
}

/** The last part of a hit fades to zero, so that the end of the file is no step. */
const RELEASE_FRACTION = 0.3;

function getAmplitude({ amplitude, holdMs = 0, decayMs }: Envelope, frame: number): number {
  const decayingMs = Math.max(0, convertFramesToSeconds(frame) * 1000 - holdMs);
  return amplitude * Math.exp(-decayingMs / decayMs);
}

/** Every mode starts at its crest, which puts the attack in frame 0. */
function synthesizeMode(mode: Mode, frameCount: number): Signal {
  return new Float64Array(frameCount).map((_, frame) => {
    const phase = 2 * Math.PI * mode.frequencyHz * convertFramesToSeconds(frame);
    return getAmplitude(mode, frame) * Math.cos(phase);
  });
}

function synthesizeNoiseBand(band: NoiseBand, frameCount: number, random: Random): Signal {
  // Frame 0 has no noise, which could cancel the attack of the modes.
  const whiteNoise = new Float64Array(frameCount).map((_, frame) =>
    frame === 0 ? 0 : 2 * random() - 1,
  );
  const noise = applyBandPass(whiteNoise, band.lowHz, band.highHz);
  const rms = Math.sqrt(getEnergy(noise) / frameCount);
  return noise.map((value, frame) => (getAmplitude(band, frame) * value) / rms);
}

function getReleaseGain(frame: number, frameCount: number): number {
  const remainingFraction = (frameCount - 1 - frame) / (frameCount * RELEASE_FRACTION);
  return Math.sin((Math.PI / 2) * Math.min(1, remainingFraction)) ** 2;
}

/** Returns one hit at an arbitrary level. */
export function synthesizeHit(instrument: Instrument, random: Random): Signal {
  const frameCount = convertSecondsToFrames(instrument.durationMs / 1000);
  const components = [
    ...instrument.modes.map((mode) => synthesizeMode(mode, frameCount)),
    ...instrument.noiseBands.map((band) => synthesizeNoiseBand(band, frameCount, random)),
  ];
  return new Float64Array(frameCount).map((_, frame) => {
    const sum = components.reduce((total, component) => total + (component[frame] ?? 0), 0);
    return sum * getReleaseGain(frame, frameCount);
  });
}

/** Returns `instrument` with every frequency and every time multiplied by the given ratios. */
export function scaleInstrument(
  { durationMs, modes, noiseBands }: Instrument,
  pitchRatio: number,
  timeRatio = 1,
): Instrument {
  const scaleEnvelope = ({ amplitude, holdMs = 0, decayMs }: Envelope): Envelope => ({
    amplitude,
    holdMs: holdMs * timeRatio,
    decayMs: decayMs * timeRatio,
  });
  return {
    durationMs: durationMs * timeRatio,
    modes: modes.map((mode) => ({
      ...scaleEnvelope(mode),
      frequencyHz: mode.frequencyHz * pitchRatio,
    })),
    noiseBands: noiseBands.map((band) => ({
      ...scaleEnvelope(band),
      lowHz: band.lowHz * pitchRatio,
      highHz: band.highHz * pitchRatio,
    })),
  };
}
