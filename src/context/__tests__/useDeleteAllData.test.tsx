import { act } from '@testing-library/react-native';

import { useDeleteAllData, useDraft, useHistory, useSettings } from '..';
import { createStorageEntries } from '../../../dev/sampleData';
import { createSession } from '../../../dev/testing/sessionFactory';
import { DEFAULT_SETTINGS } from '../../storage/settingsSchema';
import { expectFailedWrite, renderInProviders } from './renderProviders';

const sessions = [createSession()];
const settings = { sound: false };
const draft = { session: createSession(), savedAt: new Date().toISOString() };

function renderData() {
  return renderInProviders(
    () => ({ deleteAllData: useDeleteAllData(), ...useDraft(), ...useHistory(), ...useSettings() }),
    { ...createStorageEntries({ sessions, settings, draft }), 'sessions.1': '[{' },
  );
}

function listActions(hookResult) {
  return Object.values(hookResult).filter(value => typeof value === 'function');
}

it('resets the state of every provider', async () => {
  const { result } = await renderData();

  await act(() => result.current.deleteAllData());

  expect(result.current).toMatchObject({
    sessions: [],
    hasUnreadableData: false,
    settings: DEFAULT_SETTINGS,
    launchDraft: null,
  });
});

it('keeps the identity of every action', async () => {
  const { result } = await renderData();
  const actions = listActions(result.current);

  await act(() => result.current.deleteAllData());

  expect(listActions(result.current)).toEqual(actions);
});

it('cancels a pending Undo', async () => {
  const { result } = await renderData();
  await act(() => result.current.deleteSession(sessions[0].id));

  await act(() => result.current.deleteAllData());

  expect(result.current.deletedSessions).toEqual([]);
});

it('changes nothing when the write fails', async () => {
  const { result, storage } = await renderData();

  await expectFailedWrite(storage, result.current.deleteAllData);

  expect(result.current).toMatchObject({ sessions, settings, launchDraft: draft });
});
