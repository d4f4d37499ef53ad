import type { WatchLink } from './WatchLink';

/** Implemented for each platform in the `.ios` and `.android` files of the same name. */
export function createNativeWatchLink(): WatchLink;
