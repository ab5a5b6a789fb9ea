import { act, screen } from '@testing-library/react-native';

import { FakePoseSource } from '../../../../dev/FakePoseSource';
import { createEmptyFrames, createHoldFrames } from '../../../../dev/figure';
import { lowerConfidence } from '../../../../dev/frameEffects';
import {
  openCamera,
  playFrames,
  pressControl,
  renderApp,
  renderSquatSet,
  setAppState,
  skipTime,
} from '../../../../dev/testing';

const FIVE_MINUTES_MS = 5 * 60 * 1000;

async function renderSquatSetup(options) {
  const app = await renderApp(options);
  await openCamera('squat');
  return app;
}

function createFailingSource(startResult) {
  return Object.assign(new FakePoseSource(), { startResult });
}

describe('permission', () => {
  it('explains the camera before the system prompt', async () => {
    const app = await renderSquatSetup({ permission: 'undetermined' });

    expect(screen.getByText('Let the camera count')).toBeOnTheScreen();
    expect(app.cameraPermission.status).toBe('undetermined');
  });

  it('starts the camera when the prompt is accepted', async () => {
    const app = await renderSquatSetup({ permission: 'undetermined' });

    await pressControl('Continue');

    expect(app.poseSource.camera).toBe('front');
  });

  it('opens the system settings when denied', async () => {
    const app = await renderSquatSetup({ permission: 'denied' });

    await pressControl('Open Settings');

    expect(app.cameraPermission.hasOpenedSettings).toBe(true);
  });

  it('is checked again on return from the system settings', async () => {
    const app = await renderSquatSetup({ permission: 'denied' });
    await setAppState('background');

    app.cameraPermission.status = 'granted';
    await setAppState('active');

    expect(app.poseSource.camera).toBe('front');
  });
});

describe('errors', () => {
  it.each([
    ['CAMERA_UNAVAILABLE', 'Camera unavailable'],
    ['MODEL_LOAD_FAILED', 'The counter couldn’t start'],
  ])('offers "Log manually" when start rejects with %s', async (code, title) => {
    await renderSquatSetup({ poseSource: createFailingSource(code) });

    expect(screen.getByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Log manually' })).toBeOnTheScreen();
  });

  it('starts the camera on "Try again"', async () => {
    const app = await renderSquatSetup({ poseSource: createFailingSource('CAMERA_UNAVAILABLE') });

    app.poseSource.startResult = 'started';
    await pressControl('Try again');

    expect(app.poseSource.camera).toBe('front');
  });

  it('keeps the reps and offers Finish when the camera is lost mid-set', async () => {
    const app = await renderSquatSet(2);

    await act(async () => app.poseSource.emitError('CAMERA_UNAVAILABLE'));
    await pressControl('Finish');

    expect(screen.getByLabelText('2 reps')).toBeOnTheScreen();
  });
});

describe('setup', () => {
  it('starts with the default strictness and camera', async () => {
    const app = await renderSquatSetup({
      settings: { defaultStrictness: 'strict', defaultCamera: 'rear' },
    });

    expect(screen.getByRole('button', { name: 'Strictness: Strict' })).toBeOnTheScreen();
    expect(app.poseSource.camera).toBe('rear');
  });

  it('uses the only camera, without a flip button', async () => {
    const app = await renderSquatSetup({ poseSource: new FakePoseSource({ cameras: ['rear'] }) });

    expect(app.poseSource.camera).toBe('rear');
    expect(screen.queryByRole('button', { name: 'Flip camera' })).not.toBeOnTheScreen();
  });

  it('lists which body parts are visible', async () => {
    const app = await renderSquatSetup();

    await playFrames(
      app,
      lowerConfidence(createHoldFrames({ exercise: 'squat', durationMs: 1000 }), [
        'leftAnkle',
        'rightAnkle',
      ]),
    );

    expect(screen.getByLabelText('Knees: visible')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ankles: not visible')).toBeOnTheScreen();
  });

  it('says "Turn sideways" and does not start for a head-on push-up', async () => {
    const app = await renderApp();
    await openCamera('pushup');

    await playFrames(
      app,
      createHoldFrames({ exercise: 'pushup', yawDegrees: 0, durationMs: 5000 }),
    );

    expect(screen.getByRole('heading', { name: 'Turn sideways' })).toBeOnTheScreen();
  });

  it('disables the strictness and flip buttons during the countdown', async () => {
    const app = await renderSquatSetup();

    await playFrames(app, createHoldFrames({ exercise: 'squat', durationMs: 1500 }));

    expect(screen.getByRole('button', { name: /^Strictness/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Flip camera' })).toBeDisabled();
  });
});

describe('camera and wake lock', () => {
  const RELEASED = { poseSource: { camera: null }, isWakeLockHeld: false };
  const HELD = { poseSource: { camera: 'front' }, isWakeLockHeld: true };

  it('are held while counting', async () => {
    expect(await renderSquatSet(0)).toMatchObject(HELD);
  });

  it('are released on the summary', async () => {
    const app = await renderSquatSet(0);

    await pressControl('Finish');

    expect(app).toMatchObject(RELEASED);
  });

  it('are released in the background', async () => {
    const app = await renderSquatSetup();

    await setAppState('background');

    expect(app).toMatchObject(RELEASED);
  });

  it('are released after 5 minutes with nobody in frame', async () => {
    const app = await renderSquatSetup();
    await playFrames(app, createEmptyFrames({ durationMs: 200 }));

    await skipTime(FIVE_MINUTES_MS);

    expect(app).toMatchObject(RELEASED);
  });

  it('are released after 5 minutes paused, until Resume', async () => {
    const app = await renderSquatSet(0);
    await pressControl('Pause');

    await skipTime(FIVE_MINUTES_MS + 100);
    expect(app).toMatchObject(RELEASED);

    await pressControl('Resume');
    expect(app).toMatchObject(HELD);
  });
});
