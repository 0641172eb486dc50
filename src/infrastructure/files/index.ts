import { getDocumentAsync, type DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { EXPORT_FOLDER, exportFile } from './exportCache';
import type { Files, PickedFile } from './files.types';

/** expo-print and expo-document-picker leave their copies in folders of their own. */
const CACHE_FOLDERS = [EXPORT_FOLDER, 'Print', 'DocumentPicker'];

/** Through a handle, whose errors can be caught. On a full iPhone, `write` with `append` ends the app instead. */
async function writePieces(file: File, produce: Parameters<Files['exportText']>[2]): Promise<void> {
  file.create();
  const handle = file.open();
  const encoder = new TextEncoder();
  try {
    await produce((text) => handle.writeBytes(encoder.encode(text)));
  } finally {
    handle.close();
  }
}

function pickedFile({ name, uri }: DocumentPickerAsset): PickedFile {
  const copy = new File(uri);
  return {
    name,
    bytes: copy.size,
    read: () => copy.bytes(),
    async slice(start, end) {
      const handle = copy.open(FileMode.ReadOnly);
      try {
        handle.offset = start;
        return handle.readBytes(end - start);
      } finally {
        handle.close();
      }
    },
    release() {
      if (copy.exists) copy.delete();
    },
  };
}

export const files: Files = {
  async exportText(name, mimeType, produce) {
    const file = exportFile(name);
    try {
      await writePieces(file, produce);
    } catch (error) {
      if (file.exists) file.delete();
      throw error;
    }
    await shareAsync(file.uri, { mimeType });
  },

  async pickJson() {
    // Mail and chat apps often pass JSON on under one of the other two types.
    const { assets } = await getDocumentAsync({
      type: ['application/json', 'text/plain', 'application/octet-stream'],
    });
    return assets && pickedFile(assets[0]);
  },

  pickMany: async () => (await getDocumentAsync({ multiple: true })).assets?.map(pickedFile) ?? [],

  clearCache() {
    for (const name of CACHE_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
  },
};
