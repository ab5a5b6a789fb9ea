import fc from 'fast-check';

import { sortSessions, upsertSession } from '..';
import { createSession } from '../../../dev/testing/sessionFactory';

const TIMES = ['2025-12-31T23:59:59.999Z', '2026-01-01T00:00:00.000Z', '2026-01-01T10:00:00.000Z'];

const sessionArbitrary = fc
  .record({
    id: fc.constantFrom(...'abcdef'),
    startedAt: fc.constantFrom(...TIMES),
    createdAt: fc.constantFrom(...TIMES),
  })
  .map(createSession);

it('sorts a back-dated session by startedAt', () => {
  const recent = createSession({ startedAt: TIMES[1] });
  const backdated = createSession({ startedAt: TIMES[0], createdAt: TIMES[2] });

  expect(sortSessions([backdated, recent])).toEqual([recent, backdated]);
});

it('sorts sessions with the same startedAt by createdAt', () => {
  const later = createSession({ startedAt: TIMES[0], createdAt: TIMES[2] });
  const earlier = createSession({ startedAt: TIMES[0], createdAt: TIMES[1] });

  expect(sortSessions([earlier, later])).toEqual([later, earlier]);
});

it('gives the same order after inserts and edits as after a restart', () => {
  const property = fc.property(fc.array(sessionArbitrary), savedSessions => {
    const storedSessions = new Map(savedSessions.map(session => [session.id, session]));

    const sessions = savedSessions.reduce(upsertSession, []);

    expect(sessions).toEqual(sortSessions([...storedSessions.values()]));
  });

  fc.assert(property, { seed: 1, numRuns: 300 });
});
