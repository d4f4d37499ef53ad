import { lightFormat } from 'date-fns/lightFormat';
import { subDays } from 'date-fns/subDays';
import { subSeconds } from 'date-fns/subSeconds';
import { createRandom } from '../../scripts/createRandom';
import { EXERCISES } from '../../src/data/exerciseLibrary';
import { clampBpm } from '../../src/rhythm/tempo';
import type { Language } from '../../src/types/language';
import type { LogEntry } from '../../src/types/userData';
import { getItemAt } from '../../src/utils/getItemAt';
import { createSampleId } from './createSampleId';

/** The exercises that the sample drummer practises, by their number in the library. */
export const SAMPLE_EXERCISES = [7, 16, 21, 1, 6, 38, 20, 19].map((exerciseNumber) =>
  getItemAt(EXERCISES, exerciseNumber - 1),
);

const NOTES: Record<Language, string[]> = {
  ja: ['左の2打目が弱い', '力まずに叩けた', '後半で走りやすい', 'アクセントの高さをそろえる'],
  en: ['Weak second left', 'Stayed relaxed', 'Rushing in bar 2', 'Match the accent heights'],
};

const SEED = 'sample log';
const NOTE_PROBABILITY = 0.35;
const MIN_DAILY_ENTRY_COUNT = 2;
const MAX_PRACTICE_DAY_COUNT = 2500;
/** A rest day follows this many practice days. */
const STREAK_DAY_COUNT = 4;

/** Returns `entryCount` entries, newest first, whose tempos rise toward today. */
export function createSampleLog(entryCount: number, language: Language, now: Date): LogEntry[] {
  const getRandom = createRandom(SEED);
  const pickRandom = <Item>(items: Item[]): Item =>
    getItemAt(items, Math.floor(getRandom() * items.length));
  const dailyEntryCount = Math.max(
    MIN_DAILY_ENTRY_COUNT,
    Math.ceil(entryCount / MAX_PRACTICE_DAY_COUNT),
  );

  return Array.from({ length: entryCount }, (_, index) => {
    const practiceDayIndex = Math.floor(index / dailyEntryCount);
    const day = subDays(now, practiceDayIndex + Math.floor(practiceDayIndex / STREAK_DAY_COUNT));
    const exercise = getItemAt(SAMPLE_EXERCISES, index % SAMPLE_EXERCISES.length);
    const progress = 1 - index / entryCount;
    return {
      id: createSampleId(index),
      exerciseId: exercise.id,
      date: lightFormat(day, 'yyyy-MM-dd'),
      maxBpm: clampBpm(exercise.suggestedBpm * (0.85 + 0.4 * progress + 0.1 * getRandom())),
      minutes: pickRandom([5, 10, 15, 20, 25]),
      note: getRandom() < NOTE_PROBABILITY ? pickRandom(NOTES[language]) : '',
      createdAt: subSeconds(day, index % dailyEntryCount).toISOString(),
    };
  });
}
