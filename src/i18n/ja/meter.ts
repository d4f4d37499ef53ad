import type { Translation } from '../Translation';

export const meter: Translation<'meter'> = {
  noteNames: {
    '1': '全',
    '2': '2分',
    '4': '4分',
    '8': '8分',
    '16': '16分',
    '32': '32分',
    '64': '64分',
  },
  signature: {
    title: '拍子',
    description: '1小節に{{note}}が{{count}}個',
    beatNotes: { '1': '全音符', '2': '2分音符', '4': '4分音符', '8': '8分音符', '16': '16分音符' },
    common: 'よく使う拍子',
    numerator: '拍の数',
    denominator: '1拍の音符',
  },
  subdivision: {
    title: '音符',
    description: '1拍に{{count}}回鳴らす',
    descriptionWithFeel: 'ハネる音を含めて1拍に{{noteCount}}回鳴らす',
    names: {
      none: '{{note}}音符',
      eighth: '{{note}}音符',
      triplet: '{{note}}3連符',
      sixteenth: '{{note}}音符',
      quintuplet: '{{note}}5連符',
      sextuplet: '{{note}}6連符',
      septuplet: '{{note}}7連符',
      nested: '入れ子連符',
    },
    outer: '外側の連符',
    inner: '内側の連符',
    tooManyNotes:
      '{{outer}}×{{inner}}は{{noteCount}}音になります。1拍に入るのは{{max}}音までです。',
  },
  grouping: {
    title: '拍の分け方',
    description: 'まとまりの頭にアクセントを付ける',
    custom: 'カスタム',
    editorHint: 'タップした拍の前で区切ります。もう一度タップするとつながります。',
    startAt: '{{beatNumber}}拍目の前で区切る',
  },
  levels: {
    title: '拍の強弱',
    description: 'タップで通常→アクセント→ミュート',
    replacedByPractice: '今はアクセント移動の強弱で鳴ります。',
    replacedByPolyrhythm: 'ポリリズムでは、Aの打数が拍の数と同じときだけ、この強弱で鳴ります。',
  },
  summary: {
    separator: ' ・ ',
    tempo: '{{bpm}} BPM',
    nested: '{{outer}}×{{inner}}連符',
    offBeats: 'ミュート{{count}}拍',
  },
};
