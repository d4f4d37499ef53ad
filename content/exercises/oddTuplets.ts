import type { ExerciseSource } from '../sourceTypes';

export const ODD_TUPLET_EXERCISES: ExerciseSource[] = [
  {
    id: 'quintuplets',
    title: { ja: '5連符', en: 'Quintuplets' },
    explanation: {
      ja: '1拍を5等分し、1小節目はシングル、2小節目は最後の2打をダブルで叩きます。5打目のあとに隙間を作らないようにしましょう。',
      en: 'Divide each beat into five: singles in bar one, ending with a double in bar two. Leave no gap after the fifth note.',
    },
    suggestedBpm: 80,
    figures: [
      {
        rhythm: '5:4[ 16 16 16 16 16 ]',
        sticking: 'R> L R L R',
        repeatCount: 4,
        isAlternating: true,
      },
      { rhythm: '5:4[ 16 16 16 16 16 ]', sticking: 'R> L R L L', repeatCount: 4 },
    ],
  },
  {
    id: 'septuplets',
    title: { ja: '7連符', en: 'Septuplets' },
    explanation: {
      ja: '1拍を7等分し、2小節目はダブルを使って同じ手でリードします。4打と3打に分かれて聞こえないようにしましょう。',
      en: 'Divide each beat into seven, using a double in bar two to keep one lead. It should not split into a four and a three.',
    },
    suggestedBpm: 60,
    figures: [
      {
        rhythm: '7:4[ 16 16 16 16 16 16 16 ]',
        sticking: 'R> L R L R L R',
        repeatCount: 4,
        isAlternating: true,
      },
      { rhythm: '7:4[ 16 16 16 16 16 16 16 ]', sticking: 'R> L R L R L L', repeatCount: 4 },
    ],
  },
  {
    id: 'subdivisions-4-5-6-7',
    title: { ja: '4・5・6・7のチェンジアップ', en: 'Subdivisions 4-5-6-7' },
    explanation: {
      ja: '1拍の打数を4から7まで増やし、また4に戻します。少しずつ加速せず、拍の頭できっぱり切り替えましょう。',
      en: 'Go from four strokes a beat up to seven and back. Change speed cleanly on each beat instead of accelerating through it.',
    },
    suggestedBpm: 60,
    figures: [
      { rhythm: '16 16 16 16', sticking: 'R> L R L' },
      { rhythm: '5:4[ 16 16 16 16 16 ]', sticking: 'R> L R L R' },
      { rhythm: '6:4[ 16 16 16 16 16 16 ]', sticking: 'L> R L R L R' },
      {
        rhythm: '7:4[ 16 16 16 16 16 16 16 ]',
        sticking: 'L> R L R L R L',
        repeatCount: 2,
        isAlternating: true,
      },
      { rhythm: '6:4[ 16 16 16 16 16 16 ]', sticking: 'L> R L R L R' },
      { rhythm: '5:4[ 16 16 16 16 16 ]', sticking: 'L> R L R L' },
      { rhythm: '16 16 16 16', sticking: 'R> L R L' },
    ],
  },
];
