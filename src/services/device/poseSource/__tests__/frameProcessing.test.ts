import { renderPhone } from './support/phone';

const FRAME_INTERVAL_MS = 33;

beforeEach(() => {
  jest.useFakeTimers();
});

/**
 * Delivers frames in order, as Android's queue does, while each inference takes `inferenceMs`.
 * Returns the time that each processed frame waited in the queue.
 */
async function measureQueueDelays({ frameCount, inferenceMs }) {
  const phone = renderPhone();
  await phone.start();
  const runLandmarkModel = phone.models.landmarks.getMockImplementation();
  const queueDelaysMs = [];
  const originMs = performance.now();
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const timestampMs = originMs + frameIndex * FRAME_INTERVAL_MS;
    jest.advanceTimersByTime(Math.max(timestampMs - performance.now(), 0));
    phone.models.landmarks.mockReset().mockImplementation(runLandmarkModel);
    phone.models.landmarks.mockImplementationOnce(tensor => {
      queueDelaysMs.push(performance.now() - timestampMs);
      jest.advanceTimersByTime(inferenceMs);
      return runLandmarkModel(tensor);
    });
    await phone.deliverFrame({ timestampMs });
  }
  return queueDelaysMs;
}

describe('capture settings', () => {
  it('requests uncompressed 640 × 480 YUV frames at up to 30 fps', async () => {
    const phone = renderPhone();

    await phone.start();

    expect(phone.getCameraProps()).toMatchObject({
      format: { videoWidth: 640, videoHeight: 480 },
      fps: [15, 30],
      pixelFormat: 'yuv',
      enableBufferCompression: false,
    });
  });

  it('limits the frame rate to the range of the format', async () => {
    const formats = [{ videoWidth: 640, videoHeight: 480, minFps: 20, maxFps: 24 }];
    const phone = renderPhone({ formats });

    await phone.start();

    expect(phone.getCameraProps().fps).toEqual([20, 24]);
  });
});

describe('timing', () => {
  it.each(['android', 'ios'])('reports %s timestamps in milliseconds', async platform => {
    const phone = renderPhone({ platform });
    await phone.start();

    await phone.deliverFrame({ timestampMs: 86400123 });

    expect(phone.frames[0].t).toBe(86400123);
  });

  it('processes every frame when inference is faster than the camera', async () => {
    const queueDelaysMs = await measureQueueDelays({ frameCount: 6, inferenceMs: 28 });

    expect(queueDelaysMs).toEqual([0, 0, 0, 0, 0, 0]);
  });

  it('drops the frames that waited longer than one frame interval', async () => {
    const queueDelaysMs = await measureQueueDelays({ frameCount: 15, inferenceMs: 80 });

    expect(Math.max(...queueDelaysMs)).toBeLessThanOrEqual(FRAME_INTERVAL_MS);
  });

  it('keeps inference busy when it is slightly slower than the camera', async () => {
    const queueDelaysMs = await measureQueueDelays({ frameCount: 10, inferenceMs: 38 });

    expect(queueDelaysMs).toHaveLength(9);
  });
});

describe('tracking state', () => {
  it('is kept between the frames of a session', async () => {
    const phone = renderPhone();
    await phone.start();

    await phone.deliverFrame({ timestampMs: 1000 });
    await phone.deliverFrame({ timestampMs: 1033 });

    expect(phone.models.detector).toHaveBeenCalledTimes(1);
  });

  it('is reset by a rotation of the phone', async () => {
    const phone = renderPhone();
    await phone.start();
    await phone.deliverFrame({ timestampMs: 1000 });
    jest.clearAllMocks();

    phone.rotate({ phoneDegrees: 90, screenDegrees: 90 });
    await phone.deliverFrame({ timestampMs: 1033, phoneDegrees: 90 });

    expect(phone.models.detector).toHaveBeenCalledTimes(1);
    expect(phone.models.landmarks).toHaveBeenCalledTimes(1);
  });

  it('is reset by start', async () => {
    const phone = renderPhone();
    await phone.start();
    await phone.deliverFrame({ timestampMs: 1000 });

    await phone.start();
    await phone.deliverFrame({ timestampMs: 1033 });

    expect(phone.models.detector).toHaveBeenCalledTimes(2);
  });
});
