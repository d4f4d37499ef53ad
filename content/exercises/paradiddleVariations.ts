import type { ExerciseSource } from '../sourceTypes';

export const PARADIDDLE_VARIATION_EXERCISES: ExerciseSource[] = [
  {
    id: 'inward-paradiddle',
    title: { ja: 'インワード・パラディドル', en: 'Inward Paradiddle' },
    explanation: {
      ja: 'パラディドルのダブルを拍の真ん中に移します。アクセント直後のダブルを小さく、均等に叩きましょう。',
      en: 'Move the double of the paradiddle to the middle of the beat. Keep it soft and even after the accent.',
    },
    suggestedBpm: 104,
    figures: [{ rhythm: '16 16 16 16', sticking: 'R> L L R', repeatCount: 8, isAlternating: true }],
  },
  {
    id: 'four-paradiddle-forms',
    title: { ja: 'パラディドル4種', en: 'Four Paradiddle Forms' },
    explanation: {
      ja: 'スタンダード、インワード、リバース、ディレイドを2拍ずつつなげます。ダブルの位置が動いても流れを止めないようにしましょう。',
      en: 'Join the standard, inward, reverse and delayed forms, two beats of each. Keep the flow unbroken as the double moves.',
    },
    suggestedBpm: 92,
    figures: [
      { rhythm: '16 16 16 16', sticking: 'R> L R R', repeatCount: 2, isAlternating: true },
      { rhythm: '16 16 16 16', sticking: 'R> L L R', repeatCount: 2, isAlternating: true },
      { rhythm: '16 16 16 16', sticking: 'R> R L R', repeatCount: 2, isAlternating: true },
      { rhythm: '16 16 16 16', sticking: 'R> L R L', repeatCount: 2, isAlternating: true },
    ],
  },
];
