// All coordinates are in VexFlow units: a staff space is 10, and y increases downward.

export interface Bounds {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export type ShapeKind =
  | 'staffLine'
  | 'barline'
  | 'groupDivider'
  | 'clef'
  | 'timeSignature'
  | 'notehead'
  | 'stem'
  | 'flag'
  | 'beam'
  | 'dot'
  | 'slash'
  | 'buzz'
  | 'accent'
  | 'tie'
  | 'slur'
  | 'tupletNumeral'
  | 'tupletBracket'
  | 'rightLetter'
  | 'leftLetter'
  | 'rollBracket'
  | 'rollCount';

export interface PathShape {
  kind: ShapeKind;
  bounds: Bounds;
  x: number;
  y: number;
  /** Relative SVG commands that start at (x, y), so a shape moves without being rewritten. */
  pathData: string;
  /** 0 for a filled path. */
  strokeWidth: number;
}

/** One character of the numeral font, with its origin at (x, baselineY). */
export interface CharacterShape {
  kind: ShapeKind;
  bounds: Bounds;
  character: string;
  fontSize: number;
  x: number;
  baselineY: number;
}

export type Shape = PathShape | CharacterShape;

export interface Layout {
  shapes: Shape[];
  /** The visible area. */
  viewport: Bounds;
  /** Points per unit. */
  scale: number;
}
