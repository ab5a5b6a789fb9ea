import { useState, type ReactElement } from 'react';

import { Snackbar } from '../../components/Snackbar';
import { useHistory } from '../../context';
import type { Session } from '../../types';
import { formatCount } from '../../utils/formatNumber';
import { WRITE_FAILURE_MESSAGE } from '../../utils/labels';
import { UndoTimeoutBar } from './UndoTimeoutBar';

export function UndoSnackbar(): ReactElement | null {
  const { deletedSessions, undoDelete } = useHistory();
  const [unrestoredSessions, setUnrestoredSessions] = useState<readonly Session[] | null>(null);
  const deletedCount = deletedSessions.length;

  function restoreSessions(): void {
    undoDelete().catch(() => setUnrestoredSessions(deletedSessions));
  }

  if (deletedCount === 0) {
    return null;
  }
  if (unrestoredSessions === deletedSessions) {
    return (
      <Snackbar message={WRITE_FAILURE_MESSAGE} actionLabel="Retry" onAction={restoreSessions} />
    );
  }
  const message =
    deletedCount === 1 ? 'Set deleted' : `${formatCount(deletedCount, 'set')} deleted`;
  return (
    <Snackbar message={message} actionLabel="Undo" onAction={restoreSessions}>
      <UndoTimeoutBar key={deletedCount} />
    </Snackbar>
  );
}
