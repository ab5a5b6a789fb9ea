import { screen } from '@testing-library/react-native';

import {
  createJanuarySession,
  openTab,
  pressControl,
  relaunchApp,
  renderApp,
  typeText,
} from '../../../../dev/testing';

const CONFIRMATION_FIELD = 'Type DELETE to confirm';

let app;

beforeEach(async () => {
  app = await renderApp({ sessions: [createJanuarySession(14)] });
  await openTab('Settings');
});

it('keeps a changed setting after a relaunch', async () => {
  await pressControl('Rear', 'radio');

  await relaunchApp(app);
  await openTab('Settings');

  expect(screen.getByRole('radio', { name: 'Rear' })).toBeChecked();
});

it('explains the selected strictness', async () => {
  await pressControl('Strict', 'radio');

  expect(screen.getByText('Only extra-deep, fully straightened reps count.')).toBeOnTheScreen();
});

it('applies a failed change on Retry', async () => {
  app.storage.shouldFailWrites = true;
  await pressControl('Haptics', 'switch');

  app.storage.shouldFailWrites = false;
  await pressControl('Retry');

  expect(screen.getByRole('switch', { name: 'Haptics' })).not.toBeChecked();
});

it('opens the credits', async () => {
  await pressControl('Open-source credits');

  expect(screen.getByLabelText('MediaPipe BlazePose: Apache 2.0')).toBeOnTheScreen();
});

describe('Delete all data', () => {
  it('is disabled until the word is complete', async () => {
    await pressControl('Delete all data');

    typeText(CONFIRMATION_FIELD, 'DELET');

    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();
  });

  it.each([' DELETE ', 'delete'])('removes every key after typing %j', async text => {
    await pressControl('Delete all data');

    typeText(CONFIRMATION_FIELD, text);
    await pressControl('Delete everything');

    expect(app.storage.getEntries()).toEqual({});
  });
});
