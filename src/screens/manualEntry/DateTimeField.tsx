import { startOfMinute } from 'date-fns/startOfMinute';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CalendarIcon, ClockIcon } from '../../components/icons';
import { getFieldStyle } from '../../components/TextField';
import { Touchable } from '../../components/Touchable';
import { useServices, useToday } from '../../context';
import type { DateTimePickerProps } from '../../services';
import { colors, spacing } from '../../theme';
import { formatDate, formatRelativeDay } from '../../utils/formatDate';
import { FormField } from './FormField';
import type { FieldScrollHandlers } from './useFieldScrolling';

type PickerMode = DateTimePickerProps['mode'];

interface DateTimeFieldProps extends FieldScrollHandlers {
  value: Date;
  error?: string;
  onChange: (value: Date) => void;
}

export function DateTimeField({
  value,
  error,
  onChange,
  onFocus,
  onLayout,
}: DateTimeFieldProps): ReactElement {
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const buttons = [
    {
      mode: 'date',
      label: 'Date',
      Icon: CalendarIcon,
      text: formatRelativeDay(value, 'shortWeekdayDate', today),
    },
    { mode: 'time', label: 'Time', Icon: ClockIcon, text: formatDate(value, 'time') },
  ] as const;

  function togglePicker(mode: PickerMode): void {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
    onFocus();
  }

  return (
    <FormField label="When" error={error} onLayout={onLayout}>
      <View style={styles.row}>
        {buttons.map(({ mode, label, Icon, text }) => (
          <Touchable
            key={mode}
            aria-label={`${label}: ${text}`}
            aria-expanded={mode === openMode}
            onPress={() => togglePicker(mode)}
            style={[getFieldStyle(mode === openMode, error !== undefined), styles.button]}
          >
            <Icon color={colors.mutedText} size={16} />
            <AppText variant="bodyStrong">{text}</AppText>
          </Touchable>
        ))}
      </View>
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={value}
          onChange={date => onChange(openMode === 'time' ? startOfMinute(date) : date)}
          onClose={() => setOpenMode(null)}
        />
      )}
    </FormField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '40%' },
});
