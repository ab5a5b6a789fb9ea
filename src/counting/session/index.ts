export { COUNTDOWN_SEC } from './applyClock';
export { calculateMeanRepDuration, countReasons, findBlockingReason } from './attemptAnalysis';
export { describeFraming, type FramingHint } from './framingHint';
export { isInFrame } from './framingTracker';
export { createSessionRecord } from './sessionRecord';
export { reduceSession, type SessionAction } from './sessionReducer';
export {
  createSessionState,
  getDurationSec,
  getFinalReps,
  isConfigurable,
  isCounting,
  restoreSessionState,
  type SessionState,
} from './sessionState';
