import { memo, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePresetActions } from '../../hooks/metronome/usePresetActions';
import { describeMeter, describeTempo, describeTrainers } from '../../rhythm/describeSetup';
import { useAppSelector } from '../../state/hooks';
import { selectIsOpenPresetEdited, selectOpenPreset } from '../../state/slices/presetsSlice';
import type { RootState } from '../../state/store';
import type { Preset } from '../../types/userData';
import { AppPressable } from '../common/AppPressable';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { PresetActionBar } from './PresetActionBar';
import { SetupSummary } from './SetupSummary';
import { SwipeToDelete } from './SwipeToDelete';

interface PresetRowProps {
  preset: Preset;
  /** Whether the row shows Rename, Overwrite and Delete. */
  isExpanded: boolean;
  onOpen: (preset: Preset) => void;
  onRename: (preset: Preset) => void;
  onExpandedIdChange: (presetId: string | null) => void;
}

function selectPresetStatus(state: RootState, presetId: string): 'inUse' | 'edited' | undefined {
  if (selectOpenPreset(state)?.id !== presetId) return undefined;
  return selectIsOpenPresetEdited(state) ? 'edited' : 'inUse';
}

export const PresetRow = memo(function PresetRow({
  preset,
  isExpanded,
  onOpen,
  onRename,
  onExpandedIdChange,
}: PresetRowProps): ReactElement {
  const { t } = useTranslation();
  const { deletePreset } = usePresetActions();
  const [isSliding, setIsSliding] = useState(false);
  const status = useAppSelector((state) => selectPresetStatus(state, preset.id));
  const statusLabel = status && t(`presets.${status}`);
  const accessibleLabel = [
    preset.name,
    statusLabel,
    describeTempo(preset.state, t),
    describeMeter(preset.state, t),
    ...describeTrainers(preset.state, t).map(({ label }) => label),
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <SwipeToDelete onDelete={() => deletePreset(preset)} onSlidingChange={setIsSliding}>
      <Card style={styles.card}>
        <View style={styles.row}>
          <AppPressable
            aria-label={accessibleLabel}
            accessibilityHint={t('presets.openHint')}
            disabled={isSliding}
            onPress={() => onOpen(preset)}
            style={styles.summary}
          >
            <SetupSummary title={preset.name} state={preset.state} statusLabel={statusLabel} />
          </AppPressable>
          <IconButton
            icon={isExpanded ? 'chevron-up' : 'ellipsis-horizontal'}
            label={t('presets.showActions', { name: preset.name })}
            aria-expanded={isExpanded}
            color="textMuted"
            onPress={() => onExpandedIdChange(isExpanded ? null : preset.id)}
            style={styles.expandButton}
          />
        </View>
        {isExpanded && <PresetActionBar preset={preset} onRename={onRename} />}
      </Card>
    </SwipeToDelete>
  );
});

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { flexDirection: 'row' },
  summary: { flex: 1, padding: SPACING.md, paddingRight: 0 },
  // Centred on the tempo tile, however many lines the summary has.
  expandButton: { marginTop: 18, marginRight: SPACING.xs },
});
