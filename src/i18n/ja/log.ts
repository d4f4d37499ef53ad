import type { Translation } from '../Translation';

export const log: Translation<'log'> = {};
