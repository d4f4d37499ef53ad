import { HANDS, STROKE_TYPES } from '../../types/exercise';
import { SOUND_SETS } from '../../types/metronome';
import { CLICK_ROLES, type SampleId } from '../../types/sound';

export const SAMPLE_IDS: readonly SampleId[] = [
  ...SOUND_SETS.flatMap((soundSet) => CLICK_ROLES.map((role) => `${soundSet}-${role}` as const)),
  'poly-downbeat',
  'poly-beat',
  'countIn-stick',
  ...STROKE_TYPES.flatMap((type) => HANDS.map((hand) => `stroke-${type}-${hand}` as const)),
];
