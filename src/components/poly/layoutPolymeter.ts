import { getPolymeterCycle, getSixteenthCount } from '../../rhythm/poly';
import type { Meter } from '../../types/metronome';

const MIN_BAR_WIDTH = 12;

interface PolymeterLayout {
  primaryBarWidth: number;
  secondaryBarWidth: number;
  /** True when only the start of the cycle fits. */
  isTruncated: boolean;
}

/** Fits one cycle of both meters in `width` points, unless that makes a bar too narrow to see. */
export function layoutPolymeter(
  primaryMeter: Meter,
  secondaryMeter: Meter,
  width: number,
): PolymeterLayout {
  const primaryLength = getSixteenthCount(primaryMeter);
  const secondaryLength = getSixteenthCount(secondaryMeter);
  const { primaryBarCount } = getPolymeterCycle(primaryMeter, secondaryMeter);
  const fittedScale = width / (primaryBarCount * primaryLength);
  const scale = Math.max(fittedScale, MIN_BAR_WIDTH / Math.min(primaryLength, secondaryLength));

  return {
    primaryBarWidth: primaryLength * scale,
    secondaryBarWidth: secondaryLength * scale,
    isTruncated: scale > fittedScale,
  };
}
