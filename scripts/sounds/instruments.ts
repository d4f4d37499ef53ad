import type { StrokeType } from '../../src/types/exercise';
import type { SoundSet } from '../../src/types/metronome';
import { createRandom } from '../createRandom';
import type { Instrument, Mode } from './synthesizeHit';

/** A cymbal's modes are dense and inharmonic, so random frequencies model them well. */
function createCymbalModes(): Mode[] {
  const random = createRandom('cymbal');
  return Array.from({ length: 32 }, () => ({
    frequencyHz: 2800 + 5700 * random(),
    amplitude: 0.05 + 0.1 * random(),
    decayMs: 12 + 16 * random(),
  }));
}

/** Each set at the pitch of its `beat` role. Most energy is above 500 Hz, where a phone is loud. */
export const CLICK_INSTRUMENTS: Record<SoundSet, Instrument> = {
  // A slotted block: one strong cavity resonance and fast inharmonic modes of the wood.
  woodblock: {
    durationMs: 70,
    modes: [
      { frequencyHz: 640, amplitude: 0.15, decayMs: 7 },
      { frequencyHz: 960, amplitude: 1, decayMs: 12 },
      { frequencyHz: 1490, amplitude: 0.35, decayMs: 8 },
      { frequencyHz: 2430, amplitude: 0.35, decayMs: 5 },
      { frequencyHz: 3710, amplitude: 0.2, decayMs: 3 },
    ],
    noiseBands: [{ lowHz: 1500, highHz: 6000, amplitude: 0.25, decayMs: 1.5 }],
  },
  // A gated tone with a trace of a square wave's odd harmonics.
  beep: {
    durationMs: 45,
    modes: [
      { frequencyHz: 1320, amplitude: 1, holdMs: 20, decayMs: 4 },
      { frequencyHz: 3960, amplitude: 0.12, holdMs: 20, decayMs: 3 },
    ],
    noiseBands: [],
  },
  // A damped steel bell: two low modes about a fifth apart under a cluster that beats.
  cowbell: {
    durationMs: 80,
    modes: [
      { frequencyHz: 562, amplitude: 0.8, decayMs: 36 },
      { frequencyHz: 835, amplitude: 1, decayMs: 32 },
      { frequencyHz: 1370, amplitude: 0.45, decayMs: 22 },
      { frequencyHz: 1705, amplitude: 0.5, decayMs: 24 },
      { frequencyHz: 2290, amplitude: 0.35, decayMs: 17 },
      { frequencyHz: 2520, amplitude: 0.4, decayMs: 18 },
      { frequencyHz: 3340, amplitude: 0.25, decayMs: 12 },
      { frequencyHz: 4210, amplitude: 0.2, decayMs: 10 },
      { frequencyHz: 5630, amplitude: 0.12, decayMs: 7 },
    ],
    noiseBands: [{ lowHz: 1500, highHz: 7000, amplitude: 0.5, decayMs: 2.5 }],
  },
  // A free rosewood bar, whose bending modes are in the ratios 1 : 2.76 : 5.4.
  claves: {
    durationMs: 80,
    modes: [
      { frequencyHz: 2200, amplitude: 1, decayMs: 15 },
      { frequencyHz: 6070, amplitude: 0.2, decayMs: 4 },
      { frequencyHz: 11880, amplitude: 0.06, decayMs: 1.5 },
    ],
    noiseBands: [{ lowHz: 700, highHz: 5000, amplitude: 0.2, decayMs: 1.5 }],
  },
  // A cross-stick. It is the dry, unpitched set: no mode outlasts the noise.
  rim: {
    durationMs: 55,
    modes: [
      { frequencyHz: 470, amplitude: 0.4, decayMs: 7 },
      { frequencyHz: 1130, amplitude: 0.45, decayMs: 6 },
      { frequencyHz: 1720, amplitude: 0.6, decayMs: 7 },
      { frequencyHz: 2610, amplitude: 0.4, decayMs: 5 },
    ],
    noiseBands: [
      { lowHz: 900, highHz: 2800, amplitude: 0.5, decayMs: 10 },
      { lowHz: 3000, highHz: 8000, amplitude: 0.35, decayMs: 3 },
    ],
  },
  // Closed cymbals, and the stick tip at 1.9 kHz.
  hiHat: {
    durationMs: 80,
    modes: [{ frequencyHz: 1900, amplitude: 0.3, decayMs: 3 }, ...createCymbalModes()],
    noiseBands: [{ lowHz: 4200, highHz: 9000, amplitude: 0.35, decayMs: 20 }],
  },
};

