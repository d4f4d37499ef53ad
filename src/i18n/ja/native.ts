import type { Translation } from '../Translation';

export const native: Translation<'native'> = {};
