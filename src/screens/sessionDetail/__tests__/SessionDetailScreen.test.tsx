import { screen } from '@testing-library/react-native';

import {
  createJanuarySession,
  openTab,
  pressControl,
  readStoredSessions,
  renderApp,
  typeText,
} from '../../../../dev/testing';

async function renderDetail(overrides) {
  const app = await renderApp({ sessions: [createJanuarySession(14, overrides)] });
  await openTab('History');
  await pressControl(/^Push-ups, /);
  return app;
}

it('shows the facts of a camera session', async () => {
  await renderDetail({ durationSec: 72, rejected: 3, strictness: 'strict', camera: 'rear' });

  for (const fact of ['Duration: 1:12', 'Not counted: 3', 'Strictness: Strict', 'Camera: Rear']) {
    expect(screen.getByLabelText(fact)).toBeOnTheScreen();
  }
});

it('omits the camera facts of a manual session', async () => {
  await renderDetail({ source: 'manual' });

  expect(screen.queryByLabelText(/^(Not counted|Strictness|Camera):/)).not.toBeOnTheScreen();
});

it('does not offer the exercise or duration when editing a camera session', async () => {
  await renderDetail();

  await pressControl('Edit');

  expect(screen.queryByRole('radio')).not.toBeOnTheScreen();
  expect(screen.queryByLabelText('Minutes')).not.toBeOnTheScreen();
});

it('shows the new count and the edited tag after an edit', async () => {
  await renderDetail();
  await pressControl('Edit');

  typeText('Reps', '12');
  await pressControl('Save');

  expect(screen.getByLabelText('Push-ups: 12 reps')).toBeOnTheScreen();
  expect(screen.getByText('edited')).toBeOnTheScreen();
});

it('deletes the session only after confirmation', async () => {
  const app = await renderDetail();

  await pressControl('Delete');
  expect(readStoredSessions(app)).toHaveLength(1);

  await pressControl('Delete set');
  expect(screen.getByText('No workouts yet')).toBeOnTheScreen();
});

it('reports a failed delete in the confirmation', async () => {
  const app = await renderDetail();
  await pressControl('Delete');
  app.storage.shouldFailWrites = true;

  await pressControl('Delete set');

  expect(screen.getByText("Couldn't save — retry")).toBeOnTheScreen();
});
