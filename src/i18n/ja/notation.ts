import type { Translation } from '../Translation';

export const notation: Translation<'notation'> = {};
