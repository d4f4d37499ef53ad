/** Time before the first beat. Grace strokes sound in it, and Android fades in during it. */
export const LEAD_IN_SECONDS = 0.1;

// Segments last 4, 8, 16, 32, 32... s, so that a start is quick and boundaries are rare.
const FIRST_SEGMENT_SECONDS = 4;
const MAX_DOUBLING_COUNT = 3;

export function getSegmentDurationSeconds(segmentIndex: number): number {
  return FIRST_SEGMENT_SECONDS * 2 ** Math.min(segmentIndex, MAX_DOUBLING_COUNT);
}

/** Returns the total duration of the segments before `segmentIndex`. */
export function getSegmentOffsetSeconds(segmentIndex: number): number {
  const doublingCount = Math.min(segmentIndex, MAX_DOUBLING_COUNT);
  const shortSegmentsSeconds = FIRST_SEGMENT_SECONDS * (2 ** doublingCount - 1);
  const fullSegmentCount = segmentIndex - doublingCount;
  return shortSegmentsSeconds + fullSegmentCount * getSegmentDurationSeconds(MAX_DOUBLING_COUNT);
}
