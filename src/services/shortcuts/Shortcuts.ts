import type { Unsubscribe } from '../../types/subscription';

export interface ShortcutReply {
  isSuccess: boolean;
  /** A sentence for the user, in the app's language. */
  message: string;
}

export interface ShortcutHandlers {
  /** Starts the metronome. A null `bpm` keeps the stored tempo. */
  start: (bpm: number | null) => ShortcutReply;
  stop: () => ShortcutReply;
  openPreset: (name: string) => ShortcutReply;
  /** Answers a link that names no valid command. */
  rejectLink: () => ShortcutReply;
}

/** Voice commands, launcher shortcuts and `kizami://` links. */
export interface Shortcuts {
  /** Also delivers the command that launched the app, and speaks the replies where needed. */
  subscribe: (handlers: ShortcutHandlers) => Unsubscribe;
  /** Offers the saved presets to Siri and the launcher, most recently updated first. */
  setPresetNames: (names: string[]) => void;
}
