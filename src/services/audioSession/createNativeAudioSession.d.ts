import type { AudioSession } from './AudioSession';

/** Implemented for each platform in the `.ios` and `.android` files of the same name. */
export function createNativeAudioSession(): AudioSession;
