import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../../constants/theme';
import { Card, CARD_PADDING } from '../../common/Card';
import { MeterButton } from '../MeterButton';
import { BeatIndicator } from './BeatIndicator';

interface BeatCardProps {
  width: number;
  rowHeight: number;
}

export function BeatCard({ width, rowHeight }: BeatCardProps): ReactElement {
  const innerWidth = width - 2 * CARD_PADDING;

  return (
    <Card style={styles.card}>
      <BeatIndicator width={innerWidth} rowHeight={rowHeight} />
      <MeterButton width={innerWidth} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
