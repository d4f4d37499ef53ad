import type { Translation } from '../Translation';

export const poly: Translation<'poly'> = {
  rhythm: {
    title: 'ポリリズム',
    description: '1小節に{{a}}打と{{b}}打を重ねる',
    common: 'よく使う比率',
    layerA: 'Aの打数',
    layerB: 'Bの打数',
  },
  meter: {
    title: 'ポリメーター',
    description: '{{primaryMeter}}の{{count}}小節ごとに{{secondaryMeter}}と頭がそろう',
  },
  modulation: {
    title: 'メトリック・\nモジュレーション',
    description: '{{barNumber}}小節目から{{bpm}} BPM',
    outOfRange: '切り替え後のテンポが範囲外です',
    fromNote: '元の音符',
    toNote: '新しい音符',
    noteOption: '{{label}}：{{note}}',
    afterBars: '切り替え前',
    notSaved:
      '{{bpm}} BPMは{{min}}〜{{max}}の範囲外のため、保存できません。別の音符を選んでください。',
    skipped:
      '{{bpm}} BPMは{{min}}〜{{max}}の範囲外のため、切り替わりません。音符かテンポを変えてください。',
  },
  notes: {
    half: '2分音符',
    dottedQuarter: '付点4分音符',
    quarter: '4分音符',
    dottedEighth: '付点8分音符',
    quarterTriplet: '2拍3連符',
    eighth: '8分音符',
    eighthTriplet: '8分3連符',
    sixteenth: '16分音符',
  },
  summary: { modulation: 'モジュレーション' },
};
