import { useTranslation } from 'react-i18next';
import { useAppStore } from '../../state/hooks';
import * as log from '../../state/slices/logSlice';
import { clearPlayedTotal } from '../../state/slices/practiceSlice';
import type { LogEntry } from '../../types/userData';
import { useSavedToast } from '../useSavedToast';

interface LogActions {
  addEntry: (entry: LogEntry) => void;
  updateEntry: (entry: LogEntry) => void;
  deleteEntry: (entry: LogEntry) => void;
}

/** Each action reports its result in a toast. */
export function useLogActions(): LogActions {
  const { t } = useTranslation();
  const store = useAppStore();
  const showSavedToast = useSavedToast('log');

  /** Call it before `entry` is in the store. An exercise's first entry has no best to exceed. */
  function getSavedMessage({ exerciseId, maxBpm }: LogEntry): string {
    const bestBpm = log.selectPersonalBest(store.getState(), exerciseId);
    return bestBpm !== null && maxBpm > bestBpm
      ? t('log.savedNewBest', { bpm: maxBpm, gain: maxBpm - bestBpm })
      : t('log.saved');
  }

  return {
    addEntry(entry) {
      const message = getSavedMessage(entry);
      store.dispatch(log.addLogEntry(entry));
      store.dispatch(clearPlayedTotal(entry.exerciseId));
      showSavedToast({ message });
    },
    updateEntry(entry) {
      const message = getSavedMessage(entry);
      store.dispatch(log.updateLogEntry(entry));
      showSavedToast({ message });
    },
    deleteEntry(entry) {
      store.dispatch(log.deleteLogEntry(entry.id));
      showSavedToast({
        message: t('log.deleted'),
        action: {
          label: t('common.undo'),
          onPress: () => store.dispatch(log.restoreLogEntries([entry])),
        },
      });
    },
  };
}
