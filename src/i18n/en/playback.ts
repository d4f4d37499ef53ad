export const playback = {
  metronome: 'Metronome',
  playing: 'Playing',
  soundFallback: 'A sound could not be loaded. The default click is playing instead.',
  stopped: {
    interruption: 'Playback stopped for a call or another app.',
    outputChange: 'Playback stopped because the audio output changed.',
    mediaServicesReset: 'Playback stopped because the device restarted its audio. Start again.',
    failure: 'Playback stopped because the sound could not be played. Start again.',
  },
};
