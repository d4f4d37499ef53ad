export type Cancel = () => void;

/** The engine's time source and timers. Tests and benchmarks pass simulated ones. */
export interface Runtime {
  getMonotonicMs: () => number;
  startTimer: (callback: () => void, delayMs: number) => Cancel;
  /** Android suspends timers while this is true. */
  isInBackground: () => boolean;
}
