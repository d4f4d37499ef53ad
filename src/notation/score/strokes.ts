import type { Exercise, Figure, StrokeEvent } from '../../types/exercise';
import { getItemAt } from '../../utils/getItemAt';
import { clampToRange } from '../../utils/range';
import { swapHands } from '../../utils/swapHands';

const PREVIEW_STROKE_COUNT_RANGE = { min: 4, max: 16 };

export function getStrokes({ events }: Exercise, isSwapped: boolean): StrokeEvent[] {
  return isSwapped ? swapHands(events) : events;
}

/** Returns one roll of a counted roll, or else two repetitions, which show a change of lead. */
export function getPreviewStrokes(exercise: Exercise): StrokeEvent[] {
  const strokeCount =
    exercise.rollStrokeCount ??
    clampToRange(2 * getItemAt(exercise.figures, 0).strokeCount, PREVIEW_STROKE_COUNT_RANGE);
  return exercise.events.slice(0, strokeCount);
}

/** Returns each figure with the strokes of its first repetition. */
export function getFigureStrokes(
  exercise: Exercise,
  isSwapped: boolean,
): { figure: Figure; strokes: StrokeEvent[] }[] {
  const allStrokes = getStrokes(exercise, isSwapped);
  let startIndex = 0;
  return exercise.figures.map((figure) => {
    const strokes = allStrokes.slice(startIndex, startIndex + figure.strokeCount);
    startIndex += figure.strokeCount * figure.repeatCount;
    return { figure, strokes };
  });
}

/** Returns -1 during a rest. */
export function findSoundingStrokeIndex(strokes: readonly StrokeEvent[], tick: number): number {
  'worklet';
  return strokes.findIndex(
    (stroke) => tick >= stroke.tick && tick < stroke.tick + stroke.durationTicks,
  );
}
