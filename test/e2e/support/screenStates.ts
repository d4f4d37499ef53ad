import type { AppSeed } from '../../support/appSeed';
import { createMetronomeState } from '../../support/createMetronomeState';
import type { Driver } from './createDriver';

export interface ScreenState {
  name: string;
  seed?: AppSeed;
  hasSampleData?: boolean;
  open?: (app: Driver) => Promise<unknown>;
}

const ODD_METER = createMetronomeState({
  bpm: 100,
  num: 7,
  den: 8,
  subdivision: 'eighth',
  feel: 'swing',
  drop: { on: true },
  build: { on: true, everyBars: 2, targetBpm: 110 },
});

const ALL_TRAINERS = createMetronomeState({
  num: 32,
  den: 16,
  subdivision: 'eighth',
  feel: 'swing',
  drop: { on: true },
  build: { on: true },
  accentPattern: Array.from({ length: 64 }, (_, cellIndex) => cellIndex % 3 === 0),
  poly: { mode: 'meter', meter2: { num: 7, den: 8 } },
  modulation: { on: true },
});

const POLYRHYTHM = createMetronomeState({ poly: { mode: 'rhythm' }, modulation: { on: true } });

const openSheet = (sheetName) => (app: Driver) => app.press(`home.sheets.${sheetName}`);
const openTab = (tabName) => (app: Driver) => app.openTab(tabName);
const openPresets = (app: Driver) => app.press('home.presets');

const startUntilText = (key, options) => async (app: Driver) => {
  await app.press('common.start');
  await app.waitForText(key, options);
};

/** Opens the first roll: by its category on a phone, and by its row in two columns. */
async function openCard(app: Driver) {
  await app.openTab('Practice');
  await app.page
    .getByRole('button', { name: /Roll|ロール/ })
    .first()
    .click();
}

async function playCard(app: Driver) {
  await openCard(app);
  await app.press('practice.play');
}

async function openFavorites(app: Driver) {
  await app.openTab('Practice');
  await app.choose('practice.filters.favorites');
}

async function openLogForm(app: Driver) {
  await openCard(app);
  await app.press('practice.logSession');
}

async function openPresetDialog(app: Driver) {
  await openPresets(app);
  await app.press('presets.saveAsNew');
}

const corruptKey = (key) => ({ storedValues: { [key]: '{' } });

/** Every screen, sheet and state, for the layout tests and the screenshots. */
export const SCREEN_STATES: ScreenState[] = [
  { name: 'home-idle' },
  {
    name: 'home-playing',
    seed: { metronome: ODD_METER },
    open: startUntilText('home.barCounter', { barNumber: 1 }),
  },
  {
    name: 'home-count-in',
    seed: { settings: { countInBars: 2 } },
    open: startUntilText('home.countIn', { barNumber: 1, countInBars: 2 }),
  },
  {
    name: 'home-muted-bar',
    seed: { metronome: { bpm: 200, drop: { on: true, playBars: 1, muteBars: 8 } } },
    open: startUntilText('home.badges.dropReturnsIn', { count: 8 }),
  },
  {
    name: 'home-all-trainers',
    seed: { metronome: ALL_TRAINERS },
    open: startUntilText('home.barCounter', { barNumber: 1 }),
  },
  { name: 'home-tempo-limit', open: (app) => app.typeNumber('common.tempo', '500') },
  { name: 'meter', seed: { metronome: ODD_METER }, open: openSheet('Meter') },
  {
    name: 'meter-error',
    seed: { metronome: ALL_TRAINERS },
    async open(app) {
      await app.press('home.sheets.Meter');
      await app.choose('meter.subdivision.names.nested');
      await app.typeNumber('meter.subdivision.outer', '32');
      await app.page.getByRole('alert').scrollIntoViewIfNeeded();
    },
  },
  { name: 'training-off', open: openSheet('Training') },
  { name: 'training-all', seed: { metronome: ALL_TRAINERS }, open: openSheet('Training') },
  { name: 'poly-rhythm', seed: { metronome: POLYRHYTHM }, open: openSheet('Poly') },
  { name: 'poly-meter', seed: { metronome: ALL_TRAINERS }, open: openSheet('Poly') },
  {
    name: 'poly-error',
    seed: { metronome: POLYRHYTHM },
    async open(app) {
      await app.press('home.sheets.Poly');
      await app.choose('poly.modulation.noteOption', {
        label: app.t('poly.modulation.toNote'),
        note: app.t('poly.notes.sixteenth'),
      });
    },
  },
  { name: 'sound', open: openSheet('Sound') },
  { name: 'presets-empty', open: openPresets },
  { name: 'presets-filled', hasSampleData: true, open: openPresets },
  { name: 'presets-save', open: openPresetDialog },
  {
    name: 'presets-name-error',
    async open(app) {
      await openPresetDialog(app);
      await app.fill('presets.nameLabel', 'あ'.repeat(41));
      await app.press('common.save');
    },
  },
  { name: 'presets-storage-error', seed: corruptKey('kizami/presets/v1/0'), open: openPresets },
  { name: 'practice', open: openTab('Practice') },
  { name: 'practice-card-playing', hasSampleData: true, open: playCard },
  { name: 'practice-card-count-in', seed: { settings: { countInBars: 2 } }, open: playCard },
  { name: 'favorites-empty', open: openFavorites },
  { name: 'favorites-filled', hasSampleData: true, open: openFavorites },
  {
    name: 'favorites-storage-error',
    seed: corruptKey('kizami/favorites/v1/0'),
    open: openFavorites,
  },
  { name: 'log-empty', open: openTab('Log') },
  { name: 'log-filled', hasSampleData: true, open: openTab('Log') },
  { name: 'log-storage-error', seed: corruptKey('kizami/log/v1/2026-01/0'), open: openTab('Log') },
  {
    name: 'log-progress',
    hasSampleData: true,
    async open(app) {
      await app.openTab('Log');
      await app.page
        .getByRole('button', { name: app.t('log.showProgress', { title: '' }) })
        .first()
        .click();
    },
  },
  {
    name: 'log-picker',
    hasSampleData: true,
    async open(app) {
      await app.openTab('Log');
      await app.press('log.addEntry');
    },
  },
  { name: 'log-form', open: openLogForm },
  {
    name: 'log-form-errors',
    async open(app) {
      await openLogForm(app);
      await app.press('log.form.nextDay');
      await app.fill('log.form.maxBpm', '401');
      await app.fill('log.form.minutes', '0');
      await app.press('common.save');
    },
  },
  { name: 'settings', hasSampleData: true, open: openTab('Settings') },
  {
    name: 'settings-now-playing',
    async open(app) {
      await playCard(app);
      await app.openTab('Settings');
    },
  },
  {
    name: 'settings-reset',
    hasSampleData: true,
    async open(app) {
      await app.openTab('Settings');
      await app.press('settings.reset.label');
    },
  },
  {
    name: 'about',
    async open(app) {
      await app.openTab('Settings');
      await app.press('settings.about.title');
    },
  },
];
