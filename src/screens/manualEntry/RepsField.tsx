import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '../../components/IconButton';
import { MinusIcon, PlusIcon } from '../../components/icons';
import { TextField } from '../../components/TextField';
import { fontFamilies, radii } from '../../theme';
import { MAX_REPS } from '../../types';
import { clamp } from '../../utils/math';
import { FormField } from './FormField';
import { parseInteger } from './parseInteger';
import type { FieldScrollHandlers } from './useFieldScrolling';

const STEP_BUTTON_SIZE = 52;

interface RepsFieldProps extends FieldScrollHandlers {
  value: string;
  minReps: number;
  error?: string;
  onChange: (value: string) => void;
}

export function RepsField({
  value,
  minReps,
  error,
  onChange,
  onFocus,
  onLayout,
}: RepsFieldProps): ReactElement {
  const reps = parseInteger(value).value ?? 0;

  function stepReps(step: number): void {
    onChange(String(clamp(reps + step, minReps, MAX_REPS)));
  }

  return (
    <FormField label="Reps" error={error} onLayout={onLayout}>
      <TextField
        aria-label="Reps"
        inputMode="numeric"
        placeholder="0"
        selectTextOnFocus
        allowFontScaling={false}
        value={value}
        hasError={error !== undefined}
        onChangeText={onChange}
        onFocus={onFocus}
        leading={
          <IconButton
            icon={MinusIcon}
            label="One rep fewer"
            size={STEP_BUTTON_SIZE}
            isDisabled={reps <= minReps}
            onPress={() => stepReps(-1)}
          />
        }
        trailing={
          <IconButton
            icon={PlusIcon}
            label="One rep more"
            variant="tinted"
            size={STEP_BUTTON_SIZE}
            isDisabled={reps >= MAX_REPS}
            onPress={() => stepReps(1)}
          />
        }
        containerStyle={styles.container}
        style={styles.input}
      />
    </FormField>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: radii.card, gap: 0, height: 92 },
  input: {
    fontFamily: fontFamilies[900],
    fontSize: 54,
    fontVariant: ['tabular-nums'],
    textAlign: 'center',
  },
});
