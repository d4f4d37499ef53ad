/** Display text, already in the app's language. */
export interface LiveStatusContent {
  /** "Metronome" or the title of the exercise. */
  title: string;
  /** "120", or the range "100 → 110" during a build or modulation. */
  tempoText: string;
  /** "7/8" */
  meterText: string;
  /** "Playing" */
  playStateText: string;
}

/** The lock screen display: a Live Activity on iOS, the playback notification on Android. */
export interface LiveStatus {
  /** Shows the status, or updates the one that is showing. */
  showStatus: (content: LiveStatusContent) => void;
  /** Also removes a status left by an earlier launch. Background audio continues. */
  hideStatus: () => void;
}
