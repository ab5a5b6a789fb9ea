// The fixture is data that users have stored. Every release must open it, so it is never edited.
import fixture from './fixtures/schemaVersion1.json';
import { openStore } from './storeHelpers';

afterEach(() => jest.useRealTimers());

it('opens all data of schemaVersion 1', async () => {
  jest.useFakeTimers({ now: new Date(fixture.draft.savedAt) });
  const entries = Object.entries(fixture).map(([key, value]) => [key, JSON.stringify(value)]);

  const { data } = await openStore(Object.fromEntries(entries));

  expect(data).toMatchObject({
    sessions: [...fixture.sessions, ...fixture['sessions.2']],
    settings: { ...fixture.settings, schemaVersion: expect.any(Number) },
    draft: fixture.draft,
    hasUnreadableData: false,
  });
});
