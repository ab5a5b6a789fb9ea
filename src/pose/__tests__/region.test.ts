import { createBodyRegion, fitBounds, mapPointToImage } from '../region';

const HIP_CENTER = { x: 300, y: 200 };

describe('createBodyRegion', () => {
  it('is centered on the hips and 2.5 times the distance to the scale point', () => {
    const region = createBodyRegion(HIP_CENTER, { x: 360, y: 120 });

    expect(region).toMatchObject({ center: HIP_CENTER, size: 250 });
  });

  it.each([
    ['above', { x: 300, y: 100 }],
    ['right of', { x: 400, y: 180 }],
    ['left of', { x: 200, y: 220 }],
  ])('points up at a scale point %s the hips', (_, scalePoint) => {
    const region = createBodyRegion(HIP_CENTER, scalePoint);

    expect(mapPointToImage(0.5, 0.1, region)).toEqual({
      x: expect.closeTo(scalePoint.x),
      y: expect.closeTo(scalePoint.y),
    });
  });
});

describe('fitBounds', () => {
  it('keeps a margin around the points', () => {
    const region = createBodyRegion(HIP_CENTER, { x: 460, y: 200 });

    const { bounds } = fitBounds(region, [
      { x: 380, y: 180 },
      { x: 180, y: 260 },
    ]);

    expect(bounds).toEqual({ x: 120, y: 120, width: 320, height: 200 });
  });
});
