import type { Translation } from '../Translation';

export const sound: Translation<'sound'> = {};
