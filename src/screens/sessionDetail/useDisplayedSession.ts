import { useMemo, useState } from 'react';

import { useHistory } from '../../context';
import type { Session } from '../../types';

/** Returns the session, and after its deletion its last value, which the exit animation displays. */
export function useDisplayedSession(sessionId: string): Session | undefined {
  const { sessions } = useHistory();
  const storedSession = useMemo(
    () => sessions.find(({ id }) => id === sessionId),
    [sessionId, sessions],
  );
  const [displayedSession, setDisplayedSession] = useState(storedSession);
  if (storedSession && storedSession !== displayedSession) {
    setDisplayedSession(storedSession);
  }
  return displayedSession;
}
