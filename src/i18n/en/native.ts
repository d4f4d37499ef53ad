export const native = {
  notificationChannel: 'Playback',
  notificationDefaultTitle: 'Playing',
  notificationTitle: '{{tempo}} BPM · {{meter}}',
  notificationText: '{{title}} · {{playState}}',
  start: 'Start',
  stop: 'Stop',
};
