/** @jest-environment ./test/support/TimeZoneEnvironment.js */
import { screen } from '@testing-library/react-native';
import {
  fillField,
  openNewEntry,
  pressButton,
  readStoredLog,
  renderLogTab,
} from '../support/logSteps';
import { setTimeZone } from '../support/setTimeZone';

test.each([
  ['12:00 in UTC', 'UTC', '2027-01-09T12:00Z'],
  ['07:00 in Asia/Tokyo', 'Asia/Tokyo', '2027-01-08T22:00Z'],
  ['23:30 in America/Los_Angeles', 'America/Los_Angeles', '2027-01-10T07:30Z'],
])(
  'acceptance check 10: an entry is edited from 140 to 150 BPM and refuses a future date, at %s',
  async (_localTime, timeZone, now) => {
    setTimeZone(timeZone);
    const { services } = await renderLogTab({}, now);

    await openNewEntry('Flam');
    await fillField('Highest BPM', '140');
    await pressButton('Save');
    expect(screen.getByRole('heading', { name: 'Today, Sat 9 Jan' })).toBeOnTheScreen();

    await pressButton(/^Flam, 140 BPM/);
    await fillField('Highest BPM', '150');
    await pressButton('Save');
    expect(screen.getByText('150')).toBeOnTheScreen();

    await pressButton(/^Flam, 150 BPM/);
    await pressButton('Next day');
    await pressButton('Save');
    expect(screen.getByText('The date cannot be in the future.')).toBeOnTheScreen();
    expect(readStoredLog(services.storage)).toMatchObject([{ date: '2027-01-09', maxBpm: 150 }]);
  },
);
