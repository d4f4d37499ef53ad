import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersistence } from '../../context/PersistenceProvider';
import { useAppSelector } from '../../state/hooks';
import { selectUnreadableAreas } from '../../state/slices/storageSlice';
import { showToast } from '../../utils/showToast';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Dialog } from '../common/Dialog';
import { Divider } from '../common/Divider';
import { DataCounts } from './DataCounts';
import { LinkRow } from './LinkRow';

export function DataCard(): ReactElement {
  const { t, i18n } = useTranslation();
  const { removeAllData } = usePersistence();
  const unreadableAreas = useAppSelector(selectUnreadableAreas);
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);

  async function handleReset(): Promise<void> {
    setIsConfirmingReset(false);
    // A reset can change the language, and `t` is bound to the previous one.
    if (await removeAllData())
      showToast({ message: i18n.t('settings.reset.done'), tone: 'success' });
    else showToast({ message: t('settings.reset.failed'), tone: 'error' });
  }

  return (
    <Card>
      <DataCounts />
      <Divider />
      <LinkRow
        tile="trash"
        tone="error"
        title={t('settings.reset.label')}
        description={t('settings.reset.description')}
        onPress={() => setIsConfirmingReset(true)}
      />
      {isConfirmingReset && (
        <Dialog
          title={t('settings.reset.title')}
          message={t('settings.reset.message')}
          confirmLabel={t('settings.reset.confirm')}
          isDestructive
          onConfirm={() => void handleReset()}
          onCancel={() => setIsConfirmingReset(false)}
        >
          <DataCounts />
          {unreadableAreas.length > 0 && (
            <AppText color="error">{t('settings.reset.unreadableWarning')}</AppText>
          )}
        </Dialog>
      )}
    </Card>
  );
}
