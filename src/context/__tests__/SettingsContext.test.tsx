import { act } from '@testing-library/react-native';

import { useSettings } from '..';
import { createStorageEntries } from '../../../dev/sampleData';
import { expectFailedWrite, renderInProviders } from './renderProviders';

it('merges a change into the stored settings', async () => {
  const entries = createStorageEntries({ settings: { defaultCamera: 'rear' } });
  const { result } = await renderInProviders(useSettings, entries);

  await act(() => result.current.updateSettings({ sound: false }));

  expect(result.current.settings).toMatchObject({ defaultCamera: 'rear', sound: false });
});

it('changes nothing when the write fails', async () => {
  const { result, storage } = await renderInProviders(useSettings);

  await expectFailedWrite(storage, () => result.current.updateSettings({ sound: false }));

  expect(result.current.settings.sound).toBe(true);
});
