import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../components/common/Card';
import { SectionHeader } from '../components/common/SectionHeader';
import { DataCard } from '../components/settings/DataCard';
import { LanguageCard } from '../components/settings/LanguageCard';
import { LinkRow } from '../components/settings/LinkRow';
import { PlaybackSettingsCard } from '../components/settings/PlaybackSettingsCard';
import { SettingsPage } from '../components/settings/SettingsPage';
import { StorageErrorCard } from '../components/storage/StorageErrorCard';
import { SPACING } from '../constants/theme';
import { useAppNavigation } from '../hooks/useAppNavigation';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <SettingsPage title={t('settings.title')}>
      <StorageErrorCard area="settings" style={styles.errorCard} />
      <LanguageCard />

      <SectionHeader title={t('settings.sections.playback')} />
      <PlaybackSettingsCard />

      <SectionHeader title={t('settings.sections.data')} />
      <DataCard />

      <Card style={styles.aboutCard}>
        <LinkRow
          tile="information-circle"
          title={t('settings.about.title')}
          description={t('settings.about.description')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  errorCard: { marginBottom: SPACING.md },
  aboutCard: { marginTop: SPACING.lg },
});
