import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePresetActions } from '../../hooks/usePresetActions';
import type { Preset } from '../../types/userData';
import { Button } from '../common/Button';
import { PresetNameDialog } from './PresetNameDialog';

interface PresetActionBarProps {
  preset: Preset;
}

export function PresetActionBar({ preset }: PresetActionBarProps): ReactElement {
  const { t } = useTranslation();
  const { renamePreset, overwritePreset, deletePreset } = usePresetActions();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <View style={styles.bar}>
      <Button
        label={t('presets.rename')}
        icon="pencil"
        variant="secondary"
        size="small"
        onPress={() => setIsRenaming(true)}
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
      {isRenaming && (
        <PresetNameDialog
          title={t('presets.renameTitle')}
          initialName={preset.name}
          onSubmit={(name) => renamePreset(preset, name)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
  button: { flexGrow: 1, gap: SPACING.xs, paddingHorizontal: SPACING.xs },
});
