import type { ExerciseSource } from '../sourceTypes';

export const FLAM_EXERCISES: ExerciseSource[] = [
  {
    id: 'flam',
    rudimentNo: 20,
    title: { ja: 'フラム', en: 'Flam' },
    explanation: {
      ja: '低く構えた手で、主音の直前に装飾音符を入れます。2打が同時にならず、太いひとつの音に聞こえるのが理想です。',
      en: 'Drop a low grace note just ahead of the main stroke. Listen for one broad sound, with the sticks never landing together.',
    },
    suggestedBpm: 100,
    figures: [{ rhythm: '4', sticking: 'lR', repeatCount: 8, isAlternating: true }],
  },
  {
    id: 'flam-accent',
    rudimentNo: 21,
    title: { ja: 'フラム・アクセント', en: 'Flam Accent' },
    explanation: {
      ja: '交互に叩く3連符の頭をフラムにします。装飾音符の手は低く、主音の手は高く構えましょう。',
      en: 'Play triplets as singles with a flam on each beat. Start the grace note from low and the main stroke from high.',
    },
    suggestedBpm: 100,
    figures: [{ rhythm: '3:2[ 8 8 8 ]', sticking: 'lR> L R', repeatCount: 8, isAlternating: true }],
  },
  {
    id: 'flam-tap',
    rudimentNo: 22,
    title: { ja: 'フラム・タップ', en: 'Flam Tap' },
    explanation: {
      ja: 'ダブルの1打目をフラムにします。アクセント、タップ、次の装飾音符を、ひと振りの3打として感じましょう。',
      en: 'Flam the first stroke of each double. Feel the accent, the tap and the next grace note as three bounces of one motion.',
    },
    suggestedBpm: 80,
    figures: [{ rhythm: '16 16', sticking: 'lR> R', repeatCount: 16, isAlternating: true }],
  },
  {
    id: 'flamacue',
    rudimentNo: 23,
    title: { ja: 'フラマキュー', en: 'Flamacue' },
    explanation: {
      ja: 'フラムで始めてフラムで終わり、アクセントは2打目だけです。装飾音符を叩いた手をすばやく振り上げましょう。',
      en: 'Begin and end with a flam, but accent only the second note. Lift that hand quickly after its grace note.',
    },
    suggestedBpm: 84,
    figures: [
      { rhythm: '16 16 16 16 4', sticking: 'lR L> R L lR', repeatCount: 4, isAlternating: true },
    ],
  },
  {
    id: 'flam-paradiddle',
    rudimentNo: 24,
    title: { ja: 'フラム・パラディドル', en: 'Flam Paradiddle' },
    explanation: {
      ja: 'パラディドルの頭をフラムにします。ダブル、装飾音符、タップと同じ手が4打続くので、低く軽く叩きましょう。',
      en: 'Start each paradiddle with a flam. One hand plays the double, the next grace note and a tap, so keep all four low and light.',
    },
    suggestedBpm: 80,
    figures: [
      { rhythm: '16 16 16 16', sticking: 'lR> L R R', repeatCount: 8, isAlternating: true },
    ],
  },
  {
    id: 'single-flammed-mill',
    rudimentNo: 25,
    title: { ja: 'シングル・フラムド・ミル', en: 'Single Flammed Mill' },
    explanation: {
      ja: 'ダブルから始まるパラディドルの頭にフラムをつけます。アクセント直後の2打目を小さく抑えましょう。',
      en: 'Flam a paradiddle that starts with its double. Control the rebound so that the stroke after the accent stays quiet.',
    },
    suggestedBpm: 80,
    figures: [
      { rhythm: '16 16 16 16', sticking: 'lR> R L R', repeatCount: 8, isAlternating: true },
    ],
  },
  {
    id: 'flam-paradiddle-diddle',
    rudimentNo: 26,
    title: { ja: 'フラム・パラディドル・ディドル', en: 'Flam Paradiddle-diddle' },
    explanation: {
      ja: 'パラディドル・ディドルの頭をフラムにします。最後のダブルを叩いた手が次のリードになるので、すぐ振り上げましょう。',
      en: 'Flam each paradiddle-diddle and change the lead every time. Lift straight out of the last double into the next accent.',
    },
    suggestedBpm: 112,
    figures: [
      {
        rhythm: '3:2[ 8 8 8 ] 3:2[ 8 8 8 ]',
        sticking: 'lR> L R R L L',
        repeatCount: 4,
        isAlternating: true,
      },
    ],
  },
  {
    id: 'pataflafla',
    rudimentNo: 27,
    title: { ja: 'パタフラフラ', en: 'Pataflafla' },
    explanation: {
      ja: '16分音符の1つ目と4つ目をフラムにします。拍をまたいで続くふたつのフラムの開き方をそろえましょう。',
      en: 'Flam the first and last 16th of each beat. Give the two flams that meet across the beat the same width.',
    },
    suggestedBpm: 70,
    figures: [{ rhythm: '16 16 16 16', sticking: 'lR> L R rL>', repeatCount: 8 }],
  },
  {
    id: 'swiss-army-triplet',
    rudimentNo: 28,
    title: { ja: 'スイス・アーミー・トリプレット', en: 'Swiss Army Triplet' },
    explanation: {
      ja: 'フラムつきのダブルと逆の手の1打で3連符を作ります。両手ともダブルになるので、2打の間隔が詰まらないようにしましょう。',
      en: 'Build each triplet from a flammed double and one stroke of the other hand. Both hands play doubles, so check that the triplet stays even.',
    },
    suggestedBpm: 120,
    figures: [{ rhythm: '3:2[ 8 8 8 ]', sticking: 'lR> R L', repeatCount: 8 }],
  },
  {
    id: 'inverted-flam-tap',
    rudimentNo: 29,
    title: { ja: 'インバーテッド・フラム・タップ', en: 'Inverted Flam Tap' },
    explanation: {
      ja: 'タップを叩いた手で、すぐ次のフラムの主音を叩きます。タップは手首を引き上げながら鳴らしましょう。',
      en: 'The hand that taps also plays the main stroke of the next flam. Play the tap while your wrist is already rising.',
    },
    suggestedBpm: 60,
    figures: [{ rhythm: '16 16', sticking: 'lR> L', repeatCount: 16, isAlternating: true }],
  },
  {
    id: 'flam-drag',
    rudimentNo: 30,
    title: { ja: 'フラム・ドラッグ', en: 'Flam Drag' },
    explanation: {
      ja: 'フラム・アクセントの2打目をダブルにします。ダブルはつぶさず、音符どおりの長さで叩きましょう。',
      en: 'Double the second note of a flam accent. Play that double in strict time without crushing it.',
    },
    suggestedBpm: 80,
    figures: [
      { rhythm: '3:2[ 8 16 16 8 ]', sticking: 'lR> L L R', repeatCount: 8, isAlternating: true },
    ],
  },
];
