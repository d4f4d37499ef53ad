import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMetronomeSelector } from '../../hooks/metronome/useMetronomeSelector';
import { useSoundPreview } from '../../hooks/playback/useSoundPreview';
import { useTextStyle } from '../../hooks/useTextStyle';
import { useAppDispatch } from '../../state/hooks';
import { setSoundSet } from '../../state/slices/metronomeSlice';
import { SOUND_SETS, type SoundSet } from '../../types/metronome';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { CellGrid } from '../setup/CellGrid';
import { OptionTile } from '../setup/OptionTile';
import { SoundSetIcon } from './SoundSetIcon';

/** Fits the longest name, seven full-width characters. */
const MIN_TILE_WIDTH_EM = 7.7;

export function SoundSetCard(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const previewSoundSet = useSoundPreview();
  const { fontSize } = useTextStyle('captionBold');
  const selectedSet = useMetronomeSelector((state) => state.soundSet);

  function selectSoundSet(soundSet: SoundSet): void {
    dispatch(setSoundSet(soundSet));
    previewSoundSet(soundSet);
  }

  return (
    <Card>
      <ListRow
        tile="musical-note"
        title={t('sound.setTitle')}
        description={t(`sound.sets.${selectedSet}.description`)}
      />
      <CellGrid
        role="radiogroup"
        aria-label={t('sound.setTitle')}
        minCellWidth={MIN_TILE_WIDTH_EM * fontSize}
        gap={6}
      >
        {SOUND_SETS.map((soundSet) => (
          <OptionTile
            key={soundSet}
            label={t(`sound.sets.${soundSet}.name`)}
            caption={t(`sound.sets.${soundSet}.name`)}
            isSelected={soundSet === selectedSet}
            onPress={() => selectSoundSet(soundSet)}
            renderGlyph={(color) => <SoundSetIcon soundSet={soundSet} color={color} />}
          />
        ))}
      </CellGrid>
    </Card>
  );
}
