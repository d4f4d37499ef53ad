import type { Translation } from '../Translation';

export const poly: Translation<'poly'> = {};
