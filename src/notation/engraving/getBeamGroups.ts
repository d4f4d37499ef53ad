import { getBeamCount } from '../getBeamCount';
import type { PassageNote } from './Passage';

export function isBeamable({ value, isRest }: PassageNote): boolean {
  return !isRest && getBeamCount(value) > 0;
}

/** Splits `notes` into runs that share a beam. A note without a beam is a run of one. */
export function getBeamGroups(notes: readonly PassageNote[]): PassageNote[][] {
  const groups: PassageNote[][] = [];
  for (const note of notes) {
    const group = groups.at(-1);
    const previousNote = group?.at(-1);
    if (
      previousNote?.beamIndex === note.beamIndex &&
      isBeamable(previousNote) &&
      isBeamable(note)
    ) {
      group?.push(note);
    } else {
      groups.push([note]);
    }
  }
  return groups;
}
