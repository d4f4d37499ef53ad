import type { Translation } from '../Translation';

export const playback: Translation<'playback'> = {};
