import type { ReactElement } from 'react';

import { TimerIcon } from '../../../components/icons';
import { MessageScreen } from '../../../components/MessageScreen';
import { colors } from '../../../theme';

interface ExpiredMessageProps {
  onRestart: () => void;
  onClose: () => void;
}

export function ExpiredMessage({ onRestart, onClose }: ExpiredMessageProps): ReactElement {
  return (
    <MessageScreen
      icon={TimerIcon}
      color={colors.amber}
      title="That set timed out"
      message="An unfinished set is kept for 30 minutes, and then discarded."
      primaryAction={{ label: 'Start a new set', onPress: onRestart }}
      onClose={onClose}
    />
  );
}
