import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppMark } from '../common/AppMark';
import { AppText } from '../common/AppText';

export function AppIdentity(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <AppMark size={80} />
      <AppText variant="numeralLarge">Kizami</AppText>
      <AppText align="center">{t('settings.about.tagline')}</AppText>
      <AppText variant="caption" color="textMuted">
        {t('settings.about.version', { version: Constants.expoConfig?.version })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.sm },
});
