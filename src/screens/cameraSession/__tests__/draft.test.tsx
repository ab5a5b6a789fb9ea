import { screen } from '@testing-library/react-native';

import { createSquatFrames } from '../../../../dev/figure';
import {
  createSession,
  holdStartPosture,
  playFrames,
  pressControl,
  readStoredDraft,
  readStoredSessions,
  relaunchApp,
  renderSquatSet,
  setAppState,
  skipTime,
} from '../../../../dev/testing';

const MINUTE_MS = 60 * 1000;
const OFFER_TITLE = 'Pick up where you left off?';

async function stayInBackground(durationMs, status = 'background') {
  await setAppState(status);
  await skipTime(durationMs);
  await setAppState('active');
}

describe('stored draft', () => {
  it('holds only session fields and a timestamp', async () => {
    const draft = readStoredDraft(await renderSquatSet(1));

    expect(Object.keys(draft).sort()).toEqual(['savedAt', 'session']);
    expect(Object.keys(draft.session).sort()).toEqual(Object.keys(createSession()).sort());
  });

  it('is removed by Save', async () => {
    const app = await renderSquatSet(1);

    await pressControl('Finish');
    await pressControl('Save');

    expect(readStoredDraft(app)).toBeNull();
  });

  it('remains after inactivity releases the camera', async () => {
    const app = await renderSquatSet(1);

    await skipTime(6 * MINUTE_MS);

    expect(screen.getByText('Camera turned off')).toBeOnTheScreen();
    expect(readStoredDraft(app).session.reps).toBe(1);
  });

  it('can be retried after a failed write', async () => {
    const app = await renderSquatSet(0);
    app.storage.shouldFailWrites = true;
    await playFrames(app, createSquatFrames({ repCount: 1 }));

    app.storage.shouldFailWrites = false;
    await pressControl('Retry');

    expect(readStoredDraft(app).session.reps).toBe(1);
  });
});

describe('interruption', () => {
  it.each(['background', 'inactive'])(
    'offers Resume after 29 minutes in the %s state',
    async status => {
      await renderSquatSet(2);

      await stayInBackground(29 * MINUTE_MS, status);

      expect(screen.getByLabelText('2 reps')).toBeOnTheScreen();
      expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    },
  );

  it('discards the set after 31 minutes in the background', async () => {
    const app = await renderSquatSet(1);

    await stayInBackground(31 * MINUTE_MS);

    expect(screen.getByText('That set timed out')).toBeOnTheScreen();
    expect(readStoredDraft(app)).toBeNull();
  });

  it('never expires an open summary', async () => {
    const app = await renderSquatSet(1);
    await pressControl('Finish');

    await stayInBackground(120 * MINUTE_MS);
    await pressControl('Save');

    expect(readStoredSessions(app)).toHaveLength(1);
  });
});

describe('launch after a killed process', () => {
  it('offers a draft that is 29 minutes old', async () => {
    await relaunchApp(await renderSquatSet(1), 29 * MINUTE_MS);

    expect(screen.getByText(OFFER_TITLE)).toBeOnTheScreen();
  });

  it('does not offer a draft that is 31 minutes old', async () => {
    await relaunchApp(await renderSquatSet(1), 31 * MINUTE_MS);

    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });

  it('continues the count on Resume', async () => {
    const app = await relaunchApp(await renderSquatSet(2));

    await pressControl('Resume');
    await holdStartPosture(app, 'squat');
    await playFrames(app, createSquatFrames({ repCount: 1 }));

    expect(screen.getByLabelText('3 reps')).toBeOnTheScreen();
  });

  it('stores a set that was corrected on the summary, with the id of its draft', async () => {
    const killedApp = await renderSquatSet(1);
    await pressControl('Finish');
    await pressControl('One rep more');
    const app = await relaunchApp(killedApp);

    await pressControl('Save');

    expect(readStoredSessions(app)).toMatchObject([
      { id: readStoredDraft(killedApp).session.id, reps: 2, edited: true },
    ]);
  });

  it('removes the draft on a confirmed Discard', async () => {
    const app = await relaunchApp(await renderSquatSet(1));

    await pressControl('Discard');
    await pressControl('Discard set');

    expect(readStoredDraft(app)).toBeNull();
    expect(screen.queryByText(OFFER_TITLE)).not.toBeOnTheScreen();
  });
});
