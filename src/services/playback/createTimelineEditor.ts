import type { EditOptions } from '../../rhythm/timelineOrigin';
import type { Timeline } from '../../types/timeline';
import type { AudioEngine } from '../audio/AudioEngine';
import type { PlaybackTimeline } from './ClockReading';
import { continueTimeline, createTimeline, isSameSound, type PlaybackSetup } from './playbackSetup';

export interface TimelineEditor {
  /** Ignores an edit that changes no sound, because each switch costs a short gap. */
  applyEdit: (setup: PlaybackSetup, options: EditOptions) => void;
  /** Call with the timeline of each clock event. Edits are pending until theirs is reported. */
  confirmTimeline: (timeline: Timeline) => void;
  getSoundingTimeline: () => PlaybackTimeline;
  /** Returns true while the user has set a tempo that is not sounding yet. */
  isTempoPending: () => boolean;
}

/** Forwards the edits of one playback to the engine, which applies them up to a second later. */
export function createTimelineEditor(
  audioEngine: AudioEngine,
  firstSetup: PlaybackSetup,
  countInBars: number,
): TimelineEditor {
  let soundingTimeline = createTimeline(firstSetup, countInBars);
  let latestSetup = firstSetup;
  let pendingEdits: EditOptions[] = [];
  let replacement: { timeline: PlaybackTimeline; editCount: number } | null = null;

  function getPendingOptions(): Required<EditOptions> {
    return {
      isTempoSet: pendingEdits.some((edit) => edit.isTempoSet),
      isPresetOpened: pendingEdits.some((edit) => edit.isPresetOpened),
    };
  }

  function isTempoPending(): boolean {
    const { isTempoSet, isPresetOpened } = getPendingOptions();
    return isTempoSet || isPresetOpened;
  }

  function hasTrainerMovedTempo(): boolean {
    if (soundingTimeline.kind !== 'metronome' || isTempoPending()) return false;
    const { bpm } = soundingTimeline.getPosition(audioEngine.getCurrentSeconds() ?? 0);
    return bpm !== soundingTimeline.state.bpm;
  }

  return {
    applyEdit(setup, options) {
      const isAudible =
        options.isPresetOpened ||
        (options.isTempoSet && hasTrainerMovedTempo()) ||
        !isSameSound(latestSetup, setup);
      if (!isAudible) return;

      latestSetup = setup;
      pendingEdits.push(options);
      audioEngine.replaceTimeline((changeSeconds) => {
        const timeline = continueTimeline(
          soundingTimeline,
          setup,
          changeSeconds,
          getPendingOptions(),
        );
        replacement = { timeline, editCount: pendingEdits.length };
        return timeline;
      });
    },
    confirmTimeline(timeline) {
      if (timeline !== replacement?.timeline) return;
      soundingTimeline = replacement.timeline;
      pendingEdits = pendingEdits.slice(replacement.editCount);
      replacement = null;
    },
    getSoundingTimeline: () => soundingTimeline,
    isTempoPending,
  };
}
