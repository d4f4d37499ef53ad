import type { ExerciseSource } from '../sourceTypes';

export const DRAG_EXERCISES: ExerciseSource[] = [
  {
    id: 'drag',
    rudimentNo: 31,
    title: { ja: 'ドラッグ', en: 'Drag' },
    explanation: {
      ja: '小さなダブルを主音の直前に入れます。装飾音符が2打に聞こえ、主音がクリックに重なるようにしましょう。',
      en: 'Play a quiet double just before the main stroke. You should hear both grace notes, with the main stroke on the click.',
    },
    suggestedBpm: 90,
    figures: [{ rhythm: '4', sticking: 'llR', repeatCount: 8, isAlternating: true }],
  },
  {
    id: 'single-drag-tap',
    rudimentNo: 32,
    title: { ja: 'シングル・ドラッグ・タップ', en: 'Single Drag Tap' },
    explanation: {
      ja: 'ドラッグのあと、8分のウラにアクセントを入れます。装飾音符を叩いた手をすばやく振り上げましょう。',
      en: 'Answer each drag with an accent on the off-beat. Raise the hand as soon as it has played the grace notes.',
    },
    suggestedBpm: 84,
    figures: [{ rhythm: '8 8', sticking: 'llR L>', repeatCount: 8, isAlternating: true }],
  },
  {
    id: 'double-drag-tap',
    rudimentNo: 33,
    title: { ja: 'ダブル・ドラッグ・タップ', en: 'Double Drag Tap' },
    explanation: {
      ja: '同じ手順のドラッグを2回続け、3連符の3つ目をアクセントにします。ふたつのドラッグを同じ音にそろえましょう。',
      en: 'Play the same drag twice, then accent the third note of the triplet. Make the two drags sound identical.',
    },
    suggestedBpm: 56,
    figures: [
      { rhythm: '3:2[ 8 8 8 ]', sticking: 'llR llR L>', repeatCount: 8, isAlternating: true },
    ],
  },
  {
    id: 'lesson-25',
    rudimentNo: 34,
    title: { ja: 'レッスン25', en: 'Lesson 25' },
    explanation: {
      ja: '交互に3打叩き、1打目にドラッグ、3打目にアクセントをつけます。装飾音符のぶん1打目が遅れないようにしましょう。',
      en: 'Play three singles with a drag on the first and an accent on the last. Do not let the grace notes delay the first.',
    },
    suggestedBpm: 80,
    figures: [{ rhythm: '16 16 8', sticking: 'llR L R>', repeatCount: 8 }],
  },
  {
    id: 'single-dragadiddle',
    rudimentNo: 35,
    title: { ja: 'シングル・ドラッガディドル', en: 'Single Dragadiddle' },
    explanation: {
      ja: 'パラディドルの1打目を32分音符のダブルにします。装飾音符ではないので、ダブルは拍の頭から始めましょう。',
      en: 'Turn the first note of a paradiddle into a 32nd-note double. It is measured, so start it on the beat and not before.',
    },
    suggestedBpm: 74,
    figures: [
      { rhythm: '16/ 16 16 16', sticking: 'R> R L R R', repeatCount: 8, isAlternating: true },
    ],
  },
  {
    id: 'drag-paradiddle-1',
    rudimentNo: 36,
    title: { ja: 'ドラッグ・パラディドルNo.1', en: 'Drag Paradiddle #1' },
    explanation: {
      ja: 'アクセント1打のあと、ドラッグつきのパラディドルを続けます。最初の8分音符が短くならないようにしましょう。',
      en: 'Follow one accent with a paradiddle that starts with a drag. Give the opening 8th note its full length.',
    },
    suggestedBpm: 56,
    figures: [
      {
        rhythm: '3:2[ 8 16 16 16 16 ]',
        sticking: 'R> llR L R R',
        repeatCount: 8,
        isAlternating: true,
      },
    ],
  },
  {
    id: 'drag-paradiddle-2',
    rudimentNo: 37,
    title: { ja: 'ドラッグ・パラディドルNo.2', en: 'Drag Paradiddle #2' },
    explanation: {
      ja: 'アクセントのあとドラッグを2回続け、2回目からパラディドルに入ります。リードの手の8分音符を一定に保ちましょう。',
      en: 'Play an accent and two drags, the second opening a paradiddle. Keep the 8th notes of the lead hand steady.',
    },
    suggestedBpm: 80,
    figures: [
      {
        rhythm: '8 8 16 16 16 16',
        sticking: 'R> llR llR L R R',
        repeatCount: 4,
        isAlternating: true,
      },
    ],
  },
  {
    id: 'single-ratamacue',
    rudimentNo: 38,
    title: { ja: 'シングル・ラタマキュー', en: 'Single Ratamacue' },
    explanation: {
      ja: 'ドラッグつきの3連符を、8分のウラのアクセントで締めます。装飾音符と3連符をはっきり叩き分けましょう。',
      en: 'Drag into a triplet and land on an off-beat accent. Keep the grace notes distinct from the triplet.',
    },
    suggestedBpm: 70,
    figures: [
      { rhythm: '3:2[ 16 16 16 ] 8', sticking: 'llR L R L>', repeatCount: 8, isAlternating: true },
    ],
  },
  {
    id: 'double-ratamacue',
    rudimentNo: 39,
    title: { ja: 'ダブル・ラタマキュー', en: 'Double Ratamacue' },
    explanation: {
      ja: 'ラタマキューの前にドラッグを1回足し、アクセントをクリックに合わせます。小節を埋めるため、休符を加えています。',
      en: 'Put one more drag before the ratamacue and land the accent on the click. A rest has been added to fill the bar.',
    },
    suggestedBpm: 70,
    figures: [
      {
        rhythm: '8 3:2[ 16 16 16 ] 8 8r',
        sticking: 'llR llR L R L>',
        repeatCount: 4,
        isAlternating: true,
      },
    ],
  },
  {
    id: 'triple-ratamacue',
    rudimentNo: 40,
    title: { ja: 'トリプル・ラタマキュー', en: 'Triple Ratamacue' },
    explanation: {
      ja: 'ドラッグを3回続け、3回目から3連符に入ります。ドラッグは等間隔に保ち、最後の1打だけを強く叩きましょう。',
      en: 'Play three drags, the third opening the triplet. Space the drags evenly and accent only the final stroke.',
    },
    suggestedBpm: 70,
    figures: [
      {
        rhythm: '8 8 3:2[ 16 16 16 ] 8',
        sticking: 'llR llR llR L R L>',
        repeatCount: 4,
        isAlternating: true,
      },
    ],
  },
];
