import { act, fireEvent, screen, within } from '@testing-library/react-native';
import type { WatchStatus } from '../../src/services/watch/WatchLink';
import { pressControl } from '../support/controlSteps';
import type { MetronomeOverrides } from '../support/createMetronomeState';
import { advanceTime } from '../support/renderApp';
import { getScheduledSounds, playMetronome, renderSheet } from '../support/sheetSteps';

const renderSoundSheet = (overrides?: MetronomeOverrides) =>
  renderSheet('Sound & Haptics', overrides);

describe('click sound', () => {
  test('a choice is previewed without starting the metronome', async () => {
    const { audioEngine } = await renderSoundSheet();

    await pressControl('radio', 'Cowbell');
    await advanceTime(100);

    expect(getScheduledSounds(audioEngine, 100)).toEqual([[0, 'cowbell-downbeat']]);
    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  });

  test('a choice while playing sounds from the next beat', async () => {
    const { audioEngine } = await renderSoundSheet();
    await playMetronome(100);

    await pressControl('radio', 'Hi-hat');
    await advanceTime(500);

    expect(getScheduledSounds(audioEngine, 600)).toEqual([
      [0, 'woodblock-downbeat'],
      [500, 'hiHat-beat'],
    ]);
  });
});

describe('volume', () => {
  const getAccentVolume = () => screen.getByRole('adjustable', { name: 'Accent volume' });

  function fireSliderEvent(eventName: string, valuePct: number) {
    const slider = within(getAccentVolume()).getByTestId('volume-slider', {
      includeHiddenElements: true,
    });
    fireEvent(slider, eventName, valuePct);
  }

  test('a drag shows its value without editing the playback', async () => {
    const { audioEngine } = await renderSoundSheet();
    await playMetronome(100);

    fireSliderEvent('slidingStart', 100);
    fireSliderEvent('valueChange', 40);
    await advanceTime(1000);

    expect(getAccentVolume()).toHaveAccessibilityValue({ text: '40%' });
    expect(audioEngine.getReplacementCount()).toBe(0);
  });

  test('the release previews the new volume', async () => {
    const { audioEngine } = await renderSoundSheet();

    fireSliderEvent('slidingStart', 100);
    fireSliderEvent('slidingComplete', 40);
    await advanceTime(100);

    expect(audioEngine.getScheduledEvents()).toMatchObject([{ gain: 0.4 }]);
  });

  test('a change without a drag applies at once', async () => {
    const { audioEngine } = await renderSoundSheet();

    fireSliderEvent('valueChange', 95);
    await playMetronome(100);

    expect(audioEngine.getScheduledEvents()).toMatchObject([{ gain: 0.95 }]);
  });

  test.each([
    ['decrement', '95%'],
    ['increment', '100%'],
  ])('a screen reader %s from full volume gives %s', async (actionName, expectedText) => {
    await renderSoundSheet();

    fireEvent(getAccentVolume(), 'accessibilityAction', { nativeEvent: { actionName } });

    expect(getAccentVolume()).toHaveAccessibilityValue({ text: expectedText });
  });

  test("VoiceOver's double tap plays the preview", async () => {
    const { audioEngine } = await renderSoundSheet();

    fireEvent(getAccentVolume(), 'accessibilityTap');
    await advanceTime(100);

    expect(getScheduledSounds(audioEngine, 100)).toEqual([[0, 'woodblock-downbeat']]);
  });
});

test('phone haptics follow each beat once turned on', async () => {
  const { haptics } = await renderSoundSheet();

  await pressControl('switch', 'Phone haptics');
  await playMetronome(1200);

  expect(haptics.getImpacts()).toHaveLength(3);
});

test('turning live status off hides it while playing', async () => {
  const { liveStatus } = await renderSoundSheet();
  await playMetronome(100);
  expect(liveStatus.getContent()).not.toBeNull();

  await pressControl('switch', 'Live status');

  expect(liveStatus.getContent()).toBeNull();
});

describe('watch haptics', () => {
  const getWatchToggle = () => screen.getByRole('switch', { name: 'Watch haptics' });

  test.each<[WatchStatus, RegExp]>([
    ['appNotInstalled', /Install Kizami on your watch/],
    ['unreachable', /Open Kizami on your watch/],
    ['connected', /Connected/],
  ])('is enabled and shows the status when it becomes %s', async (status, expectedText) => {
    const { watchLink } = await renderSoundSheet();

    act(() => watchLink.setStatus(status));

    expect(getWatchToggle()).toBeEnabled();
    expect(getWatchToggle()).toHaveTextContent(expectedText);
  });

  test('sends the tempo to the watch once turned on', async () => {
    const { watchLink } = await renderSoundSheet();
    act(() => watchLink.setStatus('connected'));

    await pressControl('switch', 'Watch haptics');
    await playMetronome(200);

    expect(watchLink.getMessages()).toMatchObject([{ bpm: 120, num: 4, den: 4 }]);
  });

  test('reads off while no watch is paired, whatever is stored', async () => {
    await renderSoundSheet({ hapticsWatch: true });

    expect(getWatchToggle()).not.toBeChecked();
  });
});
