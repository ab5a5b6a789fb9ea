import type { ReactElement, ReactNode } from 'react';

import type { StoredData } from '../storage/Store';
import { DraftProvider } from './DraftContext';
import { HistoryProvider } from './HistoryContext';
import { SettingsProvider } from './SettingsContext';
import { StatisticsProvider } from './StatisticsContext';
import { TodayProvider } from './TodayContext';

interface DataProvidersProps {
  /** The result of `useStoredData`. Read on mount only. */
  initialData: StoredData;
  children: ReactNode;
}

export function DataProviders({ initialData, children }: DataProvidersProps): ReactElement {
  return (
    <TodayProvider>
      <SettingsProvider initialSettings={initialData.settings}>
        <HistoryProvider initialData={initialData}>
          <DraftProvider initialDraft={initialData.draft}>
            <StatisticsProvider>{children}</StatisticsProvider>
          </DraftProvider>
        </HistoryProvider>
      </SettingsProvider>
    </TodayProvider>
  );
}
