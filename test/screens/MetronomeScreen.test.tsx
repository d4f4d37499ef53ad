import { fireEvent, screen } from '@testing-library/react-native';
import { getButton, openTab } from '../support/controlSteps';
import { createMetronomeState } from '../support/createMetronomeState';
import { dragTempo, getTempoField, tapTempoAt, typeTempo } from '../support/metronomeSteps';
import { advanceTime, renderApp } from '../support/renderApp';
import { setWindowSize } from '../support/setWindowSize';

describe('tempo input', () => {
  test.each([
    ['１５０', '150'],
    [' 96 ', '96'],
    ['99.6', '100'],
    ['5', '20'],
    ['fast', '120'],
  ])('reads "%s" as %s', async (text, expectedText) => {
    await renderApp();

    await typeTempo(text);

    expect(getTempoField()).toHaveDisplayValue(expectedText);
  });

  test('names the range when the text is not a number', async () => {
    await renderApp();

    await typeTempo('fast');

    expect(screen.getByText('Tempo takes a number from 20 to 400')).toBeOnTheScreen();
  });

  test('keeps a half-typed tempo through a rotation', async () => {
    const { user } = await renderApp();
    await user.type(getTempoField(), '14', { skipBlur: true });

    setWindowSize(844, 390);

    expect(getTempoField()).toHaveDisplayValue('14');
  });

  test.each([
    ['1 BPM faster', '121'],
    ['1 BPM slower', '119'],
    ['5 BPM faster', '125'],
    ['5 BPM slower', '115'],
  ])('"%s" gives %s', async (name, expectedText) => {
    const { user } = await renderApp();

    await user.press(getButton(name));

    expect(getTempoField()).toHaveDisplayValue(expectedText);
  });

  test('a held button steps every 80 ms until it is released', async () => {
    await renderApp();

    fireEvent(getButton('1 BPM faster'), 'longPress');
    await advanceTime(800);
    fireEvent(getButton('1 BPM faster'), 'pressOut');
    await advanceTime(800);

    expect(getTempoField()).toHaveDisplayValue('131');
  });

  test.each([
    [20, '1 BPM slower'],
    [400, '1 BPM faster'],
  ])('holds at %d while "%s" is held', async (bpm, name) => {
    await renderApp({ metronome: { bpm } });

    fireEvent(getButton(name), 'longPress');
    await advanceTime(800);

    expect(getTempoField()).toHaveDisplayValue(String(bpm));
  });

  test.each([
    [7, '120'],
    [8, '121'],
    [80, '130'],
    [-80, '110'],
  ])('a drag of %d pt upward gives %s', async (travel, expectedText) => {
    await renderApp();

    dragTempo(travel);

    expect(getTempoField()).toHaveDisplayValue(expectedText);
  });

  test('taps 50 ms apart give 400', async () => {
    await renderApp();

    tapTempoAt([1000, 1050, 1100]);

    expect(getTempoField()).toHaveDisplayValue('400');
  });

  test('a screen reader can raise the tempo', async () => {
    await renderApp();
    const dial = screen.getByRole('adjustable', { name: 'Tempo' });

    fireEvent(dial, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(dial).toHaveAccessibilityValue({ text: '121 BPM' });
  });
});

describe('beat indicator', () => {
  test('a tap on a beat cycles its level', async () => {
    const { user } = await renderApp();

    await user.press(getButton('Beat 2: normal'));

    expect(getButton('Beat 2: accent')).toBeOnTheScreen();
  });

  test('opens the Meter sheet when the bar has more than 8 beats', async () => {
    const { user } = await renderApp({ metronome: createMetronomeState({ num: 9, den: 8 }) });

    await user.press(getButton('Edit accents'));

    expect(screen.getByRole('heading', { name: 'Meter & Subdivision' })).toBeOnTheScreen();
  });

  test('shows all 32 beats of 32/4', async () => {
    await renderApp({ metronome: createMetronomeState({ num: 32 }) });

    expect(screen.getAllByTestId(/^primary-beat-/, { includeHiddenElements: true })).toHaveLength(
      32,
    );
  });
});

describe('playback', () => {
  const build = { on: true, stepBpm: 10, everyBars: 1, targetBpm: 140 };

  test('causes no React render between barlines', async () => {
    const { user, onRender } = await renderApp({ metronome: createMetronomeState({ num: 16 }) });
    await user.press(getButton('Start'));
    await advanceTime(1000);
    onRender.mockClear();

    await advanceTime(6000);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('counts the bars', async () => {
    const { user } = await renderApp();

    await user.press(getButton('Start'));
    await advanceTime(4500);

    expect(screen.getByText('BPM · Bar 3')).toBeOnTheScreen();
  });

  test('shows the count-in', async () => {
    const { user } = await renderApp({ settings: { countInBars: 2 } });

    await user.press(getButton('Start'));
    await advanceTime(2500);

    expect(screen.getByText('Count-in 2/2')).toBeOnTheScreen();
  });

  test('returns to the stored tempo when a build is stopped', async () => {
    const { user } = await renderApp({ metronome: { build } });
    await user.press(getButton('Start'));
    await advanceTime(2500);

    await user.press(getButton('Stop'));

    expect(getTempoField()).toHaveDisplayValue('120');
  });

  test('continues from the tempo that a build reached', async () => {
    const { user, services } = await renderApp({ metronome: { build } });
    await user.press(getButton('Start'));
    await advanceTime(2500);
    await user.press(getButton('Stop'));

    await user.press(getButton('Continue from 130'));

    expect(services.audioEngine.getTimeline().getPosition(0).bpm).toBe(130);
  });

  test('is reached again through the now-playing bar', async () => {
    const { user } = await renderApp();
    await user.press(getButton('Start'));
    await openTab('Settings');

    await user.press(getButton(/Playing · 120 BPM/));

    expect(getButton('Tap tempo')).toBeOnTheScreen();
  });

  test('can be stopped from another tab', async () => {
    const { user, services } = await renderApp();
    await user.press(getButton('Start'));
    await openTab('Settings');

    await user.press(getButton('Stop'));

    expect(services.audioEngine.getTimeline()).toBeNull();
  });
});

test('shows the felt tempo of 6/8', async () => {
  await renderApp({ metronome: createMetronomeState({ num: 6, den: 8 }) });

  expect(screen.getByText('= 80')).toBeOnTheScreen();
});

test('warns when a tempo change puts the modulation out of range', async () => {
  await renderApp({ metronome: createMetronomeState({ modulation: { on: true } }) });

  await typeTempo('20');

  expect(getButton('Metric modulation: Out of range')).toBeOnTheScreen();
});
