import type { Translation } from '../Translation';

export const native: Translation<'native'> = {
  notificationChannel: '再生',
  notificationDefaultTitle: '再生中',
  notificationTitle: '{{tempo}} BPM・{{meter}}',
  notificationText: '{{title}}・{{playState}}',
  start: 'スタート',
  stop: 'ストップ',
};
