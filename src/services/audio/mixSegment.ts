import type { SampleId, SoundEvent, SoundLayer } from '../../types/sound';
import type { Timeline } from '../../types/timeline';
import { convertFramesToSeconds, convertSecondsToFrames } from './pcm';

export type SampleLookup = (sampleId: SampleId) => Int16Array;

/** No sample is longer, so an earlier onset cannot reach into a segment. */
export const MAX_SAMPLE_FRAME_COUNT = convertSecondsToFrames(0.14);

/** A truncated sample fades out over 1 ms, because a step in the waveform is heard as a pop. */
const FADE_FRAME_COUNT = convertSecondsToFrames(0.001);

/** One sounding sample. Its frames are counted from the start of the segment. */
interface Voice {
  sample: Int16Array;
  gain: number;
  onsetFrame: number;
  /** The next onset in the same layer, or Infinity. */
  cutoffFrame: number;
}

function createVoices(events: SoundEvent[], getSample: SampleLookup, startFrame: number): Voice[] {
  const latestVoices: Partial<Record<SoundLayer, Voice>> = {};
  return events.map(({ sampleId, layer, gain, onsetSeconds }) => {
    // Rounding the absolute time, never an interval, is what prevents drift.
    const onsetFrame = convertSecondsToFrames(onsetSeconds) - startFrame;
    const voice = { sample: getSample(sampleId), gain, onsetFrame, cutoffFrame: Infinity };
    const previousVoice = latestVoices[layer];
    if (previousVoice) previousVoice.cutoffFrame = onsetFrame;
    latestVoices[layer] = voice;
    return voice;
  });
}

/** `| 0` truncates each term, so that the sum does not depend on the order of the voices. */
function addVoice(pcm: Int16Array, { sample, gain, onsetFrame, cutoffFrame }: Voice): void {
  const endFrame = Math.min(onsetFrame + sample.length, cutoffFrame, pcm.length);
  const fadeStartFrame = Math.min(cutoffFrame - FADE_FRAME_COUNT, endFrame);
  let frame = Math.max(onsetFrame, 0);
  for (; frame < fadeStartFrame; frame++) {
    pcm[frame] = (pcm[frame] ?? 0) + (((sample[frame - onsetFrame] ?? 0) * gain) | 0);
  }
  for (; frame < endFrame; frame++) {
    const fadedGain = (gain * (cutoffFrame - 1 - frame)) / FADE_FRAME_COUNT;
    pcm[frame] = (pcm[frame] ?? 0) + (((sample[frame - onsetFrame] ?? 0) * fadedGain) | 0);
  }
}

/**
 * Returns `frameCount` frames of `timeline` from `startFrame`, where frame 0 is its second 0.
 * It keeps no state: adjacent segments join into exactly the PCM of one long segment.
 */
export function mixSegment(
  timeline: Pick<Timeline, 'getSoundEvents'>,
  getSample: SampleLookup,
  startFrame: number,
  frameCount: number,
): Int16Array {
  // Earlier events contribute their tails. Later ones can start a fade-out inside the segment.
  const events = timeline.getSoundEvents(
    convertFramesToSeconds(startFrame - MAX_SAMPLE_FRAME_COUNT),
    convertFramesToSeconds(startFrame + frameCount + FADE_FRAME_COUNT),
  );
  const pcm = new Int16Array(frameCount);
  for (const voice of createVoices(events, getSample, startFrame)) addVoice(pcm, voice);
  return pcm;
}
