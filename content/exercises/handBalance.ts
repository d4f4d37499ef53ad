import type { ExerciseSource } from '../sourceTypes';

export const ONE_HAND_EXERCISES: ExerciseSource[] = [
  {
    id: 'one-hand-accents-and-taps',
    title: { ja: '片手のアクセントとタップ', en: 'One-Hand Accents and Taps' },
    explanation: {
      ja: '片手で8分音符と3連符を2拍ずつ叩き、1小節ごとに手を替えます。アクセントのあとはスティックを低く止めましょう。',
      en: 'Each hand plays two beats of 8ths, then two of triplets. Stop the stick low after every accent so that the taps stay quiet.',
    },
    suggestedBpm: 100,
    figures: [
      {
        rhythm: '8 8 8 8 3:2[ 8 8 8 ] 3:2[ 8 8 8 ]',
        sticking: 'R> R R> R R> R R R> R R',
        repeatCount: 2,
        isAlternating: true,
      },
    ],
  },
  {
    id: 'weak-hand-endurance',
    title: { ja: '苦手な手の連打', en: 'Weak-Hand Endurance' },
    explanation: {
      ja: '苦手な手だけで、1小節目は短い連打、2小節目は16分音符を3拍続けます。力んで音量が落ちてきたら、テンポを下げましょう。',
      en: 'With the weak hand alone, play short runs, then three beats of 16ths. If you tense up and the strokes fade, lower the tempo.',
    },
    suggestedBpm: 76,
    figures: [
      { rhythm: '8 16 16', sticking: 'L L L', repeatCount: 2 },
      { rhythm: '16 16 8', sticking: 'L L L', repeatCount: 2 },
      { rhythm: '16 16 16 16', sticking: 'L L L L', repeatCount: 3 },
      { rhythm: '4', sticking: 'L>' },
    ],
  },
];

export const WEAK_HAND_LEAD_EXERCISES: ExerciseSource[] = [
  {
    id: 'weak-hand-lead-accents',
    title: { ja: '逆の手スタートのアクセント', en: 'Weak-Hand-Lead Accents' },
    explanation: {
      ja: '苦手な手から交互に叩き、2小節目はアクセントを3・3・2に分けます。アクセントが動いても16分音符を均等に保ちましょう。',
      en: 'Lead singles with the weak hand, then group the accents 3-3-2 in bar two. Keep the 16ths even as the accents move.',
    },
    suggestedBpm: 100,
    figures: [
      { rhythm: '16 16 16 16', sticking: 'L> R L R', repeatCount: 4 },
      { rhythm: '16 16 16 16 16 16 16 16', sticking: 'L> R L R> L R L> R', repeatCount: 2 },
    ],
  },
  {
    id: 'weak-hand-lead-singles-and-doubles',
    title: { ja: '逆の手スタートのシングルとダブル', en: 'Weak-Hand-Lead Singles and Doubles' },
    explanation: {
      ja: '苦手な手のリードで、シングルとダブルを2拍ずつ、2小節目は1拍ずつ叩きます。手順が変わっても粒をそろえましょう。',
      en: 'Leading with the weak hand, switch between singles and doubles every two beats, then every beat. The sound should not change with the sticking.',
    },
    suggestedBpm: 116,
    figures: [
      { rhythm: '16 16 16 16', sticking: 'L R L R', repeatCount: 2 },
      { rhythm: '16 16 16 16', sticking: 'L L R R', repeatCount: 2 },
      { rhythm: '16 16 16 16 16 16 16 16', sticking: 'L R L R L L R R', repeatCount: 2 },
    ],
  },
];

export const MIRRORED_EXERCISES: ExerciseSource[] = [
  {
    id: 'mirrored-sixteenths',
    title: { ja: '左右対称：16分音符', en: 'Mirrored Sixteenths' },
    explanation: {
      ja: 'アクセント1打とダブルの組を4回続け、パラディドルで手を入れ替えます。ふたつの小節が同じに聞こえるようにしましょう。',
      en: 'Play an accent and a double four times, then change hands with a paradiddle. Both bars should sound the same.',
    },
    suggestedBpm: 100,
    figures: [
      {
        rhythm: '16 16 16 16 16 16 16 16 16 16 16 16 16 16 16 16',
        sticking: 'R> L L R> L L R> L L R> L L R> L R R',
        repeatCount: 2,
        isAlternating: true,
      },
    ],
  },
  {
    id: 'mirrored-triplets',
    title: { ja: '左右対称：3連符', en: 'Mirrored Triplets' },
    explanation: {
      ja: '3連符にシングルとダブルを混ぜ、2小節目で手順を反転します。リードが替わってもアクセントの強さをそろえましょう。',
      en: 'Mix singles and doubles in triplets, then mirror the sticking in bar two. Match the accents whichever hand leads.',
    },
    suggestedBpm: 126,
    figures: [
      {
        rhythm: '3:2[ 8 8 8 ] 3:2[ 8 8 8 ] 3:2[ 8 8 8 ] 3:2[ 8 8 8 ]',
        sticking: 'R> L L R R L R> L R L R R',
        repeatCount: 2,
        isAlternating: true,
      },
    ],
  },
];
