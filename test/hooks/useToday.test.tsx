import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useToday } from '../../src/hooks/useToday';

const HOUR_MS = 3_600_000;

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T23:00') }));

test.each([
  [HOUR_MS - 1, '2027-01-09'],
  [HOUR_MS, '2027-01-10'],
])('%d ms after 23:00 the date is %s', (elapsedMs, expected) => {
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(elapsedMs));

  expect(result.current).toBe(expected);
});

test('the date changes again at the second midnight', () => {
  const { result } = renderHook(useToday);

  act(() => jest.advanceTimersByTime(HOUR_MS));
  act(() => jest.advanceTimersByTime(24 * HOUR_MS));

  expect(result.current).toBe('2027-01-11');
});

test('the date changes on return from the background, where no timer ran', () => {
  const { result } = renderHook(useToday);

  jest.setSystemTime(new Date('2027-01-12T08:00'));
  act(() => jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active'));

  expect(result.current).toBe('2027-01-12');
});
