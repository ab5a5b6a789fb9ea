import { act, fireEvent, screen } from '@testing-library/react-native';

import { createSquatFrames } from '../../../../dev/figure';
import {
  createSession,
  holdStartPosture,
  playFrames,
  pressControl,
  readStoredDraft,
  readStoredSessions,
  renderSquatSet,
} from '../../../../dev/testing';

async function renderSummary(repCount, options) {
  const app = await renderSquatSet(repCount, options);
  await pressControl('Finish');
  return app;
}

it('shows the depth of each attempt and the reasons for rejections', async () => {
  const app = await renderSquatSet(1);
  await playFrames(app, createSquatFrames({ repCount: 2, minKneeAngle: 120 }));

  await pressControl('Finish');

  expect(screen.getByLabelText('1 of 3 attempts reached the required depth')).toBeOnTheScreen();
  expect(screen.getByText('Go lower × 2')).toBeOnTheScreen();
});

describe('personal best', () => {
  const sessions = [
    createSession({ exercise: 'squat', reps: 1, startedAt: new Date(2027, 0, 10).toISOString() }),
  ];

  it('is compared with the previous one', async () => {
    await renderSummary(2, { sessions });

    expect(screen.getByText('1 more than on January 10')).toBeOnTheScreen();
  });

  it('is not reported for a tie', async () => {
    await renderSummary(1, { sessions });

    expect(screen.queryByText('New personal best')).not.toBeOnTheScreen();
  });
});

describe('Save', () => {
  it('opens Session Detail', async () => {
    await renderSummary(1);

    await pressControl('Save');

    expect(screen.getByRole('heading', { name: 'Squats: 1 rep' })).toBeOnTheScreen();
  });

  it('stores a corrected count as edited', async () => {
    const app = await renderSummary(1);

    await pressControl('One rep more');
    await pressControl('Save');

    expect(readStoredSessions(app)).toMatchObject([{ reps: 2, edited: true }]);
  });

  it('stores one session after a double tap', async () => {
    const app = await renderSummary(1);
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    expect(readStoredSessions(app)).toHaveLength(1);
  });

  it('keeps the summary open after a failed write, and can be retried', async () => {
    const app = await renderSummary(1);

    app.storage.shouldFailWrites = true;
    await pressControl('Save');
    expect(screen.getByText("Couldn't save — retry")).toBeOnTheScreen();

    app.storage.shouldFailWrites = false;
    await pressControl('Save');
    expect(readStoredSessions(app)).toHaveLength(1);
  });

  it('stores 0 reps only after confirmation', async () => {
    const app = await renderSummary(0);

    await pressControl('Save');
    expect(readStoredSessions(app)).toEqual([]);

    await pressControl('Save anyway');
    expect(readStoredSessions(app)).toMatchObject([{ reps: 0 }]);
  });

  it('does not carry the count into the set that "Go again" starts', async () => {
    const app = await renderSummary(2);
    await pressControl('Save');

    await pressControl('Go again');
    await holdStartPosture(app, 'squat');

    expect(screen.getByLabelText('0 reps')).toBeOnTheScreen();
  });
});

describe('Discard', () => {
  it('removes the set after confirmation', async () => {
    const app = await renderSummary(1);

    await pressControl('Discard');
    await pressControl('Discard set');

    expect(screen.getByRole('button', { name: 'Start Squats. Today 0. Best 0' })).toBeOnTheScreen();
    expect(readStoredDraft(app)).toBeNull();
  });

  it('keeps the set and its draft when cancelled', async () => {
    const app = await renderSummary(1);

    await pressControl('Discard');
    await pressControl('Keep set');

    expect(screen.getByLabelText('1 rep')).toBeOnTheScreen();
    expect(readStoredDraft(app).session.reps).toBe(1);
  });

  it('needs no confirmation for 0 reps', async () => {
    await renderSummary(0);

    await pressControl('Discard');

    expect(screen.getByRole('heading', { name: 'Train' })).toBeOnTheScreen();
  });
});
