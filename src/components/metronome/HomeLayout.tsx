import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { SPACING } from '../../constants/theme';
import { useHomeLayout } from '../../hooks/metronome/useHomeLayout';
import { HomeHeader } from './HomeHeader';
import { SetupCards } from './SetupCards';
import { SheetButtons } from './SheetButtons';
import { Transport } from './Transport';
import { TrainerBadges } from './badges/TrainerBadges';
import { BeatCard } from './beats/BeatCard';
import { TempoPanel } from './tempo/TempoPanel';

export const HomeLayout = memo(function HomeLayout(): ReactElement {
  const layout = useHomeLayout();
  const { isTwoColumn, isCompact, hasSetupCards, areBadgesBelowDial, gutter, columnWidth } = layout;
  const rowGap = isCompact ? SPACING.sm : gutter - SPACING.xs;
  // Half of the gutter is padding, so that a scroll view does not clip the cards' shadows.
  const columnStyle = { width: columnWidth + gutter };
  const paddingStyle = { paddingHorizontal: gutter / 2, paddingBottom: rowGap };
  const contentStyle = [styles.content, paddingStyle, { paddingTop: rowGap }];

  const beatSection = (
    <View style={{ gap: rowGap, marginBottom: rowGap / 2 }}>
      <HomeHeader />
      <BeatCard width={columnWidth} rowHeight={layout.beatRowHeight} />
    </View>
  );
  const setupSection = hasSetupCards ? <SetupCards /> : <SheetButtons isCompact={isCompact} />;

  // The dial keeps its position in the tree in both layouts, so rotating keeps a half-typed tempo.
  return (
    <View style={[styles.columns, { marginVertical: layout.verticalMargin }]}>
      <View style={columnStyle}>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={contentStyle}
        >
          {!isTwoColumn && beatSection}
          <TempoPanel width={columnWidth} minHeight={layout.minDialSize} />
          {areBadgesBelowDial && <TrainerBadges />}
          {!isTwoColumn && setupSection}
        </ScrollView>
        <Transport isCompact={isCompact && !isTwoColumn} style={paddingStyle} />
      </View>
      {isTwoColumn && (
        <View style={columnStyle}>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentStyle, styles.spread]}
          >
            {beatSection}
            <View style={styles.middleSection}>{!areBadgesBelowDial && <TrainerBadges />}</View>
            {setupSection}
          </ScrollView>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  content: { flexGrow: 1 },
  spread: { justifyContent: 'space-between' },
  middleSection: { minHeight: SPACING.lg },
});
