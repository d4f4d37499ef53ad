import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppSelector } from '../../state/hooks';
import { selectIsOpenPresetEdited, selectOpenPreset } from '../../state/slices/presetsSlice';
import { AppMark } from '../common/AppMark';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { useSurfaceStyle } from '../common/Card';
import { Icon } from '../common/Icon';

export function HomeHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const surfaceStyle = useSurfaceStyle();
  const preset = useAppSelector(selectOpenPreset);
  const isEdited = useAppSelector(selectIsOpenPresetEdited);
  const openPresetLabel = t(isEdited ? 'home.editedPreset' : 'home.openPreset', {
    name: preset?.name,
  });

  return (
    <View style={styles.header}>
      <AppMark size={36} />
      <AppText role="heading" variant="numeral" maxScale={1} style={styles.name}>
        Kizami
      </AppText>
      <AppPressable
        aria-label={preset ? openPresetLabel : t('home.presets')}
        onPress={() => navigation.navigate('Presets')}
        style={[styles.presetButton, surfaceStyle]}
      >
        <Icon name={isEdited ? 'pencil' : 'bookmark'} size={16} color="primary" />
        <AppText variant="label" numberOfLines={1} maxScale={1.3} style={styles.presetName}>
          {preset?.name ?? t('home.presets')}
        </AppText>
        <Icon name="chevron-down" size={16} />
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  name: { flexGrow: 1, flexShrink: 0 },
  presetButton: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
  presetName: { flexShrink: 1 },
});
