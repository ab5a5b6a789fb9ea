import { screen } from '@testing-library/react-native';

import { MemoryStorage } from '../../../../dev/MemoryStorage';
import { createStorageEntries } from '../../../../dev/sampleData';
import {
  createJanuarySession,
  openCamera,
  pressControl,
  renderApp,
  skipTime,
} from '../../../../dev/testing';

const ENTRIES = createStorageEntries({ sessions: [createJanuarySession(14)] });

function createUnreadableStorage() {
  return Object.assign(new MemoryStorage(ENTRIES), { shouldFailReads: true });
}

it('hides the splash screen once the data is loaded', async () => {
  expect((await renderApp()).isSplashVisible).toBe(false);
});

it('replaces the splash screen with an error after a failed read', async () => {
  const app = await renderApp({ storage: createUnreadableStorage() });

  expect(app.isSplashVisible).toBe(false);
  expect(screen.getByText('Couldn’t open your workouts')).toBeOnTheScreen();
});

it('loads the data on Retry', async () => {
  const app = await renderApp({ storage: createUnreadableStorage() });

  app.storage.shouldFailReads = false;
  await pressControl('Retry');

  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
});

it('asks for an update when the schemaVersion is newer', async () => {
  await renderApp({ settings: { schemaVersion: 2 } });

  expect(screen.getByText('Update Fullrep')).toBeOnTheScreen();
});

it('loads the readable data with a notice when a page is corrupt', async () => {
  await renderApp({ storage: new MemoryStorage({ ...ENTRIES, 'sessions.1': '[{' }) });

  expect(screen.getByText(/^Some saved data couldn’t be read/)).toBeOnTheScreen();
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
});

it('starts a new day on Train at midnight', async () => {
  await renderApp({ storage: new MemoryStorage(ENTRIES), now: new Date(2027, 0, 14, 23, 59) });

  await skipTime(2 * 60 * 1000);

  expect(screen.getByText('Train today to extend it')).toBeOnTheScreen();
});

it('recovers from a render error on Restart', async () => {
  const app = await renderApp({ storage: new MemoryStorage(ENTRIES) });
  const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(app.poseSource, 'getAvailableCameras').mockImplementation(() => {
    throw new Error('Simulated render error.');
  });
  await openCamera('squat');
  logError.mockRestore();

  await pressControl('Restart');

  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
});
