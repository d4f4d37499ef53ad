import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useSetupSummaries } from '../../hooks/metronome/useSetupSummaries';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppPressable } from '../common/AppPressable';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { METRONOME_SHEETS } from './metronomeSheets';

/** The four setup sheets with their current values, for tablets and large text. */
export function SetupCards(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summaries = useSetupSummaries();

  return (
    <View style={styles.grid}>
      {METRONOME_SHEETS.map(({ name, icon }) => (
        <AppPressable
          key={name}
          aria-label={t(`home.sheets.${name}`)}
          accessibilityHint={summaries[name]}
          onPress={() => navigation.navigate(name)}
          style={styles.cell}
        >
          <Card style={styles.card}>
            <ListRow
              tile={icon}
              title={t(`home.sheets.${name}`)}
              description={summaries[name]}
              trailing={<Icon name="chevron-forward" color="textMuted" />}
            />
          </Card>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, marginTop: SPACING.sm },
  cell: { flexGrow: 1, flexShrink: 1, flexBasis: 320, maxWidth: '100%' },
  card: { flexGrow: 1, justifyContent: 'center' },
});
