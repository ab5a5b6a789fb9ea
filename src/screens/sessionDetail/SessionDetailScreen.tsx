import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { IconButton } from '../../components/IconButton';
import { ChevronLeftIcon, PencilIcon } from '../../components/icons';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import { TopBar } from '../../components/TopBar';
import { useHistory, useStatistics } from '../../context';
import { colors } from '../../theme';
import type { StackScreenProps } from '../../types';
import { SessionFacts } from './SessionFacts';
import { SessionOverviewCard } from './SessionOverviewCard';
import { useDisplayedSession } from './useDisplayedSession';

export function SessionDetailScreen({
  navigation,
  route,
}: StackScreenProps<'SessionDetail'>): ReactElement | null {
  const { sessionId } = route.params;
  const session = useDisplayedSession(sessionId);
  const { deleteSession } = useHistory();
  const { bests } = useStatistics();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  async function deleteAndClose(): Promise<void> {
    await deleteSession(sessionId);
    setIsConfirmingDelete(false);
    navigation.goBack();
  }

  if (!session) {
    return null;
  }
  const { exercise, note } = session;
  return (
    <Screen>
      <TopBar
        leading={<IconButton icon={ChevronLeftIcon} label="Back" onPress={navigation.goBack} />}
        trailing={
          <PillButton
            label="Edit"
            leadingIcon={PencilIcon}
            onPress={() => navigation.navigate('ManualEntry', { sessionId })}
          />
        }
      />
      <ScrollContent>
        <SessionOverviewCard session={session} isBest={bests[exercise]?.id === sessionId} />
        <SessionFacts session={session} />
        {note !== '' && (
          <Card style={styles.note}>
            <AppText variant="sectionLabel" color={colors.mutedText}>
              Note
            </AppText>
            <AppText selectable>{note}</AppText>
          </Card>
        )}
      </ScrollContent>
      <ActionBar>
        <Button
          label="Go again"
          onPress={() => navigation.replace('CameraSession', { exercise })}
        />
        <Button
          label="Delete"
          variant="destructiveText"
          onPress={() => setIsConfirmingDelete(true)}
        />
      </ActionBar>
      {isConfirmingDelete && (
        <ConfirmationSheet
          title="Delete this set?"
          message="Your bests, totals and streaks will be worked out again without it."
          confirmLabel="Delete set"
          onConfirm={deleteAndClose}
          onCancel={() => setIsConfirmingDelete(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { gap: 6 },
});
