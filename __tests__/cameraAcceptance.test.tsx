import { screen } from '@testing-library/react-native';

import { createEmptyFrames, createPushupFrames, createSquatFrames } from '../dev/figure';
import {
  advanceTime,
  holdStartPosture,
  openCamera,
  playFrames,
  pressControl,
  readStoredSessions,
  renderApp,
  renderSquatSet,
} from '../dev/testing';

describe.each([
  ['with', true],
  ['without', false],
])('%s world coordinates', (_description, hasWorld) => {
  async function renderSquatAt115Degrees(strictnessLabel) {
    const app = await renderApp();
    await openCamera('squat');
    await pressControl('Strictness: Standard');
    await pressControl(new RegExp(`^${strictnessLabel}`), 'radio');
    await holdStartPosture(app, 'squat', hasWorld);
    await playFrames(app, createSquatFrames({ repCount: 1, minKneeAngle: 115, hasWorld }));
  }

  test('check 2, counting push-ups: the counter and the summary read 5', async () => {
    const app = await renderApp();
    await openCamera('pushup');
    await holdStartPosture(app, 'pushup', hasWorld);

    await playFrames(app, createPushupFrames({ repCount: 5, hasWorld }));
    expect(screen.getByLabelText('5 reps')).toHaveTextContent('5');

    await pressControl('Finish');
    expect(screen.getByLabelText('5 reps')).toHaveTextContent('5');
    expect(screen.getByText('full reps')).toBeOnTheScreen();
  });

  test('check 3, rejecting shallow reps: 3 push-ups to 120° are 3 rejections', async () => {
    const app = await renderApp();
    await openCamera('pushup');
    await holdStartPosture(app, 'pushup', hasWorld);

    await playFrames(app, createPushupFrames({ repCount: 3, minElbowAngle: 120, hasWorld }));
    expect(screen.getByLabelText('0 reps')).toBeOnTheScreen();
    expect(screen.getByText('Go lower')).toBeOnTheScreen();

    await pressControl('Finish');
    expect(screen.getByLabelText('Not counted: 3')).toBeOnTheScreen();
  });

  test('check 4, changing strictness: a squat to 115° counts at Forgiving', async () => {
    await renderSquatAt115Degrees('Forgiving');

    expect(screen.getByLabelText('1 rep')).toBeOnTheScreen();
  });

  test('check 4, changing strictness: a squat to 115° does not count at Strict', async () => {
    await renderSquatAt115Degrees('Strict');

    expect(screen.getByLabelText('0 reps')).toBeOnTheScreen();
    expect(screen.getByText('Not counted')).toBeOnTheScreen();
  });
});

test('check 5, denied permission: the panel leads to Manual Entry', async () => {
  await renderApp({ permission: 'denied' });

  await openCamera('squat');
  expect(screen.getByText('Camera access needed')).toBeOnTheScreen();

  await pressControl('Log manually instead');
  expect(screen.getByRole('heading', { name: 'Log a set' })).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'Squats' })).toBeChecked();
});

describe('without a network', () => {
  const { fetch, XMLHttpRequest, WebSocket } = globalThis;
  const networkApi = jest.fn(() => {
    throw new Error('The network is unavailable.');
  });

  beforeEach(() => {
    Object.assign(globalThis, {
      fetch: networkApi,
      XMLHttpRequest: networkApi,
      WebSocket: networkApi,
    });
  });

  afterEach(() => {
    Object.assign(globalThis, { fetch, XMLHttpRequest, WebSocket });
  });

  test('check 10, offline use: a set is saved with no fetch, XMLHttpRequest or WebSocket', async () => {
    const app = await renderSquatSet(2);

    await pressControl('Finish');
    await pressControl('Save');

    expect(readStoredSessions(app)).toMatchObject([
      { exercise: 'squat', reps: 2, source: 'camera' },
    ]);
    expect(networkApi).not.toHaveBeenCalled();
  });
});

test('check 11, switching cameras: the rear preview appears and is recorded', async () => {
  const app = await renderApp();
  await openCamera('squat');
  expect(screen.getByTestId('front-camera-preview')).toBeOnTheScreen();

  await pressControl('Flip camera');
  expect(screen.getByTestId('rear-camera-preview')).toBeOnTheScreen();

  await holdStartPosture(app, 'squat');
  await playFrames(app, createSquatFrames({ repCount: 1 }));
  await pressControl('Finish');
  await pressControl('Save');
  expect(readStoredSessions(app)).toMatchObject([{ camera: 'rear' }]);
});

test('check 12, auto-pause: 4 s out of frame stops the timer, and the set resumes', async () => {
  const app = await renderSquatSet(1);

  await playFrames(app, createEmptyFrames({ durationMs: 4000 }));
  expect(screen.getByText('Step back into frame')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('0:05');

  await advanceTime(10_000);
  expect(screen.getByRole('timer')).toHaveTextContent('0:05');

  await pressControl('Resume');
  await holdStartPosture(app, 'squat');
  await playFrames(app, createSquatFrames({ repCount: 1 }));
  expect(screen.getByLabelText('2 reps')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('0:07');
});
