import type { Translation } from '../Translation';

export const training: Translation<'training'> = {};
