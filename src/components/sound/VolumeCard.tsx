import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { useSoundPreview } from '../../hooks/playback/useSoundPreview';
import { useAppDispatch, useAppStore } from '../../state/hooks';
import { selectMetronome, setVolume } from '../../state/slices/metronomeSlice';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { VolumeSlider } from './VolumeSlider';

const CHANNELS = ['accent', 'beat', 'sub'] as const;

export function VolumeCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const previewSoundSet = useSoundPreview();
  const volumes = useMetronomeSelector((state) => state.volumes);

  return (
    <Card>
      <ListRow
        tile="options"
        title={t('sound.volume.title')}
        description={t('sound.volume.description')}
      />
      <View>
        {CHANNELS.map((channel) => (
          <VolumeSlider
            key={channel}
            name={t(`sound.volume.channels.${channel}`)}
            volume={volumes[channel]}
            onChange={(volume) => dispatch(setVolume({ channel, volume }))}
            onPreview={() => previewSoundSet(selectMetronome(store.getState()).soundSet)}
          />
        ))}
      </View>
    </Card>
  );
}
