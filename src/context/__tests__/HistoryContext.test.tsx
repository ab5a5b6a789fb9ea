import { act } from '@testing-library/react-native';

import { useHistory } from '..';
import { createStorageEntries } from '../../../dev/sampleData';
import { createSession } from '../../../dev/testing/sessionFactory';
import { advanceTime, expectFailedWrite, renderInProviders } from './renderProviders';

const older = createSession({ startedAt: '2026-03-01T08:00:00.000Z' });
const newer = createSession({ startedAt: '2026-03-03T08:00:00.000Z' });

function renderHistory() {
  return renderInProviders(useHistory, createStorageEntries({ sessions: [older, newer] }));
}

async function renderHistoryAfterDelete() {
  const { result, storage } = await renderHistory();
  await act(() => result.current.deleteSession(older.id));
  return { result, storage };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('lists the stored sessions newest first', async () => {
  const { result } = await renderHistory();

  expect(result.current.sessions).toEqual([newer, older]);
});

it('reports unreadable data', async () => {
  const { result } = await renderInProviders(useHistory, { sessions: '[{' });

  expect(result.current.hasUnreadableData).toBe(true);
});

describe('saveSession', () => {
  it('inserts a back-dated session in order', async () => {
    const { result } = await renderHistory();
    const backdated = createSession({ startedAt: '2026-03-02T08:00:00.000Z' });

    await act(() => result.current.saveSession(backdated));

    expect(result.current.sessions).toEqual([newer, backdated, older]);
  });

  it('moves a session whose date is edited', async () => {
    const { result } = await renderHistory();
    const edited = { ...older, startedAt: '2026-03-04T08:00:00.000Z' };

    await act(() => result.current.saveSession(edited));

    expect(result.current.sessions).toEqual([edited, newer]);
  });

  it('changes nothing while the write is pending', async () => {
    const { result, storage } = await renderHistory();
    jest.spyOn(storage, 'setItem').mockReturnValue(new Promise(() => {}));

    await act(async () => {
      result.current.saveSession(createSession());
    });

    expect(storage.setItem).toHaveBeenCalled();
    expect(result.current.sessions).toEqual([newer, older]);
  });

  it('changes nothing when the write fails', async () => {
    const { result, storage } = await renderHistory();

    await expectFailedWrite(storage, () => result.current.saveSession(createSession()));

    expect(result.current.sessions).toEqual([newer, older]);
  });
});

describe('deleteSession', () => {
  it('offers Undo until 5 s have passed', async () => {
    const { result } = await renderHistoryAfterDelete();

    advanceTime(4999);
    expect(result.current).toMatchObject({ sessions: [newer], deletedSessions: [older] });
    advanceTime(1);
    expect(result.current).toMatchObject({ sessions: [newer], deletedSessions: [] });
  });

  it('adds a further delete to the Undo and restarts its 5 s', async () => {
    const { result } = await renderHistoryAfterDelete();
    advanceTime(4000);

    await act(() => result.current.deleteSession(newer.id));
    advanceTime(4999);

    expect(result.current.deletedSessions).toEqual([older, newer]);
  });

  it('ignores a repeated delete', async () => {
    const { result } = await renderHistoryAfterDelete();

    await act(() => result.current.deleteSession(older.id));

    expect(result.current.deletedSessions).toEqual([older]);
  });

  it('times out again after an earlier Undo', async () => {
    const { result } = await renderHistoryAfterDelete();
    await act(() => result.current.undoDelete());

    await act(() => result.current.deleteSession(newer.id));
    advanceTime(5000);

    expect(result.current.deletedSessions).toEqual([]);
  });

  it('changes nothing when the write fails', async () => {
    const { result, storage } = await renderHistory();

    await expectFailedWrite(storage, () => result.current.deleteSession(older.id));

    expect(result.current).toMatchObject({ sessions: [newer, older], deletedSessions: [] });
  });
});

describe('undoDelete', () => {
  it('restores all deleted sessions', async () => {
    const { result } = await renderHistoryAfterDelete();
    await act(() => result.current.deleteSession(newer.id));

    await act(() => result.current.undoDelete());

    expect(result.current).toMatchObject({ sessions: [newer, older], deletedSessions: [] });
  });

  it('restores a session once on a double tap', async () => {
    const { result } = await renderHistoryAfterDelete();

    await act(() => Promise.all([result.current.undoDelete(), result.current.undoDelete()]));

    expect(result.current.sessions).toEqual([newer, older]);
  });

  it('does not restore a session whose Undo timed out', async () => {
    const { result } = await renderHistoryAfterDelete();
    advanceTime(5000);
    await act(() => result.current.deleteSession(newer.id));

    await act(() => result.current.undoDelete());

    expect(result.current.sessions).toEqual([newer]);
  });

  it('can be retried after a failure, without a timeout', async () => {
    const { result, storage } = await renderHistoryAfterDelete();
    await expectFailedWrite(storage, result.current.undoDelete);
    advanceTime(60_000);

    await act(() => result.current.undoDelete());

    expect(result.current).toMatchObject({ sessions: [newer, older], deletedSessions: [] });
  });
});
