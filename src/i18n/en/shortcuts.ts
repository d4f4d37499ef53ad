export const shortcuts = {
  started: 'Started the metronome at {{bpm}} BPM.',
  startedAtLimit: 'The tempo goes from {{min}} to {{max}}. Started the metronome at {{bpm}} BPM.',
  stopped: 'Stopped.',
  presetOpened: 'Opened the preset “{{name}}”.',
  presetNotFound: 'There is no preset named “{{name}}”.',
  presetAmbiguous: 'Several presets sound like “{{name}}”. Rename one of them in Presets.',
  invalidLink: 'Kizami does not recognise that link. Nothing was changed.',
};
