import type { Translation } from '../Translation';

export const shortcuts: Translation<'shortcuts'> = {
  started: 'テンポ{{bpm}}でメトロノームをスタートしました。',
  startedAtLimit: 'テンポは{{min}}から{{max}}までです。テンポ{{bpm}}でスタートしました。',
  stopped: '再生を止めました。',
  presetOpened: 'プリセット「{{name}}」を開きました。',
  presetNotFound: '「{{name}}」というプリセットは見つかりません。',
  presetAmbiguous:
    '「{{name}}」と同じ読みのプリセットが複数あります。どれかの名前を変えてください。',
  invalidLink: 'このリンクには対応していません。設定は変わっていません。',
};
