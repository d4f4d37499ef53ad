import type { Translation } from '../Translation';

export const sound: Translation<'sound'> = {
  setTitle: 'クリックの音色',
  sets: {
    woodblock: { name: 'ウッドブロック', description: '耳が疲れにくい、温かい木の音' },
    beep: { name: '電子音', description: '輪郭のはっきりした音' },
    cowbell: { name: 'カウベル', description: 'ドラムセットにも埋もれない音' },
    claves: { name: 'クラベス', description: '高く短い、抜けのよい音' },
    rim: { name: 'クローズドリム', description: '音程のない乾いた音' },
    hiHat: { name: 'ハイハット', description: 'タイトで歯切れのよい音' },
  },
  volume: {
    title: '音量',
    description: '3種類のクリックのバランスを整える',
    channels: { accent: 'アクセント', beat: '通常の拍', sub: '細かい音符' },
    sliderLabel: '{{name}}の音量',
  },
  phoneHaptics: { title: '本体の振動', description: '拍を振動で伝える' },
  watchHaptics: {
    title: 'ウォッチの振動',
    statuses: {
      notPaired: 'ウォッチが接続されていません',
      appNotInstalled: 'ウォッチにKizamiをインストールしてください',
      unreachable: 'ウォッチでKizamiを開いてください',
      connected: '接続済み ・ 拍を振動で伝える',
    },
  },
  liveStatus: { title: 'ロック画面に表示', description: 'テンポと拍子を表示する' },
};
