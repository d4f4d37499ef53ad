import type { TFunction } from 'i18next';
import { isAccentPracticeOn } from '../../rhythm/accentPattern';
import { isFeelApplicable } from '../../rhythm/grid';
import { getSubdivisionCount, getSubdivisionNoteValue } from '../../rhythm/subdivision';
import type { MetronomeState } from '../../types/metronome';
import { formatMeter } from '../../utils/formatMeter';
import { getItemAt } from '../../utils/getItemAt';
import type { IconName } from '../common/Icon';

/** Note values with denominators 2 to 64. */
const NOTE_NAMES = [
  'half',
  'quarter',
  'eighth',
  'sixteenth',
  'thirtySecond',
  'sixtyFourth',
] as const;

interface TrainerDescription {
  icon: IconName;
  label: string;
}

function describeSubdivision(state: MetronomeState, t: TFunction): string | null {
  const { subdivision, tupletNest, den } = state;
  if (subdivision === 'none') return null;
  if (subdivision !== 'eighth' && subdivision !== 'sixteenth') {
    return t(`presets.summary.tuplets.${subdivision}`, { ...tupletNest });
  }
  const { denominator } = getSubdivisionNoteValue(den, getSubdivisionCount(state));
  return t(`presets.summary.notes.${getItemAt(NOTE_NAMES, Math.log2(denominator) - 1)}`);
}

/** Returns the meter with its grouping and subdivision. */
export function describeMeter(state: MetronomeState, t: TFunction): string {
  const groupingText = state.grouping.length > 1 ? state.grouping.join('+') : null;
  return [formatMeter(state), groupingText, describeSubdivision(state, t)]
    .filter(Boolean)
    .join(t('presets.summary.separator'));
}

/** Describes each trainer that sounds, in the words of its badge on the home screen. */
export function describeTrainers(state: MetronomeState, t: TFunction): TrainerDescription[] {
  const { bpm, subdivision, drop, build, feel, swingPct, poly, modulation } = state;
  const trainers: TrainerDescription[] = [];

  function addTrainer(icon: IconName, label: string): void {
    trainers.push({ icon, label });
  }

  if (drop.on) addTrainer('volume-mute', t('home.badges.drop', { ...drop }));
  if (build.on) {
    const icon = build.targetBpm < bpm ? 'trending-down' : 'trending-up';
    addTrainer(icon, t('home.badges.build', { startBpm: bpm, targetBpm: build.targetBpm }));
  }
  if (isAccentPracticeOn(state)) addTrainer('flash', t('home.badges.accentPractice'));
  if (feel !== 'straight' && isFeelApplicable(subdivision)) {
    addTrainer('pulse', t(`home.badges.${feel}`, { swingPct }));
  }
  if (poly.mode === 'rhythm') addTrainer('layers', t('home.badges.polyrhythm', { ...poly }));
  if (poly.mode === 'meter') {
    const meters = { primaryMeter: formatMeter(state), secondaryMeter: formatMeter(poly.meter2) };
    addTrainer('layers', t('home.badges.polymeter', meters));
  }
  if (modulation.on) addTrainer('swap-horizontal', t('presets.summary.modulation'));
  return trainers;
}

export function describeTempo({ bpm }: MetronomeState, t: TFunction): string {
  return t('presets.summary.tempo', { bpm });
}

export function suggestPresetName(state: MetronomeState, t: TFunction): string {
  return `${describeTempo(state, t)} ${formatMeter(state)}`;
}
