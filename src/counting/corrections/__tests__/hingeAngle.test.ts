import { createPushupFrames, createSquatFrames } from '../../../../dev/figure';
import { setConfidence } from '../../__tests__/frameFactories';
import { interpolatePoint } from '../../geometry';
import { createSkeleton, ELBOW, KNEE } from '../../skeleton';
import { estimateElbowAngle } from '../elbowAngle';
import { estimateKneeAngle } from '../kneeAngle';

function createSquatFrame(kneeAngle, options = {}) {
  return createSquatFrames({ repCount: 1, maxKneeAngle: kneeAngle, ...options })[0];
}

function estimateLeftKnee(frame) {
  return estimateKneeAngle(createSkeleton(frame, KNEE, 'left'));
}

function estimateElbow(elbowAngle, options = {}) {
  const [frame] = createPushupFrames({ repCount: 1, maxElbowAngle: elbowAngle, ...options });
  return estimateElbowAngle(createSkeleton(frame, ELBOW));
}

describe('lock-out bias', () => {
  it.each([
    [70, 70],
    [120, 120],
    [136, 144],
    [152, 168],
    [175, 180],
  ])('converts an elbow of %d degrees to %d', (angle, expectedAngle) => {
    expect(estimateElbow(angle)).toBeCloseTo(expectedAngle);
  });

  it.each([
    [130, 130],
    [162, 166],
  ])('converts a knee of %d degrees to %d', (angle, expectedAngle) => {
    expect(estimateLeftKnee(createSquatFrame(angle))).toBeCloseTo(expectedAngle);
  });

  it('is not removed without world coordinates', () => {
    expect(estimateElbow(152, { hasWorld: false })).toBeCloseTo(152);
  });
});

it('reads a flared elbow as bent when the shoulder is near the wrist', () => {
  const [frame] = createPushupFrames({ repCount: 1, maxElbowAngle: 50 });
  const { leftShoulder, leftWrist, leftElbow } = frame.joints;
  leftElbow.x = (leftShoulder.x + leftWrist.x) / 2;
  leftElbow.y = (leftShoulder.y + leftWrist.y) / 2;
  leftElbow.world = interpolatePoint(leftShoulder.world, leftWrist.world, 0.5);

  expect(estimateElbowAngle(createSkeleton(frame, ELBOW, 'left'))).toBeLessThan(85);
});

describe('a knee that faces the camera', () => {
  it('reads the mean of both legs', () => {
    const frame = createSquatFrame(80, { yawDegrees: 0 });
    const { leftHip, leftKnee, leftAnkle } = createSquatFrame(100, { yawDegrees: 0 }).joints;
    Object.assign(frame.joints, { leftHip, leftKnee, leftAnkle });

    expect(estimateLeftKnee(frame)).toBeCloseTo(90);
  });

  it('reads shallow while the hips stay high in the image', () => {
    const frame = createSquatFrame(90, { yawDegrees: 0 });
    frame.joints.leftHip.y -= 0.1;
    frame.joints.rightHip.y -= 0.1;

    expect(estimateLeftKnee(frame)).toBe(110);
  });

  it('reads bent although its projection is straight', () => {
    expect(estimateLeftKnee(createSquatFrame(95, { yawDegrees: 0 }))).toBeCloseTo(95);
  });

  it('reads straight although a depth error bends its world angle', () => {
    const frame = createSquatFrame(180, { yawDegrees: 0 });
    frame.joints.leftKnee.world.z -= 0.09;
    frame.joints.rightKnee.world.z -= 0.09;

    expect(estimateLeftKnee(frame)).toBe(180);
  });
});

describe('one bent leg beside a straight one', () => {
  const { leftHip, leftKnee, leftAnkle } = createSquatFrame(80).joints;
  const standingFrame = createSquatFrame(178);
  const frame = {
    ...standingFrame,
    joints: { ...standingFrame.joints, leftHip, leftKnee, leftAnkle },
  };

  it('reads as standing', () => {
    expect(estimateLeftKnee(frame)).toBe(180);
  });

  it('reads as bent when the straight leg is not visible', () => {
    const [occludedFrame] = setConfidence([frame], /rightKnee/, 0.2);

    expect(estimateLeftKnee(occludedFrame)).toBeCloseTo(80);
  });
});
