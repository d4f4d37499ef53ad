import type { Translation } from '../Translation';

export const practice: Translation<'practice'> = {};
