import { PHRASE_BEAT_COUNT, TICKS_PER_QUARTER } from '../constants/phrase';

export type BeatsPerSystem = 2 | 4 | 8;

/** Lengths are in engraving units unless stated. */
export interface ScoreGeometry {
  /** Points per unit. */
  scale: number;
  width: number;
  height: number;
  systemCount: number;
  ticksPerSystem: number;
  /** The x of a system's first tick, and of the tick after its last. */
  startX: number;
  endX: number;
  /** The room for a barline inside a system. It takes no time, so the cursor skips it. */
  barlineGap: number;
}

/** Fits eight sticking letters, or four 16th notes with flams. */
const MIN_BEAT_WIDTH = 131;
/** Fits the clef, the time signature and a drag on the first beat. */
const LEFT_MARGIN = 73;
/** Fits the repeat sign after a final 32nd note. */
const RIGHT_MARGIN = 13;
const INNER_BARLINE_GAP = 14;
/** A wider score gains space between its notes instead of larger notes. */
const MAX_SCALE = 1.3;

/** From the staff line up to the top of the accents and tuplet numerals. */
export const SYSTEM_ASCENT = 60;
/** From the staff line down to the bottom of the roll counts. */
const SYSTEM_DESCENT = 66;
const SYSTEM_GAP = 24;
const SYSTEM_PITCH = SYSTEM_ASCENT + SYSTEM_DESCENT + SYSTEM_GAP;

export function getScoreGeometry(
  widthPoints: number,
  beatsPerSystem: BeatsPerSystem,
): ScoreGeometry {
  const systemCount = PHRASE_BEAT_COUNT / beatsPerSystem;
  const barlineGap = systemCount === 1 ? INNER_BARLINE_GAP : 0;
  const minWidth = LEFT_MARGIN + beatsPerSystem * MIN_BEAT_WIDTH + barlineGap + RIGHT_MARGIN;
  const width = Math.max(minWidth, widthPoints / MAX_SCALE);
  return {
    scale: widthPoints / width,
    width,
    height: systemCount * SYSTEM_PITCH - SYSTEM_GAP,
    systemCount,
    ticksPerSystem: beatsPerSystem * TICKS_PER_QUARTER,
    startX: LEFT_MARGIN,
    endX: width - RIGHT_MARGIN,
    barlineGap,
  };
}

/** Returns the height in points of every score that is `width` points wide. */
export function getScoreHeight(width: number, beatsPerSystem: BeatsPerSystem): number {
  const { height, scale } = getScoreGeometry(width, beatsPerSystem);
  return height * scale;
}

/** Returns the point on the staff line at `tick`, which is in [0, PHRASE_TICKS). */
export function getTickPoint(geometry: ScoreGeometry, tick: number): { x: number; y: number } {
  'worklet';
  const { ticksPerSystem, startX, endX, barlineGap } = geometry;
  const fraction = (tick % ticksPerSystem) / ticksPerSystem;
  return {
    x: startX + fraction * (endX - startX - barlineGap) + (fraction < 0.5 ? 0 : barlineGap),
    y: SYSTEM_ASCENT + Math.floor(tick / ticksPerSystem) * SYSTEM_PITCH,
  };
}
