export type ShortcutCommand =
  | { type: 'start'; bpm?: number }
  | { type: 'stop' }
  | { type: 'openPreset'; name: string }
  | { type: 'rejectLink' };
