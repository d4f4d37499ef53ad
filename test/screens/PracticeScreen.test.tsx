import { screen } from '@testing-library/react-native';
import { getButton, openTab } from '../support/controlSteps';
import { getTempoField, typeTempo } from '../support/metronomeSteps';
import { openCategory } from '../support/practiceSteps';
import { advanceTime, renderApp } from '../support/renderApp';
import { setWindowSize } from '../support/setWindowSize';

describe('an exercise card', () => {
  test('starts at the suggested tempo', async () => {
    await renderApp();

    await openCategory('Flams');

    expect(getTempoField()).toHaveDisplayValue('100');
  });

  test('replaces the metronome when it starts', async () => {
    const { user, services } = await renderApp();
    await user.press(getButton('Start'));
    await openCategory('Flams');

    await user.press(getButton('Play'));

    expect(services.audioEngine.getTimeline().kind).toBe('exercise');
  });

  test('changes its tempo while it plays', async () => {
    const { user, services } = await renderApp();
    await openCategory('Flams');
    await user.press(getButton('Play'));

    await typeTempo('140');
    await advanceTime(1000);

    expect(services.audioEngine.getTimeline().getPosition(2).bpm).toBe(140);
  });

  test('plays only strokes when the click is off', async () => {
    const { user, services } = await renderApp();
    await openCategory('Flams');

    await user.press(screen.getByRole('switch', { name: 'Click' }));
    await user.press(getButton('Play'));
    await advanceTime(1000);

    const layers = services.audioEngine.getScheduledEvents().map(({ layer }) => layer);
    expect(new Set(layers)).toEqual(new Set(['stroke']));
  });

  test('leads with the other hand when hands are swapped', async () => {
    const { user, services } = await renderApp();
    await openCategory('Flams');

    await user.press(screen.getByRole('switch', { name: 'Swap hands' }));
    await user.press(getButton('Play'));
    await advanceTime(100);

    expect(services.audioEngine.getScheduledEvents()[0].sampleId).toBe('stroke-flam-R');
  });

  test('causes no React render while it plays', async () => {
    const { user, onRender } = await renderApp();
    await openCategory('Flams');
    await user.press(getButton('Play'));
    await advanceTime(1500);
    onRender.mockClear();

    await advanceTime(6000);

    expect(onRender).not.toHaveBeenCalled();
  });

  test('shows the count-in', async () => {
    const { user } = await renderApp({ settings: { countInBars: 1 } });
    await openCategory('Flams');

    await user.press(getButton('Play'));

    expect(screen.getByText('Count-in')).toBeOnTheScreen();
  });
});

describe('the favourites filter', () => {
  test('starts with an empty state', async () => {
    const { user } = await renderApp();
    await openTab('Practice');

    await user.press(screen.getByRole('radio', { name: 'Favourites' }));

    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  test('lists a starred card', async () => {
    const { user } = await renderApp();
    await openCategory('Flams');
    await user.press(screen.getByRole('checkbox', { name: 'Favourite' }));
    await user.press(getButton('Back'));
    await advanceTime(1000);

    await user.press(screen.getByRole('radio', { name: 'Favourites' }));

    expect(screen.getByRole('heading', { name: 'Flam' })).toBeOnTheScreen();
  });
});

describe('rotating', () => {
  test('to landscape keeps the playing card', async () => {
    const { user } = await renderApp();
    await openCategory('Flams');
    await user.press(getButton('Play'));

    setWindowSize(844, 390);

    expect(screen.getByRole('heading', { name: 'Flam' })).toBeOnTheScreen();
    expect(getButton('Stop')).toBeOnTheScreen();
  });

  test('to landscape keeps a typed tempo', async () => {
    const { user } = await renderApp();
    await openCategory('Flams');
    await user.type(getTempoField(), '88', { skipBlur: true });

    setWindowSize(844, 390);

    expect(getTempoField()).toHaveDisplayValue('88');
  });

  test('to portrait opens the selected card', async () => {
    setWindowSize(844, 390);
    const { user } = await renderApp();
    await openTab('Practice');
    await user.press(getButton('Single Stroke Seven'));

    setWindowSize(390, 844);

    expect(screen.getByRole('heading', { name: 'Single Stroke Seven' })).toBeOnTheScreen();
  });
});
