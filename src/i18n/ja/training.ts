import type { Translation } from '../Translation';

export const training: Translation<'training'> = {
  barUnit: '小節',
  drop: {
    title: 'クリック抜き',
    description: '{{count}}小節鳴らして、{{muteBars}}小節休む',
    playBars: '鳴らす長さ',
    muteBars: '抜く長さ',
  },
  build: {
    title: 'テンポアップ',
    downwardTitle: 'テンポダウン',
    description: '{{startBpm}} → {{targetBpm}} ・ {{barNumber}}小節目で到達',
    atTarget: '今のテンポが目標と同じです',
    step: '変化幅',
    interval: '間隔',
    target: '目標テンポ',
    endsEarly: '目標に届く前に、{{barNumber}}小節目のモジュレーションで変化が終わります。',
    downwardHint: '目標が{{startBpm}}未満なら、テンポダウンします。',
  },
  accent: {
    title: 'アクセント移動',
    description: '好きな位置にアクセントを置く',
    cell: '{{beatNumber}}拍目の{{noteNumber}}音目のアクセント',
    subdivisionHint: '「拍子と音符」で細かい音符を選ぶと、拍の裏にも置けます。',
    repeatedBeatHint: '1小節の音数が多いため、この1拍分を毎拍くり返します。',
  },
  feel: {
    title: 'ノリ',
    names: { straight: 'イーブン', swing: 'スウィング', shuffle: 'シャッフル', bounce: '16分ハネ' },
    descriptions: {
      straight: 'ハネずに均等に鳴らす',
      swing: '拍の裏を遅らせてハネる',
      shuffle: '3連符の中抜きでハネる',
      bounce: '16分の裏を遅らせてハネる',
    },
    amount: 'ハネ具合',
    noEffect: '連符は常に均等に鳴るため、今の音符ではハネません。',
  },
  summary: { off: 'オフ' },
};
