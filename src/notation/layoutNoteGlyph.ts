import type { NoteValue } from '../types/metronome';
import type { Layout } from './drawing/Shape';
import { expandBounds, getUnionBounds } from './drawing/bounds';
import { drawGlyph } from './drawing/primitives';
import { engravePassage } from './engraving/engravePassage';
import { FLAG_WIDTH, NOTEHEAD_WIDTH, STEM_WIDTH } from './engraving/metrics';
import { getBeamCount } from './getBeamCount';

export type GlyphNote = NoteValue | 'whole';

const NOTE_SPELLINGS: Record<GlyphNote, { value: number; suffix?: 'dot' | 'triplet' }> = {
  whole: { value: 1 },
  half: { value: 2 },
  dottedQuarter: { value: 4, suffix: 'dot' },
  quarter: { value: 4 },
  dottedEighth: { value: 8, suffix: 'dot' },
  quarterTriplet: { value: 4, suffix: 'triplet' },
  eighth: { value: 8 },
  eighthTriplet: { value: 8, suffix: 'triplet' },
  sixteenth: { value: 16 },
};

// A short stem leaves the notehead large at text sizes, as in printed tempo marks.
const STEM_LENGTH = 30;
const VIEWPORT_TOP = -33;
const VIEWPORT_BOTTOM = 7;
const SIDE_MARGIN = 3;
/** Matches the strokes of the text beside it. */
const MIN_STEM_WIDTH_POINTS = 0.85;

/** Lays out one note `heightPoints` high. Every note has the same scale and baseline. */
export function layoutNoteGlyph(note: GlyphNote, heightPoints: number): Layout {
  const { value, suffix } = NOTE_SPELLINGS[note];
  const scale = heightPoints / (VIEWPORT_BOTTOM - VIEWPORT_TOP);
  const strokeWidth = Math.max(STEM_WIDTH, MIN_STEM_WIDTH_POINTS / scale);
  const shapes = engravePassage(
    { notes: [{ position: 0, value, beamIndex: 0 }], tupletRows: [] },
    { startX: 0, endX: 0, staffY: 0, stemLength: STEM_LENGTH },
  ).map((shape) => (shape.kind === 'stem' ? { ...shape, strokeWidth } : shape));

  // Both suffixes are enlarged and beside the note, where they stay legible in a line of text.
  const suffixX = NOTEHEAD_WIDTH / 2 + (getBeamCount(value) > 0 ? FLAG_WIDTH + 1 : 3);
  if (suffix === 'dot') {
    shapes.push(...drawGlyph('dot', 'augmentationDot', { x: suffixX, scale: 1.4 }));
  } else if (suffix === 'triplet') {
    shapes.push(
      ...drawGlyph('tupletNumeral', 'timeSig3', { x: suffixX, y: -22, scale: 0.85, slant: 0.2 }),
    );
  }

  const { left, right } = expandBounds(getUnionBounds(shapes), SIDE_MARGIN);
  return {
    shapes,
    viewport: { left, top: VIEWPORT_TOP, right, bottom: VIEWPORT_BOTTOM },
    scale,
  };
}
