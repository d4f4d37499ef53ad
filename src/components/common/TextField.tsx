import { type ReactElement, useRef, useState } from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';
import { RADIUS, SPACING, type TextVariant } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { useTextStyle } from '../../hooks/useTextStyle';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

// `maxLength` is left out because it interrupts IME composition: validate on save.
interface TextFieldProps extends Omit<
  TextInputProps,
  'maxLength' | 'style' | 'onFocus' | 'onBlur'
> {
  label: string;
  error?: string;
  textVariant?: TextVariant;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  error,
  textVariant = 'input',
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const { fontFamily, fontSize } = useTextStyle(textVariant);
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.surfaceInset;

  function handleFocus(): void {
    setIsFocused(true);
    // On iOS, `selectTextOnFocus` applies only to `focus()` calls, not to a tap.
    if (Platform.OS === 'ios' && inputProps.selectTextOnFocus)
      inputRef.current?.setSelection(0, inputProps.value?.length ?? 0);
  }

  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="captionBold" color="textMuted">
        {label}
      </AppText>
      <TextInput
        ref={inputRef}
        aria-label={label}
        allowFontScaling={false}
        disableFullscreenUI
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            fontFamily,
            fontSize,
            color: colors.text,
            backgroundColor: colors.surfaceInset,
            borderColor: error ? colors.error : validBorderColor,
          },
        ]}
        {...inputProps}
      />
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  input: {
    minHeight: 52,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderRadius: RADIUS.control,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, textAlignVertical: 'top' },
});
