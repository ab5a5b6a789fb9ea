import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { AppText } from '../../components/AppText';
import { colors, spacing } from '../../theme';
import { FieldError } from './FieldError';

interface FormFieldProps extends Pick<ViewProps, 'onLayout'> {
  label: string;
  error?: string;
  children: ReactNode;
}

export function FormField({ label, error, onLayout, children }: FormFieldProps): ReactElement {
  return (
    <View style={styles.field} onLayout={onLayout}>
      <AppText variant="sectionLabel" color={colors.mutedText}>
        {label}
      </AppText>
      {children}
      {error !== undefined && <FieldError message={error} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, paddingTop: 10 },
});
