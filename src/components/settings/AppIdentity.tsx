import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { PrimaryGradient } from '../common/PrimaryGradient';

export function AppIdentity(): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <View style={styles.logo}>
        <PrimaryGradient />
        <View>
          <Icon name="metronome" size={46} color="onPrimary" />
        </View>
      </View>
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
  logo: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.xs,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
