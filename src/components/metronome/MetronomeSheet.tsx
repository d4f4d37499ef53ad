import { Children, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useTransportButton } from '../../hooks/playback/useTransportButton';
import { useLayout } from '../../hooks/useLayout';
import { useAppSelector } from '../../state/hooks';
import { selectIsMetronomePlaying } from '../../state/slices/playbackSlice';
import type { MetronomeSheetName } from '../../types/navigation';
import { DeferredMount } from '../common/DeferredMount';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { SHEET_PADDING, SheetScrollView } from '../common/SheetScrollView';

interface MetronomeSheetProps {
  name: MetronomeSheetName;
  /** Stays above the scrolling cards, except in phone landscape, where there is no room. */
  pinnedContent?: ReactElement;
  children: ReactNode;
}

/** A scrolling sheet with Start and Stop in its header, so that a change can be heard at once. */
export function MetronomeSheet({
  name,
  pinnedContent,
  children,
}: MetronomeSheetProps): ReactElement {
  const { t } = useTranslation();
  const canPin = useLayout().sizeClass !== 'phoneLandscape';
  const isPlaying = useAppSelector(selectIsMetronomePlaying);
  const transportProps = useTransportButton({ kind: 'metronome' });
  // The sheet starts to slide in with its first card. The others render meanwhile.
  const [firstCard, ...otherCards] = Children.toArray(children);

  return (
    <Sheet
      title={t(`home.sheets.${name}`)}
      isSourceVisible={isPlaying}
      headerAccessory={<IconButton {...transportProps} />}
    >
      {canPin && pinnedContent && <View style={styles.pinned}>{pinnedContent}</View>}
      <SheetScrollView>
        {!canPin && pinnedContent}
        {firstCard}
        <DeferredMount>{otherCards}</DeferredMount>
      </SheetScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: SHEET_PADDING, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
