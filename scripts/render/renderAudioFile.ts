import { readFileSync, statSync } from 'node:fs';
import { DEFAULT_METRONOME_STATE } from '../../src/constants/defaultMetronomeState';
import { createExerciseTimeline } from '../../src/rhythm/exerciseTimeline';
import { createMetronomeTimeline } from '../../src/rhythm/metronomeTimeline';
import { LEAD_IN_SECONDS } from '../../src/services/audio/stream/segmentSchedule';
import type { MetronomeState } from '../../src/types/metronome';
import type { Timeline } from '../../src/types/timeline';
import { parseRenderOptions, type RenderSource } from './parseRenderOptions';
import { parseStateJson } from './parseStateJson';
import { writeWavFile } from './writeWavFile';

const COUNT_IN_BARS = 0;
const MAX_STATE_BYTE_COUNT = 1_000_000;

function readStateFile(statePath: string): MetronomeState {
  try {
    const { size } = statSync(statePath);
    if (size > MAX_STATE_BYTE_COUNT) {
      throw new RangeError(`expected at most ${MAX_STATE_BYTE_COUNT} bytes, received ${size}`);
    }
    return parseStateJson(readFileSync(statePath, 'utf8'));
  } catch (error) {
    throw new Error(`--state ${statePath}: ${(error as Error).message}`, { cause: error });
  }
}

function createTimeline(source: RenderSource): Timeline {
  if (source.kind === 'metronome') {
    return createMetronomeTimeline(readStateFile(source.statePath), COUNT_IN_BARS);
  }
  const { exercise, bpm, isClickOn } = source;
  const { soundSet, volumes } = DEFAULT_METRONOME_STATE;
  const setup = { exercise, bpm, isClickOn, isSwapped: false, soundSet, volumes };
  return createExerciseTimeline(setup, COUNT_IN_BARS);
}

/** Writes the file that the command line `args` describe, and returns a summary of it. */
export function renderAudioFile(args: string[]): string {
  const { source, durationSeconds, outputPath } = parseRenderOptions(args);
  // Only an exercise can sound before its first beat, with grace strokes.
  const firstBeatSeconds = source.kind === 'exercise' ? LEAD_IN_SECONDS : 0;
  writeWavFile(outputPath, createTimeline(source), -firstBeatSeconds, durationSeconds);
  return `Wrote ${durationSeconds} s to ${outputPath}. The first beat is at ${firstBeatSeconds} s.`;
}
