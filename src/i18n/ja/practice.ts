import type { Translation } from '../Translation';

export const practice: Translation<'practice'> = {
  title: 'パッド練習',
  filterLabel: '絞り込み',
  filters: {
    all: 'すべて {{total}}',
    rudiments: 'ルーディメンツ {{total}}',
    favorites: 'お気に入り',
  },
  rudiments: 'ルーディメンツ',
  applied: '応用',
  exerciseCount: '{{count}}種',
  noFavorites: 'お気に入りはまだありません',
  noFavoritesHint: 'カードの星をタップすると、毎日の練習メニューをここに並べられます。',
  showAll: 'エクササイズを探す',
  suggested: '目安',
  suggestedLabel: '目安テンポ {{bpm}} BPM',
  personalBest: '自己ベスト {{bpm}}',
  countIn: 'カウント',
  favorite: 'お気に入り',
  play: 'お手本を再生',
  click: 'クリック',
  swapHands: '左右反転',
  logSession: '練習を記録',
};
