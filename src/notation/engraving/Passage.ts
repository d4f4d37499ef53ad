interface NoteSymbol {
  /** Notes of this value in a whole note: 4 is a quarter note. */
  value: number;
  isRest?: boolean;
  isDotted?: boolean;
  isAccented?: boolean;
  isBuzz?: boolean;
  slashCount?: number;
  graceCount?: number;
}

export interface PassageNote extends NoteSymbol {
  /** A fraction of the passage's width, in [0, 1). */
  position: number;
  /** Adjacent notes with one index share a beam, if their values have beams. */
  beamIndex: number;
}

export interface PassageTuplet {
  firstIndex: number;
  lastIndex: number;
  /** Digits, or a ratio such as `16:3`. */
  label: string;
}

/** One line of notes, spaced in proportion to time. */
export interface Passage {
  notes: PassageNote[];
  /** The innermost tuplets come first. Each row is engraved above the previous one. */
  tupletRows: PassageTuplet[][];
}

export interface PassagePlacement {
  /** The notehead centres at positions 0 and 1. */
  startX: number;
  endX: number;
  staffY: number;
  stemLength: number;
}

/** A note of a beam group. */
export interface GroupNote extends NoteSymbol {
  /** The centre of the notehead. */
  x: number;
  /** Breaks every beam but the first after this note. */
  endsSubgroup?: boolean;
}
