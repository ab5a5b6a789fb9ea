import {
  createContext,
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { DEFAULT_SETTINGS } from '../storage/settingsSchema';
import type { SettingsPatch } from '../storage/Store';
import type { Settings } from '../types';
import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

interface SettingsContextValue {
  settings: Settings;
  /** Changes `settings` after the write succeeds, and rejects if it fails. */
  updateSettings: (patch: SettingsPatch) => Promise<void>;
}

interface SettingsProviderProps {
  initialSettings: Settings;
  children: ReactNode;
}

const SettingsContext = createContext<SettingsContextValue | null>(null);

export function SettingsProvider({
  initialSettings,
  children,
}: SettingsProviderProps): ReactElement {
  const { store } = useServices();
  const [settings, setSettings] = useState(initialSettings);

  useEffect(() => store.onDeleteAll(() => setSettings(DEFAULT_SETTINGS)), [store]);

  const updateSettings = useCallback(
    async (patch: SettingsPatch) => setSettings(await store.updateSettings(patch)),
    [store],
  );

  const value = useMemo(() => ({ settings, updateSettings }), [settings, updateSettings]);
  return <SettingsContext value={value}>{children}</SettingsContext>;
}

export function useSettings(): SettingsContextValue {
  return useRequiredContext(SettingsContext, 'SettingsProvider');
}
