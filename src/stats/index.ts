export { buildHistoryList, type HistoryItem } from './historyList';
export { isNewBest, summarizeHistory, type HistorySummary } from './historySummary';
export type { RepTotals } from './repTotals';
export { removeSession, sortSessions, upsertSession } from './sessionOrder';
export { calculateStreak, type Streak } from './streak';
export { getWeeklySeries, type SeriesDay, type WeeklySeries } from './weeklySeries';
