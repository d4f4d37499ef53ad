import type { Exercise } from '../../types/exercise';
import { createDrawing, type Drawing } from '../drawing/createDrawing';
import type { ScoreGeometry } from '../scoreGeometry';
import { layoutScore } from './layoutScore';

/** The last drawing of each exercise. It outlives the card, which a list unmounts when scrolled. */
const cache = new WeakMap<Exercise, { key: string; drawing: Drawing }>();

export function getScoreDrawing(
  exercise: Exercise,
  isSwapped: boolean,
  geometry: ScoreGeometry,
): Drawing {
  const key = JSON.stringify([isSwapped, geometry]);
  const cacheEntry = cache.get(exercise);
  if (cacheEntry?.key === key) return cacheEntry.drawing;

  const drawing = createDrawing(layoutScore(exercise, isSwapped, geometry));
  cache.set(exercise, { key, drawing });
  return drawing;
}
