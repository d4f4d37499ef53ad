import type { MetronomeState } from '../types/metronome';
import type { TimelineOrigin } from '../types/timeline';
import { getBarDurationSeconds } from './tempo';
import { getTempoChanges, type TempoChange } from './tempoChanges';

/** A run of bars at one tempo. */
interface TempoSection extends TempoChange {
  startSeconds: number;
  barSeconds: number;
  nextChange: TempoChange | undefined;
}

/**
 * Converts between seconds and bar positions in closed form, so no error accumulates from beat to
 * beat. A bar position is a bar index plus the elapsed fraction of that bar.
 */
export interface TempoMap {
  getSection: (barPosition: number) => TempoSection;
  getSeconds: (barPosition: number) => number;
  getBarPosition: (seconds: number) => number;
}

function getSectionSeconds(section: TempoSection, barPosition: number): number {
  return section.startSeconds + (barPosition - section.barIndex) * section.barSeconds;
}

export function createTempoMap(state: MetronomeState, origin: TimelineOrigin): TempoMap {
  const changes = getTempoChanges(state, origin);
  const firstSection: TempoSection = {
    barIndex: origin.barIndex,
    bpm: origin.bpm,
    cause: 'origin',
    startSeconds: origin.barStartSeconds,
    barSeconds: getBarDurationSeconds(origin.bpm, state),
    nextChange: changes[0],
  };
  const laterSections: TempoSection[] = [];
  changes.forEach((change, changeIndex) => {
    laterSections.push({
      ...change,
      startSeconds: getSectionSeconds(laterSections.at(-1) ?? firstSection, change.barIndex),
      barSeconds: getBarDurationSeconds(change.bpm, state),
      nextChange: changes[changeIndex + 1],
    });
  });

  /** Binary search for the last section whose `key` is at most `value`. A build has up to 380. */
  function findSection(key: 'barIndex' | 'startSeconds', value: number): TempoSection {
    let foundSection = firstSection;
    let lowIndex = 0;
    let highIndex = laterSections.length;
    while (lowIndex < highIndex) {
      const middleIndex = Math.floor((lowIndex + highIndex) / 2);
      const section = laterSections[middleIndex];
      if (section && section[key] <= value) {
        foundSection = section;
        lowIndex = middleIndex + 1;
      } else {
        highIndex = middleIndex;
      }
    }
    return foundSection;
  }

  return {
    getSection: (barPosition) => findSection('barIndex', barPosition),
    getSeconds: (barPosition) =>
      getSectionSeconds(findSection('barIndex', barPosition), barPosition),
    getBarPosition(seconds) {
      const section = findSection('startSeconds', seconds);
      return section.barIndex + (seconds - section.startSeconds) / section.barSeconds;
    },
  };
}
