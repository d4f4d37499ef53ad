import { z } from 'zod';
import type { Range } from '../../constants/limits';

export function createIntegerSchema({ min, max }: Range): z.ZodInt {
  return z.int().min(min).max(max);
}
