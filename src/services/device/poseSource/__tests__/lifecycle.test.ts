import { renderPhone } from './support/phone';

const FATAL_ERROR_CODES = [
  'device/camera-already-in-use',
  'device/fatal-error',
  'device/no-device',
  'permission/camera-permission-denied',
  'session/invalid-output-configuration',
  'system/camera-is-restricted',
  'system/do-not-disturb-bug',
  'system/max-cameras-in-use',
  'unknown/unknown',
];

async function renderRunningPhone() {
  const phone = renderPhone();
  await phone.start();
  await phone.deliverFrame();
  return phone;
}

beforeEach(() => {
  jest.useFakeTimers();
});

describe('start', () => {
  it('resolves on the first frame', async () => {
    const phone = renderPhone();
    const outcome = await phone.start();
    expect(outcome.status).toBe('pending');

    await phone.deliverFrame();

    expect(outcome.status).toBe('resolved');
  });

  it.each(FATAL_ERROR_CODES)('rejects on %s', async code => {
    const phone = renderPhone();
    const outcome = await phone.start();

    await phone.reportCameraError(code);

    expect(outcome.status).toBe('CAMERA_UNAVAILABLE');
    expect(phone.errors).toEqual([]);
  });

  it('waits through a recoverable error', async () => {
    const phone = renderPhone();
    const outcome = await phone.start();

    await phone.reportCameraError('session/recoverable-error');
    await phone.deliverFrame();

    expect(outcome.status).toBe('resolved');
  });

  it.each([
    { elapsedMs: 7999, status: 'pending' },
    { elapsedMs: 8000, status: 'CAMERA_UNAVAILABLE' },
  ])('is $status after $elapsedMs ms without a frame', async ({ elapsedMs, status }) => {
    const phone = renderPhone({ platform: 'ios' });
    const outcome = await phone.start();

    await phone.advanceTime(elapsedMs);

    expect(outcome.status).toBe(status);
  });

  it('cancels the timeout on the first frame', async () => {
    const phone = await renderRunningPhone();

    await phone.advanceTime(60000);

    expect(phone.errors).toEqual([]);
  });

  it('rejects for a camera that the device lacks', async () => {
    const phone = renderPhone({ positions: ['back'] });

    const outcome = await phone.start('front');

    expect(outcome.status).toBe('CAMERA_UNAVAILABLE');
  });

  it('succeeds after the permission is granted', async () => {
    const phone = renderPhone();
    await phone.start();
    await phone.reportCameraError('permission/camera-permission-denied');

    const outcome = await phone.start();
    await phone.deliverFrame();

    expect(outcome.status).toBe('resolved');
  });
});

describe('getAvailableCameras', () => {
  it.each([
    { positions: ['back', 'front'], expected: ['front', 'rear'] },
    { positions: ['back', 'external'], expected: ['rear'] },
    { positions: [], expected: [] },
  ])('returns $expected for $positions', ({ positions, expected }) => {
    expect(renderPhone({ positions }).source.getAvailableCameras()).toEqual(expected);
  });
});

describe('a failure after the first frame', () => {
  it('reports a camera error through onError', async () => {
    const phone = await renderRunningPhone();

    await phone.reportCameraError('device/camera-already-in-use');

    expect(phone.errors.map(error => error.code)).toEqual(['CAMERA_UNAVAILABLE']);
  });

  it('reports an exception in the frame processor through onError', async () => {
    const phone = await renderRunningPhone();
    phone.models.landmarks.mockImplementation(() => {
      throw new Error('Failed to run the model.');
    });

    await phone.deliverFrame({ timestampMs: 2000 });

    expect(phone.errors.map(error => error.code)).toEqual(['INFERENCE_FAILED']);
  });

  it('releases the camera', async () => {
    const phone = await renderRunningPhone();

    await phone.reportCameraError('device/fatal-error');

    expect(phone.getCameraProps()).toBeUndefined();
  });
});

describe('rapid flips', () => {
  it('resolves the superseded start', async () => {
    const phone = renderPhone();
    const supersededOutcome = await phone.start('front');

    await phone.start('rear');

    expect(supersededOutcome.status).toBe('resolved');
  });

  it('opens the last requested camera', async () => {
    const phone = renderPhone();

    phone.source.start('rear');
    phone.source.start('front');
    await phone.start('rear');

    expect(phone.getCameraProps().device.position).toBe('back');
  });

  it('ignores a frame from the previous camera', async () => {
    const phone = renderPhone();
    await phone.start('front');
    const cameraProps = phone.getCameraProps();
    await phone.start('rear');

    await phone.deliverFrame({ cameraProps });

    expect(phone.frames).toEqual([]);
  });

  it('ignores an error from the previous camera', async () => {
    const phone = renderPhone();
    await phone.start('front');
    const cameraProps = phone.getCameraProps();
    const outcome = await phone.start('rear');

    await phone.reportCameraError('device/fatal-error', cameraProps);

    expect(outcome.status).toBe('pending');
  });
});

describe('stop', () => {
  it('releases the camera', async () => {
    const phone = await renderRunningPhone();

    await phone.stop();

    expect(phone.getCameraProps()).toBeUndefined();
  });

  it('resolves a start that is waiting for a frame', async () => {
    const phone = renderPhone();
    const outcome = await phone.start();

    await phone.stop();

    expect(outcome.status).toBe('resolved');
  });

  it('keeps the camera closed when it is called while the models load', async () => {
    const phone = renderPhone();

    phone.source.start('front');
    await phone.stop();

    expect(phone.getCameraProps()).toBeUndefined();
  });

  it('ignores the error that Android reports for a camera in the background', async () => {
    const phone = await renderRunningPhone();
    const cameraProps = phone.getCameraProps();
    await phone.stop();

    await phone.reportCameraError('system/camera-is-restricted', cameraProps);

    expect(phone.errors).toEqual([]);
  });

  it('allows a restart on return to the foreground', async () => {
    const phone = await renderRunningPhone();
    await phone.stop();

    await phone.start();
    await phone.deliverFrame({ timestampMs: 60000 });

    expect(phone.frames.map(frame => frame.t)).toEqual([1000, 60000]);
  });
});
