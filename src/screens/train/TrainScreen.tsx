import type { ReactElement } from 'react';

import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollContent } from '../../components/ScrollContent';
import { TabScreen } from '../../components/TabScreen';
import { useStatistics, useToday } from '../../context';
import { EXERCISES, type TabScreenProps } from '../../types';
import { formatDate } from '../../utils/formatDate';
import { ExerciseStartCard } from './ExerciseStartCard';
import { StreakBadge } from './StreakBadge';

export function TrainScreen({ navigation }: TabScreenProps<'Train'>): ReactElement {
  const today = useToday();
  const { bests, streak, todayTotals } = useStatistics();
  return (
    <TabScreen>
      <ScrollContent>
        <ScreenHeader eyebrow={formatDate(today, 'longWeekdayDate')} title="Train" />
        <StreakBadge streak={streak} />
        {EXERCISES.map(exercise => (
          <ExerciseStartCard
            key={exercise}
            exercise={exercise}
            todayReps={todayTotals[exercise]}
            bestReps={bests[exercise]?.reps ?? 0}
            onStart={() => navigation.navigate('CameraSession', { exercise })}
            onLogManually={() => navigation.navigate('ManualEntry', { exercise })}
          />
        ))}
      </ScrollContent>
    </TabScreen>
  );
}
