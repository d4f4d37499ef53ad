import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePersistence } from '../../context/PersistenceProvider';
import { useAppSelector } from '../../state/hooks';
import { selectStorageStatus } from '../../state/slices/storageSlice';
import type { StorageArea } from '../../types/storage';
import { showToast } from '../../utils/showToast';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { ListRow } from '../common/ListRow';

interface StorageErrorCardProps {
  area: StorageArea;
  style?: StyleProp<ViewStyle>;
}

/** Explains a failed read or write of `area` and resolves it. Renders nothing otherwise. */
export function StorageErrorCard({ area, style }: StorageErrorCardProps): ReactElement | null {
  const { t } = useTranslation();
  const { retryArea, discardUnreadable } = usePersistence();
  const { readFailure, hasUnsavedChanges } = useAppSelector((state) =>
    selectStorageStatus(state, area),
  );
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);

  if (!readFailure && !hasUnsavedChanges) return null;
  const name = t(`storage.areas.${area}`);

  async function handleRetry(): Promise<void> {
    const successMessage = t(readFailure ? 'storage.loaded' : 'storage.saved', { name });
    if (await retryArea(area)) showToast({ message: successMessage, tone: 'success' });
    else showToast({ message: t('storage.retryFailed'), tone: 'error' });
  }

  async function handleDiscard(): Promise<void> {
    setIsConfirmingDiscard(false);
    if (await discardUnreadable(area)) showToast({ message: t('storage.discarded') });
    else showToast({ message: t('storage.discardFailed'), tone: 'error' });
  }

  return (
    <Card style={style}>
      <ListRow
        tile="warning"
        tone="error"
        title={t(readFailure ? 'storage.readFailedTitle' : 'storage.unsavedTitle', { name })}
      />
      {readFailure && <AppText color="textMuted">{t(`storage.causes.${readFailure}`)}</AppText>}
      {hasUnsavedChanges && <AppText>{t('storage.unsavedWarning')}</AppText>}
      <View style={styles.buttons}>
        <Button
          label={t('storage.retry')}
          icon="refresh"
          variant="tonal"
          size="small"
          onPress={() => void handleRetry()}
          style={styles.button}
        />
        {readFailure && (
          <Button
            label={t('storage.discard')}
            icon="trash-outline"
            variant="secondary"
            size="small"
            onPress={() => setIsConfirmingDiscard(true)}
            style={styles.button}
          />
        )}
      </View>
      {isConfirmingDiscard && (
        <Dialog
          title={t('storage.discardTitle', { name })}
          message={t('storage.discardMessage')}
          confirmLabel={t('storage.discardConfirm')}
          isDestructive
          onConfirm={() => void handleDiscard()}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
