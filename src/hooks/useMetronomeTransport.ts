import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import {
  selectIsMetronomePlaying,
  startPlayback,
  stopPlayback,
} from '../state/slices/playbackSlice';

interface TransportButtonProps {
  label: string;
  icon: 'play' | 'stop';
  variant: 'primary' | 'stop';
  onPress: () => void;
}

/** Returns the props of a button that starts and stops the metronome. */
export function useMetronomeTransport(): TransportButtonProps {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  function startMetronome(): void {
    // Blurring commits a half-typed number.
    Keyboard.dismiss();
    dispatch(startPlayback({ kind: 'metronome' }));
  }

  return useAppSelector(selectIsMetronomePlaying)
    ? {
        label: t('common.stop'),
        icon: 'stop',
        variant: 'stop',
        onPress: () => dispatch(stopPlayback()),
      }
    : { label: t('common.start'), icon: 'play', variant: 'primary', onPress: startMetronome };
}
