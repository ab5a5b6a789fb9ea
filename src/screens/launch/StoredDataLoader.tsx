import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { DatabaseIcon } from '../../components/icons';
import { MessageScreen } from '../../components/MessageScreen';
import { DataProviders, useStoredData, type LoadFailureReason } from '../../context';
import { colors } from '../../theme';
import { useHideSplash } from './useHideSplash';

const FAILURE_DESCRIPTIONS: Record<LoadFailureReason, { title: string; message: string }> = {
  unreadable: {
    title: 'Couldn’t open your workouts',
    message: 'Nothing has been changed. Try again, or restart your phone if it keeps happening.',
  },
  newerSchema: {
    title: 'Update Fullrep',
    message:
      'Your workouts were saved by a newer version. They are safe, and will open once you update.',
  },
};

interface StoredDataLoaderProps {
  children: ReactNode;
}

/** Reads the store behind the splash screen, then provides its data to `children`. */
export function StoredDataLoader({ children }: StoredDataLoaderProps): ReactElement {
  const storedData = useStoredData();
  useHideSplash(storedData.status !== 'loading');

  switch (storedData.status) {
    case 'loading':
      return <ActivityIndicator size="large" color={colors.mint} style={StyleSheet.absoluteFill} />;
    case 'failed':
      return (
        <MessageScreen
          {...FAILURE_DESCRIPTIONS[storedData.reason]}
          icon={DatabaseIcon}
          color={colors.amber}
          primaryAction={{ label: 'Retry', onPress: storedData.retry }}
        />
      );
    case 'loaded':
      return <DataProviders initialData={storedData.data}>{children}</DataProviders>;
  }
}
