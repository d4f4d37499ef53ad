// Dimensions of VexFlow's notes in the Bravura font, in units of 1/10 staff space.
export const NOTEHEAD_WIDTH = 11.9;
export const STEM_WIDTH = 1.5;
export const FLAG_WIDTH = 11;
const BEAM_THICKNESS = 5;
export const BEAM_PITCH = 1.5 * BEAM_THICKNESS;

/** From the centre of a notehead to the centre of its stem. */
export const STEM_OFFSET_X = (NOTEHEAD_WIDTH - STEM_WIDTH) / 2;

export const SLASH_PITCH = 7.6;
export const THIN_LINE_WIDTH = 1.2;

/** VexFlow has no beams or flags for a shorter note. */
export const MAX_NOTE_VALUE = 128;
