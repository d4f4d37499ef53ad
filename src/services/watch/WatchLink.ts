import type { AccentLevel } from '../../types/metronome';
import type { Unsubscribe } from '../../types/subscription';

export interface WatchMessage {
  bpm: number;
  num: number;
  den: number;
  accents: AccentLevel[];
  /** The epoch millisecond of a downbeat at this tempo. Null means stop. */
  startedAt: number | null;
}

export type WatchStatus =
  | 'notPaired'
  | 'appNotInstalled'
  /** The watch app is installed but closed or out of range. */
  | 'unreachable'
  | 'connected';

export interface WatchLink {
  send: (message: WatchMessage) => void;
  getStatus: () => WatchStatus;
  subscribe: (listener: (status: WatchStatus) => void) => Unsubscribe;
}