/** The signs keep the crests of the harmonics apart. Equal signs would sum to a pulse train. */
const STRING_AMPLITUDES = [0.6, 1, 0.9, -0.8, 0.6, 0.5, -0.4, 0.3, -0.25, -0.2, 0.15, 0.1];

/** A muted plucked string: lower than every click set, and the only full harmonic series. */
export const POLY_INSTRUMENT: Instrument = {
  durationMs: 80,
  modes: STRING_AMPLITUDES.map((amplitude, index) => ({
    frequencyHz: 262 * (index + 1),
    amplitude,
    decayMs: 45 / (1 + 0.2 * index),
  })),
  noiseBands: [{ lowHz: 1000, highHz: 4000, amplitude: 0.4, decayMs: 1.5 }],
};

/** Two hickory sticks. They never match exactly, so their modes come in pairs. */
export const COUNT_IN_INSTRUMENT: Instrument = {
  durationMs: 60,
  modes: [
    { frequencyHz: 1080, amplitude: 0.3, decayMs: 10 },
    { frequencyHz: 1830, amplitude: 0.7, decayMs: 11 },
    { frequencyHz: 1990, amplitude: 0.5, decayMs: 10 },
    { frequencyHz: 2870, amplitude: 0.9, decayMs: 9 },
    { frequencyHz: 3120, amplitude: 0.6, decayMs: 8 },
    { frequencyHz: 4150, amplitude: 0.5, decayMs: 6 },
    { frequencyHz: 4480, amplitude: 0.4, decayMs: 5 },
  ],
  noiseBands: [{ lowHz: 2000, highHz: 9000, amplitude: 0.6, decayMs: 3 }],
};

/** The lowest modes of an ideal circular membrane, relative to the first. */
const MEMBRANE_RATIOS = [1, 1.59, 2.14, 2.3, 2.65, 2.92, 3.16, 3.5];
const HEAD_FREQUENCY_HZ = 245;

/** A tight snare drum. A harder stroke, up to `hardness` 1, has more upper modes and stick noise. */
function createSnare(hardness: number, durationMs: number): Instrument {
  return {
    durationMs,
    modes: MEMBRANE_RATIOS.map((ratio) => ({
      frequencyHz: HEAD_FREQUENCY_HZ * ratio,
      amplitude: ratio ** (hardness - 1.4),
      decayMs: durationMs / 7 / Math.sqrt(ratio),
    })),
    noiseBands: [
      // Stick contact, the upper modes of the head, and the snare wires.
      { lowHz: 2000, highHz: 7000, amplitude: 0.3 + 0.5 * hardness, decayMs: 2 },
      { lowHz: 700, highHz: 2200, amplitude: 0.5 + 0.4 * hardness, decayMs: durationMs / 11 },
      { lowHz: 2200, highHz: 5500 + 3000 * hardness, amplitude: 0.55, decayMs: durationMs / 5 },
    ],
  };
}

export const STROKE_INSTRUMENTS: Record<StrokeType, Instrument> = {
  accent: createSnare(1, 140),
  tap: createSnare(0.55, 110),
  roll: createSnare(0.45, 100),
  flam: createSnare(0.35, 80),
  drag: createSnare(0.3, 70),
  buzz: createSnare(0.1, 90),
};
