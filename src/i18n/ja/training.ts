import type { Translation } from '../Translation';

export const training: Translation<'training'> = {
  barUnit: '小節',
  drop: {
    title: 'クリック抜き',
    description: '{{count}}小節鳴らして、{{muteBars}}小節抜く',
    playBars: '鳴らす長さ',
    muteBars: '抜く長さ',
  },
  build: {
    title: 'テンポアップ',
    downwardTitle: 'テンポダウン',
    description: '{{barNumber}}小節目までに{{startBpm}} → {{targetBpm}}',
    atTarget: '今のテンポが目標と同じです',
    step: '変化幅',
    interval: '間隔',
    target: '目標テンポ',
    endsEarly: '{{barNumber}}小節目でモジュレーションが入るため、目標テンポに届く前に終わります。',
    downwardHint: '目標が{{startBpm}}未満なら、テンポダウンします。',
  },
  accent: {
    title: 'アクセント移動',
    description: 'アクセントの位置を選ぶ',
    cell: '{{beatNumber}}拍目の{{noteNumber}}音目のアクセント',
    subdivisionHint: '「拍子と音符」で細かい音符を選ぶと、拍のウラにも置けます。',
    repeatedBeatHint: '1小節の音数が多いため、この1拍分を毎拍繰り返します。',
  },
  feel: {
    title: 'ノリ',
    names: { straight: 'イーブン', swing: 'スウィング', shuffle: 'シャッフル', bounce: '16分ハネ' },
    descriptions: {
      straight: 'ハネずに均等に鳴らす',
      swing: '拍のウラを遅らせてハネる',
      shuffle: '3連符の中抜きでハネる',
      bounce: '16分のウラを遅らせてハネる',
    },
    amount: 'ハネ具合',
    noEffect: '連符は常に均等に鳴るため、今の音符ではハネません。',
  },
  summary: { off: 'オフ' },
};
