import type { Translation } from '../Translation';

export const meter: Translation<'meter'> = {};
