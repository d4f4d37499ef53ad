import { Flow, Glyph } from 'vexflow/bravura';
import type { PathShape, ShapeKind } from './Shape';
import { recordShapes, type Transform } from './recordShapes';
import { translateShapes } from './translateShapes';

type Point = [x: number, y: number];

const ARC_THICKNESS = 1.7;

/** Stays small, because every caller passes a constant scale and slant. */
const glyphCache: Record<string, PathShape[]> = {};

export function drawPolyline(
  kind: ShapeKind,
  [firstPoint, ...otherPoints]: [Point, ...Point[]],
  strokeWidth: number,
): PathShape[] {
  return recordShapes(kind, {}, (context) => {
    context.beginPath().moveTo(...firstPoint);
    otherPoints.forEach((point) => context.lineTo(...point));
    context.setLineWidth(strokeWidth).stroke();
  });
}

export function drawLine(
  kind: ShapeKind,
  start: Point,
  end: Point,
  strokeWidth: number,
): PathShape[] {
  return drawPolyline(kind, [start, end], strokeWidth);
}

/** Draws a tapered arc that hangs `depth` below its end points. */
export function drawArc(
  kind: ShapeKind,
  [startX, startY]: Point,
  [endX, endY]: Point,
  depth: number,
): PathShape[] {
  const shoulderWidth = (endX - startX) / 4;
  // A symmetric cubic curve reaches 3/4 of the way to its control points.
  const outerOffset = depth / 0.75;
  const innerOffset = (depth - ARC_THICKNESS) / 0.75;
  const leftX = startX + shoulderWidth;
  const rightX = endX - shoulderWidth;

  return recordShapes(kind, {}, (context) => {
    context
      .beginPath()
      .moveTo(startX, startY)
      .bezierCurveTo(leftX, startY + outerOffset, rightX, endY + outerOffset, endX, endY)
      .bezierCurveTo(rightX, endY + innerOffset, leftX, startY + innerOffset, startX, startY)
      .fill();
  });
}

/** `glyphName` is a SMuFL name in the Bravura font. */
export function drawGlyph(
  kind: ShapeKind,
  glyphName: string,
  { x = 0, y = 0, scale = 1, slant = 0 }: Transform,
): PathShape[] {
  const key = `${kind} ${glyphName} ${scale} ${slant}`;
  glyphCache[key] ??= recordShapes(kind, { scale, slant }, (context) => {
    Glyph.renderGlyph(context, 0, 0, Flow.NOTATION_FONT_SCALE, glyphName);
  });
  return translateShapes(glyphCache[key], x, y);
}

export function getGlyphWidth(glyphName: string): number {
  return Glyph.getWidth(glyphName, Flow.NOTATION_FONT_SCALE);
}
