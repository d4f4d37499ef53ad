import type { Exercise } from '../../types/exercise';
import type { Layout, Shape } from '../drawing/Shape';
import { engravePassage, type GroupCache } from '../engraving/engravePassage';
import { getTickPoint, type ScoreGeometry } from '../scoreGeometry';
import { engraveRollBrackets } from './engraveRollBrackets';
import { engraveStaff } from './engraveStaff';
import { engraveSticking } from './engraveSticking';
import { engraveTies } from './engraveTies';
import { getSystemPassage } from './getSystemPassage';
import { getStrokes } from './strokes';

/** Longer than the standard 35, so that slashes and grace notes clear the beams. */
const STEM_LENGTH = 40;

function engraveSystem(
  exercise: Exercise,
  geometry: ScoreGeometry,
  systemIndex: number,
  groupCache: GroupCache,
): Shape[] {
  const { ticksPerSystem, startX, endX } = geometry;
  const startTick = systemIndex * ticksPerSystem;
  const staffY = getTickPoint(geometry, startTick).y;
  const passage = getSystemPassage(exercise, geometry, startTick);
  return [
    ...engraveStaff(exercise, geometry, startTick),
    ...engravePassage(passage, { startX, endX, staffY, stemLength: STEM_LENGTH }, groupCache),
  ];
}

export function layoutScore(
  exercise: Exercise,
  isSwapped: boolean,
  geometry: ScoreGeometry,
): Layout {
  const { notes, rollStrokeCount } = exercise;
  const strokes = getStrokes(exercise, isSwapped);
  const groupCache: GroupCache = {};
  const systems = Array.from({ length: geometry.systemCount }, (_, systemIndex) =>
    engraveSystem(exercise, geometry, systemIndex, groupCache),
  );
  const shapes = [
    ...systems.flat(),
    ...engraveTies(notes, geometry),
    ...engraveSticking(strokes, geometry),
    ...(rollStrokeCount === null ? [] : engraveRollBrackets(strokes, rollStrokeCount, geometry)),
  ];
  const { width, height, scale } = geometry;
  return { shapes, viewport: { left: 0, top: 0, right: width, bottom: height }, scale };
}
