import { renderHook } from '@testing-library/react-native';

import { useDraft, useHistory, useServices, useSettings, useStatistics, useToday } from '..';

it.each([
  ['DraftProvider', useDraft],
  ['HistoryProvider', useHistory],
  ['ServicesProvider', useServices],
  ['SettingsProvider', useSettings],
  ['StatisticsProvider', useStatistics],
  ['TodayProvider', useToday],
])('throws when the hook of %s is called outside it', (providerName, useHook) => {
  expect(() => renderHook(useHook)).toThrow(`must be called inside ${providerName}`);
});
