export { COUNTDOWN_SEC } from './applyClock';
export { calculateMeanRepDuration, countReasons, findBlockingReason } from './attemptAnalysis';
export { describeFraming, type FramingHint } from './framingHint';
export { createSessionRecord } from './sessionRecord';
export { reduceSession, type SessionAction } from './sessionReducer';
export {
  createSessionState,
  getDurationSec,
  isConfigurable,
  isCounting,
  restoreSessionState,
  type SessionState,
} from './sessionState';
