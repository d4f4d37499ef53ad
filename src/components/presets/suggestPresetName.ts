import type { TFunction } from 'i18next';
import { describeTempo } from '../../rhythm/describeSetup';
import type { MetronomeState } from '../../types/metronome';
import { formatMeter } from '../../utils/formatMeter';

export function suggestPresetName(state: MetronomeState, t: TFunction): string {
  return `${describeTempo(state, t)} ${formatMeter(state)}`;
}
