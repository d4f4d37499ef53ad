import type { Translation } from '../Translation';

export const common: Translation<'common'> = {
  tabs: { MetronomeTab: 'メトロノーム', PracticeTab: '練習', LogTab: '記録', SettingsTab: '設定' },
  back: '戻る',
  cancel: 'キャンセル',
  delete: '削除',
  done: '完了',
  save: '保存',
  start: 'スタート',
  stop: 'ストップ',
  undo: '元に戻す',
  tempo: 'テンポ',
  nowPlaying: '再生中 ・ {{bpm}} BPM',
  increase: '{{name}}を上げる',
  decrease: '{{name}}を下げる',
  enterValue: '{{name}}を入力',
  aboveMaximum: '{{name}}の上限は{{max}}です',
  belowMinimum: '{{name}}の下限は{{min}}です',
  notANumber: '{{name}}は{{min}}〜{{max}}の数字で入力してください',
};
