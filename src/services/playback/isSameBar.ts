import type { BarContext } from '../../types/timeline';

export function isSameBar(left: BarContext, right: BarContext): boolean {
  return left.barNumber === right.barNumber && left.isCountIn === right.isCountIn;
}
