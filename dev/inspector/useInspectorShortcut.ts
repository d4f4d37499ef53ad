import { registerDevMenuItems } from 'expo-dev-client';
import { useEffect } from 'react';
import { Platform } from 'react-native';

/** Calls `onTrigger` on Alt+I in the browser, and from the development menu on a phone. */
export function useInspectorShortcut(onTrigger: () => void): void {
  useEffect(() => {
    if (Platform.OS !== 'web') {
      void registerDevMenuItems([
        { name: 'Kizami inspector', callback: onTrigger, shouldCollapse: true },
      ]);
      return;
    }

    const handleKeyDown = (event: KeyboardEvent): void => {
      if (!event.altKey || event.code !== 'KeyI') return;
      event.preventDefault();
      onTrigger();
    };
    // A focused text input stops the event from bubbling.
    window.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => window.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [onTrigger]);
}
