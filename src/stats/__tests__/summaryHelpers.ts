import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { sortSessions, summarizeHistory } from '..';
import { createSession } from '../../../dev/testing/sessionFactory';

/** `localTime` is an ISO date or date-time without a zone. */
export function createSessionAt(localTime, overrides = {}) {
  return createSession({ startedAt: parseISO(localTime).toISOString(), ...overrides });
}

/** `today` is a local ISO date. */
export function summarizeSessions(sessions, today) {
  return summarizeHistory(sortSessions(sessions), parseISO(today));
}

export function formatDay(date) {
  return format(date, 'yyyy-MM-dd');
}
