import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';

import { useRequiredContext } from './useRequiredContext';

interface LocalDay {
  start: Date;
  /** Identifies both the calendar date and the time zone. */
  key: string;
}

interface TodayProviderProps {
  children: ReactNode;
}

const TodayContext = createContext<Date | null>(null);

function getLocalDay(): LocalDay {
  const start = startOfToday();
  return { start, key: start.toString() };
}

export function TodayProvider({ children }: TodayProviderProps): ReactElement {
  const [today, setToday] = useState(getLocalDay);

  useEffect(() => {
    let midnightTimer: ReturnType<typeof setTimeout>;

    function updateToday(): void {
      const currentDay = getLocalDay();
      setToday(previousDay => (previousDay.key === currentDay.key ? previousDay : currentDay));
      clearTimeout(midnightTimer);
      midnightTimer = setTimeout(updateToday, startOfTomorrow().getTime() - Date.now());
    }

    updateToday();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        updateToday();
      }
    });
    return () => {
      clearTimeout(midnightTimer);
      subscription.remove();
    };
  }, []);

  return <TodayContext value={today.start}>{children}</TodayContext>;
}

/** Returns the start of the local day. Its identity changes only with the day or the time zone. */
export function useToday(): Date {
  return useRequiredContext(TodayContext, 'TodayProvider');
}
