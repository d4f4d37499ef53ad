import type { Bounds, Shape } from './Shape';

export function getUnionBounds(shapes: readonly Shape[]): Bounds {
  return {
    left: Math.min(...shapes.map(({ bounds }) => bounds.left)),
    top: Math.min(...shapes.map(({ bounds }) => bounds.top)),
    right: Math.max(...shapes.map(({ bounds }) => bounds.right)),
    bottom: Math.max(...shapes.map(({ bounds }) => bounds.bottom)),
  };
}

export function expandBounds({ left, top, right, bottom }: Bounds, margin: number): Bounds {
  return { left: left - margin, top: top - margin, right: right + margin, bottom: bottom + margin };
}

export function doBoundsOverlap(first: Bounds, second: Bounds): boolean {
  return (
    first.left < second.right &&
    second.left < first.right &&
    first.top < second.bottom &&
    second.top < first.bottom
  );
}
