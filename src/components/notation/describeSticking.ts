import type { TFunction } from 'i18next';
import { getFigureStrokes } from '../../notation/score/strokes';
import type { Exercise, StrokeEvent } from '../../types/exercise';

function describeStroke({ hand, type, accent }: StrokeEvent, t: TFunction): string {
  const handName = t(`notation.hand.${hand}`);
  const isOrnamented = type === 'flam' || type === 'drag' || type === 'buzz';
  const stroke = isOrnamented ? t(`notation.stroke.${type}`, { hand: handName }) : handName;
  return accent ? t('notation.stroke.accent', { stroke }) : stroke;
}

/** Returns the sticking as words for a screen reader. Each figure is spelled out only once. */
export function describeSticking(exercise: Exercise, isSwapped: boolean, t: TFunction): string {
  const figures = getFigureStrokes(exercise, isSwapped).map(({ figure, strokes }) => {
    const strokeList = strokes
      .map((stroke) => describeStroke(stroke, t))
      .join(t('notation.strokeSeparator'));
    if (figure.repeatCount === 1) return strokeList;
    return t(figure.isAlternating ? 'notation.alternatingFigure' : 'notation.repeatedFigure', {
      strokes: strokeList,
      repeatCount: figure.repeatCount,
    });
  });
  return t('notation.score', { figures: figures.join(t('notation.figureSeparator')) });
}
