import type { ReactElement } from 'react';

import { WarningIcon } from '../../components/icons';
import { MessageScreen } from '../../components/MessageScreen';
import { colors } from '../../theme';
import { useHideSplash } from './useHideSplash';

interface CrashScreenProps {
  onRestart: () => void;
}

export function CrashScreen({ onRestart }: CrashScreenProps): ReactElement {
  useHideSplash(true);
  return (
    <MessageScreen
      icon={WarningIcon}
      color={colors.amber}
      title="Something went wrong"
      message="Your saved workouts are safe. If you were in the middle of a set, you can pick it up after restarting."
      primaryAction={{ label: 'Restart', onPress: onRestart }}
    />
  );
}
