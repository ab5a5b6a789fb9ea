import { useState, type ReactElement } from 'react';

import { Snackbar } from '../../components/Snackbar';
import { useHistory } from '../../context';

export function UnreadableDataSnackbar(): ReactElement | null {
  const { hasUnreadableData } = useHistory();
  const [isDismissed, setIsDismissed] = useState(false);
  if (!hasUnreadableData || isDismissed) {
    return null;
  }
  return (
    <Snackbar
      message="Some saved data couldn’t be read. Everything else is here."
      actionLabel="OK"
      onAction={() => setIsDismissed(true)}
    />
  );
}
