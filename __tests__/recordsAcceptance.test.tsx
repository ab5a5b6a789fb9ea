import { screen } from '@testing-library/react-native';

import {
  advanceTime,
  createJanuarySession,
  openTab,
  pickDate,
  pressControl,
  pressRowDelete,
  readStoredSessions,
  renderApp,
  typeText,
} from '../dev/testing';

describe('check 1, empty start', () => {
  test('Train shows zeros and "Start your streak"', async () => {
    await renderApp();

    expect(screen.getAllByRole('button', { name: /Today 0\. Best 0$/ })).toHaveLength(3);
    expect(screen.getByText('Start your streak')).toBeOnTheScreen();
  });

  test('History shows its empty state', async () => {
    await renderApp();

    await openTab('History');

    expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
  });

  test('the Progress chart has zero bars', async () => {
    await renderApp();

    await openTab('Progress');

    expect(screen.getAllByRole('button', { name: /: 0 reps$/ })).toHaveLength(7);
    expect(screen.getByText('Your chart fills as you train')).toBeOnTheScreen();
  });
});

test('check 6, manual entry: 20 squats give a Manual row, a best of 20 and a streak of 1', async () => {
  await renderApp();

  await pressControl('Log manually: Squats');
  typeText('Reps', '20');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Start Squats. Today 20. Best 20' })).toBeOnTheScreen();
  expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  await openTab('History');
  expect(screen.getByRole('button', { name: /^Squats, 20 reps/ })).toHaveTextContent(/Manual/);
});

describe('check 7, entry validation', () => {
  beforeEach(async () => {
    await renderApp();
    await pressControl('Log manually: Squats');
    typeText('Reps', '20');
  });

  test('0 reps disables Save and shows a field error', () => {
    typeText('Reps', '0');

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('Reps must be from 1 to 9,999.')).toBeOnTheScreen();
  });

  test('a future date disables Save and shows a field error', async () => {
    await pickDate(new Date(2027, 0, 15, 19));

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(screen.getByText('The date can’t be in the future.')).toBeOnTheScreen();
  });
});

describe('check 8, delete with undo', () => {
  const session = createJanuarySession(14, { exercise: 'pushup', reps: 31 });
  let app;

  beforeEach(async () => {
    app = await renderApp({ sessions: [session] });
    await openTab('History');
    await pressRowDelete(/^Push-ups, 31 reps/);
  });

  test('Undo within 5 s restores the session', async () => {
    await advanceTime(4900);
    await pressControl('Undo');

    expect(screen.getByRole('button', { name: /^Push-ups, 31 reps/ })).toBeOnTheScreen();
    expect(readStoredSessions(app)).toEqual([session]);
  });

  test('without Undo the session is gone and the best is recalculated', async () => {
    await advanceTime(5100);
    await openTab('Train');

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
    expect(readStoredSessions(app)).toEqual([]);
    expect(
      screen.getByRole('button', { name: 'Start Push-ups. Today 0. Best 0' }),
    ).toBeOnTheScreen();
  });
});

describe('check 9, streak break: sessions on Monday, Tuesday and Thursday', () => {
  const sessions = [11, 12, 14].map(dayOfMonth => createJanuarySession(dayOfMonth));

  test('the streak is 1 with rest grace off', async () => {
    await renderApp({ sessions });

    expect(screen.getByText('1-day streak')).toBeOnTheScreen();
  });

  test('the streak is 4 with rest grace on', async () => {
    await renderApp({ sessions });

    await openTab('Settings');
    await pressControl('Rest-day grace', 'switch');
    await openTab('Train');

    expect(screen.getByText('4-day streak')).toBeOnTheScreen();
  });
});
