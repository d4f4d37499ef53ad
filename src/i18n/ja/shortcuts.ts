import type { Translation } from '../Translation';

export const shortcuts: Translation<'shortcuts'> = {};
