import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePresetActions } from '../../hooks/metronome/usePresetActions';
import { useLayout } from '../../hooks/useLayout';
import type { Preset } from '../../types/userData';
import { Button } from '../common/Button';

interface PresetActionBarProps {
  preset: Preset;
  onRename: (preset: Preset) => void;
}

export function PresetActionBar({ preset, onRename }: PresetActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { overwritePreset, deletePreset } = usePresetActions();
  const { isLargeText } = useLayout();

  return (
    <View style={[styles.bar, !isLargeText && styles.row]}>
      <Button
        label={t('presets.rename')}
        icon="pencil"
        variant="secondary"
        size="small"
        onPress={() => onRename(preset)}
        style={styles.button}
      />
      <Button
        label={t('presets.overwrite')}
        accessibilityHint={t('presets.overwriteHint')}
        icon="sync"
        variant="secondary"
        size="small"
        onPress={() => overwritePreset(preset)}
        style={styles.button}
      />
      <Button
        label={t('common.delete')}
        icon="trash-outline"
        variant="danger"
        size="small"
        onPress={() => deletePreset(preset)}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 6, paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  button: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
