import type { Meter } from '../types/metronome';

export function formatMeter({ num, den }: Meter): string {
  return `${num}/${den}`;
}
