import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { SectionHeader } from '../components/common/SectionHeader';
import { Sheet } from '../components/common/Sheet';
import { SHEET_CONTENT_STYLE } from '../components/common/SheetScrollView';
import { CurrentSetupCard } from '../components/presets/CurrentSetupCard';
import { PresetNameDialog } from '../components/presets/PresetNameDialog';
import { PresetRow } from '../components/presets/PresetRow';
import { StorageErrorCard } from '../components/storage/StorageErrorCard';
import { SPACING } from '../constants/theme';
import { usePresetActions } from '../hooks/metronome/usePresetActions';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { applyPreset } from '../state/slices/metronomeSlice';
import { selectPresets } from '../state/slices/presetsSlice';
import { selectStorageStatus } from '../state/slices/storageSlice';
import type { Preset } from '../types/userData';

export function PresetsScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const presets = useAppSelector(selectPresets);
  const { readFailure } = useAppSelector((state) => selectStorageStatus(state, 'presets'));
  const [expandedId, setExpandedId] = useState<string | null>(null);
  const [presetToRename, setPresetToRename] = useState<Preset | null>(null);
  const { renamePreset } = usePresetActions();

  const openPreset = useCallback(
    (preset: Preset) => {
      // A second tap during the closing animation is ignored.
      if (!navigation.isFocused()) return;
      dispatch(applyPreset(preset));
      navigation.goBack();
    },
    [dispatch, navigation],
  );

  return (
    <Sheet title={t('presets.title')}>
      <FlatList
        data={presets}
        extraData={expandedId}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={5}
        // Android dismisses the header's name dialog if the keyboard pushes the header out of view.
        removeClippedSubviews={false}
        // Otherwise the list takes the first tap on that dialog's buttons to close the keyboard.
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SHEET_CONTENT_STYLE}
        renderItem={({ item: preset }) => (
          <View style={styles.row}>
            <PresetRow
              preset={preset}
              isExpanded={preset.id === expandedId}
              onOpen={openPreset}
              onRename={setPresetToRename}
              onExpandedIdChange={setExpandedId}
            />
          </View>
        )}
        ListHeaderComponent={
          <>
            <StorageErrorCard area="presets" style={styles.errorCard} />
            <CurrentSetupCard />
            {presets.length > 0 && (
              <SectionHeader
                title={t('presets.listTitle')}
                detail={t('presets.presetCount', { count: presets.length })}
              />
            )}
          </>
        }
        ListEmptyComponent={
          readFailure ? null : (
            <EmptyState
              icon="bookmarks"
              message={t('presets.empty')}
              description={t('presets.emptyDescription')}
            />
          )
        }
      />
      {presetToRename && (
        <PresetNameDialog
          title={t('presets.renameTitle')}
          initialName={presetToRename.name}
          onSubmit={(name) => renamePreset(presetToRename, name)}
          onClose={() => setPresetToRename(null)}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  errorCard: { marginBottom: SPACING.md },
  row: { paddingBottom: SPACING.sm },
});
