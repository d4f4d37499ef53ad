import type { Translation } from '../Translation';

export const notation: Translation<'notation'> = {
  score: '譜面。手順は、{{figures}}。',
  hand: { R: '右', L: '左' },
  stroke: {
    flam: '{{hand}}フラム',
    drag: '{{hand}}ドラッグ',
    buzz: '{{hand}}バズ',
    accent: '{{stroke}}のアクセント',
  },
  strokeSeparator: '、',
  figureSeparator: '。続いて、',
  repeatedFigure: '{{strokes}}。これを{{repeatCount}}回',
  alternatingFigure: '{{strokes}}。これを左右交互に{{repeatCount}}回',
  strip: '1拍に{{count}}音',
  oneBeat: '1拍分',
  tooDense: '細かすぎるため、拍だけ鳴ります',
  feel: { swing: 'スウィング', bounce: '16分ハネ' },
};
