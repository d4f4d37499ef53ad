import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/theme';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { useSurfaceStyle } from '../common/Card';
import { Icon } from '../common/Icon';
import { Tile } from '../common/Tile';
import { METRONOME_SHEETS } from './metronomeSheets';

interface SheetButtonsProps {
  isCompact: boolean;
}

/** The row of buttons that open the four setup sheets on a phone. */
export function SheetButtons({ isCompact }: SheetButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const surfaceStyle = useSurfaceStyle();

  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {METRONOME_SHEETS.map(({ name, icon }) => (
        <AppPressable
          key={name}
          aria-label={t(`home.sheets.${name}`)}
          onPress={() => navigation.navigate(name)}
          style={[
            styles.button,
            isCompact ? styles.compactButton : styles.regularButton,
            surfaceStyle,
          ]}
        >
          {isCompact ? <Icon name={icon} color="primary" /> : <Tile content={icon} />}
          <AppText variant="captionBold" maxScale={1}>
            {t(`home.sheetButtons.${name}`)}
          </AppText>
        </AppPressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm },
  compactRow: { gap: 6 },
  button: { alignItems: 'center', borderRadius: RADIUS.row },
  regularButton: { flex: 1, gap: SPACING.xs, paddingTop: 10, paddingBottom: SPACING.sm },
  compactButton: { flexGrow: 1, minWidth: 52, paddingVertical: SPACING.xs },
});
