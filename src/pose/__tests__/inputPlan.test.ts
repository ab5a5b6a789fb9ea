import fc from 'fast-check';

import { planDetectorInput, planLandmarkInput, RESIZER_COUNT } from '../inputPlan';
import { createBodyRegion, rotatePoint } from '../region';

const IMAGE = { width: 640, height: 480, rotationDegrees: 0, isMirrored: false, timestampMs: 0 };

function createRegion({ x = 320, y = 240, size = 400, degrees = 0 }) {
  const offset = rotatePoint(0, -size / 2.5, (degrees * Math.PI) / 180);
  return createBodyRegion({ x, y }, { x: x + offset.x, y: y + offset.y });
}

const coordinateArbitrary = fc.integer({ min: -1000, max: 1500 });
const regionArbitrary = fc
  .record({
    x: coordinateArbitrary,
    y: coordinateArbitrary,
    size: fc.integer({ min: 0, max: 3000 }),
    degrees: fc.oneof(fc.constant(0), fc.integer({ min: -180, max: 180 })),
  })
  .map(createRegion);
const REGIONS = fc.sample(regionArbitrary, { seed: 1, numRuns: 1000 });

describe('planLandmarkInput', () => {
  it.each([
    [4.9, 'copy'],
    [-4.9, 'copy'],
    [5.1, 'rotate'],
    [-5.1, 'rotate'],
  ])('handles a tilt of %f degrees with the %s method', (degrees, method) => {
    expect(planLandmarkInput(IMAGE, createRegion({ degrees })).method).toBe(method);
  });

  it('keeps the exact angle of a plank', () => {
    const region = createRegion({ degrees: 72 });

    expect(planLandmarkInput(IMAGE, region).region.angleRadians).toBe(region.angleRadians);
  });

  it.each([100, 333, 501, 1400])('rounds an upright size of %i by less than 5 percent', size => {
    const { region } = planLandmarkInput(IMAGE, createRegion({ size }));

    expect(Math.abs(region.size / size - 1)).toBeLessThan(0.05);
  });
});

describe.each([
  IMAGE,
  { ...IMAGE, rotationDegrees: 90, isMirrored: true },
  { ...IMAGE, width: 361, height: 639, rotationDegrees: 270 },
])('resize requests for $width × $height at $rotationDegrees degrees', image => {
  const plans = [
    planDetectorInput(image),
    ...REGIONS.map(region => planLandmarkInput(image, region)),
  ];
  const requests = plans.map(plan => plan.resize);
  const crops = requests.map(request => request.crop);

  it('crop inside the buffer', () => {
    const isInside = ({ x, y, width, height }) =>
      x >= 0 &&
      y >= 0 &&
      width > 0 &&
      height > 0 &&
      x + width <= image.width &&
      y + height <= image.height;

    expect(crops.filter(crop => !isInside(crop))).toEqual([]);
  });

  it('crop at integer coordinates', () => {
    expect(crops.flatMap(Object.values).filter(value => !Number.isInteger(value))).toEqual([]);
  });

  it('use the resizer indices below RESIZER_COUNT', () => {
    const indices = new Set(requests.map(request => request.resizerIndex));

    expect(indices).toEqual(new Set(Array(RESIZER_COUNT).keys()));
  });

  it('give each resizer one output size', () => {
    const keys = requests.map(({ resizerIndex, scale }) => JSON.stringify([resizerIndex, scale]));

    expect(new Set(keys).size).toBe(RESIZER_COUNT);
  });
});
