import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { colors, fontFamilies, spacing } from '../../theme';
import { MAX_NOTE_LENGTH } from '../../types';
import { formatInteger } from '../../utils/formatNumber';
import { FormField } from './FormField';
import type { FieldScrollHandlers } from './useFieldScrolling';

interface NoteFieldProps extends FieldScrollHandlers {
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

/** Has no `maxLength`, which would silently truncate pasted text. */
export function NoteField({
  value,
  error,
  onChange,
  onFocus,
  onLayout,
}: NoteFieldProps): ReactElement {
  return (
    <FormField label="Note · optional" error={error} onLayout={onLayout}>
      <TextField
        aria-label="Note"
        multiline
        placeholder="How did it feel?"
        value={value}
        hasError={error !== undefined}
        onChangeText={onChange}
        onFocus={onFocus}
        trailing={
          <AppText variant="tag" color={colors.mutedText} align="right">
            {formatInteger(value.trim().length)}/{formatInteger(MAX_NOTE_LENGTH)}
          </AppText>
        }
        containerStyle={styles.container}
        style={styles.input}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'stretch',
    flexDirection: 'column',
    gap: spacing.xs,
    height: 108,
    paddingVertical: spacing.md,
  },
  input: { fontFamily: fontFamilies[400], verticalAlign: 'top' },
});
