import { createPoseEstimator } from '../poseEstimator';
import { createDetectorOutputs, createLandmarkOutputs } from '../syntheticOutputs';

const IMAGE = { width: 64, height: 48, data: new Uint8Array(64 * 48 * 4) };
const BODY = { hipCenter: { x: 0.5, y: 0.5 }, scalePoint: { x: 0.5, y: 0.1 } };

function createModels() {
  return {
    detector: jest.fn(async () => createDetectorOutputs(BODY)),
    landmarks: jest.fn(async () => createLandmarkOutputs(BODY)),
  };
}

describe('createPoseEstimator', () => {
  it('resolves with the pose in the image', async () => {
    const frame = await createPoseEstimator(createModels())(IMAGE, 40);

    expect(frame).toMatchObject({
      t: 40,
      aspectRatio: 4 / 3,
      joints: { nose: { x: expect.closeTo(0.5, 1) } },
    });
  });

  it('keeps the track between images', async () => {
    const models = createModels();
    const estimatePose = createPoseEstimator(models);

    await estimatePose(IMAGE, 0);
    await estimatePose(IMAGE, 33);

    expect(models.detector).toHaveBeenCalledTimes(1);
  });
});
