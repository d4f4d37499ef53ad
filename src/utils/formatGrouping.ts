const MAX_LISTED_GROUP_COUNT = 7;

/** Returns `2+2+3`. With over seven groups, equal neighbours are counted: `3×10 + 2`. */
export function formatGrouping(grouping: readonly number[]): string {
  if (grouping.length <= MAX_LISTED_GROUP_COUNT) return grouping.join('+');

  const runs: { beatCount: number; groupCount: number }[] = [];
  for (const beatCount of grouping) {
    const lastRun = runs.at(-1);
    if (lastRun?.beatCount === beatCount) lastRun.groupCount += 1;
    else runs.push({ beatCount, groupCount: 1 });
  }
  return runs
    .map(({ beatCount, groupCount }) => (groupCount > 1 ? `${beatCount}×${groupCount}` : beatCount))
    .join(' + ');
}
