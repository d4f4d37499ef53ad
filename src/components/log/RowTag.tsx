import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, SPACING } from '../../constants/theme';
import { useTextStyle } from '../../hooks/useTextStyle';
import { AppText } from '../common/AppText';
import { Icon, type IconName } from '../common/Icon';

interface RowTagProps {
  icon: IconName;
  label: string;
  color: ColorName;
}

export function RowTag({ icon, label, color }: RowTagProps): ReactElement {
  const { fontSize } = useTextStyle('captionBold');

  return (
    <View style={styles.tag}>
      <Icon name={icon} size={fontSize} color={color} />
      <AppText variant="captionBold" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, maxWidth: '100%' },
  label: { flexShrink: 1 },
});
