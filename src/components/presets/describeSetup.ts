import type { TFunction } from 'i18next';
import { isAccentPracticeOn } from '../../rhythm/accentPattern';
import { isFeelApplicable } from '../../rhythm/grid';
import { getSubdivisionCount, getSubdivisionNoteValue } from '../../rhythm/subdivision';
import type { MetronomeState } from '../../types/metronome';

function describeSubdivision(state: MetronomeState, t: TFunction): string {
  if (state.subdivision === 'nested') return t('presets.summary.nested', { ...state.tupletNest });
  const { denominator, tupletCount } = getSubdivisionNoteValue(
    state.den,
    getSubdivisionCount(state),
  );
  return tupletCount === null
    ? t('presets.summary.notes', { denominator })
    : t('presets.summary.tuplet', { tupletCount });
}

/** Returns the meter with its grouping and subdivision. */
export function describeMeter(state: MetronomeState, t: TFunction): string {
  const { num, den, grouping, subdivision } = state;
  const parts = [`${num}/${den}`];
  if (grouping.length > 1) parts.push(grouping.join('+'));
  if (subdivision !== 'none') parts.push(describeSubdivision(state, t));
  return parts.join(t('presets.summary.separator'));
}

/** Returns a short label for each trainer that is on. */
export function describeTrainers(state: MetronomeState, t: TFunction): string[] {
  const { bpm, drop, build, feel, swingPct, poly, modulation } = state;
  const buildKey = build.targetBpm < bpm ? 'buildDown' : 'build';
  const isFeelAudible = feel !== 'straight' && isFeelApplicable(state.subdivision);
  return [
    drop.on && t('presets.summary.drop', { ...drop }),
    build.on && t(`presets.summary.${buildKey}`, { ...build }),
    isAccentPracticeOn(state) && t('presets.summary.accent'),
    isFeelAudible && t(`presets.summary.${feel}`, { swingPct }),
    poly.mode === 'rhythm' && t('presets.summary.polyrhythm', { ...poly }),
    poly.mode === 'meter' && t('presets.summary.polymeter', { ...poly.meter2 }),
    modulation.on && t('presets.summary.modulation'),
  ].filter((label) => label !== false);
}

export function describeTempo({ bpm }: MetronomeState, t: TFunction): string {
  return t('presets.summary.tempo', { bpm });
}

export function suggestPresetName(state: MetronomeState, t: TFunction): string {
  return `${describeTempo(state, t)} ${state.num}/${state.den}`;
}
