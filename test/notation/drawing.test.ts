import type { Shape } from '../../src/notation/drawing/Shape';
import { createDrawing } from '../../src/notation/drawing/createDrawing';
import { drawLine } from '../../src/notation/drawing/primitives';
import { recordShapes } from '../../src/notation/drawing/recordShapes';
import { translateShapes } from '../../src/notation/drawing/translateShapes';
import { drawLetter } from '../../src/notation/score/engraveSticking';

function mergeShapes(shapes: Shape[]) {
  return createDrawing({
    shapes,
    viewport: { left: 0, top: 0, right: 100, bottom: 100 },
    scale: 1,
  });
}

test('records every point of a curve relative to its start', () => {
  const [shape] = recordShapes('tie', {}, (context) => {
    context.beginPath().moveTo(10, 10).bezierCurveTo(12, 15, 18, 15, 20, 10).fill();
  });

  expect(shape.pathData).toBe('m10 10c2 5 8 5 10 0');
});

test('continues from the start of a closed subpath', () => {
  const [shape] = recordShapes('beam', {}, (context) => {
    context.beginPath().moveTo(10, 10).lineTo(30, 10).closePath().moveTo(10, 15).fill();
  });

  expect(shape.pathData).toBe('m10 10l20 0zm0 5');
});

test('merges a shape and its translated copy into one path', () => {
  const stem = drawLine('stem', [0, 0], [0, -40], 1.5);

  const { pathLayers } = mergeShapes([...stem, ...translateShapes(stem, 30, 60)]);

  expect(pathLayers).toEqual([
    { color: 'text', strokeWidth: 1.5, pathData: 'M0.00 0.00m0 0l0 -40M30.00 60.00m0 0l0 -40' },
  ]);
});

test('gives R and L letters different colours', () => {
  const { textLayers } = mergeShapes([
    ...drawLetter('R', 10, 0, 20),
    ...drawLetter('L', 30, 0, 20),
    ...drawLetter('R', 50, 0, 20),
  ]);

  expect(textLayers).toMatchObject([
    { color: 'text', text: 'RR' },
    { color: 'leftHand', text: 'L' },
  ]);
});
