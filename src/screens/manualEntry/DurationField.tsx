import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TextField } from '../../components/TextField';
import { colors, spacing } from '../../theme';
import type { EntryErrors, EntryValues } from './entryForm';
import { FormField } from './FormField';
import type { FieldScrollHandlers } from './useFieldScrolling';

const INPUTS = [
  { name: 'minutes', label: 'Minutes', unit: 'min', placeholder: '0' },
  { name: 'seconds', label: 'Seconds', unit: 'sec', placeholder: '00' },
] as const;

interface DurationFieldProps extends FieldScrollHandlers {
  values: EntryValues;
  errors: EntryErrors;
  onChange: (changes: Partial<EntryValues>) => void;
}

export function DurationField({
  values,
  errors,
  onChange,
  onFocus,
  onLayout,
}: DurationFieldProps): ReactElement {
  return (
    <FormField
      label="Duration · optional"
      error={errors.minutes ?? errors.seconds}
      onLayout={onLayout}
    >
      <View style={styles.row}>
        {INPUTS.map(({ name, label, unit, placeholder }) => (
          <TextField
            key={name}
            aria-label={label}
            inputMode="numeric"
            placeholder={placeholder}
            selectTextOnFocus
            value={values[name]}
            hasError={errors[name] !== undefined}
            onChangeText={text => onChange({ [name]: text })}
            onFocus={onFocus}
            trailing={
              <AppText variant="caption" color={colors.mutedText}>
                {unit}
              </AppText>
            }
            containerStyle={styles.input}
          />
        ))}
      </View>
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  input: { flex: 1 },
});
