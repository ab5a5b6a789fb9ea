import assert from 'node:assert/strict';
import { after, afterEach, before, beforeEach, test } from 'node:test';

import { AppDriver } from '../tools/preview/AppDriver';
import { startPreviewHost } from '../tools/preview/previewHost';
import { startDevelopmentServer } from '../tools/preview/previewServer';

const NOW = new Date('2027-01-14T19:10:00Z');
const PAGE_OPTIONS = { viewport: { width: 390, height: 844 }, locale: 'en-US', timezoneId: 'UTC' };

let host;
let app;

before(async () => {
  host = await startPreviewHost(startDevelopmentServer);
});

after(() => host.close());

async function createDriver(pageOptions) {
  app = new AppDriver(await host.browser.newPage({ ...PAGE_OPTIONS, ...pageOptions }));
  await app.stopClock(NOW);
}

beforeEach(() => createDriver());

afterEach(async () => {
  await app.page.close();
  assert.deepEqual(app.problems, []);
});

async function assertVisible(locator) {
  assert.ok(await locator.first().isVisible(), `Expected ${locator} to be visible.`);
}

async function logSquats(reps) {
  await app.pressControl('Log manually: Squats');
  await app.typeText('Reps', reps);
  await app.pressControl('Save');
}

test('the default scripted set is counted, saved and survives a reload', async () => {
  await app.openUrl(host.getAppUrl());
  await app.pressControl(/^Start Jumping Jacks/);
  await app.page.clock.runFor(24_000);
  await app.pressControl('Finish');
  await app.pressControl('Save');

  await app.openUrl(host.getAppUrl());
  await app.openTab('History');
  await app.pressControl(/^Jumping Jacks, 11 reps, .*Camera/);

  await assertVisible(app.page.getByLabel('Not counted: 3'));
});

test('a set that a reload interrupts is offered and saved', async () => {
  await app.openUrl(host.getAppUrl({ source: 'Clean set' }));
  await app.pressControl(/^Start Squats/);
  await app.page.clock.runFor(9000);

  await app.openUrl(host.getAppUrl());
  await app.pressControl('Save');

  await assertVisible(app.getControl('Start Squats. Today 2. Best 2'));
});

test('a rotation keeps the set', async () => {
  await app.openUrl(host.getAppUrl({ source: 'Clean set' }));
  await app.pressControl(/^Start Push-ups/);
  await app.page.clock.runFor(8800);

  await app.page.setViewportSize({ width: 844, height: 390 });
  await app.finishLayout();

  await assertVisible(app.page.getByLabel('2 reps'));
});

test('a manual set is edited, and the edit survives a reload', async () => {
  await app.openUrl(host.getAppUrl());
  await logSquats('20');
  await app.openTab('Progress');
  await app.pressControl(/^Best Squats: 20 reps/);
  await app.pressControl('Edit');
  await app.typeText('Reps', ' 025 ');
  await app.pressControl('Save');

  await app.openUrl(host.getAppUrl());

  await assertVisible(app.getControl('Start Squats. Today 25. Best 25'));
});

test('a swiped set is deleted and restored by Undo', async () => {
  await app.openUrl(host.getAppUrl());
  await logSquats('20');
  await app.openTab('History');

  await app.swipeLeft(/^Squats, 20 reps/);
  await app.page.getByText('Delete').click();
  await app.finishAnimations();
  await assertVisible(app.page.getByText('No workouts yet'));

  await app.pressControl('Undo');
  await assertVisible(app.getControl(/^Squats, 20 reps/));
});

test('a covered History does not render all of its rows', async () => {
  await app.openUrl(host.getAppUrl({ data: 'Typical' }));
  await app.openTab('History');
  const rows = app.page.locator('[aria-label*=" reps, "]');
  const expectedRowCount = await rows.count();

  await app.pressControl('Log a set');

  assert.equal(await rows.count(), expectedRowCount);
});

test('a setting survives a reload', async () => {
  await app.openUrl(host.getAppUrl());
  await app.openTab('Settings');
  await app.pressControl('Strict', 'radio');

  await app.openUrl(host.getAppUrl());
  await app.pressControl(/^Start Squats/);

  await assertVisible(app.getControl('Strictness: Strict'));
});

test('"Delete all data" leaves the storage empty', async () => {
  await app.openUrl(host.getAppUrl());
  await logSquats('20');
  await app.openTab('Settings');

  await app.pressControl('Delete all data');
  await app.typeText('Type DELETE to confirm', 'DELETE');
  await app.pressControl('Delete everything');

  assert.deepEqual((await app.page.context().storageState()).origins, []);
});

test('dates and numbers follow the locale', async () => {
  await app.page.close();
  await createDriver({ locale: 'de-DE' });
  await app.openUrl(host.getAppUrl());

  await logSquats('1200');

  await assertVisible(app.page.getByText('Donnerstag, 14. Januar'));
  await assertVisible(app.page.getByText('1.200'));
});

test('the panel loads the app with the chosen data', async () => {
  await app.page.goto(host.panelUrl);

  await app.page.locator('select[name=data]').selectOption('Typical');

  const streak = app.page.frameLocator('#app').getByText(/-day streak/);
  assert.equal(await streak.innerText(), '12-day streak');
});
