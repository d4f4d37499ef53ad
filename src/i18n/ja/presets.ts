import type { Translation } from '../Translation';

export const presets: Translation<'presets'> = {};
