import type { Meter } from '../types/metronome';

/** The bars that each meter plays until both downbeats coincide again. */
interface PolymeterCycle {
  primaryBarCount: number;
  secondaryBarCount: number;
}

/** Returns the onsets of one polyrhythm layer as fractions of the bar. */
export function getPolyrhythmPositions(beatCount: number): number[] {
  return Array.from({ length: beatCount }, (_, beatIndex) => beatIndex / beatCount);
}

function getGreatestCommonDivisor(left: number, right: number): number {
  return right === 0 ? left : getGreatestCommonDivisor(right, left % right);
}

/** Returns the length of one bar in sixteenth notes, an integer in every meter. */
export function getSixteenthCount({ num, den }: Meter): number {
  return (num * 16) / den;
}

export function getPolymeterCycle(primaryMeter: Meter, secondaryMeter: Meter): PolymeterCycle {
  const primaryLength = getSixteenthCount(primaryMeter);
  const secondaryLength = getSixteenthCount(secondaryMeter);
  const divisor = getGreatestCommonDivisor(primaryLength, secondaryLength);
  return { primaryBarCount: secondaryLength / divisor, secondaryBarCount: primaryLength / divisor };
}
