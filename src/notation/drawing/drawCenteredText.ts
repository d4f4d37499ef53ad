import type { CharacterShape, ShapeKind } from './Shape';

/** The left and right ink edges of Barlow Semi Condensed SemiBold, in ems from the origin. */
const INK_EDGES: Partial<Record<string, [left: number, right: number]>> = {
  R: [0.064, 0.504],
  L: [0.064, 0.472],
  0: [0.047, 0.462],
  1: [0.027, 0.257],
  3: [0.034, 0.434],
  5: [0.045, 0.445],
  6: [0.045, 0.446],
  7: [0.021, 0.425],
  9: [0.035, 0.435],
};
const CHARACTER_GAP_EMS = 0.09;

export const CAP_HEIGHT_EMS = 0.7;

interface TextPlacement {
  centerX: number;
  baselineY: number;
  fontSize: number;
}

/** Centres the ink of `text`, which no platform's text anchor does. */
export function drawCenteredText(
  kind: ShapeKind,
  text: string,
  { centerX, baselineY, fontSize }: TextPlacement,
): CharacterShape[] {
  const gap = CHARACTER_GAP_EMS * fontSize;
  const glyphs = Array.from(text, (character) => {
    const edges = INK_EDGES[character];
    if (!edges) throw new RangeError(`INK_EDGES has no entry for character="${character}"`);
    return { character, bearing: edges[0] * fontSize, width: (edges[1] - edges[0]) * fontSize };
  });
  const textWidth = glyphs.reduce((sum, { width }) => sum + width + gap, -gap);
  const top = baselineY - CAP_HEIGHT_EMS * fontSize;

  const shapes: CharacterShape[] = [];
  let left = centerX - textWidth / 2;
  for (const { character, bearing, width } of glyphs) {
    const bounds = { left, top, right: left + width, bottom: baselineY };
    shapes.push({ kind, bounds, character, fontSize, x: left - bearing, baselineY });
    left += width + gap;
  }
  return shapes;
}
