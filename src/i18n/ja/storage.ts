import type { Translation } from '../Translation';

export const storage: Translation<'storage'> = {
  areas: { presets: 'プリセット', log: '練習記録', favorites: 'お気に入り', settings: '設定' },
  areaSeparator: '、',
  readFailed: '{{name}}を読み込めませんでした。データは上書きしていません。',
  saveFailed: '保存できませんでした。アプリを閉じると、この変更は失われます。',
  readFailedTitle: '{{name}}の読み込みエラー',
  unsavedTitle: '{{name}}を保存できていません',
  causes: {
    unreadable: '端末のストレージにアクセスできません。保存済みのデータには手を加えていません。',
    corrupt: '保存データが壊れています。破棄するまでは、そのまま残します。',
    newerSchema: '新しいバージョンのKizamiで保存されたデータです。アプリを更新すると開けます。',
  },
  unsavedWarning: 'このままアプリを閉じると、直前の変更は失われます。',
  retry: '再試行',
  retryFailed: 'うまくいきませんでした。データは削除していません。',
  loaded: '{{name}}を読み込みました',
  saved: '{{name}}を保存しました',
  discard: '破棄',
  discardTitle: '読み込めない{{name}}を破棄しますか？',
  discardMessage:
    '読み込めなかったデータを端末から削除します。今表示されている内容は残ります。この操作は取り消せません。',
  discardConfirm: '破棄する',
  discarded: '読み込めないデータを破棄しました',
  discardFailed: '破棄できませんでした。端末を再起動して、もう一度お試しください。',
  recovery: {
    title: '問題が発生しました',
    description: '画面を表示できませんでした。\n保存済みのデータに影響はありません。',
    restart: 'もう一度開く',
    restartWithDefaults: '120 BPM・4/4に戻して開く',
    details: 'エラーの詳細',
  },
};
