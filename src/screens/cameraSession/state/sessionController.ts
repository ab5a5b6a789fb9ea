import { reduceSession, type SessionAction, type SessionState } from '../../../counting/session';
import { createEmitter, type Unsubscribe } from '../../../utils/emitter';

// React Native provides this global, but its type definitions omit it.
declare const performance: { now(): number };

export interface SessionTransition {
  action: SessionAction;
  previous: SessionState;
  current: SessionState;
}

/** Holds the session state outside React, since it changes on every camera frame. */
export interface SessionController {
  getState: () => SessionState;
  dispatch: (action: SessionAction) => void;
  onTransition: (listener: (transition: SessionTransition) => void) => Unsubscribe;
}

export function createSessionController(initialState: SessionState): SessionController {
  const transitions = createEmitter<SessionTransition>();
  let state = initialState;
  return {
    getState: () => state,
    dispatch(action) {
      const previous = state;
      state = reduceSession(previous, action, {
        monotonicMs: performance.now(),
        epochMs: Date.now(),
      });
      transitions.emit({ action, previous, current: state });
    },
    onTransition: transitions.subscribe,
  };
}
