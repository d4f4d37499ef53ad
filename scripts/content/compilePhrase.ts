import type { FigureSource } from '../../content/sourceTypes';
import { PHRASE_BEATS_PER_BAR, PHRASE_TICKS, TICKS_PER_QUARTER } from '../../src/constants/phrase';
import type { Exercise, Figure, StrokeEvent, StrokeType } from '../../src/types/exercise';
import { getItemAt } from '../../src/utils/getItemAt';
import { swapHands } from '../../src/utils/swapHands';
import { parseRhythm, type StrokeTiming } from './parseRhythm';
import { formatSticking, parseSticking, type StickingToken } from './stickingText';

type Phrase = Pick<Exercise, 'stickingText' | 'figures' | 'events' | 'notes' | 'tuplets'>;

interface Repetition {
  rhythm: string;
  tokens: StickingToken[];
}

const TICKS_PER_BAR = PHRASE_BEATS_PER_BAR * TICKS_PER_QUARTER;

function compileFigure(source: FigureSource): Figure {
  const { rhythm, sticking, repeatCount = 1, isAlternating = false } = source;
  const strokeCount = parseRhythm(rhythm).strokeTimings.length;
  const tokenCount = parseSticking(sticking).length;
  if (strokeCount !== tokenCount) {
    throw new RangeError(
      `rhythm "${rhythm}" has ${strokeCount} strokes, but sticking "${sticking}" has ${tokenCount}`,
    );
  }
  return { strokeCount, repeatCount, isAlternating };
}

function expandFigure(source: FigureSource): Repetition[] {
  const { rhythm, sticking, repeatCount = 1, isAlternating } = source;
  const tokens = parseSticking(sticking);
  return Array.from({ length: repeatCount }, (_, repeatIndex) => ({
    rhythm,
    tokens: isAlternating && repeatIndex % 2 === 1 ? swapHands(tokens) : tokens,
  }));
}

function getStrokeType(token: StickingToken, timing: StrokeTiming): StrokeType {
  if (token.graceCount === 1) return 'flam';
  if (token.graceCount === 2) return 'drag';
  if (token.isBuzz) return 'buzz';
  if (token.accent) return 'accent';
  return timing.isSlashed ? 'roll' : 'tap';
}

function createEvent(token: StickingToken, timing: StrokeTiming): StrokeEvent {
  return {
    tick: timing.tick,
    durationTicks: timing.durationTicks,
    hand: token.hand,
    type: getStrokeType(token, timing),
    accent: token.accent,
    graceCount: token.graceCount,
    barIndex: Math.floor(timing.tick / TICKS_PER_BAR),
  };
}

/** Derives the sound, the score and the sticking of a phrase from one source. */
export function compilePhrase(sources: readonly FigureSource[]): Phrase {
  const figures = sources.map(compileFigure);
  const repetitions = sources.flatMap(expandFigure);
  const tokens = repetitions.flatMap((repetition) => repetition.tokens);
  const { notes, tuplets, strokeTimings, durationTicks } = parseRhythm(
    repetitions.map((repetition) => repetition.rhythm).join(' '),
  );
  if (durationTicks !== PHRASE_TICKS) {
    throw new RangeError(`phrase must last ${PHRASE_TICKS} ticks, received ${durationTicks}`);
  }

  const events = tokens.map((token, index) => createEvent(token, getItemAt(strokeTimings, index)));
  return { stickingText: formatSticking(tokens), figures, events, notes, tuplets };
}
