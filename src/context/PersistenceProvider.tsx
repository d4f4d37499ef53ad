import { getLocales } from 'expo-localization';
import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { AppState } from 'react-native';
import { i18n } from '../i18n';
import { useAppStore } from '../state/hooks';
import { type Persistence, startPersistence } from '../state/persistence/startPersistence';
import { selectLanguage } from '../state/slices/settingsSlice';
import { selectUnreadableAreas } from '../state/slices/storageSlice';
import type { Language } from '../types/language';
import type { StorageArea } from '../types/storage';
import { showToast } from '../utils/showToast';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

const PersistenceContext = createContext<Persistence | null>(null);

function getDeviceLanguage(): Language {
  const [{ languageCode }] = getLocales();
  return !languageCode || languageCode === 'ja' ? 'ja' : 'en';
}

function showReadFailureToast(areas: readonly StorageArea[]): void {
  if (areas.length === 0) return;
  const name = areas
    .map((area) => i18n.t(`storage.areas.${area}`))
    .join(i18n.t('storage.areaSeparator'));
  showToast({ message: i18n.t('storage.readFailed', { name }), tone: 'error' });
}

/** Loads the stored data, renders its children once that has ended, and saves every later edit. */
export function PersistenceProvider({ children }: PropsWithChildren): ReactElement | null {
  const { storage } = useServices();
  const store = useAppStore();
  const [loadedPersistence, setLoadedPersistence] = useState<Persistence | null>(null);

  // A store listener runs before React renders, so no frame shows the previous language.
  useEffect(
    () =>
      store.subscribe(() => {
        const language = selectLanguage(store.getState());
        if (language !== i18n.language) void i18n.changeLanguage(language);
      }),
    [store],
  );

  useEffect(() => {
    const persistence = startPersistence({
      store,
      storage,
      defaultLanguage: getDeviceLanguage(),
      onSaveFailure: () => showToast({ message: i18n.t('storage.saveFailed'), tone: 'error' }),
    });
    void persistence.waitUntilLoaded().then(() => {
      setLoadedPersistence(persistence);
      showReadFailureToast(selectUnreadableAreas(store.getState()));
    });
    // iOS reports only `inactive` before the user closes the app in the app switcher.
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      if (appState !== 'active') void persistence.flush();
    });

    return () => {
      appStateSubscription.remove();
      persistence.stop();
    };
  }, [store, storage]);

  return (
    loadedPersistence && (
      <PersistenceContext value={loadedPersistence}>{children}</PersistenceContext>
    )
  );
}

export function usePersistence(): Persistence {
  return useRequiredContext(PersistenceContext, 'PersistenceContext');
}
