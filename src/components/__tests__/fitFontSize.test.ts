import { fitFontSize } from '../fitFontSize';

it('keeps the maximum size for two digits on the narrowest screen', () => {
  expect(fitFontSize('88', 320, 160)).toBe(160);
});

it('shrinks the largest count to the narrowest screen', () => {
  expect(fitFontSize('9,999', 320, 160)).toBe(100);
});

it('gives narrow letters a larger size than wide ones', () => {
  expect(fitFontSize('lilt', 100, 200)).toBeGreaterThan(fitFontSize('mown', 100, 200));
});
