import type { MetronomeSheetName } from '../../types/navigation';
import type { IconName } from '../common/Icon';

export const METRONOME_SHEETS: readonly { name: MetronomeSheetName; icon: IconName }[] = [
  { name: 'Meter', icon: 'grid' },
  { name: 'Training', icon: 'barbell' },
  { name: 'Poly', icon: 'layers' },
  { name: 'Sound', icon: 'volume-high' },
];
