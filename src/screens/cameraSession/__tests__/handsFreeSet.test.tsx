import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createEmptyFrames, createHoldFrames, createSquatFrames } from '../../../../dev/figure';
import { addJitter } from '../../../../dev/frameEffects';
import {
  advanceTime,
  createSession,
  openCamera,
  playFrames,
  pressControl,
  renderApp,
  renderSquatSet,
  resizeWindow,
} from '../../../../dev/testing';

const START_SOUNDS = ['ready', 'countdown', 'countdown', 'start'];

function createSquatBest(reps) {
  return {
    sessions: [createSession({ exercise: 'squat', reps, startedAt: '2027-01-10T12:00:00.000Z' })],
  };
}

function createShallowSquats(repCount) {
  return createSquatFrames({ repCount, minKneeAngle: 120 });
}

it('counts through leaving and returning with no touch after the card', async () => {
  const app = await renderApp();
  await openCamera('squat');

  await playFrames(app, [
    ...createEmptyFrames({ durationMs: 2000 }),
    ...createHoldFrames({ exercise: 'squat', durationMs: 4500 }),
    ...createSquatFrames({ repCount: 3 }),
    ...createEmptyFrames({ durationMs: 6000 }),
    ...createHoldFrames({ exercise: 'squat', durationMs: 4500 }),
    ...createSquatFrames({ repCount: 2 }),
  ]);

  expect(screen.getByLabelText('5 reps')).toBeOnTheScreen();
});

it('keeps the set and the running camera through a rotation', async () => {
  const app = await renderSquatSet(1);
  const stopSource = jest.spyOn(app.poseSource, 'stop');

  resizeWindow({ width: 844, height: 390 });
  await playFrames(
    app,
    createHoldFrames({ exercise: 'squat', durationMs: 1000, aspectRatio: 4 / 3 }),
  );
  await playFrames(app, createSquatFrames({ repCount: 1, aspectRatio: 4 / 3 }));

  expect(screen.getByLabelText('2 reps')).toBeOnTheScreen();
  expect(stopSource).not.toHaveBeenCalled();
});

it('pauses when the camera stalls for more than 3 s', async () => {
  await renderSquatSet(0);

  await advanceTime(3200);

  expect(screen.getByText('Step back into frame')).toBeOnTheScreen();
});

it('reads "shaky" when the hips jitter', async () => {
  const app = await renderSquatSet(0);

  await playFrames(app, addJitter(createHoldFrames({ exercise: 'squat', durationMs: 1500 })));

  expect(screen.getByText('shaky')).toBeOnTheScreen();
});

describe('feedback', () => {
  it('plays one sound for each event of a set', async () => {
    const app = await renderSquatSet(1);

    await playFrames(app, [...createShallowSquats(1), ...createEmptyFrames({ durationMs: 4000 })]);

    expect(app.sounds).toEqual([...START_SOUNDS, 'counted', 'rejected', 'paused']);
  });

  it('plays the milestone sound on the tenth rep', async () => {
    const app = await renderSquatSet(11);

    expect(app.sounds.slice(-3)).toEqual(['counted', 'milestone', 'counted']);
  });

  it('plays the paused sound when a countdown is cancelled', async () => {
    const app = await renderApp();
    await openCamera('squat');

    await playFrames(app, [
      ...createHoldFrames({ exercise: 'squat', durationMs: 1300 }),
      ...createEmptyFrames({ durationMs: 600 }),
    ]);

    expect(app.sounds).toEqual(['ready', 'paused']);
  });

  it('triggers a haptic tick for counted reps only', async () => {
    const app = await renderSquatSet(2);

    await playFrames(app, createShallowSquats(1));

    expect(app.hapticTickCount).toBe(2);
  });

  it('obeys the Sound setting', async () => {
    expect(await renderSquatSet(1, { settings: { sound: false } })).toMatchObject({
      sounds: [],
      hapticTickCount: 1,
    });
  });

  it('obeys the Haptics setting', async () => {
    const app = await renderSquatSet(1, { settings: { haptics: false } });

    expect(app).toMatchObject({ sounds: [...START_SOUNDS, 'counted'], hapticTickCount: 0 });
  });

  it('announces reps and rejections to the screen reader', async () => {
    const app = await renderSquatSet(0);
    AccessibilityInfo.announceForAccessibility.mockClear();

    await playFrames(app, [...createSquatFrames({ repCount: 1 }), ...createShallowSquats(1)]);

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['1 rep'],
      ['Not counted. Go lower'],
    ]);
  });
});

describe('personal best', () => {
  it('is shown under the count until it is passed', async () => {
    await renderSquatSet(2, createSquatBest(2));

    expect(screen.getByText('Squats · best 2')).toBeOnTheScreen();
  });

  it('is highlighted when it is passed', async () => {
    await renderSquatSet(2, createSquatBest(1));

    expect(screen.getByText('New best!')).toBeOnTheScreen();
    expect(screen.getByText('New best · was 1')).toBeOnTheScreen();
  });

  it('plays its sound once', async () => {
    const app = await renderSquatSet(3, createSquatBest(1));

    expect(app.sounds.slice(-3)).toEqual(['counted', 'best', 'counted']);
  });
});

describe('a set without reps', () => {
  it('says what to change after three rejections', async () => {
    const app = await renderSquatSet(0);

    await playFrames(app, createShallowSquats(3));

    expect(screen.getByText('Go down until the bar turns green.')).toBeOnTheScreen();
  });

  it('says what to change after three attempts without a lock-out', async () => {
    const app = await renderSquatSet(0);

    await playFrames(app, createSquatFrames({ repCount: 4, maxKneeAngle: 140 }));

    expect(screen.getByText('Stand all the way up after each squat.')).toBeOnTheScreen();
  });

  it('returns to setup on "Start over", where the strictness can be changed', async () => {
    const app = await renderSquatSet(0);
    await playFrames(app, createShallowSquats(3));

    await pressControl('Start over');

    expect(screen.getByRole('button', { name: 'Strictness: Standard' })).toBeEnabled();
  });
});
