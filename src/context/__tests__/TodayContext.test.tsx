/** @jest-environment ./dev/testing/TimeZoneEnvironment.js */
import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { useStatistics, useToday } from '..';
import { createStorageEntries } from '../../../dev/sampleData';
import { createSession } from '../../../dev/testing/sessionFactory';
import { advanceTime, renderInProviders } from './renderProviders';

const HOUR_MS = 60 * 60 * 1000;

function startClock(timeZone, localTime) {
  setTimeZone(timeZone);
  jest.useFakeTimers({ now: new Date(localTime) });
}

function enterForeground() {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  act(() => listener('active'));
}

afterEach(() => jest.useRealTimers());

it('changes at midnight and not before', async () => {
  startClock('Europe/Berlin', '2026-12-31T23:00');
  const { result } = await renderInProviders(useToday);

  advanceTime(HOUR_MS - 1);
  expect(result.current).toEqual(new Date(2026, 11, 31));
  advanceTime(1);
  expect(result.current).toEqual(new Date(2027, 0, 1));
});

it('changes again at the end of a 23-hour day', async () => {
  startClock('America/New_York', '2026-03-07T23:00');
  const { result } = await renderInProviders(useToday);

  advanceTime(24 * HOUR_MS);

  expect(result.current).toEqual(new Date(2026, 2, 9));
});

it.each([
  ['forward', 12],
  ['back', 8],
])('follows a clock that moved %s in the background', async (_direction, dayOfMonth) => {
  startClock('Europe/Berlin', '2026-03-10T12:00');
  const { result } = await renderInProviders(useToday);
  jest.setSystemTime(new Date(2026, 2, dayOfMonth, 9));

  enterForeground();

  expect(result.current).toEqual(new Date(2026, 2, dayOfMonth));
});

it('keeps its identity on foregrounding within the same day', async () => {
  startClock('Europe/Berlin', '2026-03-10T12:00');
  const { result } = await renderInProviders(useToday);
  const today = result.current;
  advanceTime(HOUR_MS);

  enterForeground();

  expect(result.current).toBe(today);
});

it('changes at the midnight of a new time zone', async () => {
  startClock('Europe/London', '2026-03-10T14:00');
  const { result } = await renderInProviders(useToday);
  setTimeZone('Asia/Tokyo');
  enterForeground();

  advanceTime(HOUR_MS);

  expect(result.current).toEqual(new Date(2026, 2, 11));
});

it('regroups the statistics when the time zone changes within a date', async () => {
  startClock('Europe/London', '2026-03-10T12:00');
  const sessions = [createSession({ startedAt: '2026-03-09T20:00:00.000Z', reps: 8 })];
  const { result } = await renderInProviders(useStatistics, createStorageEntries({ sessions }));
  expect(result.current.todayTotals.pushup).toBe(0);

  setTimeZone('Asia/Tokyo');
  enterForeground();

  expect(result.current.todayTotals.pushup).toBe(8);
});

it('removes its AppState listener on unmount', async () => {
  const { unmount } = await renderInProviders(useToday);

  unmount();

  expect(AppState.addEventListener.mock.results.at(-1).value.remove).toHaveBeenCalled();
});
