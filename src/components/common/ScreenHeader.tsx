import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { SPACING } from '../../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface ScreenHeaderProps {
  title: string;
  /** Makes this a detail screen's header, with a back button and a smaller title. */
  onBack?: () => void;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ScreenHeader({ title, onBack, trailing, style }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();

  return (
    <View style={[styles.header, onBack && styles.detailHeader, style]}>
      {onBack && (
        <IconButton icon="chevron-back" label={t('common.back')} color="text" onPress={onBack} />
      )}
      <AppText
        role="heading"
        variant={onBack ? 'heading' : 'title'}
        maxScale={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  detailHeader: { paddingLeft: SPACING.xs },
  title: { flex: 1 },
});
