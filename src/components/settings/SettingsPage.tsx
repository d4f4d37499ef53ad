import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_COLUMN_WIDTH, SPACING } from '../../constants/theme';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

interface SettingsPageProps {
  title: string;
  onBack?: () => void;
  children: ReactNode;
}

/** A header above one scrolling column, centred on wide screens. */
export function SettingsPage({ title, onBack, children }: SettingsPageProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} onBack={onBack} style={styles.column} />
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>{children}</ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
});
