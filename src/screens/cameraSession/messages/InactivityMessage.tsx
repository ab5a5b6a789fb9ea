import type { ReactElement } from 'react';

import { VideoOffIcon } from '../../../components/icons';
import { MessageScreen } from '../../../components/MessageScreen';
import { colors } from '../../../theme';
import type { ExitProps } from './ExitProps';
import { RetainedRepsTag } from './RetainedRepsTag';

interface InactivityMessageProps extends ExitProps {
  onResume: () => void;
}

export function InactivityMessage({
  onResume,
  finishAction,
  onClose,
}: InactivityMessageProps): ReactElement {
  return (
    <MessageScreen
      icon={VideoOffIcon}
      color={colors.mint}
      title="Camera turned off"
      message="Nothing happened for 5 minutes, so Fullrep is saving your battery."
      primaryAction={{ label: 'Resume', onPress: onResume }}
      secondaryAction={finishAction}
      onClose={onClose}
    >
      <RetainedRepsTag />
    </MessageScreen>
  );
}
