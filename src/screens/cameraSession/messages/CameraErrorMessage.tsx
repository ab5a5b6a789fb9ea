import type { ReactElement } from 'react';

import { CameraOffIcon, ScanIcon, type IconComponent } from '../../../components/icons';
import { MessageScreen } from '../../../components/MessageScreen';
import type { PoseSourceErrorCode } from '../../../services';
import { colors } from '../../../theme';
import type { ExitProps } from './ExitProps';
import { RetainedRepsTag } from './RetainedRepsTag';

const RESTART_ADVICE = 'Try again. If it keeps happening, close other apps and restart Fullrep.';

const DESCRIPTIONS: Record<
  PoseSourceErrorCode,
  { icon: IconComponent; title: string; message: string }
> = {
  CAMERA_UNAVAILABLE: {
    icon: CameraOffIcon,
    title: 'Camera unavailable',
    message: 'Another app may be using the camera. Close it and try again.',
  },
  MODEL_LOAD_FAILED: {
    icon: ScanIcon,
    title: 'The counter couldn’t start',
    message: RESTART_ADVICE,
  },
  INFERENCE_FAILED: { icon: ScanIcon, title: 'The counter stopped', message: RESTART_ADVICE },
};

interface CameraErrorMessageProps extends ExitProps {
  code: PoseSourceErrorCode;
  onRetry: () => void;
}

export function CameraErrorMessage({
  code,
  onRetry,
  finishAction,
  onLogManually,
  onClose,
}: CameraErrorMessageProps): ReactElement {
  return (
    <MessageScreen
      {...DESCRIPTIONS[code]}
      color={colors.amber}
      primaryAction={{ label: 'Try again', onPress: onRetry }}
      secondaryAction={finishAction ?? { label: 'Log manually', onPress: onLogManually }}
      onClose={onClose}
    >
      <RetainedRepsTag />
    </MessageScreen>
  );
}
