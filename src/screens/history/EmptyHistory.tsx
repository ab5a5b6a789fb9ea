import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ExerciseTile } from '../../components/ExerciseTile';
import { ScrollContent } from '../../components/ScrollContent';
import { spacing } from '../../theme';
import type { ExerciseFilter } from '../../types';
import { EXERCISE_LABELS } from '../../utils/labels';

interface EmptyHistoryProps {
  filter: ExerciseFilter;
  onTrain: () => void;
  onClearFilter: () => void;
}

export function EmptyHistory({ filter, onTrain, onClearFilter }: EmptyHistoryProps): ReactElement {
  const allTiles = (
    <View style={styles.tiles}>
      <ExerciseTile exercise="pushup" size={72} />
      <ExerciseTile exercise="squat" size={104} />
      <ExerciseTile exercise="jack" size={72} />
    </View>
  );
  return (
    <ScrollContent>
      {filter === 'all' ? (
        <EmptyState
          illustration={allTiles}
          title="No workouts yet"
          message="Every set you finish shows up here."
        >
          <Button label="Go to Train" onPress={onTrain} style={styles.button} />
        </EmptyState>
      ) : (
        <EmptyState
          illustration={<ExerciseTile exercise={filter} size={104} />}
          title={`No ${EXERCISE_LABELS[filter].toLowerCase()} yet`}
          message="Your other sets are hidden by this filter."
        >
          <Button
            label="Show all sets"
            variant="secondary"
            onPress={onClearFilter}
            style={styles.button}
          />
        </EmptyState>
      )}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  button: { paddingHorizontal: spacing.xxl },
});
