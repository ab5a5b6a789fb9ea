import type { AppDriver } from '../../preview/AppDriver';
import { simulateKeyboard } from '../deviceSimulation';
import type { ScreenState } from '../ScreenState';
import { defineTabState } from './stateDefinitions';

const HALF_DAY_MS = 12 * 60 * 60 * 1000;
/** The page of the typical history's chart that has no sets. */
const EMPTY_WEEK_OFFSET = 5;

async function scrollToChart(app: AppDriver): Promise<void> {
  await app.getControl('All', 'radio').scrollIntoViewIfNeeded();
}

export const TAB_STATES: ScreenState[] = [
  { name: 'train-first-launch', options: { data: 'Empty' } },
  { name: 'train' },
  { name: 'train-streak-not-extended', reachState: app => app.page.clock.fastForward(HALF_DAY_MS) },
  { name: 'train-largest-numbers', options: { data: 'Largest numbers' } },

  defineTabState({ name: 'history-empty', tab: 'History', options: { data: 'Empty' } }),
  defineTabState({ name: 'history', tab: 'History' }),
  defineTabState({
    name: 'history-largest-numbers',
    tab: 'History',
    options: { data: 'Largest numbers' },
  }),
  defineTabState({
    name: 'history-filtered',
    tab: 'History',
    finishState: app => app.pressControl('Squats', 'radio'),
  }),
  defineTabState({
    name: 'history-filter-without-result',
    tab: 'History',
    options: { data: 'Empty' },
    buttons: ['Log a set', 'One rep more', 'Save'],
    finishState: app => app.pressControl('Squats', 'radio'),
  }),
  defineTabState({
    name: 'history-row-swiped',
    tab: 'History',
    finishState: app => app.swipeLeft(/^Squats, /),
  }),
  defineTabState({
    name: 'history-undo',
    tab: 'History',
    buttons: [/^Squats, /, 'Delete', 'Delete set'],
  }),

  defineTabState({ name: 'progress-empty', tab: 'Progress', options: { data: 'Empty' } }),
  defineTabState({ name: 'progress', tab: 'Progress' }),
  defineTabState({
    name: 'progress-largest-numbers',
    tab: 'Progress',
    options: { data: 'Largest numbers' },
  }),
  defineTabState({
    name: 'progress-one-exercise',
    tab: 'Progress',
    finishState: app => app.pressControl('Squats', 'radio'),
  }),
  defineTabState({
    name: 'progress-day-selected',
    tab: 'Progress',
    buttons: [/^Today: /],
    finishState: scrollToChart,
  }),
  defineTabState({
    name: 'progress-past-week',
    tab: 'Progress',
    buttons: ['Previous week'],
    finishState: scrollToChart,
  }),
  defineTabState({
    name: 'progress-empty-past-week',
    tab: 'Progress',
    buttons: Array(EMPTY_WEEK_OFFSET).fill('Previous week'),
    finishState: scrollToChart,
  }),

  defineTabState({ name: 'settings', tab: 'Settings' }),
  defineTabState({ name: 'settings-credits', tab: 'Settings', buttons: ['Open-source credits'] }),
  defineTabState({
    name: 'settings-save-failed',
    tab: 'Settings',
    options: { failure: 'Storage write' },
    finishState: app => app.pressControl('Strict', 'radio'),
  }),
  defineTabState({ name: 'settings-delete-all', tab: 'Settings', buttons: ['Delete all data'] }),
  defineTabState({
    name: 'settings-delete-all-typed',
    tab: 'Settings',
    buttons: ['Delete all data'],
    async finishState(app, device) {
      await app.typeText('Type DELETE to confirm', 'DELETE');
      await simulateKeyboard(app, device);
    },
  }),
];
