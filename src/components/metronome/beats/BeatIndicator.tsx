import { type ReactElement, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsMetronomeCountIn } from '../../../hooks/playback/useIsMetronomeCountIn';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import {
  areMeterAccentsActive,
  getPrimaryLevels,
  getSecondaryLevels,
} from '../../../rhythm/accentLevels';
import { isAccentPracticeOn } from '../../../rhythm/accentPattern';
import { getGroupStartFlags } from '../../../rhythm/grouping';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { cycleAccent, selectMetronome } from '../../../state/slices/metronomeSlice';
import type { AccentLevel } from '../../../types/metronome';
import { AppPressable } from '../../common/AppPressable';
import { BeatRow } from './BeatRow';

const MAX_TAPPABLE_BEAT_COUNT = 8;
const SECONDARY_HEIGHT_RATIO = 0.6;
const MIN_SECONDARY_HEIGHT = 32;

interface BeatIndicatorProps {
  width: number;
  rowHeight: number;
}

/** The row of beats, and a second row for a polyrhythm or polymeter. */
export function BeatIndicator({ width, rowHeight }: BeatIndicatorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  // Mounting the cells of a longer bar must not delay the control that changed the meter.
  const metronome = useDeferredValue(useAppSelector(selectMetronome));
  const isCountIn = useIsMetronomeCountIn();

  const levels = isCountIn
    ? Array<AccentLevel>(metronome.num).fill('normal')
    : getPrimaryLevels(metronome);
  const secondaryLevels = getSecondaryLevels(metronome);
  const groupStartFlags =
    levels.length === metronome.num ? getGroupStartFlags(metronome.grouping) : undefined;
  const areBeatsTappable =
    !isCountIn && areMeterAccentsActive(metronome) && levels.length <= MAX_TAPPABLE_BEAT_COUNT;
  const rowProps = { levels, groupStartFlags, width, height: rowHeight };

  return (
    <>
      {areBeatsTappable ? (
        <BeatRow
          layer="primary"
          {...rowProps}
          onBeatPress={(beatIndex) => dispatch(cycleAccent(beatIndex))}
        />
      ) : (
        <AppPressable
          aria-label={t('home.editAccents')}
          onPress={() => navigation.navigate(isAccentPracticeOn(metronome) ? 'Training' : 'Meter')}
        >
          <BeatRow layer="primary" {...rowProps} />
        </AppPressable>
      )}
      {secondaryLevels.length > 0 && (
        <BeatRow
          layer="secondary"
          levels={secondaryLevels}
          width={width}
          height={Math.max(MIN_SECONDARY_HEIGHT, rowHeight * SECONDARY_HEIGHT_RATIO)}
        />
      )}
    </>
  );
}
