import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '../../components/ActionBar';
import { AppText } from '../../components/AppText';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { TextField } from '../../components/TextField';
import { useWriteAction } from '../../components/useWriteAction';
import { useDeleteAllData, useHistory } from '../../context';
import { colors, spacing } from '../../theme';
import { formatCount } from '../../utils/formatNumber';

const CONFIRMATION_WORD = 'DELETE';
const FIELD_LABEL = `Type ${CONFIRMATION_WORD} to confirm`;

interface DeleteAllSheetProps {
  onClose: () => void;
}

export function DeleteAllSheet({ onClose }: DeleteAllSheetProps): ReactElement {
  const { sessions } = useHistory();
  const deleteAllData = useDeleteAllData();
  const [typedText, setTypedText] = useState('');
  // Hardware keyboards and autocompletion ignore `autoCapitalize`.
  const isConfirmed = typedText.trim().toUpperCase() === CONFIRMATION_WORD;
  const deletion = useWriteAction(async () => {
    await deleteAllData();
    onClose();
  });

  // The field is in the footer, so that it stays visible above the keyboard.
  const footer = (
    <>
      <View style={styles.field}>
        <AppText variant="captionStrong" color={colors.dataText}>
          {FIELD_LABEL}
        </AppText>
        <TextField
          aria-label={FIELD_LABEL}
          autoCapitalize="characters"
          autoCorrect={false}
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      <ActionBar hasWriteFailed={deletion.hasFailed}>
        <Button
          label="Delete everything"
          variant="destructive"
          isDisabled={!isConfirmed}
          isBusy={deletion.isPending}
          onPress={deletion.run}
        />
        <Button label="Cancel" variant="secondary" onPress={onClose} />
      </ActionBar>
    </>
  );

  return (
    <BottomSheet
      title="Delete all data?"
      message={`This removes ${formatCount(
        sessions.length,
        'set',
      )}, your bests, streaks and settings. It can’t be undone.`}
      onDismiss={onClose}
      footer={footer}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingVertical: spacing.xs },
});
