import { type Hand, HANDS, STROKE_TYPES } from '../../src/types/exercise';
import { SOUND_SETS } from '../../src/types/metronome';
import { CLICK_ROLES, type ClickRole, type SampleId } from '../../src/types/sound';
import { createRandom } from '../createRandom';
import {
  CLICK_INSTRUMENTS,
  COUNT_IN_INSTRUMENT,
  POLY_INSTRUMENT,
  STROKE_INSTRUMENTS,
} from './instruments';
import { normalizeLoudness, normalizePeak, quantizeSignal } from './mastering';
import { type Instrument, scaleInstrument, synthesizeHit } from './synthesizeHit';

interface Articulation {
  semitones: number;
  timeRatio: number;
  loudnessDb: number;
}

const ROLE_ARTICULATIONS: Record<ClickRole, Articulation> = {
  downbeat: { semitones: 7, timeRatio: 1, loudnessDb: -13 },
  accent: { semitones: 4, timeRatio: 1, loudnessDb: -13 },
  beat: { semitones: 0, timeRatio: 1, loudnessDb: -14 },
  subdivision: { semitones: -3, timeRatio: 0.65, loudnessDb: -16 },
};

/** The sticks of a real pair differ a little, which lets the ear follow the sticking. */
const HAND_SEMITONES: Record<Hand, number> = { R: 0, L: -0.8 };

/** The same for every stroke and both hands: dynamics come from the gains of the sound events. */
const STROKE_LOUDNESS_DB = -15.5;

function getPitchRatio(semitones: number): number {
  return 2 ** (semitones / 12);
}

/** Returns the PCM of every sample. Each one's noise is seeded with its id. */
export function synthesizeSamples(): Map<SampleId, Int16Array> {
  const samples = new Map<SampleId, Int16Array>();

  function addClick(sampleId: SampleId, instrument: Instrument, role: ClickRole): void {
    const { semitones, timeRatio, loudnessDb } = ROLE_ARTICULATIONS[role];
    const scaledInstrument = scaleInstrument(instrument, getPitchRatio(semitones), timeRatio);
    const signal = synthesizeHit(scaledInstrument, createRandom(sampleId));
    samples.set(sampleId, quantizeSignal(normalizeLoudness(signal, loudnessDb)));
  }

  function addStroke(sampleId: SampleId, instrument: Instrument, hand: Hand): void {
    const scaledInstrument = scaleInstrument(instrument, getPitchRatio(HAND_SEMITONES[hand]));
    const signal = synthesizeHit(scaledInstrument, createRandom(sampleId));
    const limitedSignal = normalizeLoudness(signal, STROKE_LOUDNESS_DB);
    samples.set(sampleId, quantizeSignal(normalizePeak(limitedSignal)));
  }

  for (const soundSet of SOUND_SETS) {
    for (const role of CLICK_ROLES) {
      addClick(`${soundSet}-${role}`, CLICK_INSTRUMENTS[soundSet], role);
    }
  }
  addClick('poly-downbeat', POLY_INSTRUMENT, 'downbeat');
  addClick('poly-beat', POLY_INSTRUMENT, 'beat');
  addClick('countIn-stick', COUNT_IN_INSTRUMENT, 'beat');
  for (const type of STROKE_TYPES) {
    for (const hand of HANDS) addStroke(`stroke-${type}-${hand}`, STROKE_INSTRUMENTS[type], hand);
  }
  return samples;
}
