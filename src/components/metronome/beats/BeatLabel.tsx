import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../../../constants/theme';
import type { AccentLevel } from '../../../types/metronome';
import { AppText } from '../../common/AppText';
import { Icon } from '../../common/Icon';
import { AccentMark } from './AccentMark';

const MIN_ROW_HEIGHT_WITH_MARK = 44;
const MIN_LARGE_ROW_HEIGHT = 80;
/** Fits two large digits on one line. */
const MIN_LARGE_SLOT_WIDTH = 40;

interface BeatLabelProps {
  beatIndex: number;
  level: AccentLevel;
  rowHeight: number;
  slotWidth: number;
  color: ColorName;
}

/** A beat's number under its accent mark, or a mute icon. */
export function BeatLabel({
  beatIndex,
  level,
  rowHeight,
  slotWidth,
  color,
}: BeatLabelProps): ReactElement {
  const isLarge = rowHeight >= MIN_LARGE_ROW_HEIGHT && slotWidth >= MIN_LARGE_SLOT_WIDTH;
  const markSize = isLarge ? 24 : 14;

  return (
    <View style={styles.label}>
      {level === 'accent' && rowHeight >= MIN_ROW_HEIGHT_WITH_MARK && (
        <AccentMark size={markSize} color={color} />
      )}
      {level === 'off' ? (
        <Icon name="volume-mute" size={markSize} color={color} />
      ) : (
        <AppText variant={isLarge ? 'numeralLarge' : 'numeralSmall'} color={color} maxScale={1}>
          {beatIndex + 1}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
