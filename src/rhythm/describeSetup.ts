import type { TFunction } from 'i18next';
import type { Denominator, MetronomeState, Subdivision } from '../types/metronome';
import { formatGrouping } from '../utils/formatGrouping';
import { formatMeter } from '../utils/formatMeter';
import { getItemAt } from '../utils/getItemAt';
import { isAccentPracticeOn } from './accentPattern';
import { isFeelApplicable } from './grid';
import { getSubdivisionCount, getSubdivisionNoteValue } from './subdivision';

const NOTE_NAME_KEYS = ['1', '2', '4', '8', '16', '32', '64'] as const;

/** A trainer that sounds, with the icon and the words of its badge on the home screen. */
export interface TrainerDescription {
  icon:
    | 'volume-mute'
    | 'trending-up'
    | 'trending-down'
    | 'flash'
    | 'pulse'
    | 'layers'
    | 'swap-horizontal';
  label: string;
}

export function describeTempo({ bpm }: MetronomeState, t: TFunction): string {
  return t('meter.summary.tempo', { bpm });
}

export function joinLabels(labels: string[], t: TFunction): string {
  return labels.join(t('meter.summary.separator'));
}

/** Returns the true note value: `eighth` reads "16th" where `den` is 8. */
export function getSubdivisionName(
  subdivision: Subdivision,
  den: Denominator,
  t: TFunction,
): string {
  if (subdivision === 'nested') return t('meter.subdivision.names.nested');
  const subdivisionCount = getSubdivisionCount({ subdivision, tupletNest: null });
  const { denominator } = getSubdivisionNoteValue(den, subdivisionCount);
  const note = t(`meter.noteNames.${getItemAt(NOTE_NAME_KEYS, Math.log2(denominator))}`);
  return t(`meter.subdivision.names.${subdivision}`, { note });
}

/** Returns the meter with its grouping and subdivision. */
export function describeMeter(state: MetronomeState, t: TFunction): string {
  const { den, grouping, subdivision, tupletNest } = state;
  const labels = [formatMeter(state)];
  if (grouping.length > 1) labels.push(formatGrouping(grouping));
  if (subdivision === 'nested') labels.push(t('meter.summary.nested', { ...tupletNest }));
  else if (subdivision !== 'none') labels.push(getSubdivisionName(subdivision, den, t));
  const offBeatCount = state.accents.filter((level) => level === 'off').length;
  if (offBeatCount > 0) labels.push(t('meter.summary.offBeats', { count: offBeatCount }));
  return joinLabels(labels, t);
}

export function describeTrainingSheet(state: MetronomeState, t: TFunction): TrainerDescription[] {
  const { bpm, subdivision, drop, build, feel, swingPct } = state;
  const trainers: TrainerDescription[] = [];

  if (drop.on) trainers.push({ icon: 'volume-mute', label: t('home.badges.drop', { ...drop }) });
  if (build.on) {
    trainers.push({
      icon: build.targetBpm < bpm ? 'trending-down' : 'trending-up',
      label: t('home.badges.build', { startBpm: bpm, targetBpm: build.targetBpm }),
    });
  }
  if (isAccentPracticeOn(state)) {
    trainers.push({ icon: 'flash', label: t('home.badges.accentPractice') });
  }
  if (feel !== 'straight' && isFeelApplicable(subdivision)) {
    trainers.push({ icon: 'pulse', label: t(`home.badges.${feel}`, { swingPct }) });
  }
  return trainers;
}

export function describePolySheet(state: MetronomeState, t: TFunction): TrainerDescription[] {
  const { poly, modulation } = state;
  const trainers: TrainerDescription[] = [];

  if (poly.mode === 'rhythm') {
    trainers.push({ icon: 'layers', label: t('home.badges.polyrhythm', { ...poly }) });
  }
  if (poly.mode === 'meter') {
    const meters = { primaryMeter: formatMeter(state), secondaryMeter: formatMeter(poly.meter2) };
    trainers.push({ icon: 'layers', label: t('home.badges.polymeter', meters) });
  }
  if (modulation.on) {
    trainers.push({ icon: 'swap-horizontal', label: t('poly.summary.modulation') });
  }
  return trainers;
}

export function describeTrainers(state: MetronomeState, t: TFunction): TrainerDescription[] {
  return [...describeTrainingSheet(state, t), ...describePolySheet(state, t)];
}

export function describeSound({ soundSet, hapticsPhone }: MetronomeState, t: TFunction): string {
  const soundSetName = t(`sound.sets.${soundSet}.name`);
  return hapticsPhone ? joinLabels([soundSetName, t('sound.phoneHaptics.title')], t) : soundSetName;
}
