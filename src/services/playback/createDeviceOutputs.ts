import type { MetronomeState } from '../../types/metronome';
import type { Settings } from '../../types/userData';
import type { Services } from '../Services';
import type { ClockReading, PlaybackTimeline } from './ClockReading';
import { createHapticScheduler } from './createHapticScheduler';
import { createLiveStatusSender } from './createLiveStatusSender';
import { createWatchSender } from './createWatchSender';

export type OutputServices = Pick<Services, 'haptics' | 'keepAwake' | 'liveStatus' | 'watchLink'>;

export type OutputSettings = Pick<MetronomeState, 'hapticsPhone' | 'hapticsWatch' | 'liveStatus'> &
  Pick<Settings, 'keepAwake' | 'language'>;

interface DeviceOutputs {
  /** Also takes over from a playback that has not been stopped. */
  startOutputs: (timeline: PlaybackTimeline, settings: OutputSettings) => void;
  /** Ends each output that is now off. One that is now on begins with the next reading. */
  applySettings: (settings: OutputSettings) => void;
  handleReading: (reading: ClockReading, settings: OutputSettings) => void;
  stopOutputs: () => void;
}

/** Drives the outputs besides sound: haptics, the watch, the live status and keep-awake. */
export function createDeviceOutputs(services: OutputServices): DeviceOutputs {
  const hapticScheduler = createHapticScheduler(services.haptics);
  const watchSender = createWatchSender(services.watchLink);
  const liveStatusSender = createLiveStatusSender(services.liveStatus);
  let isScreenAwake = false;

  function setScreenAwake(isAwake: boolean): void {
    if (isAwake !== isScreenAwake) services.keepAwake.setScreenAwake(isAwake);
    isScreenAwake = isAwake;
  }

  return {
    startOutputs(timeline, settings) {
      hapticScheduler.reset();
      watchSender.reset();
      setScreenAwake(settings.keepAwake);
      if (settings.liveStatus) liveStatusSender.showStart(timeline, settings.language);
    },
    applySettings(settings) {
      if (!settings.hapticsPhone) hapticScheduler.reset();
      if (!settings.hapticsWatch) watchSender.reset();
      if (!settings.liveStatus) liveStatusSender.reset();
      setScreenAwake(settings.keepAwake);
    },
    handleReading(reading, settings) {
      if (settings.hapticsPhone) hapticScheduler.handleReading(reading);
      if (settings.hapticsWatch) watchSender.handleReading(reading);
      if (settings.liveStatus) liveStatusSender.handleReading(reading, settings.language);
    },
    stopOutputs() {
      hapticScheduler.reset();
      watchSender.reset();
      liveStatusSender.reset();
      setScreenAwake(false);
    },
  };
}
