import type { Unsubscribe } from '../../types/subscription';

export type SessionStopReason =
  /** A call, an alarm, a voice assistant or another app took the audio output. */
  | 'interruption'
  | 'outputChange'
  | 'mediaServicesReset'
  /** The user pressed Stop in the Android notification. */
  | 'userRequest';

/** The operating system's side of playback: permission to run in the background, and its end. */
export interface AudioSession {
  /** Call when playback starts. On Android this starts the foreground service. */
  beginSession: () => void;
  endSession: () => void;
  /** Reports each event after which playback must stop and stay stopped. */
  subscribe: (listener: (reason: SessionStopReason) => void) => Unsubscribe;
}
