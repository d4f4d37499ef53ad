import { TICKS_PER_QUARTER } from '../../src/constants/phrase';
import { getBeamCount } from '../../src/notation/getBeamCount';
import type { WrittenNote, WrittenTuplet } from '../../src/types/exercise';

export interface StrokeTiming {
  tick: number;
  durationTicks: number;
  isSlashed: boolean;
}

interface Rhythm {
  notes: WrittenNote[];
  tuplets: WrittenTuplet[];
  strokeTimings: StrokeTiming[];
  durationTicks: number;
}

const TICKS_PER_WHOLE = 4 * TICKS_PER_QUARTER;
const SLASHED_STROKE_VALUE = 32;

/** Matches a whole tuplet, such as `3:2[ 8 8 8 ]`, or one token outside a tuplet. */
const GROUP_PATTERN = /(\d+):(\d+)\[([^\]]*)\]|\S+/g;
const NOTE_PATTERN = /^(2|4|8|16|32)(\.)?(?:(r)|(\/+)(~)?)?$/;

function parseNote(token: string, tick: number): WrittenNote {
  const match = NOTE_PATTERN.exec(token);
  if (!match) throw new SyntaxError(`invalid rhythm token "${token}"`);

  const [, valueText, dot, rest, slashes = '', tie] = match;
  const value = Number(valueText);
  const slashCount = slashes.length;
  if (slashCount > 0 && getBeamCount(value) + slashCount !== getBeamCount(SLASHED_STROKE_VALUE)) {
    throw new SyntaxError(`beams and slashes must total 3 in rhythm token "${token}"`);
  }
  return {
    tick,
    value,
    isDotted: dot === '.',
    isRest: rest === 'r',
    slashCount,
    isTied: tie === '~',
  };
}

/** Returns the duration in whole notes, before any tuplet ratio applies. */
function getWrittenDuration({ value, isDotted }: WrittenNote): number {
  return (isDotted ? 1.5 : 1) / value;
}

function getStrokeTimings(note: WrittenNote, endTick: number): StrokeTiming[] {
  if (note.isRest) return [];

  const isSlashed = note.slashCount > 0;
  const strokeCount = isSlashed ? getWrittenDuration(note) * SLASHED_STROKE_VALUE : 1;
  const durationTicks = (endTick - note.tick) / strokeCount;
  return Array.from({ length: strokeCount }, (_, strokeIndex) => ({
    tick: Math.round(note.tick + strokeIndex * durationTicks),
    durationTicks: Math.round(durationTicks),
    isSlashed,
  }));
}

export function parseRhythm(text: string): Rhythm {
  const notes: WrittenNote[] = [];
  const tuplets: WrittenTuplet[] = [];
  const strokeTimings: StrokeTiming[] = [];
  // Positions are rounded and durations are not, so septuplets accumulate no error.
  let exactTick = 0;

  for (const match of text.matchAll(GROUP_PATTERN)) {
    const [group, actualCount = '1', normalCount = '1', tupletText] = match;
    const ticksPerWhole = (TICKS_PER_WHOLE * Number(normalCount)) / Number(actualCount);
    const startTick = Math.round(exactTick);

    for (const token of (tupletText ?? group).trim().split(/\s+/)) {
      const note = parseNote(token, Math.round(exactTick));
      exactTick += getWrittenDuration(note) * ticksPerWhole;
      notes.push(note);
      strokeTimings.push(...getStrokeTimings(note, Math.round(exactTick)));
    }
    if (tupletText !== undefined) {
      tuplets.push({ startTick, endTick: Math.round(exactTick), numeral: Number(actualCount) });
    }
  }
  return { notes, tuplets, strokeTimings, durationTicks: Math.round(exactTick) };
}
