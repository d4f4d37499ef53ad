import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { getBuildStepCount } from '../../rhythm/tempoBuild';
import type { TempoBuild } from '../../types/metronome';
import { AppText } from '../common/AppText';

const MAX_STEP_COUNT = 20;
const MIN_COLUMN_HEIGHT = 10;
const MAX_COLUMN_HEIGHT = 36;
const FIRST_COLUMN_OPACITY = 0.35;

interface BuildDiagramProps {
  build: TempoBuild;
  startBpm: number;
}

/** One column for each tempo of the build, between the start and the target. */
export function BuildDiagram({ build, startBpm }: BuildDiagramProps): ReactElement {
  const { colors } = useTheme();
  const stepCount = Math.min(getBuildStepCount(build, startBpm), MAX_STEP_COUNT);

  return (
    <View style={styles.diagram}>
      <AppText variant="numeralSmall" color="textMuted" maxScale={1.4}>
        {startBpm}
      </AppText>
      <View style={styles.columns}>
        {Array.from({ length: stepCount + 1 }, (_, stepIndex) => {
          const progress = stepCount === 0 ? 0 : stepIndex / stepCount;
          const level = build.targetBpm < startBpm ? 1 - progress : progress;
          return (
            <View
              key={stepIndex}
              style={[
                styles.column,
                {
                  height: MIN_COLUMN_HEIGHT + level * (MAX_COLUMN_HEIGHT - MIN_COLUMN_HEIGHT),
                  opacity: FIRST_COLUMN_OPACITY + progress * (1 - FIRST_COLUMN_OPACITY),
                  backgroundColor: colors.primary,
                },
              ]}
            />
          );
        })}
      </View>
      <AppText variant="numeralSmall" color="primary" maxScale={1.4}>
        {build.targetBpm}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
  columns: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
    height: MAX_COLUMN_HEIGHT,
    marginBottom: 3,
  },
  column: { flex: 1, borderRadius: 5 },
});
