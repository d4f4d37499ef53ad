import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../state/hooks';
import {
  selectPlaybackSource,
  startPlayback,
  stopPlayback,
} from '../../state/slices/playbackSlice';
import type { PlaybackSource } from '../../types/playback';
import { isDeepEqual } from '../../utils/isDeepEqual';
import { commitNumberDraft } from '../../utils/numberDraft';

const START_LABEL_KEYS = { metronome: 'common.start', exercise: 'practice.play' } as const;

interface TransportButtonProps {
  label: string;
  icon: 'play' | 'stop';
  variant: 'primary' | 'stop';
  onPress: () => void;
}

/** Returns the props of a button that starts and stops `source`. */
export function useTransportButton(source: PlaybackSource): TransportButtonProps {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isPlaying = useAppSelector((state) => isDeepEqual(selectPlaybackSource(state), source));

  function startSource(): void {
    // TalkBack presses a button without the touch-down that commits a typed tempo.
    commitNumberDraft();
    dispatch(startPlayback(source));
  }

  return isPlaying
    ? {
        label: t('common.stop'),
        icon: 'stop',
        variant: 'stop',
        onPress: () => dispatch(stopPlayback()),
      }
    : {
        label: t(START_LABEL_KEYS[source.kind]),
        icon: 'play',
        variant: 'primary',
        onPress: startSource,
      };
}
