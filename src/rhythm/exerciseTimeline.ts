import { DEFAULT_METRONOME_STATE } from '../constants/defaultMetronomeState';
import { PHRASE_BAR_COUNT } from '../constants/phrase';
import type { MetronomeState } from '../types/metronome';
import type { SoundEvent } from '../types/sound';
import type { ExerciseSetup, ExerciseTimeline, MetronomeTimeline } from '../types/timeline';
import { continueMetronomeTimeline, createMetronomeTimeline } from './metronomeTimeline';
import { getPhraseSounds, STROKE_LAYER_GAIN } from './phraseSounds';
import { sortByOnset } from './sortByOnset';
import { getBarDurationSeconds } from './tempo';
import { isBefore, snapSeconds } from './timeTolerance';

const CLICK_LAYER_GAIN = 1 - STROKE_LAYER_GAIN;

/** Every phrase is in 4/4, and the default state is plain quarter notes in that meter. */
function getClickState({ bpm, soundSet, volumes }: ExerciseSetup): MetronomeState {
  return { ...DEFAULT_METRONOME_STATE, bpm, soundSet, volumes };
}

/** Strokes before `firstSeconds` are omitted, except the grace strokes of a stroke that sounds. */
function createTimelineFromClick(
  setup: ExerciseSetup,
  clickTimeline: MetronomeTimeline,
  firstSeconds: number,
): ExerciseTimeline {
  const { origin, state } = clickTimeline;
  const barSeconds = getBarDurationSeconds(setup.bpm, state);
  const phraseSeconds = PHRASE_BAR_COUNT * barSeconds;
  const firstPassSeconds = origin.barStartSeconds - origin.barIndex * barSeconds;
  const phraseSounds = getPhraseSounds(setup);

  function getPassIndex(seconds: number): number {
    return Math.max(0, Math.floor((seconds - firstPassSeconds) / phraseSeconds));
  }

  function getStrokeEvents(startSeconds: number, endSeconds: number): SoundEvent[] {
    const events: SoundEvent[] = [];
    // The pass after the window can have grace strokes inside it.
    const lastPassIndex = getPassIndex(endSeconds) + 1;
    for (let passIndex = getPassIndex(startSeconds); passIndex <= lastPassIndex; passIndex++) {
      const passSeconds = firstPassSeconds + passIndex * phraseSeconds;
      for (const { sampleId, layer, gain, onsetSeconds, leadSeconds } of phraseSounds) {
        const seconds = passSeconds + onsetSeconds;
        if (!isBefore(seconds, endSeconds)) break;
        if (isBefore(seconds, startSeconds) || isBefore(seconds + leadSeconds, firstSeconds)) {
          continue;
        }
        events.push({ sampleId, layer, gain, onsetSeconds: snapSeconds(seconds, firstSeconds) });
      }
    }
    return events;
  }

  function getClickEvents(startSeconds: number, endSeconds: number): SoundEvent[] {
    return clickTimeline
      .getSoundEvents(startSeconds, endSeconds)
      .filter(({ sampleId }) => setup.isClickOn || sampleId === 'countIn-stick')
      .map((event) => ({ ...event, gain: event.gain * CLICK_LAYER_GAIN }));
  }

  return {
    kind: 'exercise',
    setup,
    clickTimeline,
    getSoundEvents: (startSeconds, endSeconds) =>
      sortByOnset([
        ...getClickEvents(startSeconds, endSeconds),
        ...getStrokeEvents(startSeconds, endSeconds),
      ]),
    getBeats: clickTimeline.getBeats,
    getPosition: clickTimeline.getPosition,
  };
}

/** The phrase loops until stopped, and `barNumber` keeps counting from pass to pass. */
export function createExerciseTimeline(
  setup: ExerciseSetup,
  countInBars: number,
): ExerciseTimeline {
  const clickTimeline = createMetronomeTimeline(getClickState(setup), countInBars);
  return createTimelineFromClick(setup, clickTimeline, -Infinity);
}

/** Returns the timeline that plays `nextSetup` from the position of `previous` at `changeSeconds`. */
export function continueExerciseTimeline(
  previous: ExerciseTimeline,
  nextSetup: ExerciseSetup,
  changeSeconds: number,
): ExerciseTimeline {
  const clickTimeline = continueMetronomeTimeline(
    previous.clickTimeline,
    getClickState(nextSetup),
    changeSeconds,
  );
  return createTimelineFromClick(nextSetup, clickTimeline, changeSeconds);
}
