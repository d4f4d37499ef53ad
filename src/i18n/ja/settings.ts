import type { Translation } from '../Translation';

export const settings: Translation<'settings'> = {};
