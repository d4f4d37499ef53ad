import path from 'node:path';
import { parseArgs } from 'node:util';
import { BPM_RANGE } from '../../src/constants/limits';
import { findExercise } from '../../src/data/exerciseLibrary';
import type { Exercise } from '../../src/types/exercise';
import { isInRange } from '../../src/utils/range';

/** Ten hours are 3.5 GB, and a WAV file holds at most 4 GiB. */
const MAX_DURATION_SECONDS = 36_000;

export type RenderSource =
  | { kind: 'metronome'; statePath: string }
  | { kind: 'exercise'; exercise: Exercise; bpm: number; isClickOn: boolean };

interface RenderOptions {
  source: RenderSource;
  durationSeconds: number;
  outputPath: string;
}

interface SourceArguments {
  state?: string;
  exercise?: string;
  bpm?: string;
  'no-click'?: boolean;
}

/** npm runs a script in the repository root, and puts the caller's directory in INIT_CWD. */
function resolvePath(filePath: string): string {
  return path.resolve(String(process.env.INIT_CWD ?? '.'), filePath);
}

function parseDurationSeconds(text: string): number {
  const durationSeconds = Number(text.normalize('NFKC'));
  if (durationSeconds > 0 && durationSeconds <= MAX_DURATION_SECONDS) return durationSeconds;
  throw new RangeError(
    `--seconds must be a number above 0 and at most ${MAX_DURATION_SECONDS}, received "${text}"`,
  );
}

function parseBpm(text: string): number {
  const bpm = Number(text.normalize('NFKC'));
  if (Number.isInteger(bpm) && isInRange(bpm, BPM_RANGE)) return bpm;
  throw new RangeError(
    `--bpm must be an integer from ${BPM_RANGE.min} to ${BPM_RANGE.max}, received "${text}"`,
  );
}

function parseSource(sourceArguments: SourceArguments): RenderSource {
  const { state, exercise: exerciseId, bpm, 'no-click': isClickOff = false } = sourceArguments;
  if (state !== undefined) {
    if (exerciseId !== undefined || bpm !== undefined || isClickOff) {
      throw new Error('--state cannot be combined with --exercise, --bpm or --no-click');
    }
    return { kind: 'metronome', statePath: resolvePath(state) };
  }

  if (exerciseId === undefined) throw new Error('--state FILE.json or --exercise ID is required');
  const exercise = findExercise(exerciseId.normalize('NFKC').trim());
  if (!exercise) {
    throw new Error(
      `--exercise must be an id in src/data/exercises.json, received "${exerciseId}"`,
    );
  }
  return {
    kind: 'exercise',
    exercise,
    bpm: bpm === undefined ? exercise.suggestedBpm : parseBpm(bpm),
    isClickOn: !isClickOff,
  };
}

export function parseRenderOptions(args: string[]): RenderOptions {
  const { values } = parseArgs({
    args,
    options: {
      state: { type: 'string' },
      exercise: { type: 'string' },
      bpm: { type: 'string' },
      'no-click': { type: 'boolean' },
      seconds: { type: 'string' },
      output: { type: 'string' },
    },
  });
  const source = parseSource(values);
  if (values.seconds === undefined) throw new Error('--seconds N is required');
  if (!values.output) throw new Error('--output FILE.wav is required');
  const outputPath = resolvePath(values.output);
  if (source.kind === 'metronome' && source.statePath === outputPath) {
    throw new Error(`--output would overwrite the --state file ${outputPath}`);
  }
  return { source, durationSeconds: parseDurationSeconds(values.seconds), outputPath };
}
