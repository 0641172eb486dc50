import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from './files.types';

let lastDownload = '';

export const files: Files = {
  async exportText(name, type, produce) {
    // A blob lives outside the page's heap, so a large file never exists as one string.
    const pieces: Blob[] = [];
    await produce((text) => pieces.push(new Blob([text])));
    files.clearCache();
    lastDownload = URL.createObjectURL(new Blob(pieces, { type }));
    Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
  },

  async pickJson() {
    const { assets } = await getDocumentAsync({ type: ['application/json', '.json', '.txt'], base64: false });
    if (!assets?.[0]?.file) return null;
    const { file, uri } = assets[0];
    return {
      name: file.name,
      bytes: file.size,
      text: () => file.text(),
      release: () => URL.revokeObjectURL(uri),
    };
  },

  clearCache: () => URL.revokeObjectURL(lastDownload),
};
