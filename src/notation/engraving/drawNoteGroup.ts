import { Beam, type RenderContext, Stave, type StaveNote, TickContext } from 'vexflow/bravura';
import type { GroupNote } from './Passage';

/** The middle line of a treble stave, which is the snare position. */
export const SNARE_KEYS = ['b/4'];

/** Only positions notes, with its middle line at y = 0. */
const STAVE = new Stave(0, -20, 0, { space_above_staff_ln: 0 });

interface PlacedStaveNote extends Pick<GroupNote, 'x' | 'endsSubgroup'> {
  staveNote: StaveNote;
}

/** Draws one note, or several under a flat beam. */
export function drawNoteGroup(
  context: RenderContext,
  notes: readonly PlacedStaveNote[],
  stemLength: number,
): void {
  for (const { staveNote, x } of notes) {
    // A tick context for each note replaces the formatter, whose spacing is not proportional.
    const tickContext = new TickContext();
    staveNote.setStave(STAVE).setStemLength(stemLength).setTickContext(tickContext);
    staveNote.checkStem().setExtension(staveNote.getStemExtension());
    tickContext.setX(x - staveNote.getCenterGlyphX());
  }

  // A note omits its flag only if it has its beam before it is drawn.
  const beam = notes.length > 1 ? createFlatBeam(notes) : null;
  notes.forEach(({ staveNote }) => staveNote.setContext(context).draw());
  beam?.setContext(context).draw();
}

function createFlatBeam(notes: readonly PlacedStaveNote[]): Beam {
  const beam = new Beam(notes.map(({ staveNote }) => staveNote));
  beam.render_options.flat_beams = true;
  beam.render_options.min_flat_beam_offset = 0;
  return beam.breakSecondaryAt(notes.flatMap((note, index) => (note.endsSubgroup ? [index] : [])));
}
