import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePresetActions } from '../../hooks/metronome/usePresetActions';
import { useAppSelector } from '../../state/hooks';
import { selectMetronome } from '../../state/slices/metronomeSlice';
import { selectIsOpenPresetEdited, selectOpenPreset } from '../../state/slices/presetsSlice';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { PresetNameDialog } from './PresetNameDialog';
import { SetupSummary } from './SetupSummary';
import { suggestPresetName } from './suggestPresetName';

export function CurrentSetupCard(): ReactElement {
  const { t } = useTranslation();
  const state = useAppSelector(selectMetronome);
  const openPreset = useAppSelector(selectOpenPreset);
  const isOpenPresetEdited = useAppSelector(selectIsOpenPresetEdited);
  const { saveCurrentSetup, overwritePreset } = usePresetActions();
  const [isNaming, setIsNaming] = useState(false);

  return (
    <Card style={styles.card}>
      <View accessible>
        <SetupSummary title={t('presets.currentSetup')} state={state} />
      </View>
      <View style={styles.buttons}>
        <Button
          label={t('presets.saveAsNew')}
          icon="bookmark"
          onPress={() => setIsNaming(true)}
          style={styles.button}
        />
        {openPreset && isOpenPresetEdited && (
          <Button
            label={t('presets.update', { name: openPreset.name })}
            icon="sync"
            variant="tonal"
            size="small"
            onPress={() => overwritePreset(openPreset)}
            style={styles.button}
          />
        )}
      </View>
      {isNaming && (
        <PresetNameDialog
          title={t('presets.saveTitle')}
          message={t('presets.saveMessage')}
          suggestedName={suggestPresetName(state, t)}
          onSubmit={saveCurrentSetup}
          onClose={() => setIsNaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
