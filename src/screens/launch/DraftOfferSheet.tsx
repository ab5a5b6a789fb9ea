import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import type { ConfirmationHandlers } from '../../components/ConfirmationSheet';
import { DiscardSetSheet } from '../../components/DiscardSetSheet';
import { SaveEmptySetSheet } from '../../components/SaveEmptySetSheet';
import { SessionRowContent } from '../../components/SessionRowContent';
import { useWriteAction, type WriteAction } from '../../components/useWriteAction';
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

  const discard = useWriteAction(removeDraft);
  const save = useWriteAction(async () => {
    await saveSession(session);
    await removeDraft();
  });

  function createHandlers(action: WriteAction): ConfirmationHandlers {
    return {
      onCancel: () => setConfirmation(null),
      onConfirm() {
        setConfirmation(null);
        action.run();
      },
    };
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
      {/* Nested, since iOS cannot replace one modal with another in the same commit. */}
      {confirmation === 'save' && <SaveEmptySetSheet {...createHandlers(save)} />}
      {confirmation === 'discard' && (
        <DiscardSetSheet reps={session.reps} {...createHandlers(discard)} />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  session: { backgroundColor: colors.surface, borderRadius: radii.control, marginTop: spacing.sm },
});
