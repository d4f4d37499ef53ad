import type { LiveStatus } from './LiveStatus';

/** Implemented for each platform in the `.ios` and `.android` files of the same name. */
export function createNativeLiveStatus(): LiveStatus;
