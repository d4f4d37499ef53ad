import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsMetronomeCountIn } from '../../../hooks/playback/useIsMetronomeCountIn';
import { useAppSelector } from '../../../state/hooks';
import { selectBarNumber } from '../../../state/slices/playbackSlice';
import { selectCountInBars } from '../../../state/slices/settingsSlice';
import { DialCaption } from './DialCaption';

interface TempoCaptionProps {
  dialSize: number;
}

/** The line below the tempo: its unit, with the bar counter or the count-in. */
export function TempoCaption({ dialSize }: TempoCaptionProps): ReactElement {
  const { t } = useTranslation();
  const barNumber = useAppSelector(selectBarNumber);
  const countInBars = useAppSelector(selectCountInBars);

  if (useIsMetronomeCountIn()) {
    return (
      <DialCaption
        dialSize={dialSize}
        color="downbeat"
        text={t('home.countIn', { barNumber: barNumber ?? 1, countInBars })}
      />
    );
  }
  return (
    <DialCaption
      dialSize={dialSize}
      note="quarter"
      text={barNumber === null ? 'BPM' : t('home.barCounter', { barNumber })}
    />
  );
}
