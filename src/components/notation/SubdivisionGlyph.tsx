import { type ReactElement, useMemo } from 'react';
import type { ColorName } from '../../constants/theme';
import { createDrawing } from '../../notation/drawing/createDrawing';
import {
  type BeatSubdivision,
  layoutSubdivisionGlyph,
} from '../../notation/subdivision/layoutSubdivisionGlyph';
import { NotationSvg } from './NotationSvg';

interface SubdivisionGlyphProps extends BeatSubdivision {
  width: number;
  height: number;
  color?: ColorName;
}

/** One beat of a subdivision. A null `tupletNest` shows the default nested tuplet. */
export function SubdivisionGlyph({
  subdivision,
  tupletNest,
  den,
  width,
  height,
  color,
}: SubdivisionGlyphProps): ReactElement {
  const drawing = useMemo(
    () => createDrawing(layoutSubdivisionGlyph({ subdivision, tupletNest, den }, width, height)),
    [subdivision, tupletNest, den, width, height],
  );
  return <NotationSvg drawing={drawing} color={color} />;
}
