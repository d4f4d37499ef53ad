import { createMetronomeTimeline } from '../../src/rhythm/metronomeTimeline';
import type { SampleId, SoundEvent, SoundLayer } from '../../src/types/sound';
import type { Timeline } from '../../src/types/timeline';
import { createMetronomeState, type MetronomeOverrides } from '../support/createMetronomeState';

export function createTimeline(overrides: MetronomeOverrides = {}, countInBars = 0) {
  return createMetronomeTimeline(createMetronomeState(overrides), countInBars);
}

/** Rounds to a nanosecond, so that a test can compare with a decimal literal. */
function roundSeconds(seconds: number) {
  return Number(seconds.toFixed(9));
}

export function getOnsets(items: { onsetSeconds: number }[]) {
  return items.map((item) => roundSeconds(item.onsetSeconds));
}

export function getSampleIds(events: SoundEvent[]) {
  return events.map((event) => event.sampleId);
}

export function getGains(events: SoundEvent[]) {
  return events.map((event) => event.gain);
}

export function filterBySample(events: SoundEvent[], ...sampleIds: SampleId[]) {
  return events.filter((event) => sampleIds.includes(event.sampleId));
}

export function filterByLayer(events: SoundEvent[], layer: SoundLayer) {
  return events.filter((event) => event.layer === layer);
}

/** Returns the first beat of each bar that starts before `endSeconds`. */
export function getDownbeats(timeline: Timeline, endSeconds: number) {
  return timeline
    .getBeats(0, endSeconds)
    .filter((beat) => beat.layer === 'primary' && beat.beatIndex === 0);
}

/** Returns the tempo on each of the first `barCount` downbeats. */
export function getBarTempos(timeline: Timeline, barCount: number) {
  return getDownbeats(timeline, 120)
    .slice(0, barCount)
    .map((beat) => beat.bpm);
}

export function getMutedBarNumbers(timeline: Timeline, endSeconds: number) {
  return getDownbeats(timeline, endSeconds)
    .filter((beat) => beat.isMuted)
    .map((beat) => beat.barNumber);
}

/** Returns the sum of each layer's highest gain, which is the highest level that a mix can reach. */
export function getPeakGain(events: SoundEvent[]) {
  const layers = [...new Set(events.map((event) => event.layer))];
  return layers.reduce(
    (sum, layer) => sum + Math.max(...getGains(filterByLayer(events, layer))),
    0,
  );
}
