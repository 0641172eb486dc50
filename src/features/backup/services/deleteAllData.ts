import { showPreferences } from '@/features/profile';
import { repository } from '@/infrastructure/database';
import { clearErrorLog } from '@/infrastructure/errorLog/storedLog';
import { files } from '@/infrastructure/files';
import { clearPreferences } from '@/infrastructure/preferences';

/** With the profile gone, the routes return to onboarding and the widget is cleared. */
export async function deleteAllData(): Promise<void> {
  // The database goes last: until then a failure leaves the user on the screen where they can try again.
  files.clearCache();
  await clearPreferences();
  await repository.archive.wipe();
  clearErrorLog();
  showPreferences();
}
