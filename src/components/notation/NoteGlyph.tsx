import { type ReactElement, useMemo } from 'react';
import type { ColorName } from '../../constants/theme';
import { createDrawing } from '../../notation/drawing/createDrawing';
import { type GlyphNote, layoutNoteGlyph } from '../../notation/layoutNoteGlyph';
import { NotationSvg } from './NotationSvg';

interface NoteGlyphProps {
  note: GlyphNote;
  /** The height in points. Beside text, use its font size and centre both in a row. */
  size: number;
  color?: ColorName;
}

export function NoteGlyph({ note, size, color }: NoteGlyphProps): ReactElement {
  const drawing = useMemo(() => createDrawing(layoutNoteGlyph(note, size)), [note, size]);
  return <NotationSvg drawing={drawing} color={color} />;
}
