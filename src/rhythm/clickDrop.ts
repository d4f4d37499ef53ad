import type { ClickDrop } from '../types/metronome';

// `barNumber` starts at 1 in the first bar that the drop counts.

function getCycleBarIndex({ playBars, muteBars }: ClickDrop, barNumber: number): number {
  return (barNumber - 1) % (playBars + muteBars);
}

export function isBarMuted(drop: ClickDrop, barNumber: number): boolean {
  return drop.on && getCycleBarIndex(drop, barNumber) >= drop.playBars;
}

/** Returns the bars until `drop` next mutes or unmutes, including bar `barNumber`. */
export function getDropBarsRemaining(drop: ClickDrop, barNumber: number): number {
  const phaseEndBarIndex = drop.playBars + (isBarMuted(drop, barNumber) ? drop.muteBars : 0);
  return phaseEndBarIndex - getCycleBarIndex(drop, barNumber);
}
