import fc from 'fast-check';
import { type ChartPoint, getChartPoints } from '../../../src/state/log/chartPoints';
import { addLocalDays } from '../../../src/utils/localDate';

const historyArbitrary = fc
  .array(fc.integer({ min: 20, max: 400 }), { minLength: 1, maxLength: 500, size: 'max' })
  .map((bpms) =>
    bpms.map((maxBpm, index) => ({ date: addLocalDays('2027-01-09', -index), maxBpm })),
  );

function assertForEveryHistory(check: (history: ChartPoint[]) => void) {
  fc.assert(fc.property(historyArbitrary, check), { seed: 1, numRuns: 50 });
}

const getPeakBpm = (points: ChartPoint[]) => Math.max(...points.map((point) => point.maxBpm));

test('a short history is plotted whole, oldest first', () => {
  const older = { date: '2027-01-08', maxBpm: 100 };
  const newer = { date: '2027-01-09', maxBpm: 90 };

  expect(getChartPoints([newer, older])).toEqual([older, newer]);
});

test('a chart has at most 60 points', () => {
  assertForEveryHistory((history) => {
    expect(getChartPoints(history).length).toBeLessThanOrEqual(60);
  });
});

test('the personal best is always plotted', () => {
  assertForEveryHistory((history) => {
    expect(getPeakBpm(getChartPoints(history))).toBe(getPeakBpm(history));
  });
});

test('the first and the last day are always plotted', () => {
  assertForEveryHistory((history) => {
    const points = getChartPoints(history);

    expect([points[0], points.at(-1)]).toEqual([history.at(-1), history[0]]);
  });
});
