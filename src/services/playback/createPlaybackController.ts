import {
  createSoundPreviewTimeline,
  SOUND_PREVIEW_SECONDS,
} from '../../rhythm/soundPreviewTimeline';
import type { ClockAnchor } from '../../types/playback';
import type { BarProgress } from '../../types/playbackClock';
import { createEmitter } from '../../utils/createEmitter';
import { isDeepEqual } from '../../utils/isDeepEqual';
import type { Services } from '../Services';
import type { AudioEngineEvent } from '../audio/AudioEngine';
import type { SessionStopReason } from '../audioSession/AudioSession';
import type { PlaybackController, PlaybackEvent } from './PlaybackController';
import {
  createDeviceOutputs,
  type OutputServices,
  type OutputSettings,
} from './createDeviceOutputs';
import { createPlayTimeCounter } from './createPlayTimeCounter';
import { createTimelineEditor, type TimelineEditor } from './createTimelineEditor';
import { getBarProgress } from './getBarProgress';
import { getClockReading } from './getClockReading';

type PlaybackServices = OutputServices & Pick<Services, 'audioEngine' | 'audioSession'>;

interface Playback {
  id: number;
  editor: TimelineEditor;
  settings: OutputSettings;
  reportedProgress: BarProgress | null;
}

export function createPlaybackController(services: PlaybackServices): PlaybackController {
  const { audioEngine, audioSession, liveStatus } = services;
  const { emit, subscribe } = createEmitter<PlaybackEvent>();
  const outputs = createDeviceOutputs(services);
  const playTimeCounter = createPlayTimeCounter((interval) =>
    emit({ type: 'playedInterval', interval }),
  );
  let playback: Playback | null = null;
  let playbackCount = 0;

  function reportBarProgress(current: Playback, seconds: number): void {
    const { editor } = current;
    const progress = getBarProgress(editor.getSoundingTimeline(), seconds, editor.isTempoPending());
    if (isDeepEqual(progress, current.reportedProgress)) return;
    current.reportedProgress = progress;
    emit({ type: 'barProgress', progress });
  }

  function distributeReading(current: Playback, anchor: ClockAnchor): void {
    const timeline = current.editor.getSoundingTimeline();
    const reading = getClockReading(timeline, anchor);
    const exerciseId = timeline.kind === 'exercise' ? timeline.setup.exercise.id : null;
    const beatWindow = { playbackId: current.id, exerciseId, anchor, beats: reading.beats };
    emit({ type: 'beatWindow', beatWindow });
    outputs.handleReading(reading, current.settings);
    playTimeCounter.handleReading(reading);
    reportBarProgress(current, anchor.audioSeconds);
  }

  function stopPlayback(): void {
    audioEngine.stopPlayback();
    if (playback === null) return;
    playback = null;
    outputs.stopOutputs();
    audioSession.endSession();
    emit({ type: 'beatWindow', beatWindow: null });
  }

  function handleEngineEvent(event: AudioEngineEvent): void {
    switch (event.type) {
      case 'clock':
        if (playback) {
          playback.editor.confirmTimeline(event.timeline);
          distributeReading(playback, event.anchor);
        } else if (event.anchor.audioSeconds >= SOUND_PREVIEW_SECONDS) {
          audioEngine.stopPlayback();
        }
        break;
      case 'failure':
        stopPlayback();
        emit({ type: 'stop', reason: 'failure' });
        break;
      case 'soundFallback':
        emit(event);
    }
  }

  function handleSessionStop(reason: SessionStopReason): void {
    const wasPlaying = playback !== null;
    stopPlayback();
    if (wasPlaying) emit({ type: 'stop', reason });
  }

  return {
    connectDevice() {
      // A Live Activity outlives an app that was closed while playing.
      liveStatus.hideStatus();
      const unsubscribeEngine = audioEngine.subscribe(handleEngineEvent);
      const unsubscribeSession = audioSession.subscribe(handleSessionStop);
      return () => {
        unsubscribeEngine();
        unsubscribeSession();
        stopPlayback();
      };
    },
    subscribe,
    startPlayback({ setup, settings }, countInBars) {
      const editor = createTimelineEditor(audioEngine, setup, countInBars);
      const timeline = editor.getSoundingTimeline();
      // The session spans a change of source: Android cannot begin one from the background.
      if (playback === null) audioSession.beginSession();
      playbackCount += 1;
      playback = { id: playbackCount, editor, settings, reportedProgress: null };
      playTimeCounter.reset();
      outputs.startOutputs(timeline, settings);
      emit({ type: 'beatWindow', beatWindow: null });
      reportBarProgress(playback, 0);
      audioEngine.startPlayback(timeline);
    },
    updatePlayback({ setup, settings }, options) {
      if (playback === null) return;
      playback.settings = settings;
      outputs.applySettings(settings);
      playback.editor.applyEdit(setup, options);
    },
    stopPlayback,
    previewSoundSet(soundSet, volumes) {
      if (playback !== null) return;
      audioEngine.startPlayback(createSoundPreviewTimeline(soundSet, volumes));
    },
  };
}
