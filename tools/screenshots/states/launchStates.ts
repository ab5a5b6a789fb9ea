import type { ScreenState } from '../ScreenState';

export const LAUNCH_STATES: ScreenState[] = [
  {
    name: 'launch-splash',
    reachState: app =>
      app.page.locator('#splash').evaluate(splash => splash.removeAttribute('hidden')),
  },
  { name: 'launch-storage-error', options: { failure: 'Storage read' } },
  { name: 'launch-newer-schema', options: { data: 'Newer schema' } },
  { name: 'launch-unreadable-data', options: { data: 'Corrupt page' } },
  { name: 'launch-draft-offer', options: { data: 'Unsaved draft' } },
  {
    name: 'launch-crash',
    async reachState(app) {
      await app.page.evaluate(() =>
        Reflect.set(window.services.poseSource, 'getAvailableCameras', null),
      );
      await app.pressControl(/^Start Squats/);
      // React logs the render error that this state provokes.
      app.problems.length = 0;
    },
  },
];
