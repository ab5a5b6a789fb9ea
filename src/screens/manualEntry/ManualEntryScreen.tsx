import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { v4 as createUuid } from 'uuid';

import { ActionBar } from '../../components/ActionBar';
import { Button } from '../../components/Button';
import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { KeyboardAvoider } from '../../components/KeyboardAvoider';
import { Screen } from '../../components/Screen';
import { useLeaveGuard } from '../../components/useLeaveGuard';
import { useWriteAction } from '../../components/useWriteAction';
import { useHistory } from '../../context';
import { spacing } from '../../theme';
import type { StackScreenProps } from '../../types';
import { EntryFields } from './EntryFields';
import {
  applyEntry,
  createEntryValues,
  createManualSession,
  validateEntry,
  type EntryValues,
} from './entryForm';
import { EntryHeader } from './EntryHeader';

export function ManualEntryScreen({
  navigation,
  route,
}: StackScreenProps<'ManualEntry'>): ReactElement {
  const { exercise = 'pushup', sessionId } = route.params;
  const { sessions, saveSession } = useHistory();
  // The id is generated once, so that a repeated save replaces the record.
  const [session] = useState(
    () =>
      sessions.find(({ id }) => id === sessionId) ??
      createManualSession(createUuid(), exercise, new Date()),
  );
  const [changes, setChanges] = useState<Partial<EntryValues>>({});

  const initialValues = createEntryValues(session);
  const values = { ...initialValues, ...changes };
  const errors = validateEntry(values, session, new Date());
  const isValid = Object.values(errors).every(error => error === undefined);
  // A new entry starts with blank reps, which is not reported until the user edits that field.
  const visibleErrors = changes.reps === undefined ? { ...errors, reps: undefined } : errors;

  const guard = useLeaveGuard(JSON.stringify(values) !== JSON.stringify(initialValues));
  const save = useWriteAction(async () => {
    await saveSession(applyEntry(values, session, new Date()));
    guard.confirmLeave();
  });

  return (
    <Screen>
      <KeyboardAvoider keyboardVerticalOffset={spacing.sm} style={styles.form}>
        <EntryHeader title={sessionId ? 'Edit set' : 'Log a set'} onCancel={navigation.goBack} />
        <EntryFields
          session={session}
          values={values}
          errors={visibleErrors}
          onChange={fieldChanges => setChanges(previous => ({ ...previous, ...fieldChanges }))}
        />
        <ActionBar hasWriteFailed={save.hasFailed}>
          <Button label="Save" isDisabled={!isValid} isBusy={save.isPending} onPress={save.run} />
        </ActionBar>
      </KeyboardAvoider>
      {guard.isConfirming && (
        <ConfirmationSheet
          title="Discard your changes?"
          message="What you entered won’t be saved."
          confirmLabel="Discard changes"
          cancelLabel="Keep editing"
          onConfirm={guard.confirmLeave}
          onCancel={guard.cancelLeave}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { flex: 1 },
});
