import type { ExerciseSource } from '../sourceTypes';

export const DIDDLE_EXERCISES: ExerciseSource[] = [
  {
    id: 'single-paradiddle',
    rudimentNo: 16,
    title: { ja: 'シングル・パラディドル', en: 'Single Paradiddle' },
    explanation: {
      ja: 'シングル2打とダブル1回で、1拍ごとにリードが替わります。アクセント以外の3打は低くそろえましょう。',
      en: 'Two singles and a double change the lead on every beat. Keep the three taps after each accent low and even.',
    },
    suggestedBpm: 110,
    figures: [{ rhythm: '16 16 16 16', sticking: 'R> L R R', repeatCount: 8, isAlternating: true }],
  },
  {
    id: 'double-paradiddle',
    rudimentNo: 17,
    title: { ja: 'ダブル・パラディドル', en: 'Double Paradiddle' },
    explanation: {
      ja: 'シングル4打とダブル1回を6連符に収めます。ダブルだけ速くならないようにしましょう。',
      en: 'Fit four singles and a double into each sextuplet. Do not let the double run faster than the singles.',
    },
    suggestedBpm: 74,
    figures: [
      {
        rhythm: '6:4[ 16 16 16 16 16 16 ]',
        sticking: 'R> L R L R R',
        repeatCount: 8,
        isAlternating: true,
      },
    ],
  },
  {
    id: 'triple-paradiddle',
    rudimentNo: 18,
    title: { ja: 'トリプル・パラディドル', en: 'Triple Paradiddle' },
    explanation: {
      ja: 'シングル6打のあとのダブルで、2拍ごとにリードを替えます。ダブルがシングルと同じ音に聞こえるようにしましょう。',
      en: 'Six singles and a double change the lead every two beats. Make the double sound just like the singles.',
    },
    suggestedBpm: 110,
    figures: [
      {
        rhythm: '16 16 16 16 16 16 16 16',
        sticking: 'R> L R L R L R R',
        repeatCount: 4,
        isAlternating: true,
      },
    ],
  },
  {
    id: 'single-paradiddle-diddle',
    rudimentNo: 19,
    title: { ja: 'パラディドル・ディドル', en: 'Single Paradiddle-diddle' },
    explanation: {
      ja: 'シングル2打のあとにダブルを2回続け、リードは替えません。アクセントのあとは力を抜き、リバウンドに任せましょう。',
      en: 'Follow two singles with two doubles, so that one hand keeps the lead. Relax after the accent and let the doubles flow.',
    },
    suggestedBpm: 80,
    figures: [{ rhythm: '6:4[ 16 16 16 16 16 16 ]', sticking: 'R> L R R L L', repeatCount: 8 }],
  },
];
