import type { ExerciseSource } from '../sourceTypes';

export const HERTA_EXERCISES: ExerciseSource[] = [
  {
    id: 'triplet-hertas',
    title: { ja: 'ハータ：3連符', en: 'Triplet Hertas' },
    explanation: {
      ja: '3連符の1つ目を速いシングル2打に分けます。あとの2打がつられて速くならないようにしましょう。',
      en: 'Split the first note of each triplet into two fast singles. Do not let them hurry the two notes that follow.',
    },
    suggestedBpm: 88,
    figures: [{ rhythm: '3:2[ 16 16 8 8 ]', sticking: 'R> L R L', repeatCount: 8 }],
  },
  {
    id: 'hertas-across-the-beat',
    title: { ja: 'ハータ：拍またぎ', en: 'Hertas Across the Beat' },
    explanation: {
      ja: '16分音符3つ分のハータを繰り返し、小節の最後の1打でリードを替えます。アクセントがずれてもクリックを見失わないようにしましょう。',
      en: 'Repeat a herta three 16ths long, and change the lead with the last stroke of the bar. Keep hearing the click as the accents cross it.',
    },
    suggestedBpm: 70,
    figures: [
      { rhythm: '32 32 16 16', sticking: 'R> L R L', repeatCount: 5 },
      { rhythm: '16', sticking: 'R' },
      { rhythm: '32 32 16 16', sticking: 'L> R L R', repeatCount: 5 },
      { rhythm: '16', sticking: 'L' },
    ],
  },
];

export const SPEED_BURST_EXERCISES: ExerciseSource[] = [
  {
    id: 'thirty-second-note-bursts',
    title: { ja: 'スピードバースト：32分音符', en: 'Thirty-Second-Note Bursts' },
    explanation: {
      ja: '1小節目は最後の1拍、2小節目は最後の2拍を倍の速さで叩きます。16分音符に戻るときに走らないようにしましょう。',
      en: 'Double your speed for the last beat of bar one and the last two of bar two. Do not rush when the 16ths return.',
    },
    suggestedBpm: 78,
    figures: [
      { rhythm: '16 16 16 16', sticking: 'R L R L', repeatCount: 3 },
      { rhythm: '32 32 32 32', sticking: 'R L R L', repeatCount: 2 },
      { rhythm: '16 16 16 16', sticking: 'R L R L', repeatCount: 2 },
      { rhythm: '32 32 32 32', sticking: 'R L R L', repeatCount: 4 },
    ],
  },
  {
    id: 'sextuplet-bursts',
    title: { ja: 'スピードバースト：6連符', en: 'Sextuplet Bursts' },
    explanation: {
      ja: '3連符を3拍続け、4拍目の6連符から次の小節のアクセントへつなげます。速くなってもグリップを握り込まないようにしましょう。',
      en: 'After three beats of triplets, burst through a sextuplet into the accent of the next bar. Keep your grip loose as you speed up.',
    },
    suggestedBpm: 104,
    figures: [
      {
        rhythm: '3:2[ 8 8 8 ] 3:2[ 8 8 8 ] 3:2[ 8 8 8 ] 6:4[ 16 16 16 16 16 16 ]',
        sticking: 'R> L R L R L R L R L R L R L R',
        repeatCount: 2,
        isAlternating: true,
      },
    ],
  },
];
