import { useState } from 'react';
import { getModulationPreview, type ModulationPreview } from '../../rhythm/modulation';
import { useAppDispatch, useAppStore } from '../../state/hooks';
import { selectMetronome, setModulation } from '../../state/slices/metronomeSlice';
import type { MetronomeState, Modulation } from '../../types/metronome';
import { useMetronomeSelector } from './useMetronomeSelector';

interface ModulationEditor {
  /** The draft if there is one, otherwise the stored modulation. */
  modulation: Modulation;
  preview: ModulationPreview;
  isDraft: boolean;
  updateModulation: (changes: Partial<Modulation>) => void;
}

function isOutOfRange(state: MetronomeState, modulation: Modulation): boolean {
  return modulation.on && !getModulationPreview({ ...state, modulation }).isValid;
}

/**
 * Stores each valid edit at once. An out-of-range edit is kept as a local draft, because the way
 * from one valid pair of notes to another can pass through an invalid pair.
 */
export function useModulationEditor(): ModulationEditor {
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const [rejectedEdit, setRejectedEdit] = useState<Modulation | null>(null);
  const storedModulation = useMetronomeSelector((state) => state.modulation);
  // A voice command can change the tempo meanwhile, and an unsaved edit must never look valid.
  const draft = useMetronomeSelector((state) =>
    rejectedEdit && isOutOfRange(state, rejectedEdit) ? rejectedEdit : null,
  );
  const modulation = draft ?? storedModulation;
  const preview = useMetronomeSelector((state) => getModulationPreview({ ...state, modulation }));

  function updateModulation(changes: Partial<Modulation>): void {
    // Turning the modulation off discards the draft.
    const edit = { ...(changes.on === false ? storedModulation : modulation), ...changes };
    const isRejected = isOutOfRange(selectMetronome(store.getState()), edit);
    setRejectedEdit(isRejected ? edit : null);
    if (!isRejected) dispatch(setModulation(edit));
  }

  return { modulation, preview, isDraft: draft !== null, updateModulation };
}
