/** A path in a 100 × 100 box. SVG and Android vector drawables share this path syntax. */
export interface IconPath {
  pathData: string;
  color: string;
  strokeWidth: number;
  isFilled: boolean;
}

/** The brand mark. The right side of the case is open where the pendulum crosses it. */
export function createMetronomeMark(caseColor: string, weightColor: string): IconPath[] {
  const outline = 'M78 84H22L39 17.5Q40 14 43.5 14H56.5Q60 14 61 17.5L63.3 26.5M70.7 55.5L78 84';
  const base = 'M25.3 71H74.7L78 84H22Z';
  const scale = 'M46.5 28H53.5M46.5 37H53.5M46.5 46H53.5';
  const pendulum = 'M50 71L84 18';
  const weight = 'M70.5 28.9a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0 -13 0Z';
  return [
    { pathData: outline, color: caseColor, strokeWidth: 6, isFilled: false },
    { pathData: base, color: caseColor, strokeWidth: 6, isFilled: true },
    { pathData: scale, color: caseColor, strokeWidth: 3, isFilled: false },
    { pathData: pendulum, color: caseColor, strokeWidth: 5, isFilled: false },
    { pathData: weight, color: weightColor, strokeWidth: 1, isFilled: true },
  ];
}
