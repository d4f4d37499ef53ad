import { type ReactElement, type Ref, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import type { Range } from '../../constants/limits';
import { FONTS } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { subscribeToCommitRequests } from '../../utils/numberDraft';
import { parseTypedInteger } from '../../utils/parseTypedInteger';
import { clampToRange, isInRange } from '../../utils/range';
import { showToast } from '../../utils/showToast';

interface NumberInputProps extends Pick<TextInputProps, 'style'> {
  /** Names the value in the accessible label and in the limit toast. */
  name: string;
  valueText: string;
  range: Range;
  onCommit: (value: number) => void;
  ref?: Ref<TextInput>;
}

/** An integer field that is read when editing ends, and clamped with a toast. */
export function NumberInput({
  name,
  valueText,
  range,
  onCommit,
  style,
  ...inputProps
}: NumberInputProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Focus empties the field so that typing replaces the value. On iOS, `selectTextOnFocus` applies
  // only to `focus()` calls, not to a tap.
  const [draft, setDraft] = useState<string | null>(null);
  const isFocused = draft !== null;

  // Android's back button hides the keypad without blurring the field.
  useEffect(() => {
    if (!isFocused || Platform.OS !== 'android') return;
    const subscription = Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isFocused]);

  function commitText(text: string): void {
    const typedValue = parseTypedInteger(text);
    if (typedValue === null) {
      showToast({ message: t('common.notANumber', { name, ...range }) });
      return;
    }
    if (typedValue > range.max)
      showToast({ message: t('common.aboveMaximum', { name, ...range }) });
    if (typedValue < range.min)
      showToast({ message: t('common.belowMinimum', { name, ...range }) });
    onCommit(clampToRange(typedValue, range));
  }

  // A rotation can remove the field without blurring it.
  const commitValidDraft = useEffectEvent(() => {
    const typedValue = parseTypedInteger(draft ?? '');
    if (typedValue !== null && isInRange(typedValue, range)) onCommit(typedValue);
  });
  useEffect(() => () => commitValidDraft(), []);

  function endEditing(): void {
    if (draft) commitText(draft);
    setDraft(null);
  }

  const handleCommitRequest = useEffectEvent(() => {
    endEditing();
    Keyboard.dismiss();
  });
  useEffect(() => {
    if (!isFocused) return;
    return subscribeToCommitRequests(() => handleCommitRequest());
  }, [isFocused]);

  return (
    <TextInput
      aria-label={t('common.enterValue', { name })}
      value={draft ?? valueText}
      onChangeText={setDraft}
      onFocus={() => setDraft('')}
      onBlur={endEditing}
      inputMode="numeric"
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      placeholder={valueText}
      placeholderTextColor={colors.outlineStrong}
      disableFullscreenUI
      allowFontScaling={false}
      cursorColor={colors.primary}
      style={[styles.input, { color: isFocused ? colors.primary : colors.text }, style]}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    fontFamily: FONTS.numeral,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
