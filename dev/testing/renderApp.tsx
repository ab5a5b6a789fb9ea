import { act, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '../../src/App';
import type {
  DateTimePickerProps,
  PermissionStatus,
  Services,
  SoundName,
} from '../../src/services';
import { createStore } from '../../src/storage/Store';
import type { Draft, Session } from '../../src/types';
import { FakeCameraPermission } from '../FakeCameraPermission';
import { FakePoseSource } from '../FakePoseSource';
import { MemoryStorage } from '../MemoryStorage';
import { createStorageEntries } from '../sampleData';

/** A Thursday evening in the local time zone. */
const DEFAULT_NOW = new Date(2027, 0, 14, 19, 0);

type RenderOptions = NonNullable<Parameters<typeof createStorageEntries>[0]> & {
  now?: Date;
  permission?: PermissionStatus;
  poseSource?: FakePoseSource;
  /** Replaces `sessions`, `settings` and `draft`. */
  storage?: MemoryStorage;
};

/** The stand-ins of a rendered app, and what they recorded. */
export interface TestApp {
  cameraPermission: FakeCameraPermission;
  poseSource: FakePoseSource;
  storage: MemoryStorage;
  sounds: SoundName[];
  hapticTickCount: number;
  isSplashVisible: boolean;
  isWakeLockHeld: boolean;
}

/** Tests fire `change` and `close` events on it. */
function TestDateTimePicker({ mode }: DateTimePickerProps): ReactElement {
  return <View testID={`${mode}-picker`} />;
}

function createTestServices(app: TestApp): Services {
  return {
    cameraPermission: app.cameraPermission,
    DateTimePicker: TestDateTimePicker,
    haptics: { triggerTick: () => app.hapticTickCount++ },
    poseSource: app.poseSource,
    soundPlayer: { playSound: name => app.sounds.push(name) },
    splashScreen: {
      async hide() {
        app.isSplashVisible = false;
      },
    },
    store: createStore(app.storage),
    wakeLock: {
      acquire: () => (app.isWakeLockHeld = true),
      release: () => (app.isWakeLockHeld = false),
    },
  };
}

/** Renders the whole app with stand-ins, on fake timers, and waits for it to load. */
export async function renderApp(options: RenderOptions = {}): Promise<TestApp> {
  jest.useFakeTimers({
    now: options.now ?? DEFAULT_NOW,
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  const app: TestApp = {
    cameraPermission: new FakeCameraPermission(options.permission),
    poseSource: options.poseSource ?? new FakePoseSource(),
    storage: options.storage ?? new MemoryStorage(createStorageEntries(options)),
    sounds: [],
    hapticTickCount: 0,
    isSplashVisible: true,
    isWakeLockHeld: false,
  };
  render(<App services={createTestServices(app)} />);
  await act(async () => {});
  return app;
}

/** Simulates a killed process, and a launch on the same stored data after `delayMs`. */
export function relaunchApp(app: TestApp, delayMs = 0): Promise<TestApp> {
  const storage = new MemoryStorage(app.storage.getEntries());
  screen.unmount();
  return renderApp({ storage, now: new Date(Date.now() + delayMs) });
}

export function readStoredSessions({ storage }: TestApp): Session[] {
  return JSON.parse(storage.getEntries().sessions ?? '[]');
}

export function readStoredDraft({ storage }: TestApp): Draft | null {
  return JSON.parse(storage.getEntries().draft ?? 'null');
}
