import type { ReactElement } from 'react';

import { ConfirmationSheet, type ConfirmationHandlers } from './ConfirmationSheet';

export function SaveEmptySetSheet(handlers: ConfirmationHandlers): ReactElement {
  return (
    <ConfirmationSheet
      title="Save a set with 0 reps?"
      message="It will show in your history, but won’t count toward your streak or your best."
      confirmLabel="Save anyway"
      confirmVariant="primary"
      {...handlers}
    />
  );
}
