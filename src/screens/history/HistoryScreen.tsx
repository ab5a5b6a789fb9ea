import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExerciseFilterChips } from '../../components/ExerciseFilterChips';
import { IconButton } from '../../components/IconButton';
import { PlusIcon } from '../../components/icons';
import { RetrySnackbar } from '../../components/RetrySnackbar';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TabScreen } from '../../components/TabScreen';
import { useRetryableWrite } from '../../components/useRetryableWrite';
import { useHistory, useStatistics } from '../../context';
import { buildHistoryList, type HistoryItem } from '../../stats';
import { sizes, spacing } from '../../theme';
import type { ExerciseFilter, TabScreenProps } from '../../types';
import { formatCount } from '../../utils/formatNumber';
import { DayHeader } from './DayHeader';
import { EmptyHistory } from './EmptyHistory';
import { SessionRow } from './SessionRow';

/** A new set must appear at the top, instead of above the visible rows. */
const POSITION_MAINTENANCE = { disabled: true };

export function HistoryScreen({ navigation }: TabScreenProps<'History'>): ReactElement {
  const statistics = useStatistics();
  const { sessions, deleteSession } = useHistory();
  const { run: deleteRow, retry } = useRetryableWrite(deleteSession);
  const [selectedFilter, setSelectedFilter] = useState<ExerciseFilter>('all');
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const hasSessions = sessions.length > 0;
  const filter = hasSessions ? selectedFilter : 'all';
  const { items, sessionCount } = useMemo(
    () => buildHistoryList(statistics, filter),
    [filter, statistics],
  );

  const openSession = useCallback(
    (sessionId: string) => navigation.navigate('SessionDetail', { sessionId }),
    [navigation],
  );

  function changeFilter(nextFilter: ExerciseFilter): void {
    listRef.current?.scrollToTop({ animated: false });
    setSelectedFilter(nextFilter);
  }

  function openManualEntry(): void {
    navigation.navigate('ManualEntry', filter === 'all' ? {} : { exercise: filter });
  }

  const renderItem = useCallback(
    ({ item }: { item: HistoryItem }) => {
      if (item.type === 'header') {
        return <DayHeader date={item.date} totalReps={item.totalReps} />;
      }
      const { session } = item;
      const isBest = statistics.bests[session.exercise]?.id === session.id;
      return (
        <SessionRow session={session} isBest={isBest} onOpen={openSession} onDelete={deleteRow} />
      );
    },
    [deleteRow, openSession, statistics.bests],
  );

  return (
    <TabScreen>
      <View style={styles.header}>
        <ScreenHeader
          eyebrow={formatCount(sessionCount, 'set')}
          title="History"
          action={
            <IconButton
              icon={PlusIcon}
              label="Log a set"
              variant="primary"
              onPress={openManualEntry}
            />
          }
        />
        {hasSessions && <ExerciseFilterChips value={filter} onChange={changeFilter} />}
      </View>
      {items.length === 0 ? (
        <EmptyHistory
          filter={filter}
          onTrain={() => navigation.navigate('Train')}
          onClearFilter={() => changeFilter('all')}
        />
      ) : (
        <FlashList
          ref={listRef}
          data={items}
          renderItem={renderItem}
          keyExtractor={item => item.key}
          getItemType={item => item.type}
          maintainVisibleContentPosition={POSITION_MAINTENANCE}
          contentContainerStyle={styles.listContent}
        />
      )}
      {retry && <RetrySnackbar onRetry={retry} />}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  header: { gap: 10, paddingHorizontal: spacing.gutter },
  // The bottom padding lets the last row scroll above the Undo snackbar.
  listContent: {
    paddingBottom: sizes.buttonHeight + spacing.gutter,
    paddingHorizontal: spacing.gutter,
  },
});
