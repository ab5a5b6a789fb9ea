import { resizePixels } from '../../../dev/pose/resizePixels';
import { planDetectorInput, planLandmarkInput } from '../inputPlan';
import { createTensor, writeTensor } from '../inputTensor';
import { createBodyRegion, mapPointToImage } from '../region';

const UPRIGHT_WIDTH = 240;
const UPRIGHT_HEIGHT = 180;
const ORIENTATIONS = [0, 90, 180, 270].flatMap(rotationDegrees =>
  [false, true].map(isMirrored => ({ rotationDegrees, isMirrored })),
);
const STANDING_REGION = createBodyRegion({ x: 90, y: 100 }, { x: 90, y: 50 });
const PLANK_REGION = createBodyRegion({ x: 100, y: 110 }, { x: 150, y: 95 });

function rotateCounterclockwise(rows) {
  return rows[0].map((_, column) => rows.map(row => row[row.length - 1 - column]));
}

/** Red and green are the pixel's upright x and y. Blue is 255. */
function createCoordinateImage({ rotationDegrees, isMirrored }) {
  let rows = Array.from({ length: UPRIGHT_HEIGHT }, (_row, y) => {
    const row = Array.from({ length: UPRIGHT_WIDTH }, (_pixel, x) => [x, y, 255, 255]);
    return isMirrored ? row.reverse() : row;
  });
  for (let degrees = 0; degrees < rotationDegrees; degrees += 90) {
    rows = rotateCounterclockwise(rows);
  }
  const data = Uint8Array.from(rows.flat(2));
  return { width: rows[0].length, height: rows.length, data, rotationDegrees, isMirrored };
}

const UPRIGHT_IMAGE = createCoordinateImage({ rotationDegrees: 0, isMirrored: false });

function renderTensor(image, plan, tensor = createTensor(256)) {
  writeTensor(tensor, plan, resizePixels(image, plan.resize));
  return tensor;
}

function readPixel({ width, values }, column, row) {
  const index = (row * width + column) * 3;
  return [...values.subarray(index, index + 3)];
}

/** Returns the largest distance between a tensor pixel's source and its position in the plan. */
function measureSamplingError(image, region) {
  const plan = planLandmarkInput(image, region);
  const tensor = renderTensor(image, plan);
  const gridLines = [40, 84, 128, 172, 216];
  const errors = gridLines.flatMap(row =>
    gridLines.flatMap(column => {
      const { x, y } = mapPointToImage((column + 0.5) / 256, (row + 0.5) / 256, plan.region);
      const [red, green] = readPixel(tensor, column, row);
      const isInside = x > 1 && y > 1 && x < UPRIGHT_WIDTH - 1 && y < UPRIGHT_HEIGHT - 1;
      return isInside ? [Math.hypot(red * 255 + 0.5 - x, green * 255 + 0.5 - y)] : [];
    }),
  );
  return errors.reduce((maximum, error) => Math.max(maximum, error));
}

describe.each(ORIENTATIONS)(
  'a buffer at $rotationDegrees degrees, mirrored: $isMirrored',
  orientation => {
    const image = createCoordinateImage(orientation);

    it('yields the upright pixels of a standing region', () => {
      expect(measureSamplingError(image, STANDING_REGION)).toBeLessThan(1);
    });

    it('yields the rotated pixels of a plank region', () => {
      expect(measureSamplingError(image, PLANK_REGION)).toBeLessThan(1);
    });
  },
);

describe.each([
  ['an upright region at a corner', { x: 20, y: 30 }, { x: 20, y: -20 }],
  ['an upright region larger than the image', { x: 110, y: 80 }, { x: 110, y: -50 }],
  ['a region at exactly 90 degrees', { x: 220, y: 30 }, { x: 270, y: 30 }],
  ['an upside-down region', { x: 220, y: 160 }, { x: 220, y: 210 }],
])('%s', (_, hipCenter, scalePoint) => {
  const region = createBodyRegion(hipCenter, scalePoint);

  it('keeps its pixels in position', () => {
    expect(measureSamplingError(UPRIGHT_IMAGE, region)).toBeLessThan(1);
  });

  it('replaces the previous tensor with black outside the image', () => {
    const tensor = createTensor(256);
    tensor.values.fill(1);

    renderTensor(UPRIGHT_IMAGE, planLandmarkInput(UPRIGHT_IMAGE, region), tensor);

    expect(readPixel(tensor, 5, 5)).toEqual([0, 0, 0]);
  });
});

describe('the detector input', () => {
  it('letterboxes a 4:3 image between 28 black rows above and below', () => {
    const tensor = renderTensor(UPRIGHT_IMAGE, planDetectorInput(UPRIGHT_IMAGE), createTensor(224));

    expect([27, 28, 195, 196].map(row => readPixel(tensor, 0, row)[2])).toEqual([0, 1, 1, 0]);
  });
});
