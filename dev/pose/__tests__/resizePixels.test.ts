import { resizePixels } from '../resizePixels';

const GRAY_LEVELS = [10, 20, 30, 40, 50, 60];
const IMAGE = {
  width: 3,
  height: 2,
  data: Uint8Array.from(GRAY_LEVELS.flatMap(level => [level, level, level, 255])),
};
const IDENTITY = {
  crop: { x: 0, y: 0, width: 3, height: 2 },
  scale: { width: 3, height: 2 },
  rotationDegrees: 0,
  isMirrored: false,
};
const ONE_PIXEL = { width: 1, height: 1 };

function resizeGrayLevels(overrides) {
  const values = [...resizePixels(IMAGE, { ...IDENTITY, ...overrides })];
  return values.filter((_, index) => index % 3 === 0).map(value => Math.round(value * 255));
}

describe('resizePixels', () => {
  it('converts RGBA bytes to RGB values from 0 to 1', () => {
    const image = { ...ONE_PIXEL, data: Uint8Array.of(255, 0, 51, 7) };

    const values = resizePixels(image, {
      ...IDENTITY,
      crop: { x: 0, y: 0, ...ONE_PIXEL },
      scale: ONE_PIXEL,
    });

    expect(values).toEqual(Float32Array.of(1, 0, 0.2));
  });

  it('averages the crop when it scales down', () => {
    const crop = { x: 1, y: 0, width: 2, height: 2 };

    expect(resizeGrayLevels({ crop, scale: ONE_PIXEL })).toEqual([40]);
  });

  it('interpolates only inside the crop when it scales up', () => {
    const crop = { x: 0, y: 1, width: 2, height: 1 };

    expect(resizeGrayLevels({ crop, scale: { width: 3, height: 1 } })).toEqual([40, 45, 50]);
  });

  it.each([
    [90, [40, 10, 50, 20, 60, 30]],
    [180, [60, 50, 40, 30, 20, 10]],
    [270, [30, 60, 20, 50, 10, 40]],
  ])('rotates clockwise by %i degrees', (rotationDegrees, expected) => {
    expect(resizeGrayLevels({ rotationDegrees })).toEqual(expected);
  });

  it('mirrors after rotating', () => {
    expect(resizeGrayLevels({ rotationDegrees: 90, isMirrored: true })).toEqual([
      10, 40, 20, 50, 30, 60,
    ]);
  });

  it.each([{ x: -1 }, { y: 1 }, { width: 0 }, { width: 1.5 }])('rejects a crop with %j', change => {
    expect(() => resizeGrayLevels({ crop: { ...IDENTITY.crop, ...change } })).toThrow(RangeError);
  });
});
