import type { Translation } from '../Translation';

export const common: Translation<'common'> = {};
