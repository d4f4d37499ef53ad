import { useAppSelector } from '../../state/hooks';
import { selectMetronome } from '../../state/slices/metronomeSlice';
import type { MetronomeState } from '../../types/metronome';
import { isDeepEqual } from '../../utils/isDeepEqual';

/** Derives a JSON value from the setup. Edits that leave it deeply equal cause no render. */
export function useMetronomeSelector<Value>(selectValue: (state: MetronomeState) => Value): Value {
  return useAppSelector((state) => selectValue(selectMetronome(state)), isDeepEqual);
}
