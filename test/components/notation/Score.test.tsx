import { act, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { getAnimatedStyle, makeMutable } from 'react-native-reanimated';
import { Score } from '../../../src/components/notation/Score';
import { findExercise } from '../../../src/data/exerciseLibrary';
import { renderThemed } from './renderThemed';

// At this width one engraving unit is one point, and beats are 131 points apart from x = 73.
const WIDTH = 610;

async function renderScore(id: string, { isSwapped = false, language = 'en' } = {}) {
  jest.useFakeTimers();
  const cursorTick = makeMutable<number | null>(null);
  const onRender = jest.fn();
  await renderThemed(
    <Profiler id="score" onRender={onRender}>
      <Score
        exercise={findExercise(id)}
        isSwapped={isSwapped}
        width={WIDTH}
        beatsPerSystem={4}
        cursorTick={cursorTick}
      />
    </Profiler>,
    language,
  );
  const setTick = (tick: number | null) =>
    act(() => {
      cursorTick.set(tick);
      jest.advanceTimersByTime(50);
    });
  return { setTick, onRender };
}

function getStyle(testId: string) {
  return getAnimatedStyle(screen.getByTestId(testId));
}

describe('screen reader label', () => {
  test.each([
    [
      'five-stroke-roll',
      'Score. Sticking: right, right, left, left, accented right; 8 times, swapping hands each time.',
    ],
    ['lesson-25', 'Score. Sticking: right drag, left, accented right; 8 times.'],
    [
      'weak-hand-endurance',
      'Score. Sticking: left, left, left; 2 times. Then left, left, left; 2 times. Then left, left, left, left; 3 times. Then accented left.',
    ],
  ])('spells each figure of %s once', async (id, expectedLabel) => {
    await renderScore(id);

    expect(screen.getByRole('img')).toHaveAccessibleName(expectedLabel);
  });

  test('follows swapped hands', async () => {
    await renderScore('lesson-25', { isSwapped: true });

    expect(screen.getByRole('img')).toHaveAccessibleName(/left drag, right, accented left/);
  });

  test('is translated into Japanese', async () => {
    await renderScore('flam-tap', { language: 'ja' });

    expect(screen.getByRole('img')).toHaveAccessibleName(
      '譜面。手順は、右フラムのアクセント、右。これを左右交互に16回。',
    );
  });
});

describe('playback', () => {
  test('moves the cursor to beat 2 of the second system', async () => {
    const { setTick } = await renderScore('flam');

    setTick(4800);

    expect(getStyle('score-cursor')).toMatchObject({
      opacity: 1,
      transform: [{ translateX: 204 }, { translateY: 210 }],
    });
  });

  test('hides the cursor when playback stops', async () => {
    const { setTick } = await renderScore('flam');
    setTick(960);

    setTick(null);

    expect(getStyle('score-cursor').opacity).toBe(0);
  });

  test('holds the highlight on the sounding letter inside a roll', async () => {
    const { setTick } = await renderScore('nine-stroke-roll');

    setTick(300);

    expect(getStyle('letter-highlight-L')).toMatchObject({
      opacity: 1,
      transform: [{ translateX: 105.75 }, { translateY: 60 }, { scale: 1 }],
    });
  });

  test('hides the highlight of the hand that is not playing', async () => {
    const { setTick } = await renderScore('nine-stroke-roll');

    setTick(300);

    expect(getStyle('letter-highlight-R').opacity).toBe(0);
  });

  test('highlights the other hand when swapped', async () => {
    const { setTick } = await renderScore('nine-stroke-roll', { isSwapped: true });

    setTick(300);

    expect(getStyle('letter-highlight-R').opacity).toBe(1);
  });

  test('causes no React render', async () => {
    const { setTick, onRender } = await renderScore('nine-stroke-roll');
    onRender.mockClear();

    setTick(0);
    setTick(4800);

    expect(onRender).not.toHaveBeenCalled();
  });
});
