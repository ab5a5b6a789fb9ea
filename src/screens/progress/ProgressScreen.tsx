import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { ExerciseFilterChips } from '../../components/ExerciseFilterChips';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { TabScreen } from '../../components/TabScreen';
import { useStatistics, useToday } from '../../context';
import { colors, spacing } from '../../theme';
import { EXERCISES, type ExerciseFilter, type TabScreenProps } from '../../types';
import { formatDate } from '../../utils/formatDate';
import { PersonalBestCard } from './PersonalBestCard';
import { TotalsCard } from './TotalsCard';
import { WeekCard } from './WeekCard';

export function ProgressScreen({ navigation }: TabScreenProps<'Progress'>): ReactElement {
  const today = useToday();
  const { bests, firstDay, lifetimeTotals, streak } = useStatistics();
  const [filter, setFilter] = useState<ExerciseFilter>('all');
  return (
    <TabScreen>
      <ScrollContent>
        <ScreenHeader
          eyebrow={firstDay ? `Since ${formatDate(firstDay, 'longDate', today)}` : 'Day one'}
          title="Progress"
        />
        <TotalsCard streak={streak} lifetimeTotals={lifetimeTotals} />
        <AppText
          variant="sectionLabel"
          color={colors.mutedText}
          role="heading"
          style={styles.sectionLabel}
        >
          Personal bests
        </AppText>
        <View style={styles.bests}>
          {EXERCISES.map(exercise => (
            <PersonalBestCard
              key={exercise}
              exercise={exercise}
              best={bests[exercise]}
              onOpen={sessionId => navigation.navigate('SessionDetail', { sessionId })}
            />
          ))}
        </View>
        <WeekCard filter={filter} />
        <ExerciseFilterChips value={filter} onChange={setFilter} />
      </ScrollContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  sectionLabel: { marginTop: spacing.xs },
  bests: { flexDirection: 'row', gap: spacing.sm },
});
