import { useTranslation } from 'react-i18next';
import {
  describeMeter,
  describePolySheet,
  describeSound,
  describeTrainingSheet,
  joinLabels,
  type TrainerDescription,
} from '../../rhythm/describeSetup';
import type { MetronomeSheetName } from '../../types/navigation';
import { useMetronomeSelector } from './useMetronomeSelector';

/** Returns one line for each setup sheet that states its current values. */
export function useSetupSummaries(): Record<MetronomeSheetName, string> {
  const { t } = useTranslation();

  function summarizeTrainers(trainers: TrainerDescription[]): string {
    const labels = trainers.map(({ label }) => label);
    return labels.length > 0 ? joinLabels(labels, t) : t('training.summary.off');
  }

  return useMetronomeSelector((state) => ({
    Meter: describeMeter(state, t),
    Training: summarizeTrainers(describeTrainingSheet(state, t)),
    Poly: summarizeTrainers(describePolySheet(state, t)),
    Sound: describeSound(state, t),
  }));
}
