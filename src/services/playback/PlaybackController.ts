import type { EditOptions } from '../../rhythm/timelineOrigin';
import type { SoundSet, Volumes } from '../../types/metronome';
import type { PlayedInterval } from '../../types/playback';
import type { BarProgress, BeatWindow } from '../../types/playbackClock';
import type { Unsubscribe } from '../../types/subscription';
import type { SessionStopReason } from '../audioSession/AudioSession';
import type { OutputSettings } from './createDeviceOutputs';
import type { PlaybackSetup } from './playbackSetup';

type StopReason = SessionStopReason | 'failure';

export interface PlaybackRequest {
  setup: PlaybackSetup;
  settings: OutputSettings;
}

export type PlaybackEvent =
  /** Sent with each clock reading, and with null when a playback starts or stops. */
  | { type: 'beatWindow'; beatWindow: BeatWindow | null }
  /** Sent on change, at most once for each clock reading however short the bars are. */
  | { type: 'barProgress'; progress: BarProgress }
  | { type: 'playedInterval'; interval: PlayedInterval }
  /** Playback ended without a call to `stopPlayback`, and will not resume. */
  | { type: 'stop'; reason: StopReason }
  | { type: 'soundFallback' };

/** Plays one source at a time and synchronises every device output with it. */
export interface PlaybackController {
  /** Starts listening to the device. The returned function stops that, and any playback. */
  connectDevice: () => Unsubscribe;
  subscribe: (listener: (event: PlaybackEvent) => void) => Unsubscribe;
  /** Replaces any playback or preview. */
  startPlayback: (request: PlaybackRequest, countInBars: number) => void;
  /** `request` must be for the source that is playing. */
  updatePlayback: (request: PlaybackRequest, options: EditOptions) => void;
  stopPlayback: () => void;
  /** Plays one bar of `soundSet`. Does nothing during playback. */
  previewSoundSet: (soundSet: SoundSet, volumes: Volumes) => void;
}
