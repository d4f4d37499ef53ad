import type { SampleId, SoundEvent, SoundLayer } from '../../types/sound';
import type { Timeline } from '../../types/timeline';
import { convertFramesToSeconds, convertSecondsToFrames } from './pcm';

export type SampleLookup = (sampleId: SampleId) => Int16Array;

/**
 * Returns `frameCount` frames from `startFrame`, where frame 0 is second 0 of the timeline.
 * Calls are independent, and adjacent segments join into exactly the PCM of one long segment.
 */
type Mixer = (startFrame: number, frameCount: number) => Int16Array;

/** No sample is longer, so an earlier onset cannot reach into a segment. */
export const MAX_SAMPLE_FRAME_COUNT = convertSecondsToFrames(0.14);

/** A truncated sample fades out over 1 ms, because a step in the waveform is heard as a pop. */
const FADE_FRAME_COUNT = convertSecondsToFrames(0.001);

/** One sounding sample, with its gain applied. Frames count from the start of the segment. */
interface Voice {
  sample: Int16Array;
  onsetFrame: number;
  /** The next onset in the same layer, or Infinity. */
  cutoffFrame: number;
}

/** `pcm` is silent from `silentFrame` on. Returns that frame after `voice` is added. */
function addVoice(pcm: Int16Array, voice: Voice, silentFrame: number): number {
  const { sample, onsetFrame, cutoffFrame } = voice;
  const endFrame = Math.min(onsetFrame + sample.length, cutoffFrame, pcm.length);
  const fadeStartFrame = Math.min(cutoffFrame - FADE_FRAME_COUNT, endFrame);
  const overlapEndFrame = Math.min(silentFrame, fadeStartFrame);

  let frame = Math.max(onsetFrame, 0);
  for (; frame < overlapEndFrame; frame++) {
    pcm[frame] = (pcm[frame] ?? 0) + (sample[frame - onsetFrame] ?? 0);
  }
  // Over silence a copy equals a sum, and it is far quicker without a JIT.
  if (frame < fadeStartFrame) {
    pcm.set(sample.subarray(frame - onsetFrame, fadeStartFrame - onsetFrame), frame);
    frame = fadeStartFrame;
  }
  for (; frame < endFrame; frame++) {
    const fadeGain = (cutoffFrame - 1 - frame) / FADE_FRAME_COUNT;
    pcm[frame] = (pcm[frame] ?? 0) + Math.trunc((sample[frame - onsetFrame] ?? 0) * fadeGain);
  }
  return Math.max(silentFrame, endFrame);
}

export function createMixer(
  timeline: Pick<Timeline, 'getSoundEvents'>,
  getSample: SampleLookup,
): Mixer {
  // A timeline repeats a fixed set of samples and gains, which bounds this cache.
  const scaledSamples = new Map<string, Int16Array>();

  function getScaledSample({ sampleId, gain }: SoundEvent): Int16Array {
    const key = `${sampleId} ${gain}`;
    const sample = scaledSamples.get(key) ?? getSample(sampleId).map((value) => value * gain);
    scaledSamples.set(key, sample);
    return sample;
  }

  function createVoices(events: SoundEvent[], startFrame: number): Voice[] {
    const latestVoices: Partial<Record<SoundLayer, Voice>> = {};
    return events.map((event) => {
      // Rounding the absolute time, never an interval, is what prevents drift.
      const onsetFrame = convertSecondsToFrames(event.onsetSeconds) - startFrame;
      const voice = { sample: getScaledSample(event), onsetFrame, cutoffFrame: Infinity };
      const previousVoice = latestVoices[event.layer];
      if (previousVoice) previousVoice.cutoffFrame = onsetFrame;
      latestVoices[event.layer] = voice;
      return voice;
    });
  }

  return (startFrame, frameCount) => {
    // Earlier events contribute their tails. Later ones can start a fade-out inside the segment.
    const events = timeline.getSoundEvents(
      convertFramesToSeconds(startFrame - MAX_SAMPLE_FRAME_COUNT),
      convertFramesToSeconds(startFrame + frameCount + FADE_FRAME_COUNT),
    );
    const pcm = new Int16Array(frameCount);
    let silentFrame = 0;
    for (const voice of createVoices(events, startFrame)) {
      silentFrame = addVoice(pcm, voice, silentFrame);
    }
    return pcm;
  };
}
