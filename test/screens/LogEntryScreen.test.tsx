import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, userEvent, within } from '@testing-library/react-native';
import { Platform, TextInput } from 'react-native';
import { createLogEntry } from '../fixtures/userData';
import {
  chooseExercise,
  fillField,
  openNewEntry,
  pressButton,
  readStoredLog,
  renderLogTab,
} from '../support/logSteps';
import { advanceTime } from '../support/renderApp';

const ENTRY = createLogEntry({ exerciseId: 'flam', maxBpm: 100 });

async function openSavedEntry() {
  const app = await renderLogTab({ log: [ENTRY] });
  await pressButton(/^Flam, 100 BPM/);
  return app;
}

/** Answers the system calendar, which is a dialog on Android and a view on iOS. */
function pickDate(date: Date) {
  const { onValueChange } =
    Platform.OS === 'android'
      ? (jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0] ?? {})
      : screen.UNSAFE_getByProps({ mode: 'date' }).props;
  act(() => onValueChange({ nativeEvent: { timestamp: date.getTime(), utcOffset: 0 } }, date));
}

if (Platform.OS === 'ios') {
  test('a tap on a prefilled number selects it, so that typing replaces it', async () => {
    await openSavedEntry();

    fireEvent(screen.getByLabelText('Highest BPM'), 'focus');

    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 3);
  });
}

describe('saving', () => {
  test('stores typed values in their clean form', async () => {
    const { services } = await renderLogTab();
    await openNewEntry('Flam');

    await fillField('Highest BPM', '１５０');
    await userEvent.press(screen.getByRole('radio', { name: '30 min' }));
    await fillField('Note', ' Even 🥁 ');
    await pressButton('Previous day');
    await pressButton('Save');

    expect(readStoredLog(services.storage)).toMatchObject([
      { exerciseId: 'flam', date: '2027-01-08', maxBpm: 150, minutes: 30, note: 'Even 🥁' },
    ]);
  });

  test('adds one entry for a double tap', async () => {
    const { services } = await renderLogTab();
    await openNewEntry('Flam');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    act(() => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });
    await advanceTime(1000);

    expect(readStoredLog(services.storage)).toHaveLength(1);
  });

  test.each([
    ['100', 'Session saved'],
    ['104', 'New personal best: 104 BPM (+4)'],
  ])('%s BPM after a best of 100 reports "%s"', async (bpmText, expected) => {
    await renderLogTab({ log: [ENTRY] });
    await openNewEntry('Flam');

    await fillField('Highest BPM', bpmText);
    await pressButton('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });

  test.each([
    ['Highest BPM', 'Enter 20 to 400 BPM.', '401'],
    ['Minutes', 'Enter 1 to 600 minutes.', '601'],
    ['Note', 'A note can have at most 200 characters. This one has 201.', '🥁'.repeat(201)],
  ])('keeps an invalid %s as typed and says "%s"', async (label, expected, text) => {
    const { services } = await openSavedEntry();

    await fillField(label, text);
    await pressButton('Save');

    expect(screen.getByRole('alert', { name: expected })).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(readStoredLog(services.storage)).toEqual([ENTRY]);
  });
});

test('editing a rejected field removes only its own message', async () => {
  await openSavedEntry();
  await fillField('Highest BPM', '0');
  await fillField('Minutes', '0');
  await pressButton('Save');

  await fillField('Highest BPM', '90');

  expect(within(screen.getByRole('alert')).getByText('Enter 1 to 600 minutes.')).toBeOnTheScreen();
});

test('the system calendar sets the date', async () => {
  await openSavedEntry();

  await pressButton('Date: Today, Sat 9 Jan');
  pickDate(new Date('2026-12-24T23:30'));

  expect(screen.getByRole('button', { name: 'Date: Thu 24 Dec 2026' })).toBeOnTheScreen();
});

describe('changing the exercise', () => {
  test('keeps the other fields of a saved entry', async () => {
    const { services } = await openSavedEntry();

    await pressButton('Change exercise: Flam');
    await chooseExercise('Five Stroke Roll');
    await pressButton('Save');

    expect(readStoredLog(services.storage)).toEqual([{ ...ENTRY, exerciseId: 'five-stroke-roll' }]);
  });

  test('prefills only the unedited fields of a new entry', async () => {
    await renderLogTab();
    await openNewEntry('Single Stroke Roll');
    await fillField('Minutes', '42');

    await pressButton('Change exercise: Single Stroke Roll');
    await chooseExercise('Five Stroke Roll');

    expect(screen.getByLabelText('Highest BPM')).toHaveDisplayValue('70');
    expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('42');
  });

  test('can be abandoned without closing the form', async () => {
    await openSavedEntry();

    await pressButton('Change exercise: Flam');
    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Edit session' })).toBeOnTheScreen();
  });
});

describe('Cancel', () => {
  test('closes an unedited form at once', async () => {
    await openSavedEntry();

    await pressButton('Cancel');

    expect(screen.queryByRole('heading', { name: 'Edit session' })).toBeNull();
  });

  test('then Keep editing keeps the typed text', async () => {
    await openSavedEntry();
    await fillField('Note', 'Half typed');

    await pressButton('Cancel');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Half typed');
  });

  test('then Discard leaves the entry as it was', async () => {
    await openSavedEntry();
    await fillField('Highest BPM', '180');

    await pressButton('Cancel');
    await pressButton('Discard');

    expect(screen.queryByRole('heading', { name: 'Edit session' })).toBeNull();
    expect(screen.getByRole('button', { name: /^Flam, 100 BPM/ })).toBeOnTheScreen();
  });
});

test('Undo restores a deleted entry', async () => {
  const { services } = await openSavedEntry();
  await pressButton('Delete session');
  expect(readStoredLog(services.storage)).toEqual([]);

  await pressButton('Undo');

  expect(readStoredLog(services.storage)).toEqual([ENTRY]);
});

test("saving clears the card's played time", async () => {
  await renderLogTab();
  await pressButton('Go to Practice');
  await pressButton(/^Rolls/);
  const card = within(screen.getByLabelText('Single Stroke Roll'));
  await userEvent.press(card.getByRole('button', { name: 'Play' }));
  await advanceTime(3000);
  await userEvent.press(card.getByRole('button', { name: 'Stop' }));
  await userEvent.press(card.getByRole('button', { name: 'Log session' }));
  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('1');

  await pressButton('Save');
  await userEvent.press(card.getByRole('button', { name: 'Log session' }));

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('10');
});
