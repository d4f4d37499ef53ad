import type { Shortcuts } from './Shortcuts';

/** Implemented for each platform in the `.ios` and `.android` files of the same name. */
export function createNativeShortcuts(): Shortcuts;
