import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { SaveEmptySetSheet } from '../../../components/SaveEmptySetSheet';
import { Screen } from '../../../components/Screen';
import { ScrollContent } from '../../../components/ScrollContent';
import { useWindowClass } from '../../../components/useWindowClass';
import { useWriteAction } from '../../../components/useWriteAction';
import { useHistory } from '../../../context';
import {
  calculateMeanRepDuration,
  createSessionRecord,
  findBlockingReason,
  getDurationSec,
  getFinalReps,
} from '../../../counting/session';
import { isNewBest } from '../../../stats';
import { colors, exerciseColors, spacing } from '../../../theme';
import { NoRepsAdvice } from '../live/NoRepsAdvice';
import { useSessionValue } from '../state/SessionContext';
import { usePersonalBest } from '../state/usePersonalBest';
import { DepthCard } from './DepthCard';
import { NewBestNotice } from './NewBestNotice';
import { SummaryHeader } from './SummaryHeader';
import { SummaryMetrics } from './SummaryMetrics';

interface SummaryProps {
  onSaved: (sessionId: string) => void;
  onDiscard: () => void;
}

export function Summary({ onSaved, onDiscard }: SummaryProps): ReactElement {
  const { isLandscape } = useWindowClass();
  const { saveSession } = useHistory();
  const state = useSessionValue(current => current);
  const previousBest = usePersonalBest();
  const [isConfirmingEmptySet, setIsConfirmingEmptySet] = useState(false);

  const { attempts, exercise, rejected } = state;
  const reps = getFinalReps(state);
  const hasNewBest = isNewBest(reps, previousBest);
  const blockingReason = findBlockingReason(reps, attempts);

  const save = useWriteAction(async () => {
    setIsConfirmingEmptySet(false);
    await saveSession(createSessionRecord(state, new Date()));
    onSaved(state.id);
  });

  return (
    <Screen glowColor={hasNewBest ? colors.gold : exerciseColors[exercise]}>
      <View style={styles.columns}>
        {isLandscape && (
          <View style={styles.headerColumn}>
            <SummaryHeader reps={reps} />
          </View>
        )}
        <View style={styles.mainColumn}>
          <ScrollContent contentContainerStyle={styles.content}>
            {!isLandscape && <SummaryHeader reps={reps} />}
            {hasNewBest && <NewBestNotice reps={reps} previousBest={previousBest} />}
            <SummaryMetrics
              durationSec={getDurationSec(state)}
              rejected={rejected}
              meanRepDurationMs={calculateMeanRepDuration(attempts)}
            />
            {blockingReason && <NoRepsAdvice reason={blockingReason} />}
            {attempts.length > 0 && <DepthCard attempts={attempts} />}
          </ScrollContent>
          <ActionBar hasWriteFailed={save.hasFailed}>
            <Button
              label="Save"
              isBusy={save.isPending}
              onPress={reps === 0 ? () => setIsConfirmingEmptySet(true) : save.run}
            />
            <Button label="Discard" variant="text" onPress={onDiscard} />
          </ActionBar>
        </View>
      </View>
      {isConfirmingEmptySet && (
        <SaveEmptySetSheet onConfirm={save.run} onCancel={() => setIsConfirmingEmptySet(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  headerColumn: { flex: 2, justifyContent: 'center', paddingLeft: spacing.gutter },
  mainColumn: { flex: 3 },
  content: { paddingTop: spacing.sm },
});
