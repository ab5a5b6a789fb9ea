import { createContext, useMemo, type ReactElement, type ReactNode } from 'react';

import { calculateStreak, summarizeHistory, type HistorySummary, type Streak } from '../stats';
import { useHistory } from './HistoryContext';
import { useSettings } from './SettingsContext';
import { useToday } from './TodayContext';
import { useRequiredContext } from './useRequiredContext';

interface Statistics extends HistorySummary {
  streak: Streak;
}

interface StatisticsProviderProps {
  children: ReactNode;
}

const StatisticsContext = createContext<Statistics | null>(null);

/** Derives the statistics once per change and shares them among all mounted screens. */
export function StatisticsProvider({ children }: StatisticsProviderProps): ReactElement {
  const { sessions } = useHistory();
  const { restGrace } = useSettings().settings;
  const today = useToday();

  const summary = useMemo(() => summarizeHistory(sessions, today), [sessions, today]);
  const statistics = useMemo(
    () => ({ ...summary, streak: calculateStreak(summary, restGrace) }),
    [restGrace, summary],
  );
  return <StatisticsContext value={statistics}>{children}</StatisticsContext>;
}

export function useStatistics(): Statistics {
  return useRequiredContext(StatisticsContext, 'StatisticsProvider');
}
