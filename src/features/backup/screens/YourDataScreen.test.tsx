import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';

import { repository } from '@/infrastructure/database';
import { aProfile } from '@/test/records';
import { renderScreens } from '@/test/renderScreen';

import { YourDataScreen } from './YourDataScreen';

// expo-sharing resolves with nothing, whether the file was shared or the sheet was closed.
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => undefined) }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri = 'file:///cache/backup.json';
    create() {}
    open = () => ({ writeBytes() {}, close() {} });
  }
  return { Directory: Entry, File: Entry, Paths: {} };
});

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

it('counts no backup when the share sheet is closed, and one when the user says that it was saved', async () => {
  await repository.profile.save(aProfile());
  await renderScreens({ index: YourDataScreen }, { profile: aProfile() });
  await press('Back up now');
  await press('Not yet');
  expect(shareAsync).toHaveBeenCalledTimes(1);
  expect(await repository.archive.backupState()).toMatchObject({ lastBackupAt: null, count: 1 });

  await act(() => jest.advanceTimersByTime(2000));
  await press('Back up now');
  await press('Yes, it is saved');
  await screen.findByText(/^Last backup/);
  expect(await repository.archive.backupState()).toMatchObject({ count: 0 });
});
