import { convertSecondsToFrames, FRAMES_PER_SECOND } from '../../../../src/services/audio/pcm';
import { detectOnsets } from '../../../support/detectOnsets';
import { createSimulatedPhone, FIRST_BEAT_MS } from './createSimulatedPhone';
import { createClickTimeline } from './timelines';

const HOUR_MS = 3_600_000;
/** It contains two segment boundaries. */
const ANALYSIS_SECONDS = 60;

interface OnsetError {
  onsetCount: number;
  maxErrorFrames: number;
}

/** Streams 16th notes for an hour, and compares the next minute of output with the ideal grid. */
export async function measureOnsetErrorAfterOneHour(bpm: number): Promise<OnsetError> {
  // An hour is a whole number of beats, so the recording starts on one.
  const recordingStartMs = FIRST_BEAT_MS + HOUR_MS;
  const phone = createSimulatedPhone({ recordingStartMs });
  await phone.startPlayback(createClickTimeline({ bpm, subdivision: 'sixteenth' }));
  phone.advanceTime(recordingStartMs + (ANALYSIS_SECONDS + 1) * 1000);

  const pcm = phone.getOutputPcm().subarray(0, convertSecondsToFrames(ANALYSIS_SECONDS));
  const intervalFrames = (FRAMES_PER_SECOND * 60) / bpm / 4;
  const errorsFrames = detectOnsets(pcm).map(({ frame }, index) =>
    Math.abs(frame - index * intervalFrames),
  );
  return { onsetCount: errorsFrames.length, maxErrorFrames: Math.max(...errorsFrames) };
}
