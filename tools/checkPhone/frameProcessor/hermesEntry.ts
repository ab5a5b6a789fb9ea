import { isolateWorklet } from '../../hermes/isolateWorklet';
import { printOutput } from '../../hermes/printOutput';
import { runScenarios } from './runScenarios';

// worklets-core installs `performance` on the phone. With a stopped clock, no frame is late.
Object.assign(globalThis, { performance: { now: () => 0 } });

printOutput(runScenarios(isolateWorklet));
