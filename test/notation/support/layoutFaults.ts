import type { Layout, Shape, ShapeKind } from '../../../src/notation/drawing/Shape';
import { doBoundsOverlap } from '../../../src/notation/drawing/bounds';

/** The kinds that are drawn touching each other. Any other overlap is a collision. */
const JOINED_KINDS: Partial<Record<ShapeKind, ShapeKind[]>> = {
  staffLine: ['clef', 'barline', 'groupDivider', 'notehead', 'stem', 'flag'],
  stem: ['notehead', 'beam', 'flag', 'slash', 'buzz'],
  flag: ['slash'],
};

function areJoined(first: Shape, second: Shape) {
  return (
    JOINED_KINDS[first.kind]?.includes(second.kind) ||
    JOINED_KINDS[second.kind]?.includes(first.kind)
  );
}

/** The box of a flag reaches down to the corner of its own notehead's box, though its ink does not. */
function isOwnFlag(notehead: Shape, flag: Shape) {
  return (
    notehead.kind === 'notehead' &&
    flag.kind === 'flag' &&
    Math.abs(notehead.bounds.right - flag.bounds.left) < 2
  );
}

function formatShape({ kind, bounds }: Shape) {
  return `${kind} at (${bounds.left.toFixed(1)}, ${bounds.top.toFixed(1)})`;
}

export function findCollisions({ shapes }: Layout) {
  return shapes.flatMap((first, index) =>
    shapes
      .slice(index + 1)
      .filter((second) => doBoundsOverlap(first.bounds, second.bounds))
      .filter((second) => !areJoined(first, second) && !isOwnFlag(first, second))
      .map((second) => `${formatShape(first)} overlaps ${formatShape(second)}`),
  );
}

/** Also reports a shape whose bounds are not numbers. */
export function findClippedShapes({ shapes, viewport }: Layout) {
  const isVisible = ({ bounds }: Shape) =>
    bounds.left >= viewport.left &&
    bounds.top >= viewport.top &&
    bounds.right <= viewport.right &&
    bounds.bottom <= viewport.bottom;
  return shapes.filter((shape) => !isVisible(shape)).map(formatShape);
}
