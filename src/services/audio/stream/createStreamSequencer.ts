import type { Timeline } from '../../../types/timeline';
import type { TimelineFactory } from '../AudioEngine';
import type { Cancel } from '../Runtime';
import { createStream, type Stream, type StreamContext } from './createStream';
import { scheduleStreamSwitch } from './scheduleStreamSwitch';
import { LEAD_IN_SECONDS } from './segmentSchedule';

/** Owns the sounding stream and the pending edit, of which there is at most one each. */
interface StreamSequencer {
  startStream: (timeline: Timeline) => void;
  scheduleEdit: (createTimeline: TimelineFactory) => void;
  /**
   * Applies the pending edit, if there is one, without a timer: playback pauses at `clockSeconds`
   * and resumes from there once the new stream is loaded. The phase is not kept.
   */
  flushEdit: (clockSeconds: number) => void;
  disposeStreams: () => void;
}

export function createStreamSequencer(context: StreamContext): StreamSequencer {
  let soundingStream: Stream | null = null;
  let pendingEdit: { createTimeline: TimelineFactory; cancelSwitch: Cancel } | null = null;

  function clearEdit(): void {
    pendingEdit?.cancelSwitch();
    pendingEdit = null;
  }

  function switchStream(nextStream: Stream): void {
    const previousStream = soundingStream;
    soundingStream = nextStream;
    try {
      previousStream?.pause();
      nextStream.play();
    } finally {
      // Deleting files takes time, so it follows `play()`.
      previousStream?.dispose();
      clearEdit();
    }
  }

  function flushEdit(clockSeconds: number): void {
    if (!pendingEdit) return;
    const timeline = pendingEdit.createTimeline(clockSeconds);
    switchStream(createStream(timeline, clockSeconds - LEAD_IN_SECONDS, context));
  }

  return {
    startStream(timeline) {
      soundingStream = createStream(timeline, -LEAD_IN_SECONDS, context);
      soundingStream.play();
    },
    scheduleEdit(createTimeline) {
      clearEdit();
      const cancelSwitch = scheduleStreamSwitch(
        {
          createTimeline,
          getSoundingStream: () => soundingStream,
          onSwitch: switchStream,
          onAttemptsExhausted: flushEdit,
        },
        context,
      );
      pendingEdit = { createTimeline, cancelSwitch };
    },
    flushEdit,
    disposeStreams() {
      clearEdit();
      const stream = soundingStream;
      soundingStream = null;
      stream?.dispose();
    },
  };
}
