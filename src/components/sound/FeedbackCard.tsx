import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { useWatchStatus } from '../../hooks/playback/useWatchStatus';
import { useAppDispatch } from '../../state/hooks';
import { setHapticsPhone, setHapticsWatch, setLiveStatus } from '../../state/slices/metronomeSlice';
import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { ToggleRow } from '../common/ToggleRow';

/** The outputs other than sound: phone haptics, watch haptics and the lock screen. */
export function FeedbackCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPhoneOn = useMetronomeSelector((state) => state.hapticsPhone);
  const isWatchOn = useMetronomeSelector((state) => state.hapticsWatch);
  const isLiveStatusOn = useMetronomeSelector((state) => state.liveStatus);
  const watchStatus = useWatchStatus();
  const isWatchPaired = watchStatus !== 'notPaired';

  return (
    <Card>
      <ToggleRow
        tile="phone-portrait"
        title={t('sound.phoneHaptics.title')}
        description={t('sound.phoneHaptics.description')}
        isOn={isPhoneOn}
        onChange={(isOn) => dispatch(setHapticsPhone(isOn))}
      />
      <Divider />
      <ToggleRow
        tile="watch"
        title={t('sound.watchHaptics.title')}
        description={t(`sound.watchHaptics.statuses.${watchStatus}`)}
        isOn={isWatchOn && isWatchPaired}
        disabled={!isWatchPaired}
        onChange={(isOn) => dispatch(setHapticsWatch(isOn))}
      />
      <Divider />
      <ToggleRow
        tile="lock-closed"
        title={t('sound.liveStatus.title')}
        description={t('sound.liveStatus.description')}
        isOn={isLiveStatusOn}
        onChange={(isOn) => dispatch(setLiveStatus(isOn))}
      />
    </Card>
  );
}
