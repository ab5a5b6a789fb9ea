import { layOutWeeklyBars } from '../weeklyBars';

const PLOT_HEIGHT = 110;

function createDay(pushup, squat, jack) {
  return { totals: { pushup, squat, jack }, totalReps: pushup + squat + jack };
}

it('gives a day without reps no segments', () => {
  expect(layOutWeeklyBars([createDay(0, 0, 0)], PLOT_HEIGHT)).toEqual([
    { y: PLOT_HEIGHT, segments: [] },
  ]);
});

it('stacks the exercises from the baseline with a gap', () => {
  const [{ segments }] = layOutWeeklyBars([createDay(25, 0, 75)], PLOT_HEIGHT);

  expect(segments).toEqual([
    { exercise: 'pushup', y: 85, height: 25 },
    { exercise: 'jack', y: 8, height: 75 },
  ]);
});

it('scales every day by the largest total', () => {
  const bars = layOutWeeklyBars([createDay(200, 0, 0), createDay(50, 0, 0)], PLOT_HEIGHT);

  expect(bars.map(bar => bar.segments[0].height)).toEqual([100, 25]);
});

it('keeps single reps visible without overflowing the plot', () => {
  const [bar] = layOutWeeklyBars([createDay(1, 1, 9999)], PLOT_HEIGHT);

  expect(bar.segments[0].height).toBe(3);
  expect(bar.y).toBeGreaterThanOrEqual(0);
});
