import { createDetectorOutputs } from '../../../dev/pose/syntheticOutputs';
import { decodeDetection, getAnchorCenter } from '../detection';

// A 448 × 224 image, letterboxed at half scale.
const INPUT_REGION = { center: { x: 224, y: 112 }, size: 448, angleRadians: 0 };

describe('getAnchorCenter', () => {
  it.each([
    [1, 0, 0, 28],
    [2, 1, 0, 28],
    [56, 0, 1, 28],
    [1567, 27, 27, 28],
    [1568, 0, 0, 14],
    [1959, 13, 13, 14],
    [1966, 1, 0, 7],
    [2253, 6, 6, 7],
  ])('maps anchor %i to column %i and row %i of the %i-cell grid', (index, column, row, size) => {
    expect(getAnchorCenter(index)).toEqual({ x: (column + 0.5) / size, y: (row + 0.5) / size });
  });
});

describe('decodeDetection', () => {
  it.each([
    [-0.01, false],
    [0.01, true],
  ])('with a best score logit of %f finds a body: %s', (logit, isFound) => {
    const [boxes, scoreLogits] = createDetectorOutputs(null);
    scoreLogits[100] = logit;

    expect(decodeDetection([boxes, scoreLogits], INPUT_REGION) !== null).toBe(isFound);
  });

  it('maps the keypoints of the highest-scoring anchor to image pixels', () => {
    const centralAnchorIndex = 1960 + 24 * 6;
    const [boxes, scoreLogits] = createDetectorOutputs(null);
    scoreLogits[7] = 1;
    scoreLogits[centralAnchorIndex] = 2;
    boxes.set([10, 5, 10, -35], centralAnchorIndex * 12 + 4);

    expect(decodeDetection([scoreLogits, boxes], INPUT_REGION)).toMatchObject({
      center: { x: expect.closeTo(244), y: expect.closeTo(122) },
      size: expect.closeTo(200),
      angleRadians: 0,
    });
  });

  it('names the length of a missing output', () => {
    expect(() => decodeDetection([], INPUT_REGION)).toThrow('no output of length 2254');
  });
});
