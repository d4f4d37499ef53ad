import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BPM_RANGE } from '../../constants/limits';
import { useModulationEditor } from '../../hooks/metronome/useModulationEditor';
import { getModulatedBpm } from '../../rhythm/modulation';
import { formatBpm } from '../../rhythm/tempo';
import { FieldError } from '../common/FieldError';
import { BarCountRow } from '../setup/BarCountRow';
import { FeatureCard } from '../setup/FeatureCard';
import { ModulationDiagram } from './ModulationDiagram';
import { NotePicker } from './NotePicker';

export function ModulationCard(): ReactElement {
  const { t } = useTranslation();
  const { modulation, preview, isDraft, updateModulation } = useModulationEditor();
  const bpm = formatBpm(preview.toBpm);

  return (
    <FeatureCard
      tile="swap-horizontal"
      title={t('poly.modulation.title')}
      description={
        preview.isValid
          ? t('poly.modulation.description', { bpm, barNumber: modulation.afterBars + 1 })
          : t('poly.modulation.outOfRange')
      }
      isOn={modulation.on}
      onChange={(on) => updateModulation({ on })}
      diagram={<ModulationDiagram modulation={modulation} preview={preview} />}
    >
      <NotePicker
        label={t('poly.modulation.fromNote')}
        value={modulation.fromNote}
        onChange={(fromNote) => updateModulation({ fromNote })}
      />
      <NotePicker
        label={t('poly.modulation.toNote')}
        value={modulation.toNote}
        onChange={(toNote) => updateModulation({ toNote })}
        getResultBpm={(toNote) => getModulatedBpm({ ...modulation, toNote }, preview.fromBpm)}
      />
      {!preview.isValid && (
        <FieldError
          message={t(isDraft ? 'poly.modulation.notSaved' : 'poly.modulation.skipped', {
            bpm,
            ...BPM_RANGE,
          })}
        />
      )}
      <BarCountRow
        name={t('poly.modulation.afterBars')}
        value={modulation.afterBars}
        onChange={(afterBars) => updateModulation({ afterBars })}
      />
    </FeatureCard>
  );
}
