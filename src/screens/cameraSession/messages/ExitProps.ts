import type { ButtonProps } from '../../../components/Button';

/** The ways to leave a message that replaces the camera. */
export interface ExitProps {
  /** Defined once the set has started. */
  finishAction: ButtonProps | undefined;
  onLogManually: () => void;
  onClose: () => void;
}
