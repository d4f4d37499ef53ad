import { Fragment, type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ServicesContext } from '../../src/context/ServicesContext';
import { ThemeProvider } from '../../src/context/ThemeContext';
import { InspectorPanel } from './InspectorPanel';
import type { InspectorServices } from './InspectorServices';
import { useInspectorShortcut } from './useInspectorShortcut';

interface InspectorProps {
  services: InspectorServices;
  /** The app, with the same `services`. */
  children?: ReactNode;
}

/** Adds a hidden panel that operates the fake native extensions. */
export function Inspector({ services, children }: InspectorProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [launchCount, setLaunchCount] = useState(0);
  const togglePanel = useCallback(() => setIsOpen((wasOpen) => !wasOpen), []);
  useInspectorShortcut(togglePanel);

  return (
    <View style={styles.root}>
      <Fragment key={launchCount}>{children}</Fragment>
      {isOpen && (
        <ServicesContext value={services}>
          <ThemeProvider>
            <InspectorPanel
              services={services}
              onRelaunch={() => setLaunchCount((count) => count + 1)}
              onClose={togglePanel}
            />
          </ThemeProvider>
        </ServicesContext>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
