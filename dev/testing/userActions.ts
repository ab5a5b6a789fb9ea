import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { Size } from '../../src/types';

/** React renders between steps, so that effects can start their own timers. */
const TIME_STEP_MS = 250;

export async function advanceTime(durationMs: number): Promise<void> {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= TIME_STEP_MS) {
    await skipTime(Math.min(remainingMs, TIME_STEP_MS));
  }
}

export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'switch' = 'button',
): Promise<void> {
  await act(async () => fireEvent.press(screen.getByRole(role, { name })));
}

export function openTab(name: string): Promise<void> {
  return pressControl(new RegExp(`^${name}, tab`));
}

export function typeText(fieldLabel: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(fieldLabel), text);
}

export async function pickDate(date: Date): Promise<void> {
  await pressControl(/^Date: /);
  fireEvent(screen.getByTestId('date-picker'), 'change', date);
  fireEvent(screen.getByTestId('date-picker'), 'close');
}

export function resizeWindow(size: Size): void {
  fireEvent(screen.getByTestId('window'), 'layout', { nativeEvent: { layout: size } });
}

/** Calls the listeners that are subscribed to React Native's Jest mock of `AppState`. */
export async function setAppState(status: AppStateStatus): Promise<void> {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const activeCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  );
  await act(async () => activeCalls.forEach(([, listener]) => listener(status)));
}

/** Presses the Delete action behind a History row. The drag needs layout, which Jest lacks. */
export async function pressRowDelete(rowName: RegExp): Promise<void> {
  const [row] = screen
    .UNSAFE_getAllByType(Swipeable)
    .filter(candidate => within(candidate).queryByRole('button', { name: rowName }));
  await act(async () =>
    fireEvent.press(within(row).getByText('Delete', { includeHiddenElements: true })),
  );
}

/** Advances the timers in one step, for intervals of minutes. */
export async function skipTime(durationMs: number): Promise<void> {
  await act(async () => jest.advanceTimersByTime(durationMs));
}
