import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput, View } from 'react-native';
import { BPM_RANGE } from '../../../constants/limits';
import { useMetronomeSelector } from '../../../hooks/metronome/useMetronomeSelector';
import { formatBpm, getFeltTempo } from '../../../rhythm/tempo';
import { useAppDispatch, useAppSelector } from '../../../state/hooks';
import { setBpm } from '../../../state/slices/metronomeSlice';
import { selectDisplayBpm } from '../../../state/slices/playbackSlice';
import { Adjustable } from '../../common/Adjustable';
import { Icon } from '../../common/Icon';
import { NumberInput } from '../../common/NumberInput';
import { DialCaption } from './DialCaption';
import { DialFace } from './DialFace';
import { TempoCaption } from './TempoCaption';
import { TempoTouchArea } from './TempoTouchArea';

const MIN_SIZE_WITH_CHEVRONS = 210;

// Fractions of the dial's size.
const FONT_SIZE_RATIOS = { integer: 0.39, decimal: 0.29 };
const INPUT_WIDTH_RATIO = 0.74;
const INPUT_HEIGHT_RATIO = 0.47;
const CAPTION_OVERLAP_RATIO = 0.05;

interface TempoDialProps {
  size: number;
  onStep: (deltaBpm: number) => void;
}

/** The large tempo. A vertical drag changes it, and a tap opens the keypad. */
export function TempoDial({ size, onStep }: TempoDialProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const bpm = useAppSelector(selectDisplayBpm);
  const feltTempo = useMetronomeSelector((metronome) => getFeltTempo(metronome, bpm));
  const inputRef = useRef<TextInput>(null);

  const bpmText = formatBpm(bpm);
  const fontSize = size * FONT_SIZE_RATIOS[bpmText.includes('.') ? 'decimal' : 'integer'];
  const hasChevrons = size >= MIN_SIZE_WITH_CHEVRONS;

  return (
    <View style={{ width: size, height: size }}>
      <DialFace bpm={bpm} size={size} />
      <View style={styles.content}>
        <View style={styles.upperHalf}>
          {hasChevrons && <Icon name="chevron-up" size={16} color="textMuted" />}
          {feltTempo && (
            <DialCaption
              dialSize={size}
              note={feltTempo.noteValue}
              text={`= ${formatBpm(feltTempo.bpm)}`}
            />
          )}
        </View>
        <Adjustable
          name={t('common.tempo')}
          valueText={`${bpmText} BPM`}
          onStep={onStep}
          onActivate={() => inputRef.current?.focus()}
        >
          <NumberInput
            ref={inputRef}
            name={t('common.tempo')}
            valueText={bpmText}
            range={BPM_RANGE}
            onCommit={(typedBpm) => dispatch(setBpm(typedBpm))}
            style={[
              styles.input,
              {
                fontSize,
                width: size * INPUT_WIDTH_RATIO,
                height: size * INPUT_HEIGHT_RATIO,
                marginVertical: -size * CAPTION_OVERLAP_RATIO,
              },
            ]}
          />
        </Adjustable>
        <View style={styles.lowerHalf}>
          <TempoCaption dialSize={size} />
          {hasChevrons && <Icon name="chevron-down" size={16} color="textMuted" />}
        </View>
      </View>
      <TempoTouchArea inputRef={inputRef} />
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center' },
  upperHalf: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  lowerHalf: { flex: 1.1, alignItems: 'center' },
  input: { includeFontPadding: false },
});
