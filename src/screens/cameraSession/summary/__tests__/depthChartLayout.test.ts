import { layOutDepthChart } from '../depthChartLayout';

const SIZE = { width: 300, height: 145 };
const COUNTED = { outcome: 'counted', peakDepthPct: 120 };
const SHALLOW = { outcome: 'rejected', peakDepthPct: 60 };

it('scales the bars and the required line alike', () => {
  const layout = layOutDepthChart([COUNTED, SHALLOW], SIZE);

  expect(layout).toMatchObject({
    requiredY: 100,
    countedBars: [{ height: 120 }],
    failedBars: [{ height: 60 }],
  });
});

it('limits the width of a single bar', () => {
  expect(layOutDepthChart([COUNTED], SIZE).countedBars[0].width).toBeLessThan(30);
});

it('keeps the last of 300 attempts visible and inside the chart', () => {
  const { failedBars } = layOutDepthChart([...Array(299).fill(COUNTED), SHALLOW], SIZE);

  expect(failedBars).toMatchObject([{ x: 297.5, width: 2.5 }]);
});

it('clamps a very deep rep to the chart height', () => {
  expect(layOutDepthChart([{ ...COUNTED, peakDepthPct: 400 }], SIZE).countedBars[0].height).toBe(
    145,
  );
});
