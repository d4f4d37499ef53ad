import { expect, test } from '@playwright/test';
import { createDriver, type Driver } from './support/createDriver';
import { openApp } from './support/openApp';
import { recordErrors } from './support/recordErrors';

const APP_FILE_PATH = /^\/(_expo\/static\/.+|assets\/.+|favicon\.ico)?$/;

async function runMetronome(app: Driver) {
  await app.typeNumber('common.tempo', '100');
  await app.press('home.tapTempo');
  await app.press('common.start');
  await app.press('home.sheets.Meter');
  await app.choose('meter.subdivision.names.nested');
  await app.press('common.done');
  await app.press('home.sheets.Training');
  await app.toggle('training.drop.title');
  await app.toggle('training.build.title');
  await app.toggle('training.accent.title');
  await app.choose('training.feel.names.swing');
  await app.press('common.done');
  await app.press('home.sheets.Poly');
  await app.toggle('poly.rhythm.title');
  await app.toggle('poly.meter.title');
  await app.toggle('poly.modulation.title');
  await app.press('common.done');
  await app.press('home.sheets.Sound');
  await app.choose('sound.sets.cowbell.name');
  await app.toggle('sound.phoneHaptics.title');
  await app.toggle('sound.liveStatus.title');
  await app.press('common.done');
  await app.press('common.stop');
}

async function savePreset(app: Driver) {
  await app.press('home.presets');
  await app.press('presets.saveAsNew');
  await app.press('common.save');
  await app.press('common.done');
}

async function playAndLogExercise(app: Driver) {
  await app.openTab('Practice');
  await app.page.getByRole('button', { name: /^Rolls,/ }).click();
  await app.page.getByRole('checkbox', { name: 'Favourite' }).first().click();
  await app.press('practice.play');
  await app.toggle('practice.swapHands');
  await app.press('practice.logSession');
  await app.fill('log.form.minutes', '5');
  await app.press('common.save');
  await app.openTab('Log');
  await app.press('log.showProgress', { title: 'Single Stroke Roll' });
}

async function resetAllData(app: Driver) {
  await app.openTab('Settings');
  await app.press('settings.about.title');
  await app.press('common.back');
  await app.press('settings.reset.label');
  await app.press('settings.reset.confirm');
  await app.waitForText('settings.reset.done');
}

test("acceptance check 12: every feature works offline and requests only the app's own files", async ({
  page,
  context,
  baseURL,
}) => {
  const errors = recordErrors(page);
  const requestUrls: URL[] = [];
  context.on('request', (request) => requestUrls.push(new URL(request.url())));
  page.on('websocket', (socket) => requestUrls.push(new URL(socket.url())));
  const app = createDriver(page, 'en');
  await openApp(page);
  await page.waitForLoadState('networkidle');
  await context.setOffline(true);

  await runMetronome(app);
  await savePreset(app);
  await playAndLogExercise(app);
  await resetAllData(app);

  const otherUrls = requestUrls.filter(
    ({ origin, pathname }) => origin !== baseURL || !APP_FILE_PATH.test(pathname),
  );
  expect(otherUrls).toEqual([]);
  // The browser, not the app, fetches the tab's icon.
  expect(errors.filter((error) => !error.endsWith('favicon.ico'))).toEqual([]);
});
