import type { ReactElement } from 'react';
import { type AccessibilityActionEvent, Platform, View, type ViewProps } from 'react-native';

// VoiceOver needs no declared actions, and would list these by their untranslated names.
const ACTIONS = Platform.select({
  android: [{ name: 'increment' }, { name: 'decrement' }, { name: 'activate' }],
});

interface AdjustableProps extends ViewProps {
  name: string;
  valueText: string;
  onStep: (delta: 1 | -1) => void;
  onActivate: () => void;
}

/** Presents its children to a screen reader as one value that swiping up and down changes. */
export function Adjustable({
  name,
  valueText,
  onStep,
  onActivate,
  ...viewProps
}: AdjustableProps): ReactElement {
  function handleAction({ nativeEvent: { actionName } }: AccessibilityActionEvent): void {
    if (actionName === 'activate') onActivate();
    else onStep(actionName === 'increment' ? 1 : -1);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={name}
      aria-valuetext={valueText}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={handleAction}
      // Without this, VoiceOver's double tap touches the centre of the view, which moves a slider.
      onAccessibilityTap={onActivate}
      {...viewProps}
    />
  );
}
