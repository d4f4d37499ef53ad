import { getPercentile } from '../../../../scripts/benchmark/measurement';
import { createRandom, type Random } from '../../../../scripts/createRandom';
import { getItemAt } from '../../../../src/utils/getItemAt';
import { detectOnsets } from '../../../support/detectOnsets';
import { createSimulatedPhone, type SimulatedPhone } from './createSimulatedPhone';
import { createClickTimeline, createEdit } from './timelines';

// The edit lowers the volume and keeps the tempo, so the output shows both its time and its phase.
const EDITED_VOLUMES = { accent: 0.25, beat: 0.25, sub: 0.25 };
const MAX_EDITED_LEVEL = 0.3;

interface EditResult {
  doubledClickCount: number;
  missedClickCount: number;
  phaseErrorMs: number;
  editToSoundMs: number;
}

export interface EditStatistics {
  doubledClickCount: number;
  missedClickCount: number;
  p95PhaseErrorMs: number;
  medianEditToSoundMs: number;
  p95EditToSoundMs: number;
}

/** Load 20–200 ms, start 30–250 ms with ±15 ms between playlists, output 20 or 200 ms. */
function createRandomPhone(random: Random): SimulatedPhone {
  const meanStartMs = 30 + 220 * random();
  const outputMs = random() < 0.5 ? 20 : 200;
  const isOutputInClock = random() < 0.5;
  return createSimulatedPhone({
    getLatencies: () => ({
      loadMs: 20 + 180 * random(),
      startMs: meanStartMs - 15 + 30 * random(),
      outputMs,
      isOutputInClock,
    }),
  });
}

/** JS stalls for up to 100 ms, once a second on average. */
function advanceWithStalls(phone: SimulatedPhone, minDurationMs: number, random: Random): void {
  const endMs = phone.getNowMs() + minDurationMs;
  while (phone.getNowMs() < endMs) {
    phone.stallThread(100 * random());
    phone.advanceTime(2000 * random());
  }
}

async function measureEdit(bpm: number, random: Random): Promise<EditResult> {
  const phone = createRandomPhone(random);
  const timeline = createClickTimeline({ bpm });
  await phone.startPlayback(timeline);
  // The slowest phone has played its first second after 1.7 s.
  phone.advanceTime(1700 + 1000 * random());
  const editMs = phone.getNowMs();
  phone.engine.replaceTimeline(createEdit(timeline, { volumes: EDITED_VOLUMES }));
  const beatMs = 60_000 / bpm;
  advanceWithStalls(phone, 3000 + beatMs, random);

  const onsets = detectOnsets(phone.getOutputPcm());
  const intervalsMs = onsets
    .slice(1)
    .map(({ seconds }, index) => (seconds - getItemAt(onsets, index).seconds) * 1000);
  const beatCounts = intervalsMs.map((intervalMs) => Math.round(intervalMs / beatMs));
  const phaseErrorsMs = intervalsMs.map((intervalMs, index) =>
    Math.abs(intervalMs - getItemAt(beatCounts, index) * beatMs),
  );
  const firstEditedOnset = onsets.find(({ level }) => level < MAX_EDITED_LEVEL);
  return {
    doubledClickCount: beatCounts.filter((beatCount) => beatCount === 0).length,
    missedClickCount: getSum(beatCounts.map((beatCount) => Math.max(0, beatCount - 1))),
    phaseErrorMs: Math.max(...phaseErrorsMs),
    editToSoundMs: (firstEditedOnset?.seconds ?? Infinity) * 1000 - editMs,
  };
}

function getSum(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Makes one edit on each of `trialCount` seeded random phones, and analyses their output PCM. */
export async function measureEdits(bpm: number, trialCount: number): Promise<EditStatistics> {
  const random = createRandom(`edits at ${bpm}`);
  const results: EditResult[] = [];
  while (results.length < trialCount) results.push(await measureEdit(bpm, random));

  const getValues = (field: keyof EditResult): number[] => results.map((result) => result[field]);
  return {
    doubledClickCount: getSum(getValues('doubledClickCount')),
    missedClickCount: getSum(getValues('missedClickCount')),
    p95PhaseErrorMs: getPercentile(getValues('phaseErrorMs'), 0.95),
    medianEditToSoundMs: getPercentile(getValues('editToSoundMs'), 0.5),
    p95EditToSoundMs: getPercentile(getValues('editToSoundMs'), 0.95),
  };
}
