import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { getGroupStartFlags, toggleGroupStart } from '../../rhythm/grouping';
import { formatGrouping } from '../../utils/formatGrouping';
import { AppPressable } from '../common/AppPressable';
import { AppText } from '../common/AppText';
import { CellGrid } from '../setup/CellGrid';

const GROUP_MARGIN = 3;

interface GroupingEditorProps {
  grouping: number[];
  onChange: (grouping: number[]) => void;
}

/** The beats of a group are joined into one shape. A tap splits or joins before that beat. */
export function GroupingEditor({ grouping, onChange }: GroupingEditorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const startFlags = getGroupStartFlags(grouping);

  return (
    <View style={styles.editor}>
      <AppText variant="numeral" align="center">
        {formatGrouping(grouping)}
      </AppText>
      <CellGrid minCellWidth={MIN_TARGET_SIZE}>
        {startFlags.map((isGroupStart, beatIndex) => {
          const isGroupEnd = startFlags[beatIndex + 1] ?? true;
          return (
            <AppPressable
              key={beatIndex}
              role="checkbox"
              aria-label={t('meter.grouping.startAt', { beatNumber: beatIndex + 1 })}
              aria-checked={isGroupStart}
              onPress={() => onChange(toggleGroupStart(grouping, beatIndex))}
            >
              <View
                style={[
                  styles.beat,
                  { backgroundColor: colors[isGroupStart ? 'primary' : 'primaryContainer'] },
                  isGroupStart && styles.groupStart,
                  isGroupEnd && styles.groupEnd,
                ]}
              >
                <AppText
                  variant="numeralSmall"
                  color={isGroupStart ? 'onPrimary' : 'primary'}
                  maxScale={1.5}
                >
                  {beatIndex + 1}
                </AppText>
              </View>
            </AppPressable>
          );
        })}
      </CellGrid>
      <AppText variant="caption" color="textMuted" align="center">
        {t('meter.grouping.editorHint')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { gap: SPACING.xs },
  beat: {
    alignItems: 'center',
    justifyContent: 'center',
    height: MIN_TARGET_SIZE,
    marginVertical: GROUP_MARGIN,
  },
  groupStart: {
    marginLeft: GROUP_MARGIN,
    borderTopLeftRadius: RADIUS.control,
    borderBottomLeftRadius: RADIUS.control,
  },
  groupEnd: {
    marginRight: GROUP_MARGIN,
    borderTopRightRadius: RADIUS.control,
    borderBottomRightRadius: RADIUS.control,
  },
});
