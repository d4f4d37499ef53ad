import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { Screen } from '../components/common/Screen';
import { BeatCard } from '../components/metronome/BeatCard';
import { HomeHeader } from '../components/metronome/HomeHeader';
import { SetupCards } from '../components/metronome/SetupCards';
import { SheetButtons } from '../components/metronome/SheetButtons';
import { TempoPanel } from '../components/metronome/TempoPanel';
import { Transport } from '../components/metronome/Transport';
import { TrainerBadges } from '../components/metronome/badges/TrainerBadges';
import { SPACING } from '../constants/theme';
import { useHomeLayout } from '../hooks/useHomeLayout';
import { useAppSelector } from '../state/hooks';
import { selectIsMetronomePlaying } from '../state/slices/playbackSlice';

export function MetronomeScreen(): ReactElement {
  const isPlaying = useAppSelector(selectIsMetronomePlaying);
  const layout = useHomeLayout();
  const { isTwoColumn, isCompact, hasSetupCards, areBadgesBelowDial, gutter, columnWidth } = layout;
  const rowGap = isCompact ? SPACING.sm : gutter - SPACING.xs;
  // Half of the gutter is padding, so that a scroll view does not clip the cards' shadows.
  const columnStyle = { width: columnWidth + gutter };
  const paddingStyle = { paddingHorizontal: gutter / 2, paddingBottom: rowGap };
  const contentStyle = [styles.content, paddingStyle, { paddingTop: rowGap }];

  const beatSection = (
    <View style={[styles.beatSection, { gap: rowGap }]}>
      <HomeHeader />
      <BeatCard width={columnWidth} rowHeight={layout.beatRowHeight} />
    </View>
  );
  const setupSection = hasSetupCards ? <SetupCards /> : <SheetButtons isCompact={isCompact} />;

  // The dial keeps its position in the tree in both layouts, so rotating keeps a half-typed tempo.
  return (
    <Screen isSourceVisible={isPlaying}>
      <View style={styles.columns}>
        <View style={columnStyle}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={contentStyle}>
            {!isTwoColumn && beatSection}
            <TempoPanel width={columnWidth} minHeight={layout.minDialSize} />
            {areBadgesBelowDial && <TrainerBadges />}
            {!isTwoColumn && setupSection}
          </ScrollView>
          <Transport style={paddingStyle} />
        </View>
        {isTwoColumn && (
          <View style={columnStyle}>
            <ScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[
                contentStyle,
                areBadgesBelowDial ? styles.centered : styles.spread,
              ]}
            >
              {beatSection}
              <View style={styles.middleSection}>{!areBadgesBelowDial && <TrainerBadges />}</View>
              {setupSection}
            </ScrollView>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  content: { flexGrow: 1 },
  centered: { justifyContent: 'center' },
  spread: { justifyContent: 'space-between' },
  middleSection: { minHeight: SPACING.lg },
  beatSection: { marginBottom: SPACING.xs },
});
