import { Directory, File, Paths } from 'expo-file-system';

export const EXPORT_FOLDER = 'exports';

/**
 * Phones only: a free path for a file that is about to be shared. Another app may read a shared file after the
 * sheet has closed, so it stays until the next export takes its place.
 */
export function exportFile(name: string): File {
  const folder = new Directory(Paths.cache, EXPORT_FOLDER);
  if (folder.exists) folder.delete();
  folder.create();
  return new File(folder, name);
}
