import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  createJanuarySession,
  openTab,
  pressControl,
  pressRowDelete,
  readStoredSessions,
  renderApp,
} from '../../../../dev/testing';

const SESSIONS = [
  createJanuarySession(13, { exercise: 'squat', reps: 1, edited: true }),
  createJanuarySession(14, { exercise: 'pushup', reps: 31 }),
  createJanuarySession(14, { exercise: 'squat', reps: 20, source: 'manual' }),
];

async function renderHistory(sessions = SESSIONS) {
  const app = await renderApp({ sessions });
  await openTab('History');
  return app;
}

it('groups the sessions by day, newest first, with totals', async () => {
  await renderHistory();

  const headers = screen
    .getAllByLabelText(/^\w+: \d+ reps?$/)
    .map(header => header.props['aria-label']);

  expect(headers).toEqual(['Today: 51 reps', 'Yesterday: 1 rep']);
});

it('tags an edited session', async () => {
  await renderHistory();

  expect(screen.getByLabelText(/^Squats, 1 rep,/)).toHaveTextContent(/edited/);
});

it('leads from the empty state to Train', async () => {
  await renderHistory([]);

  await pressControl('Go to Train');

  expect(screen.getByRole('heading', { name: 'Train' })).toBeOnTheScreen();
});

describe('filter', () => {
  it('applies to the day totals', async () => {
    await renderHistory();

    await pressControl('Squats', 'radio');

    expect(screen.getByLabelText('Today: 20 reps')).toBeOnTheScreen();
  });

  it('has its own message for an empty result', async () => {
    await renderHistory();

    await pressControl('Jumping Jacks', 'radio');

    expect(screen.getByText('No jumping jacks yet')).toBeOnTheScreen();
  });
});

describe('delete', () => {
  it('is available as an accessibility action', async () => {
    const app = await renderHistory();

    await act(async () =>
      fireEvent(screen.getByLabelText(/^Push-ups, /), 'accessibilityAction', {
        nativeEvent: { actionName: 'delete' },
      }),
    );

    expect(readStoredSessions(app)).toHaveLength(2);
  });

  it('joins a pending Undo and restarts its timeout', async () => {
    const app = await renderHistory();
    await pressRowDelete(/^Push-ups, /);
    await advanceTime(4000);
    await pressRowDelete(/^Squats, 20 reps/);
    await advanceTime(4000);

    await pressControl('Undo');

    expect(readStoredSessions(app)).toHaveLength(3);
  });

  it('can be retried after a failed write', async () => {
    const app = await renderHistory();
    app.storage.shouldFailWrites = true;
    await pressRowDelete(/^Push-ups, /);

    app.storage.shouldFailWrites = false;
    await pressControl('Retry');

    expect(readStoredSessions(app)).toHaveLength(2);
  });

  it('keeps a failed Undo available beyond its timeout', async () => {
    const app = await renderHistory();
    await pressRowDelete(/^Push-ups, /);
    app.storage.shouldFailWrites = true;
    await pressControl('Undo');
    await advanceTime(6000);

    app.storage.shouldFailWrites = false;
    await pressControl('Retry');

    expect(readStoredSessions(app)).toHaveLength(3);
  });
});
