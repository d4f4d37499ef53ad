import type { AccentLevel, Meter } from '../types/metronome';

const MAX_SUGGESTION_COUNT = 6;

function repeatGroup(beatCount: number, groupCount: number): number[] {
  return Array.from({ length: groupCount }, () => beatCount);
}

export function getDefaultGrouping({ num, den }: Meter): number[] {
  if (den < 8 || num < 5) return [num];
  if (num % 3 === 0) return repeatGroup(3, num / 3);
  if (num % 2 === 0) return repeatGroup(2, num / 2);
  return [...repeatGroup(2, (num - 3) / 2), 3];
}

/** Returns every rotation of each run of threes then twos that sums to `num`, most threes first. */
function getTwoThreeGroupings(num: number): number[][] {
  const groupings: number[][] = [];
  for (let threeCount = Math.floor(num / 3); threeCount >= 0; threeCount--) {
    const twoCount = (num - 3 * threeCount) / 2;
    if (!Number.isInteger(twoCount)) continue;
    const groups = [...repeatGroup(3, threeCount), ...repeatGroup(2, twoCount)];
    groupings.push(
      ...groups.map((_, index) => [...groups.slice(index), ...groups.slice(0, index)]),
    );
  }
  return groupings;
}

/** Returns up to six distinct groupings. The default is first, and the single group is included. */
export function getGroupingSuggestions(meter: Meter): number[][] {
  const { num } = meter;
  const defaultGrouping = getDefaultGrouping(meter);
  const fours = num % 4 === 0 ? [repeatGroup(4, num / 4)] : [];
  const candidates = removeDuplicates([defaultGrouping, ...fours, ...getTwoThreeGroupings(num)]);
  return removeDuplicates([...candidates.slice(0, MAX_SUGGESTION_COUNT - 1), [num]]);
}

function removeDuplicates(groupings: number[][]): number[][] {
  return [...new Map(groupings.map((grouping) => [grouping.join(), grouping])).values()];
}

export function isGroupingValid(grouping: readonly number[], num: number): boolean {
  return (
    grouping.every((beatCount) => Number.isInteger(beatCount) && beatCount >= 1) &&
    grouping.reduce((sum, beatCount) => sum + beatCount, 0) === num
  );
}

/** Returns, for each beat, whether it starts a group. */
export function getGroupStartFlags(grouping: readonly number[]): boolean[] {
  return grouping.flatMap((beatCount) =>
    Array.from({ length: beatCount }, (_, index) => index === 0),
  );
}

export function getGroupingAccents(grouping: readonly number[]): AccentLevel[] {
  return getGroupStartFlags(grouping).map((isGroupStart) => (isGroupStart ? 'accent' : 'normal'));
}

/**
 * Splits a group before `beatIndex`, or joins the group that starts there to the previous one.
 * The first beat always starts a group.
 */
export function toggleGroupStart(grouping: readonly number[], beatIndex: number): number[] {
  const startFlags = getGroupStartFlags(grouping).map((isGroupStart, index) =>
    index === beatIndex && index > 0 ? !isGroupStart : isGroupStart,
  );
  const startIndices = startFlags.flatMap((isGroupStart, index) => (isGroupStart ? [index] : []));
  return startIndices.map(
    (startIndex, groupIndex) => (startIndices[groupIndex + 1] ?? startFlags.length) - startIndex,
  );
}
