import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import type { ClickDrop } from '../../types/metronome';
import { DiagramNumber } from '../setup/DiagramNumber';
import { getDropBlocks } from './getDropBlocks';

const CHARACTER_WIDTH = 8;

interface DropDiagramProps {
  drop: ClickDrop;
}

/** The numbered bars of the cycle: filled where the click sounds, dashed where it rests. */
export function DropDiagram({ drop }: DropDiagramProps): ReactElement {
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {getDropBlocks(drop).map(({ label, barCount, isMuted }) => (
        <View
          key={label}
          style={[
            styles.block,
            { flex: barCount, minWidth: label.length * CHARACTER_WIDTH + SPACING.xs },
            isMuted
              ? { borderColor: colors.outlineStrong, borderStyle: 'dashed' }
              : { borderColor: colors.primary, backgroundColor: colors.primary },
          ]}
        >
          <DiagramNumber color={isMuted ? 'textMuted' : 'onPrimary'}>{label}</DiagramNumber>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.xs },
  block: {
    alignItems: 'center',
    justifyContent: 'center',
    height: 26,
    borderWidth: 1,
    borderRadius: 8,
  },
});
