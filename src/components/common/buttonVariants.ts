import type { ColorName } from '../../constants/theme';

export type ButtonVariant =
  'primary' | 'stop' | 'tonal' | 'secondary' | 'surface' | 'danger' | 'plain';

/** `primary` is drawn on the gradient, and `plain` has no background. */
export const BUTTON_COLORS: Record<ButtonVariant, { background?: ColorName; content: ColorName }> =
  {
    primary: { background: 'gradientStart', content: 'onPrimary' },
    stop: { background: 'stop', content: 'onStop' },
    tonal: { background: 'primaryContainer', content: 'primary' },
    secondary: { background: 'surfaceInset', content: 'text' },
    surface: { background: 'surface', content: 'text' },
    danger: { background: 'errorContainer', content: 'error' },
    plain: { content: 'primary' },
  };
