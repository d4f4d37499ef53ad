import { type ReactElement, useState } from 'react';
import {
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
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.surfaceInset;

  return (
    <View style={[styles.field, style]}>
      <AppText aria-hidden variant="captionBold" color="textMuted">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        allowFontScaling={false}
        disableFullscreenUI
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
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
