import NativeDateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { DateTimePickerProps } from '../DateTimePicker';

/** The iOS spinner. */
export function InlineDateTimePicker({ mode, value, onChange }: DateTimePickerProps): ReactElement {
  return (
    <NativeDateTimePicker
      display="spinner"
      themeVariant="dark"
      mode={mode}
      value={value}
      onValueChange={(_event, date) => onChange(date)}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
