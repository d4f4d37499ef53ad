export const poly = {
  rhythm: {
    title: 'Polyrhythm',
    description: '{{a}} against {{b}} in each bar',
    common: 'Common ratios',
    layerA: 'Layer A',
    layerB: 'Layer B',
  },
  meter: {
    title: 'Polymeter',
    description_one: '{{secondaryMeter}} realigns with every bar of {{primaryMeter}}',
    description_other: '{{secondaryMeter}} realigns every {{count}} bars of {{primaryMeter}}',
  },
  modulation: {
    title: 'Metric modulation',
    description: '{{bpm}} BPM from bar {{barNumber}}',
    outOfRange: 'The new tempo is out of range',
    fromNote: 'Old pulse',
    toNote: 'New pulse',
    noteOption: '{{label}}: {{note}}',
    afterBars: 'Bars before switch',
    notSaved: 'Not saved: {{bpm}} BPM is outside {{min}}–{{max}}. Choose another note.',
    skipped:
      '{{bpm}} BPM is outside {{min}}–{{max}}, so the switch is skipped. Choose another note or tempo.',
  },
  notes: {
    half: 'Half',
    dottedQuarter: 'Dotted quarter',
    quarter: 'Quarter',
    dottedEighth: 'Dotted 8th',
    quarterTriplet: 'Quarter triplet',
    eighth: '8th',
    eighthTriplet: '8th triplet',
    sixteenth: '16th',
  },
  summary: { modulation: 'Modulation' },
};
