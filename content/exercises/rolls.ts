import type { ExerciseSource } from '../sourceTypes';

export const ROLL_EXERCISES: ExerciseSource[] = [
  {
    id: 'single-stroke-roll',
    rudimentNo: 1,
    title: { ja: 'シングルストローク・ロール', en: 'Single Stroke Roll' },
    explanation: {
      ja: '1打ずつ交互に叩きます。スティックの高さをそろえ、どちらの手か聞き分けられない音を目指しましょう。',
      en: 'Alternate one stroke per hand. Match the stick heights until you cannot hear which hand is playing.',
    },
    suggestedBpm: 130,
    figures: [{ rhythm: '16 16 16 16', sticking: 'R L R L', repeatCount: 8 }],
  },
  {
    id: 'single-stroke-four',
    rudimentNo: 2,
    title: { ja: 'シングルストローク・フォー', en: 'Single Stroke Four' },
    explanation: {
      ja: '拍の前半に3連符を入れ、4打目を8分のウラに合わせます。最後の音が前に詰まらないようにしましょう。',
      en: 'Play a quick triplet and land the fourth stroke on the off-beat. Do not let that last note arrive early.',
    },
    suggestedBpm: 80,
    figures: [{ rhythm: '3:2[ 16 16 16 ] 8', sticking: 'R L R L', repeatCount: 8 }],
  },
  {
    id: 'single-stroke-seven',
    rudimentNo: 3,
    title: { ja: 'シングルストローク・セブン', en: 'Single Stroke Seven' },
    explanation: {
      ja: '6連符に続く7打目を、次の拍の頭に合わせます。リードする手は1回ごとに替わります。',
      en: 'Run a sextuplet into a seventh stroke that lands with the click. The lead changes hands each time.',
    },
    suggestedBpm: 80,
    figures: [
      {
        rhythm: '6:4[ 16 16 16 16 16 16 ] 4',
        sticking: 'R L R L R L R',
        repeatCount: 4,
        isAlternating: true,
      },
    ],
  },
  {
    id: 'multiple-bounce-roll',
    rudimentNo: 4,
    title: { ja: 'マルチプルバウンス・ロール', en: 'Multiple Bounce Roll' },
    explanation: {
      ja: 'スティックを打面に軽く押しつけ、細かく弾ませます。音が消える前に次の手を重ね、切れ目をなくしましょう。',
      en: 'Press each stroke lightly so that the stick buzzes. Overlap the hands until you hear one unbroken sound.',
    },
    suggestedBpm: 100,
    figures: [{ rhythm: '16 16 16 16', sticking: 'Rz Lz Rz Lz', repeatCount: 8 }],
  },
  {
    id: 'triple-stroke-roll',
    rudimentNo: 5,
    title: { ja: 'トリプルストローク・ロール', en: 'Triple Stroke Roll' },
    explanation: {
      ja: 'ひと振りで3打ずつ叩きます。リバウンドを指で支え、3打目まで音量を保ちましょう。',
      en: 'Get three strokes from one motion of each hand. Support the rebound with your fingers so that the third does not fade.',
    },
    suggestedBpm: 70,
    figures: [
      { rhythm: '3:2[ 16 16 16 ]', sticking: 'R R R', repeatCount: 16, isAlternating: true },
    ],
  },
  {
    id: 'double-stroke-roll',
    rudimentNo: 6,
    title: { ja: 'ダブルストローク・ロール', en: 'Double Stroke Open Roll' },
    explanation: {
      ja: '2打ずつ交互に叩きます。2打目を指で拾い、シングルと同じくらい粒をそろえましょう。',
      en: 'Play two strokes per hand. Bring out the second with your fingers until the roll is as even as singles.',
    },
    suggestedBpm: 140,
    figures: [{ rhythm: '16 16 16 16', sticking: 'R R L L', repeatCount: 8 }],
  },
];
