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

const LABEL_KEYS = {
  metronome: { start: 'common.start', stop: 'common.stop' },
  exercise: { start: 'practice.play', stop: 'practice.stop' },
} as const;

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
  const labelKeys = LABEL_KEYS[source.kind];

  function startSource(): void {
    // TalkBack presses a button without the touch-down that commits a typed tempo.
    commitNumberDraft();
    dispatch(startPlayback(source));
  }

  return isPlaying
    ? {
        label: t(labelKeys.stop),
        icon: 'stop',
        variant: 'stop',
        onPress: () => dispatch(stopPlayback()),
      }
    : { label: t(labelKeys.start), icon: 'play', variant: 'primary', onPress: startSource };
}
