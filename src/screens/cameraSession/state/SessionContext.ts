import { createContext, useEffect, useSyncExternalStore } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { useRequiredContext } from '../../../context/useRequiredContext';
import type { SessionState } from '../../../counting/session';
import type { SessionController } from './sessionController';

type Selector<Value> = (state: SessionState) => Value;

export const SessionContext = createContext<SessionController | null>(null);

export function useSessionController(): SessionController {
  return useRequiredContext(SessionContext, 'CameraSessionScreen');
}

/** Renders the caller when the selected value changes. `selectValue` must not create objects. */
export function useSessionValue<Value>(selectValue: Selector<Value>): Value {
  const { getState, onTransition } = useSessionController();
  return useSyncExternalStore(onTransition, () => selectValue(getState()));
}

/** Copies a per-frame value into a shared value, without rendering. `selectValue` must be stable. */
export function useSessionSharedValue<Value>(selectValue: Selector<Value>): SharedValue<Value> {
  const { getState, onTransition } = useSessionController();
  const sharedValue = useSharedValue(selectValue(getState()));
  useEffect(
    () =>
      onTransition(({ current }) => {
        sharedValue.value = selectValue(current);
      }),
    [onTransition, selectValue, sharedValue],
  );
  return sharedValue;
}
