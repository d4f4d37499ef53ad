export const training = {
  barUnit_one: 'bar',
  barUnit_other: 'bars',
  drop: {
    title: 'Click drop',
    description_one: 'Play {{count}} bar, mute {{muteBars}}',
    description_other: 'Play {{count}} bars, mute {{muteBars}}',
    playBars: 'Bars to play',
    muteBars: 'Bars to mute',
  },
  build: {
    title: 'Tempo build',
    downwardTitle: 'Tempo build (down)',
    description: '{{startBpm}} → {{targetBpm}} by bar {{barNumber}}',
    atTarget: 'Already at the target tempo',
    step: 'Step',
    interval: 'Interval',
    target: 'Target',
    endsEarly:
      'Metric modulation ends the build at bar {{barNumber}}, before it reaches the target.',
    downwardHint: 'A target below {{startBpm}} slows the tempo down.',
  },
  accent: {
    title: 'Accent practice',
    description: 'Accent any note of the bar',
    cell: 'Accent on beat {{beatNumber}}, note {{noteNumber}}',
    subdivisionHint: 'To accent between the beats, choose shorter notes in Meter & Subdivision.',
    repeatedBeatHint: 'This bar has too many notes to show, so every beat repeats this pattern.',
  },
  feel: {
    title: 'Feel',
    names: { straight: 'Straight', swing: 'Swing', shuffle: 'Shuffle', bounce: '16th bounce' },
    descriptions: {
      straight: 'Every note is evenly spaced',
      swing: 'Delays the off-beat',
      shuffle: 'Triplets without the middle note',
      bounce: 'Delays every second 16th',
    },
    amount: 'Swing amount',
    noEffect: 'Tuplets always stay even, so this feel has no effect on the current subdivision.',
  },
  summary: { off: 'Off' },
};
