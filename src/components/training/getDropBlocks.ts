import { isBarMuted } from '../../rhythm/clickDrop';
import type { ClickDrop } from '../../types/metronome';

const MAX_BLOCK_COUNT = 12;

interface DropBlock {
  /** A bar number, or a range such as `1–16`. */
  label: string;
  barCount: number;
  isMuted: boolean;
}

/** Returns one block a bar for two cycles, or for one. A longer cycle gives one block a phase. */
export function getDropBlocks(drop: ClickDrop): DropBlock[] {
  const { playBars, muteBars } = drop;
  const cycleBarCount = playBars + muteBars;

  function createBlock(barNumber: number, barCount: number): DropBlock {
    return {
      label: barCount === 1 ? String(barNumber) : `${barNumber}–${barNumber + barCount - 1}`,
      barCount,
      isMuted: isBarMuted({ ...drop, on: true }, barNumber),
    };
  }

  if (cycleBarCount > MAX_BLOCK_COUNT) {
    return [createBlock(1, playBars), createBlock(playBars + 1, muteBars)];
  }
  const cycleCount = 2 * cycleBarCount <= MAX_BLOCK_COUNT ? 2 : 1;
  return Array.from({ length: cycleCount * cycleBarCount }, (_, barIndex) =>
    createBlock(barIndex + 1, 1),
  );
}
