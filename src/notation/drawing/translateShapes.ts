import type { PathShape } from './Shape';

export function translateShapes(shapes: readonly PathShape[], dx: number, dy: number): PathShape[] {
  return shapes.map(
    ({ kind, bounds: { left, top, right, bottom }, x, y, pathData, strokeWidth }) => ({
      kind,
      bounds: { left: left + dx, top: top + dy, right: right + dx, bottom: bottom + dy },
      x: x + dx,
      y: y + dy,
      pathData,
      strokeWidth,
    }),
  );
}
