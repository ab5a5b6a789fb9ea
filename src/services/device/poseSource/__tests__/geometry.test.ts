import { createPoseEstimator } from '../../../../../dev/pose/poseEstimator';
import {
  createSceneImage,
  createSyntheticModels,
  SCALE_POINTS,
} from '../../../../../tools/checkPhone/frameProcessor/syntheticScene';
import { calculateImageBounds, projectToPreview } from '../../../../utils/previewProjection';
import { renderPreview } from './support/cameraOptics';
import { renderPhone } from './support/phone';

const MARKER = { x: 0.6, y: 0.3 };
const CAMERAS = ['android', 'ios'].flatMap(platform => [
  { platform, camera: 'front', position: 'front' },
  { platform, camera: 'rear', position: 'back' },
]);

function createScene(phoneDegrees) {
  const size = phoneDegrees % 180 === 0 ? { width: 120, height: 160 } : { width: 160, height: 120 };
  return createSceneImage(size, MARKER);
}

async function captureScene({ camera, phoneDegrees, screenDegrees, ...phoneOptions }) {
  const phone = renderPhone(phoneOptions);
  await phone.start(camera);
  phone.rotate({ phoneDegrees, screenDegrees });
  await phone.deliverFrame({ scene: createScene(phoneDegrees), phoneDegrees });
  return phone;
}

async function getEvaluationTensors(scene, scalePoint) {
  const models = createSyntheticModels(scalePoint);
  const tensors = {};
  const createRecordingModel = name => async tensor => {
    tensors[name] = tensor;
    return models[name](tensor);
  };
  const estimatePose = createPoseEstimator({
    detector: createRecordingModel('detector'),
    landmarks: createRecordingModel('landmarks'),
  });
  await estimatePose(scene, 0);
  return tensors;
}

/** Returns the largest difference between two tensors, in 8-bit color levels. */
function measureDifference(first, second) {
  const { abs, max, round } = Math;
  return round(
    255 * first.reduce((peak, value, index) => max(peak, abs(value - second[index])), 0),
  );
}

describe.each(CAMERAS)('$platform $camera camera', ({ platform, camera, position }) => {
  describe.each([0, 90, 180, 270])('turned by %i degrees', phoneDegrees => {
    describe.each([
      { rotationLock: 'off', screenDegrees: phoneDegrees },
      { rotationLock: 'on', screenDegrees: 0 },
    ])('with rotation lock $rotationLock', ({ screenDegrees }) => {
      let frame;
      let transform;

      beforeAll(async () => {
        const phone = await captureScene({ platform, camera, phoneDegrees, screenDegrees });
        [frame] = phone.frames;
        transform = phone.transforms.at(-1);
      });

      it('reports the marker in upright, unmirrored coordinates', () => {
        expect(frame.joints.nose.x).toBeCloseTo(MARKER.x);
        expect(frame.joints.nose.y).toBeCloseTo(MARKER.y);
      });

      it('projects the joint onto the marker in the preview', () => {
        const scene = createScene(phoneDegrees);
        const preview = renderPreview(scene, { position, phoneDegrees, screenDegrees });

        const bounds = calculateImageBounds(preview, frame.aspectRatio, transform);
        const { x, y } = projectToPreview(frame.joints.nose, bounds, transform);

        const redLevel = preview.data[(Math.floor(y) * preview.width + Math.floor(x)) * 4];
        expect(redLevel).toBe(255);
      });
    });
  });

  it.each([
    { body: 'upright', phoneDegrees: 0 },
    { body: 'tilted', phoneDegrees: 0 },
    { body: 'tilted', phoneDegrees: 270 },
  ])(
    'builds the same tensors as the evaluation tool ($body body, $phoneDegrees degrees)',
    async ({ body, phoneDegrees }) => {
      const scalePoint = SCALE_POINTS[body];
      const expected = await getEvaluationTensors(createScene(phoneDegrees), scalePoint);

      const { models } = await captureScene({
        platform,
        camera,
        phoneDegrees,
        screenDegrees: 0,
        scalePoint,
      });

      // Interpolation can round one level apart. The detector's range of −1 to 1 doubles that.
      expect(measureDifference(models.detector.mock.lastCall[0], expected.detector)).toBeLessThan(
        3,
      );
      expect(measureDifference(models.landmarks.mock.lastCall[0], expected.landmarks)).toBeLessThan(
        2,
      );
    },
  );
});
