import { act } from '@testing-library/react-native';

import { useHistory, useSettings, useStatistics } from '..';
import { createStorageEntries } from '../../../dev/sampleData';
import { createSessionAt } from '../../stats/__tests__/summaryHelpers';
import { renderInProviders } from './renderProviders';

const monday = createSessionAt('2026-03-09T08:00', { reps: 20 });
const tuesday = createSessionAt('2026-03-10T08:00', { reps: 30 });
const thursday = createSessionAt('2026-03-12T08:00', { reps: 10 });

function renderStatistics() {
  return renderInProviders(
    () => ({ statistics: useStatistics(), ...useHistory(), ...useSettings() }),
    createStorageEntries({ sessions: [monday, tuesday, thursday] }),
  );
}

beforeEach(() => jest.useFakeTimers({ now: new Date('2026-03-12T12:00') }));
afterEach(() => jest.useRealTimers());

it('recalculates the best after a delete', async () => {
  const { result } = await renderStatistics();

  await act(() => result.current.deleteSession(tuesday.id));

  expect(result.current.statistics.bests.pushup).toEqual(monday);
});

it('recalculates the totals after an edit', async () => {
  const { result } = await renderStatistics();

  await act(() => result.current.saveSession({ ...thursday, reps: 15 }));

  expect(result.current.statistics.todayTotals.pushup).toBe(15);
});

it('recalculates the streak without regrouping when rest grace is switched on', async () => {
  const { result } = await renderStatistics();
  const { days } = result.current.statistics;

  await act(() => result.current.updateSettings({ restGrace: true }));

  expect(result.current.statistics.streak.current).toBe(4);
  expect(result.current.statistics.days).toBe(days);
});

it('recalculates nothing when another setting changes', async () => {
  const { result } = await renderStatistics();
  const { statistics } = result.current;

  await act(() => result.current.updateSettings({ sound: false }));

  expect(result.current.statistics).toBe(statistics);
});

it('shares one result among its consumers', async () => {
  const { result } = await renderInProviders(() => [useStatistics(), useStatistics()]);

  expect(result.current[0]).toBe(result.current[1]);
});
