import path from 'node:path';
import { parseArgs } from 'node:util';

import { resolveUserPath, runCommand, selectChoice } from '../command';
import { AppDriver } from '../preview/AppDriver';
import { startPreviewHost, type PreviewHost } from '../preview/previewHost';
import { startProductionServer } from '../preview/previewServer';
import { DEVICES, isLandscape, type Device } from './devices';
import { setSafeAreaInsets, simulateLargeText } from './deviceSimulation';
import type { ScreenState } from './ScreenState';
import { COUNTING_STATES } from './states/countingStates';
import { LAUNCH_STATES } from './states/launchStates';
import { RECORD_STATES } from './states/recordStates';
import { SETUP_STATES } from './states/setupStates';
import { SUMMARY_STATES } from './states/summaryStates';
import { TAB_STATES } from './states/tabStates';

const STATES = [
  ...LAUNCH_STATES,
  ...TAB_STATES,
  ...SETUP_STATES,
  ...COUNTING_STATES,
  ...SUMMARY_STATES,
  ...RECORD_STATES,
];
const CAPTURE_TIME = new Date('2027-01-14T19:10:00Z');
/** Completes entrance animations without ending a countdown step or a rejection. */
const FINAL_ANIMATION_MS = 250;

async function captureState(
  host: PreviewHost,
  state: ScreenState,
  device: Device,
  outputPath: string,
): Promise<void> {
  const page = await host.browser.newPage({
    viewport: device.viewport,
    deviceScaleFactor: 2,
    locale: 'en-US',
    timezoneId: 'UTC',
  });
  const app = new AppDriver(page);
  await setSafeAreaInsets(page, device.insets);
  await app.stopClock(CAPTURE_TIME);
  await app.openUrl(
    host.getAppUrl({ data: 'Typical', source: 'Stalled camera', ...state.options }),
  );
  await state.reachState?.(app, device);
  await page.clock.runFor(FINAL_ANIMATION_MS);
  await app.finishLayout();
  if (device.hasLargeText) {
    await simulateLargeText(app);
  }
  await page.screenshot({ path: outputPath, style: ':focus { outline: none }' });
  await page.close();
  if (app.problems.length > 0) {
    throw new Error(`State ${state.name} logged errors:\n${app.problems.join('\n')}`);
  }
}

async function captureScreenshots(): Promise<void> {
  const { values } = parseArgs({
    options: {
      output: { type: 'string', default: 'screenshots' },
      state: { type: 'string', default: '' },
      device: { type: 'string', multiple: true, default: ['390x844', '320x568', '844x390'] },
    },
  });
  const devices = values.device.map(
    name => [name, selectChoice('--device', name, DEVICES)] as const,
  );
  const states = STATES.filter(({ name }) => new RegExp(values.state).test(name));
  if (states.length === 0) {
    throw new Error(`--state "${values.state}" matches no state name.`);
  }

  const host = await startPreviewHost(startProductionServer, ['--disable-smooth-scrolling']);
  try {
    for (const [deviceName, device] of devices) {
      for (const state of states.filter(
        ({ supportsLandscape }) => supportsLandscape || !isLandscape(device),
      )) {
        const outputPath = path.join(
          resolveUserPath(values.output),
          `${state.name}.${deviceName}.png`,
        );
        console.log(outputPath);
        await captureState(host, state, device, outputPath);
      }
    }
  } finally {
    await host.close();
  }
}

runCommand(captureScreenshots);
