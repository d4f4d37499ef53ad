import type { PathShape } from '../drawing/Shape';
import { drawGlyph, getGlyphWidth } from '../drawing/primitives';

// VexFlow's Bravura omits the italic tuplet digits, so time signature digits are slanted instead.
const DIGIT_SCALE = 0.62;
const DIGIT_SLANT = 0.2;
const CHARACTER_GAP = 2.4;
const COLON_WIDTH = 6;

function getCharacterWidth(character: string): number {
  return character === ':'
    ? COLON_WIDTH
    : getGlyphWidth(`timeSig${character}`) * DIGIT_SCALE + CHARACTER_GAP;
}

function drawCharacter(character: string, x: number, y: number): PathShape[] {
  const style = { scale: DIGIT_SCALE, slant: DIGIT_SLANT };
  if (character !== ':') {
    return drawGlyph('tupletNumeral', `timeSig${character}`, { x, y, ...style });
  }
  return [
    ...drawGlyph('tupletNumeral', 'augmentationDot', { x: x + 1.7, y: y - 2.5, ...style }),
    ...drawGlyph('tupletNumeral', 'augmentationDot', { x: x + 0.7, y: y + 3, ...style }),
  ];
}

export function getTupletLabelWidth(label: string): number {
  return Array.from(label, getCharacterWidth).reduce((sum, width) => sum + width);
}

/** `label` has only digits and colons. */
export function drawTupletLabel(label: string, centerX: number, centerY: number): PathShape[] {
  const shapes: PathShape[] = [];
  let x = centerX - getTupletLabelWidth(label) / 2;
  for (const character of label) {
    shapes.push(...drawCharacter(character, x, centerY));
    x += getCharacterWidth(character);
  }
  return shapes;
}
