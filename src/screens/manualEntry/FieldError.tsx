import type { ReactElement } from 'react';

import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { colors } from '../../theme';

interface FieldErrorProps {
  message: string;
}

export function FieldError({ message }: FieldErrorProps): ReactElement {
  useAnnouncement(message);
  return (
    <AppText variant="captionStrong" color={colors.redText}>
      {message}
    </AppText>
  );
}
