import { z } from 'zod';
import { BPM_RANGE } from '../../src/constants/limits';
import { TICKS_PER_QUARTER } from '../../src/constants/phrase';
import type { Exercise, ExerciseLibrary } from '../../src/types/exercise';

const EXERCISE_COUNT = 55;
const RUDIMENT_COUNT = 40;
const ROLL_STROKE_COUNTS = [5, 6, 7, 9, 10, 11, 13, 15, 17];

/** Swapping hands mirrors a card, which would make an explanation that names a side wrong. */
const HAND_SIDE_PATTERN = /\b(right|left)\b|[右左]/i;

const textSchema = z.string().trim().min(1, 'text must not be empty');
const explanationSchema = textSchema.refine(
  (text) => !HAND_SIDE_PATTERN.test(text),
  'explanation must not name the right or left hand',
);
const localizedTextSchema = z.object({ ja: textSchema, en: textSchema });

const categorySchema = z.object({ title: localizedTextSchema, description: localizedTextSchema });
const exerciseSchema = z.object({
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/, 'id must be a lowercase slug'),
  title: localizedTextSchema,
  explanation: z.object({ ja: explanationSchema, en: explanationSchema }),
  suggestedBpm: z.int().min(BPM_RANGE.min).max(BPM_RANGE.max),
});

function validateEntries(entries: readonly { id: string }[], schema: z.ZodType): void {
  const ids = new Set<string>();
  for (const entry of entries) {
    const { error } = schema.safeParse(entry);
    if (error) throw new Error(`invalid entry id=${entry.id}\n${z.prettifyError(error)}`);
    if (ids.has(entry.id)) throw new Error(`duplicate id=${entry.id}`);
    ids.add(entry.id);
  }
}

function validateSequence(fieldName: string, values: (number | null)[], expected: number[]): void {
  const receivedText = values.filter((value) => value !== null).join(', ');
  const expectedText = expected.join(', ');
  if (receivedText !== expectedText) {
    throw new Error(`${fieldName} values must be [${expectedText}], received [${receivedText}]`);
  }
}

function validateRoll({ id, rollStrokeCount, figures }: Exercise): void {
  if (rollStrokeCount === null) return;

  for (const { strokeCount } of figures) {
    if (strokeCount !== rollStrokeCount) {
      throw new Error(
        `exercise id=${id} has rollStrokeCount=${rollStrokeCount}, but a figure of ${strokeCount} strokes`,
      );
    }
  }
}

function validateTies({ id, notes }: Exercise): void {
  notes.forEach(({ isTied, tick }, index) => {
    const nextNote = notes[index + 1];
    if (isTied && (!nextNote || nextNote.isRest)) {
      throw new Error(`exercise id=${id} has a tie at tick=${tick} with no release note`);
    }
  });
}

/** Beams and system breaks follow the beats, so a tuplet cannot be engraved across one. */
function validateTuplets({ id, tuplets }: Exercise): void {
  for (const { startTick, endTick } of tuplets) {
    if ((startTick % TICKS_PER_QUARTER) + endTick - startTick > TICKS_PER_QUARTER) {
      throw new Error(`exercise id=${id} has a tuplet at tick=${startTick} that crosses a beat`);
    }
  }
}

/** Throws for the first rule that `library` breaks. */
export function validateLibrary({ categories, exercises }: ExerciseLibrary): void {
  if (exercises.length !== EXERCISE_COUNT) {
    throw new Error(`library must have ${EXERCISE_COUNT} exercises, received ${exercises.length}`);
  }
  validateEntries(categories, categorySchema);
  validateEntries(exercises, exerciseSchema);
  for (const exercise of exercises) {
    validateRoll(exercise);
    validateTies(exercise);
    validateTuplets(exercise);
  }
  validateSequence(
    'rudimentNo',
    exercises.map((exercise) => exercise.rudimentNo),
    Array.from({ length: RUDIMENT_COUNT }, (_, index) => index + 1),
  );
  validateSequence(
    'rollStrokeCount',
    exercises.map((exercise) => exercise.rollStrokeCount),
    ROLL_STROKE_COUNTS,
  );
}
