import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { DiscardSetSheet } from '../../components/DiscardSetSheet';
import { SaveEmptySetSheet } from '../../components/SaveEmptySetSheet';
import { SessionRowContent } from '../../components/SessionRowContent';
import { useWriteAction } from '../../components/useWriteAction';
import { useDraft, useHistory } from '../../context';
import { colors, radii, spacing } from '../../theme';
import type { Session } from '../../types';

interface DraftOfferSheetProps {
  session: Session;
  onResume: () => void;
}

/** Cannot be dismissed, since a new set would overwrite the draft. */
export function DraftOfferSheet({ session, onResume }: DraftOfferSheetProps): ReactElement {
  const { saveSession } = useHistory();
  const { removeDraft } = useDraft();
  const [confirmation, setConfirmation] = useState<'save' | 'discard' | null>(null);
  const hasReps = session.reps > 0;

  async function saveSet(): Promise<void> {
    await saveSession(session);
    await removeDraft();
  }
  const save = useWriteAction(saveSet);
  const discard = useWriteAction(removeDraft);

  if (confirmation === 'save') {
    return <SaveEmptySetSheet onConfirm={saveSet} onCancel={() => setConfirmation(null)} />;
  }
  if (confirmation === 'discard') {
    return (
      <DiscardSetSheet
        reps={session.reps}
        onConfirm={removeDraft}
        onCancel={() => setConfirmation(null)}
      />
    );
  }
  return (
    <BottomSheet
      title="Pick up where you left off?"
      message="This set was still open when Fullrep closed."
      footer={
        <ActionBar hasWriteFailed={save.hasFailed || discard.hasFailed}>
          <Button label="Resume" onPress={onResume} />
          <Button
            label="Save"
            variant="secondary"
            isBusy={save.isPending}
            onPress={hasReps ? save.run : () => setConfirmation('save')}
          />
          <Button
            label="Discard"
            variant="destructiveText"
            onPress={hasReps ? () => setConfirmation('discard') : discard.run}
          />
        </ActionBar>
      }
    >
      <View accessible style={styles.session}>
        <SessionRowContent session={session} isBest={false} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  session: { backgroundColor: colors.surface, borderRadius: radii.control, marginTop: spacing.sm },
});
