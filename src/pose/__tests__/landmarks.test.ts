import { createLandmarkOutputs } from '../../../dev/pose/syntheticOutputs';
import { JOINT_NAMES } from '../../types';
import { decodeLandmarks } from '../landmarks';

const IMAGE_SIZE = { width: 640, height: 320 };
const UPRIGHT_REGION = { center: { x: 320, y: 160 }, size: 320, angleRadians: 0 };
const PLANK_REGION = { ...UPRIGHT_REGION, angleRadians: Math.PI / 2 };
const BODY = {
  hipCenter: { x: 0.5, y: 0.5 },
  scalePoint: { x: 0.5, y: 0.125 },
  joint: { x: 0.5, y: 0.25 },
};
const LEFT_ELBOW_CHANNEL = 3;

function decodeBody(overrides = {}, region = UPRIGHT_REGION) {
  return decodeLandmarks(createLandmarkOutputs({ ...BODY, ...overrides }), region, IMAGE_SIZE);
}

/** `BODY.joint` is at column 32 and row 16 of the heatmap. Returns the elbow's refined column. */
function refineElbowColumn(logitsByColumn) {
  const outputs = createLandmarkOutputs(BODY);
  const heatmap = outputs[2].fill(-30);
  for (const [column, logit] of Object.entries(logitsByColumn)) {
    heatmap[(16 * 64 + Number(column)) * 15 + LEFT_ELBOW_CHANNEL] = logit;
  }
  const { x } = decodeLandmarks(outputs, UPRIGHT_REGION, IMAGE_SIZE).joints.leftElbow;
  return (x - 0.25) * 128;
}

describe('decodeLandmarks', () => {
  it('reports every joint', () => {
    expect(Object.keys(decodeBody().joints)).toEqual(JOINT_NAMES);
  });

  it.each([
    [0.49, false],
    [0.5, true],
  ])('with a presence of %f finds a pose: %s', (presence, isFound) => {
    expect(decodeBody({ presence }) !== null).toBe(isFound);
  });

  it('maps a joint to fractions of the image', () => {
    expect(decodeBody().joints.nose).toMatchObject({ x: 0.5, y: 0.25 });
  });

  it('rotates a joint back by the angle of the region', () => {
    expect(decodeBody({}, PLANK_REGION).joints.nose).toMatchObject({ x: 0.625, y: 0.5 });
  });

  it('rotates a world point back by the angle of the region', () => {
    const { world } = decodeBody({}, PLANK_REGION).joints.nose;

    expect(world).toEqual({ x: 0.25, y: expect.closeTo(0), z: 0 });
  });

  it('converts the visibility logit to a confidence', () => {
    expect(decodeBody({ visibilityLogit: 0 }).joints.nose.c).toBe(0.5);
  });

  it('derives the next region from the hip center and the scale point', () => {
    expect(decodeBody().region).toMatchObject({ center: { x: 320, y: 160 }, size: 300 });
  });
});

describe('heatmap refinement', () => {
  it('moves a joint to the weighted centroid of its window', () => {
    expect(refineElbowColumn({ 32: 0, 35: 30 })).toBeCloseTo(34);
  });

  it('ignores a peak below a probability of 0.5', () => {
    expect(refineElbowColumn({ 35: -0.1 })).toBe(32);
  });

  it('ignores a peak more than three cells away', () => {
    expect(refineElbowColumn({ 36: 30 })).toBe(32);
  });
});
