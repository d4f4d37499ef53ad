import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  type StyleProp,
  StyleSheet,
  type TextInput,
  type ViewStyle,
} from 'react-native';
import type { Range } from '../../constants/limits';
import { MIN_TARGET_SIZE, RADIUS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useRepeatingPress } from '../../hooks/useRepeatingPress';
import { useTextStyle } from '../../hooks/useTextStyle';
import { isInRange } from '../../utils/range';
import { Adjustable } from './Adjustable';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { NumberInput } from './NumberInput';

const DIGIT_WIDTH_EM = 0.56;

export interface StepperProps {
  /** Names the value for screen readers and in the limit toast, such as "Tempo". */
  name: string;
  value: number;
  range: Range;
  onChange: (value: number) => void;
  /** A sign shown before the value. */
  prefix?: string;
  unit?: string;
  style?: StyleProp<ViewStyle>;
}

/** An integer with − and + buttons that repeat while held. The value can also be typed. */
export function Stepper({
  name,
  value,
  range,
  onChange,
  prefix = '',
  unit = '',
  style,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontSize } = useTextStyle('numeral', 1.5);
  const inputRef = useRef<TextInput>(null);
  const valueText = `${prefix}${value}`;
  const inputWidth = Math.max(
    MIN_TARGET_SIZE,
    `${prefix}${range.max}`.length * DIGIT_WIDTH_EM * fontSize,
  );

  function stepValue(delta: number): void {
    if (isInRange(value + delta, range)) onChange(value + delta);
  }

  function focusInput(): void {
    inputRef.current?.focus();
  }

  const decrementProps = useRepeatingPress(() => stepValue(-1));
  const incrementProps = useRepeatingPress(() => stepValue(1));

  return (
    <Adjustable
      name={name}
      valueText={`${valueText} ${unit}`.trim()}
      onStep={stepValue}
      onActivate={focusInput}
      style={[styles.stepper, { backgroundColor: colors.surfaceInset }, style]}
    >
      <IconButton
        icon="remove"
        label={t('common.decrease', { name })}
        color={value > range.min ? 'text' : 'outlineStrong'}
        {...decrementProps}
      />
      <Pressable accessible={false} tabIndex={-1} onPress={focusInput} style={styles.value}>
        <NumberInput
          ref={inputRef}
          name={name}
          valueText={valueText}
          range={range}
          onCommit={onChange}
          style={[
            styles.input,
            { fontSize, width: inputWidth },
            unit !== '' && styles.inputBeforeUnit,
          ]}
        />
        {unit !== '' && (
          <AppText variant="captionBold" color="textMuted" maxScale={1.5} style={styles.unit}>
            {unit}
          </AppText>
        )}
      </Pressable>
      <IconButton
        icon="add"
        label={t('common.increase', { name })}
        color={value < range.max ? 'text' : 'outlineStrong'}
        {...incrementProps}
      />
    </Adjustable>
  );
}

const styles = StyleSheet.create({
  // No child has `flexGrow`: unlike CSS, Yoga would widen the stepper to its parent's full width.
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderRadius: RADIUS.control,
  },
  value: { flexDirection: 'row', alignItems: 'center' },
  input: { minHeight: MIN_TARGET_SIZE },
  inputBeforeUnit: { textAlign: 'right' },
  unit: { minWidth: 30, marginLeft: 3, marginTop: 7 },
});
