import type { ReactElement } from 'react';

import { formatCount } from '../utils/formatNumber';
import { ConfirmationSheet, type ConfirmationHandlers } from './ConfirmationSheet';

interface DiscardSetSheetProps extends ConfirmationHandlers {
  reps: number;
}

export function DiscardSetSheet({ reps, ...handlers }: DiscardSetSheetProps): ReactElement {
  return (
    <ConfirmationSheet
      title="Discard this set?"
      message={`Your ${formatCount(reps, 'rep')} won’t be saved.`}
      confirmLabel="Discard set"
      cancelLabel="Keep set"
      {...handlers}
    />
  );
}
