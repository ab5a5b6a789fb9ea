import { screen } from '@testing-library/react-native';

import { createJanuarySession, openTab, pressControl, renderApp } from '../../../../dev/testing';

beforeEach(async () => {
  await renderApp({
    sessions: [
      createJanuarySession(2, { exercise: 'squat', reps: 48 }),
      createJanuarySession(3, { exercise: 'squat', reps: 2 }),
      createJanuarySession(14, { exercise: 'squat', reps: 25 }),
      createJanuarySession(14, { exercise: 'pushup', reps: 31 }),
    ],
  });
  await openTab('Progress');
});

it('shows both streaks', () => {
  expect(screen.getByLabelText('Current streak: 1 day')).toBeOnTheScreen();
  expect(screen.getByLabelText('Longest streak: 2 days')).toBeOnTheScreen();
});

it('shows the lifetime total of an exercise', () => {
  expect(screen.getByLabelText('Lifetime Squats: 75 reps')).toBeOnTheScreen();
});

it('opens the session of a personal best', async () => {
  await pressControl('Best Squats: 48 reps, Jan 2');

  expect(screen.getByRole('heading', { name: 'Squats: 48 reps' })).toBeOnTheScreen();
});

it('compares the selected exercise with the previous week', async () => {
  await pressControl('Squats', 'radio');

  expect(screen.getByText('25 fewer than last week')).toBeOnTheScreen();
});

it('pages back no further than the oldest session', async () => {
  await pressControl('Previous week');

  expect(screen.getByText('Jan 1 – Jan 7')).toBeOnTheScreen();
  expect(screen.getByLabelText('Previous week')).toBeDisabled();
});

it('shows the numbers of a tapped day', async () => {
  await pressControl('Previous week');

  await pressControl(/^Sunday, January 3: 2 reps/);

  expect(screen.getByText('Sun, Jan 3')).toBeOnTheScreen();
  expect(screen.getByText('Squats 2')).toBeOnTheScreen();
});
