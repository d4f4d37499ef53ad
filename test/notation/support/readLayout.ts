import type { CharacterShape, Layout, Shape, ShapeKind } from '../../../src/notation/drawing/Shape';

export function getShapes({ shapes }: Layout, ...kinds: ShapeKind[]) {
  return shapes.filter(({ kind }) => kinds.includes(kind));
}

export function getLetters(layout: Layout) {
  return getShapes(layout, 'rightLetter', 'leftLetter') as CharacterShape[];
}

export function getText(shapes: Shape[]) {
  return shapes.map((shape) => (shape as CharacterShape).character).join('');
}

export function getCenterX({ bounds }: Shape) {
  return (bounds.left + bounds.right) / 2;
}

/**
 * Reads each unsplit roll bracket by position: the letters directly above it, the count inside it
 * and how far its ends are from the outer edges of those letters.
 */
export function readRollBrackets(layout: Layout) {
  const halves = getShapes(layout, 'rollBracket');
  return halves
    .filter((_, index) => index % 2 === 0)
    .map((leftHalf, index) => {
      const { left, top } = leftHalf.bounds;
      const { right } = halves[2 * index + 1].bounds;
      const isNear = (shape: Shape) =>
        getCenterX(shape) > left &&
        getCenterX(shape) < right &&
        Math.abs(shape.bounds.bottom - top) < 20;
      const letters = getLetters(layout).filter(isNear);
      const edgeErrors = [
        letters[0].bounds.left - left,
        letters[letters.length - 1].bounds.right - right,
      ];
      return {
        letters: getText(letters),
        count: getText(getShapes(layout, 'rollCount').filter(isNear)),
        edgeError: Math.round(Math.max(...edgeErrors.map(Math.abs))),
      };
    });
}
