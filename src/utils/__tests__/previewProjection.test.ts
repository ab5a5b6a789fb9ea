import { calculateImageBounds, projectToPreview } from '../previewProjection';

const IDENTITY = { isMirrored: false, rotationDegrees: 0 };
const BOUNDS = { x: 10, y: 20, width: 100, height: 200 };

describe('calculateImageBounds', () => {
  it('centers a 3:4 image vertically in a taller view', () => {
    const bounds = calculateImageBounds({ width: 300, height: 600 }, 3 / 4, IDENTITY);

    expect(bounds).toEqual({ x: 0, y: 100, width: 300, height: 400 });
  });

  it('centers a 4:3 image horizontally in a wider view', () => {
    const bounds = calculateImageBounds({ width: 600, height: 300 }, 4 / 3, IDENTITY);

    expect(bounds).toEqual({ x: 100, y: 0, width: 400, height: 300 });
  });

  it('swaps the axes of an image that is displayed a quarter turn from upright', () => {
    const transform = { isMirrored: false, rotationDegrees: 90 };

    const bounds = calculateImageBounds({ width: 300, height: 600 }, 4 / 3, transform);

    expect(bounds).toEqual({ x: 0, y: 100, width: 300, height: 400 });
  });
});

describe('projectToPreview', () => {
  it.each([
    [false, 0, { x: 35, y: 20 }],
    [true, 0, { x: 85, y: 20 }],
    [false, 90, { x: 110, y: 70 }],
    [true, 90, { x: 110, y: 170 }],
    [false, 180, { x: 85, y: 220 }],
    [false, 270, { x: 10, y: 170 }],
  ])(
    'projects with isMirrored %s and rotationDegrees %d',
    (isMirrored, rotationDegrees, expected) => {
      const point = projectToPreview({ x: 0.25, y: 0 }, BOUNDS, { isMirrored, rotationDegrees });

      expect(point).toEqual(expected);
    },
  );
});
