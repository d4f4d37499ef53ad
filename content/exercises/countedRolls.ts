import type { ExerciseSource } from '../sourceTypes';

export const COUNTED_ROLL_EXERCISES: ExerciseSource[] = [
  {
    id: 'five-stroke-roll',
    rudimentNo: 7,
    title: { ja: '5ストローク・ロール', en: 'Five Stroke Roll' },
    explanation: {
      ja: 'ダブル2回のあとアクセントで締め、毎回リードを替えます。ダブルの2打目が弱くならないようにしましょう。',
      en: 'Play two doubles and an accent, changing the lead each time. Keep both strokes of each double equally strong.',
    },
    suggestedBpm: 70,
    rollStrokeCount: 5,
    figures: [{ rhythm: '8//~ 8', sticking: 'R R L L R>', repeatCount: 8, isAlternating: true }],
  },
  {
    id: 'six-stroke-roll',
    rudimentNo: 8,
    title: { ja: '6ストローク・ロール', en: 'Six Stroke Roll' },
    explanation: {
      ja: 'ふたつのアクセントで、ダブル2回を挟みます。ダブルは低く抑え、音量の差をはっきりつけましょう。',
      en: 'Put two doubles between two accents. Keep the doubles low so that the accents stand out.',
    },
    suggestedBpm: 70,
    rollStrokeCount: 6,
    figures: [{ rhythm: '16 8//~ 16', sticking: 'R> L L R R L>', repeatCount: 8 }],
  },
  {
    id: 'seven-stroke-roll',
    rudimentNo: 9,
    title: { ja: '7ストローク・ロール', en: 'Seven Stroke Roll' },
    explanation: {
      ja: 'ダブル3回のあと、リードと逆の手のアクセントで締めます。アクセントは16分音符の4つ目に入ります。',
      en: 'Play three doubles, then an accent with the hand that did not lead. The accent falls on the last 16th of the beat.',
    },
    suggestedBpm: 70,
    rollStrokeCount: 7,
    figures: [{ rhythm: '8.//~ 16', sticking: 'R R L L R R L>', repeatCount: 8 }],
  },
  {
    id: 'nine-stroke-roll',
    rudimentNo: 10,
    title: { ja: '9ストローク・ロール', en: 'Nine Stroke Roll' },
    explanation: {
      ja: 'ダブル4回で1拍を埋め、次の拍の頭をアクセントにします。リードが替わっても、クリックにぴったり重ねましょう。',
      en: 'Fill one beat with four doubles and accent the next beat. Land that accent exactly on the click, whichever hand leads.',
    },
    suggestedBpm: 70,
    rollStrokeCount: 9,
    figures: [
      { rhythm: '4///~ 4', sticking: 'R R L L R R L L R>', repeatCount: 4, isAlternating: true },
    ],
  },
  {
    id: 'ten-stroke-roll',
    rudimentNo: 11,
    title: { ja: '10ストローク・ロール', en: 'Ten Stroke Roll' },
    explanation: {
      ja: 'ダブル4回のあと、アクセントを2打続けます。手を動かす速さは変えず、最後の2打の音量をそろえましょう。',
      en: 'Follow four doubles with two accents. Keep your hands moving at one speed and make both accents equally loud.',
    },
    suggestedBpm: 70,
    rollStrokeCount: 10,
    figures: [{ rhythm: '4///~ 16 16 8r', sticking: 'R R L L R R L L R> L>', repeatCount: 4 }],
  },
  {
    id: 'eleven-stroke-roll',
    rudimentNo: 12,
    title: { ja: '11ストローク・ロール', en: 'Eleven Stroke Roll' },
    explanation: {
      ja: 'ダブル5回のあと、アクセントで締めます。5回目のダブルの頭がクリックに重なり、アクセントは次の16分音符です。',
      en: 'Play five doubles and finish with an accent. The fifth double starts on the click, and the accent comes a 16th later.',
    },
    suggestedBpm: 70,
    rollStrokeCount: 11,
    figures: [{ rhythm: '4///~ 16/ 16 8r', sticking: 'R R L L R R L L R R L>', repeatCount: 4 }],
  },
  {
    id: 'thirteen-stroke-roll',
    rudimentNo: 13,
    title: { ja: '13ストローク・ロール', en: 'Thirteen Stroke Roll' },
    explanation: {
      ja: 'ダブル6回のあと、8分のウラのアクセントで締めます。手の動きは16分音符のまま、高さを一定に保ちましょう。',
      en: 'Play six doubles into an accent on the off-beat. Move your hands in steady 16ths and keep them at one height.',
    },
    suggestedBpm: 70,
    rollStrokeCount: 13,
    figures: [
      {
        rhythm: '4///~ 8//~ 8',
        sticking: 'R R L L R R L L R R L L R>',
        repeatCount: 4,
        isAlternating: true,
      },
    ],
  },
  {
    id: 'fifteen-stroke-roll',
    rudimentNo: 14,
    title: { ja: '15ストローク・ロール', en: 'Fifteen Stroke Roll' },
    explanation: {
      ja: 'ダブル7回のあとアクセントで締め、休まず次のロールに入ります。アクセントの直後に力まないようにしましょう。',
      en: 'Play seven doubles and an accent, then go straight into the next roll. Stay loose after the accent.',
    },
    suggestedBpm: 70,
    rollStrokeCount: 15,
    figures: [
      { rhythm: '4///~ 8.//~ 16', sticking: 'R R L L R R L L R R L L R R L>', repeatCount: 4 },
    ],
  },
  {
    id: 'seventeen-stroke-roll',
    rudimentNo: 15,
    title: { ja: '17ストローク・ロール', en: 'Seventeen Stroke Roll' },
    explanation: {
      ja: 'ダブル8回を2拍に均等に並べ、3拍目のアクセントで締めます。小節を埋めるため、4拍目に休符を加えています。',
      en: 'Spread eight doubles evenly over two beats and accent beat three. A rest has been added to fill the bar.',
    },
    suggestedBpm: 70,
    rollStrokeCount: 17,
    figures: [
      {
        rhythm: '2///~ 4 4r',
        sticking: 'R R L L R R L L R R L L R R L L R>',
        repeatCount: 2,
        isAlternating: true,
      },
    ],
  },
];
