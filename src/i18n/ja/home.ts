import type { Translation } from '../Translation';

export const home: Translation<'home'> = {};
