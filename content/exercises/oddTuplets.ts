import type { ExerciseSource } from '../sourceTypes';

export const ODD_TUPLET_EXERCISES: ExerciseSource[] = [
  {
    id: 'quintuplets',
    title: { ja: '5連符', en: 'Quintuplets' },
    explanation: {
      ja: '1拍をシングルで5等分し、2小節目は各拍の最後をダブルにします。5打目のあとに間が空かないようにしましょう。',
      en: 'Divide each beat into five singles, then end each beat of bar two with a double. Leave no gap after the fifth note.',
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
      ja: '1拍をシングルで7等分し、2小節目は各拍の最後をダブルにします。4打と3打に分かれて聞こえないようにしましょう。',
      en: 'Divide each beat into seven singles, then end each beat of bar two with a double. Do not let the seven split into four and three.',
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
      ja: '1拍の打数を4から7まで増やし、また4に戻します。少しずつ加速せず、拍の頭ではっきり切り替えましょう。',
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
