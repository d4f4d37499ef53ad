import type { Translation } from '../Translation';

export const storage: Translation<'storage'> = {};
