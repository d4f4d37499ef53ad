import { speak } from 'expo-speech';
import { Linking } from 'react-native';
import { launcherShortcutsModule } from '../../../modules/launcher-shortcuts';
import type { LauncherShortcut } from '../../../modules/launcher-shortcuts';
import { i18n } from '../../i18n';
import { logNativeFailure } from '../../utils/logNativeFailure';
import type { Shortcuts } from './Shortcuts';
import { runShortcutCommand } from './runShortcutCommand';
import { subscribeToLinks } from './subscribeToLinks';

/** Launchers show four shortcuts, and Start and Stop are two of them. */
const MAX_LAUNCHER_PRESET_COUNT = 2;

function createPresetShortcut(name: string): LauncherShortcut {
  const query = new URLSearchParams({ name }).toString();
  return { url: `kizami://preset?${query}`, label: name, icon: 'preset' };
}

export function createNativeShortcuts(): Shortcuts {
  let presetNames: string[] = [];

  function publishLauncherShortcuts(): void {
    const shortcuts: LauncherShortcut[] = [
      { url: 'kizami://start', label: i18n.t('native.start'), icon: 'start' },
      { url: 'kizami://stop', label: i18n.t('native.stop'), icon: 'stop' },
      ...presetNames.slice(0, MAX_LAUNCHER_PRESET_COUNT).map(createPresetShortcut),
    ];
    launcherShortcutsModule.setShortcuts(shortcuts).catch(logNativeFailure);
  }

  return {
    subscribe(handlers) {
      // Launcher shortcuts and App Actions both arrive as links. The assistant takes no reply.
      const unsubscribeFromLinks = subscribeToLinks(Linking.getInitialURL(), (command) => {
        const { isSuccess, message } = runShortcutCommand(command, handlers);
        if (!isSuccess) speak(message, { language: i18n.language });
      });
      i18n.on('languageChanged', publishLauncherShortcuts);
      return () => {
        unsubscribeFromLinks();
        i18n.off('languageChanged', publishLauncherShortcuts);
      };
    },
    setPresetNames(names) {
      presetNames = names;
      publishLauncherShortcuts();
    },
  };
}
