import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { RADIUS, SPACING } from '../../constants/theme';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';

const DELETE_THRESHOLD_POINTS = 120;
/** A quarter of Swipeable's default mass, which halves the wait before `onDelete`. */
const SPRING_OPTIONS = { mass: 0.5 };

interface SwipeToDeleteProps {
  onDelete: () => void;
  /** Lets the card ignore presses from the start of a swipe until it is back at rest. */
  onSlidingChange: (isSliding: boolean) => void;
  children: ReactNode;
}

/** A leftward swipe past the threshold slides the card out, then calls `onDelete`. */
export function SwipeToDelete({
  onDelete,
  onSlidingChange,
  children,
}: SwipeToDeleteProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <Swipeable
      rightThreshold={DELETE_THRESHOLD_POINTS}
      overshootRight={false}
      animationOptions={SPRING_OPTIONS}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => onSlidingChange(true)}
      onSwipeableClose={() => onSlidingChange(false)}
      onSwipeableOpen={onDelete}
      renderRightActions={() => (
        <View aria-hidden style={[styles.backdrop, { backgroundColor: colors.error }]}>
          <Icon name="trash" color="surface" />
          <AppText variant="label" color="surface">
            {t('common.delete')}
          </AppText>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  // Swipeable clips by default, which would cut off the card's shadow.
  container: { overflow: 'visible' },
  backdrop: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingRight: SPACING.xl,
    borderRadius: RADIUS.card,
  },
});
