import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { usePersistence } from '../context/PersistenceProvider';
import type { StorageArea } from '../types/storage';
import { showToast, type ToastContent } from '../utils/showToast';

/**
 * Returns a function to call after dispatching an edit of `area`. It shows its toast once the edit
 * is on the device. If the write failed it says that instead, and keeps the toast's action.
 */
export function useSavedToast(area: StorageArea): (content: ToastContent) => void {
  const { t } = useTranslation();
  const { waitUntilSaved } = usePersistence();

  return useCallback(
    (content) => {
      void waitUntilSaved(area).then((isSaved) => {
        if (isSaved) showToast({ tone: 'success', ...content });
        else showToast({ ...content, message: t('storage.saveFailed'), tone: 'error' });
      });
    },
    [area, t, waitUntilSaved],
  );
}
