import { PHRASE_TICKS } from '../../constants/phrase';
import type { Exercise } from '../../types/exercise';
import type { Meter } from '../../types/metronome';
import type { PathShape } from '../drawing/Shape';
import { drawGlyph, drawLine } from '../drawing/primitives';
import { getLeftExtent } from '../engraving/engraveGraceNotes';
import { STEM_WIDTH, THIN_LINE_WIDTH } from '../engraving/metrics';
import { getTickPoint, type ScoreGeometry } from '../scoreGeometry';

const CLEF_X = 4;
const CLEF_SCALE = 0.85;
const TIME_SIGNATURE_X = 22;
const TIME_SIGNATURE_SCALE = 0.9;
/** From the staff line to the middle of each digit. */
const TIME_SIGNATURE_OFFSET_Y = 10;
const BARLINE_HALF_HEIGHT = 16;
const THICK_BARLINE_WIDTH = 4;
const BARLINE_CLEARANCE = 9;
const SECOND_BAR_TICK = PHRASE_TICKS / 2;

function drawBarline(x: number, staffY: number, lineWidth = STEM_WIDTH): PathShape[] {
  return drawLine(
    'barline',
    [x, staffY - BARLINE_HALF_HEIGHT],
    [x, staffY + BARLINE_HALF_HEIGHT],
    lineWidth,
  );
}

function drawRepeatSign(rightX: number, staffY: number): PathShape[] {
  return [
    ...drawGlyph('barline', 'augmentationDot', { x: rightX - 15, y: staffY - 5.5 }),
    ...drawGlyph('barline', 'augmentationDot', { x: rightX - 15, y: staffY + 5.5 }),
    ...drawBarline(rightX - 7.5, staffY),
    ...drawBarline(rightX - THICK_BARLINE_WIDTH / 2, staffY, THICK_BARLINE_WIDTH),
  ];
}

function drawTimeSignature({ num, den }: Meter, staffY: number): PathShape[] {
  const drawDigit = (digit: number, y: number): PathShape[] =>
    drawGlyph('timeSignature', `timeSig${digit}`, {
      x: TIME_SIGNATURE_X,
      y,
      scale: TIME_SIGNATURE_SCALE,
    });
  return [
    ...drawDigit(num, staffY - TIME_SIGNATURE_OFFSET_Y),
    ...drawDigit(den, staffY + TIME_SIGNATURE_OFFSET_Y),
  ];
}

function getInnerBarlineX({ events }: Exercise, geometry: ScoreGeometry): number {
  const graceCount = events.find(({ tick }) => tick === SECOND_BAR_TICK)?.graceCount ?? 0;
  return getTickPoint(geometry, SECOND_BAR_TICK).x - getLeftExtent(graceCount) - BARLINE_CLEARANCE;
}

/** Engraves the staff line, clef, time signature and barlines of the system at `startTick`. */
export function engraveStaff(
  exercise: Exercise,
  geometry: ScoreGeometry,
  startTick: number,
): PathShape[] {
  const staffY = getTickPoint(geometry, startTick).y;
  const rightX = geometry.width - 1;
  const isLastSystem = startTick + geometry.ticksPerSystem === PHRASE_TICKS;
  const endsFirstBar = startTick + geometry.ticksPerSystem === SECOND_BAR_TICK;

  return [
    ...drawLine('staffLine', [1, staffY], [rightX, staffY], THIN_LINE_WIDTH),
    ...drawGlyph('clef', 'unpitchedPercussionClef1', { x: CLEF_X, y: staffY, scale: CLEF_SCALE }),
    ...(startTick === 0 ? drawTimeSignature(exercise.meter, staffY) : []),
    ...(geometry.systemCount === 1
      ? drawBarline(getInnerBarlineX(exercise, geometry), staffY)
      : []),
    ...(endsFirstBar ? drawBarline(rightX, staffY) : []),
    ...(isLastSystem ? drawRepeatSign(rightX, staffY) : []),
  ];
}
