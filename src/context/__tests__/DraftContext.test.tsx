import { act } from '@testing-library/react-native';

import { useDraft, useHistory, useSettings } from '..';
import { createStorageEntries } from '../../../dev/sampleData';
import { createSession } from '../../../dev/testing/sessionFactory';
import { expectFailedWrite, renderInProviders } from './renderProviders';

const draft = { session: createSession(), savedAt: new Date().toISOString() };

function renderDraft() {
  return renderInProviders(useDraft, createStorageEntries({ draft }));
}

it('offers the stored draft at launch', async () => {
  const { result } = await renderDraft();

  expect(result.current.launchDraft).toEqual(draft);
});

it('keeps the stored draft when the offer is dismissed', async () => {
  const { result, storage } = await renderDraft();

  await act(async () => result.current.dismissLaunchDraft());

  expect(result.current.launchDraft).toBeNull();
  expect(storage.getEntries()).toHaveProperty('draft');
});

it('removes the stored draft together with the offer', async () => {
  const { result, storage } = await renderDraft();

  await act(() => result.current.removeDraft());

  expect(result.current.launchDraft).toBeNull();
  expect(storage.getEntries()).not.toHaveProperty('draft');
});

it('keeps the offer when the removal fails', async () => {
  const { result, storage } = await renderDraft();

  await expectFailedWrite(storage, result.current.removeDraft);

  expect(result.current.launchDraft).toEqual(draft);
});

it('saves a draft without a render', async () => {
  const useAllHooks = jest.fn(() => ({ ...useDraft(), ...useHistory(), ...useSettings() }));
  const { result, storage } = await renderInProviders(useAllHooks, {});

  await act(() => result.current.saveDraft(draft.session));

  expect(JSON.parse(storage.getEntries().draft).session).toEqual(draft.session);
  expect(useAllHooks).toHaveBeenCalledTimes(1);
});
