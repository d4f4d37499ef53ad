import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { SplashScreenHider } from './src/components/SplashScreenHider';
import { ToastHost } from './src/components/common/ToastHost';
import { FONT_ASSETS } from './src/constants/fontAssets';
import { PersistenceProvider } from './src/context/PersistenceProvider';
import { PlaybackProvider } from './src/context/PlaybackProvider';
import { ServicesContext } from './src/context/ServicesContext';
import { ThemeProvider } from './src/context/ThemeContext';
import { i18n } from './src/i18n';
import { RootNavigator } from './src/navigation/RootNavigator';
import type { Services } from './src/services/Services';
import { createAppStore } from './src/state/store';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps): ReactElement | null {
  const [store] = useState(() => createAppStore());
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <StoreProvider store={store}>
            <I18nextProvider i18n={i18n}>
              <ThemeProvider>
                <StatusBar />
                <PersistenceProvider>
                  <SplashScreenHider />
                  <PlaybackProvider>
                    <ErrorBoundary>
                      <RootNavigator />
                    </ErrorBoundary>
                  </PlaybackProvider>
                </PersistenceProvider>
                <ToastHost />
              </ThemeProvider>
            </I18nextProvider>
          </StoreProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
