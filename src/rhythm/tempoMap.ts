import type { MetronomeState } from '../types/metronome';
import type { TimelineOrigin } from '../types/timeline';
import { getItemAt } from '../utils/getItemAt';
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
  const sections: TempoSection[] = [
    {
      barIndex: origin.barIndex,
      bpm: origin.bpm,
      cause: 'origin',
      startSeconds: origin.barStartSeconds,
      barSeconds: getBarDurationSeconds(origin.bpm, state),
      nextChange: changes[0],
    },
  ];
  for (const [changeIndex, change] of changes.entries()) {
    const previousSection = getItemAt(sections, changeIndex);
    sections.push({
      ...change,
      startSeconds: getSectionSeconds(previousSection, change.barIndex),
      barSeconds: getBarDurationSeconds(change.bpm, state),
      nextChange: changes[changeIndex + 1],
    });
  }

  /**
   * Returns the last section whose `key` is at most `value`, or else the first. The search is
   * binary because a build has up to 380 steps.
   */
  function findSection(key: 'barIndex' | 'startSeconds', value: number): TempoSection {
    let lowIndex = 0;
    let highIndex = sections.length - 1;
    while (lowIndex < highIndex) {
      const middleIndex = Math.ceil((lowIndex + highIndex) / 2);
      if (getItemAt(sections, middleIndex)[key] <= value) lowIndex = middleIndex;
      else highIndex = middleIndex - 1;
    }
    return getItemAt(sections, lowIndex);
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
