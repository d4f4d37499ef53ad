import type { Translation } from '../Translation';

export const settings: Translation<'settings'> = {
  title: '設定',
  sections: { playback: '再生', data: 'この端末のデータ' },
  language: '言語 / Language',
  languageDescription: 'メニューとエクササイズの表示言語',
  countIn: '開始前のカウント',
  countInOff: 'なし',
  countInBars: '{{count}}小節',
  countInOffDescription: 'カウントなしで、すぐに始める',
  countInDescription: 'スティック音で{{count}}小節数える',
  keepAwake: '画面を消さない',
  keepAwakeDescription: '再生中の自動ロックを防ぐ',
  counts: { presets: 'プリセット', favorites: 'お気に入り', log: '練習記録' },
  reset: {
    label: 'すべてのデータを消去',
    description: 'インストール直後の状態に戻す',
    title: 'すべて消去しますか？',
    message: 'すべての設定と、次のデータを消去します。この操作は取り消せません。',
    unreadableWarning: '読み込めなかったデータは件数に含まれませんが、一緒に消去されます。',
    confirm: '消去する',
    done: 'すべてのデータを消去しました',
    failed: '消去できませんでした。端末を再起動して、もう一度お試しください。',
  },
  about: {
    title: 'Kizamiについて',
    description: 'プライバシーとライセンス',
    tagline: 'ドラマーのためのメトロノームとパッド練習',
    version: 'バージョン {{version}}',
    privacy: {
      title: 'プライバシー',
      onDevice: 'データは端末の中だけ',
      onDeviceDescription:
        'プリセット、お気に入り、練習記録、設定はこの端末にだけ保存します。クラウドにはバックアップされず、アプリを削除すると消えます。',
      noTracking: '登録・広告・追跡なし',
      noTrackingDescription: '個人情報の収集も、利用状況の分析も行いません。',
      offline: 'オフラインで動作',
      offlineDescription: 'インターネットには一切接続しません。',
    },
    credits: 'クレジット',
    rudiments: '40のルーディメンツ',
    rudimentsDescription:
      '名称と番号は、Percussive Arts Society（PAS）のInternational Drum Rudimentsに基づいています。KizamiはPASの公式アプリではありません。',
    licenses: 'ライセンス',
    usages: {
      text: '本文',
      numerals: '数字',
      musicSymbols: '音楽記号',
      icons: 'アイコン',
      engraving: '譜面の描画',
    },
  },
};
