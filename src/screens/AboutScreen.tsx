import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../components/common/Card';
import { Divider } from '../components/common/Divider';
import { ListRow } from '../components/common/ListRow';
import { SectionHeader } from '../components/common/SectionHeader';
import { AppIdentity } from '../components/settings/AppIdentity';
import { LicensesCard } from '../components/settings/LicensesCard';
import { SettingsPage } from '../components/settings/SettingsPage';
import { useAppNavigation } from '../hooks/useAppNavigation';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();

  return (
    <SettingsPage title={t('settings.about.title')} onBack={() => navigation.goBack()}>
      <AppIdentity />

      <SectionHeader title={t('settings.about.privacy.title')} />
      <Card>
        <ListRow
          tile="lock-closed"
          title={t('settings.about.privacy.onDevice')}
          description={t('settings.about.privacy.onDeviceDescription')}
        />
        <Divider />
        <ListRow
          tile="eye-off"
          title={t('settings.about.privacy.noTracking')}
          description={t('settings.about.privacy.noTrackingDescription')}
        />
        <Divider />
        <ListRow
          tile="airplane"
          title={t('settings.about.privacy.offline')}
          description={t('settings.about.privacy.offlineDescription')}
        />
      </Card>

      <SectionHeader title={t('settings.about.credits')} />
      <Card>
        <ListRow
          tile="musical-notes"
          title={t('settings.about.rudiments')}
          description={t('settings.about.rudimentsDescription')}
        />
      </Card>

      <SectionHeader title={t('settings.about.licenses')} />
      <LicensesCard />
    </SettingsPage>
  );
}
