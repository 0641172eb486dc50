import { getDocumentAsync } from 'expo-document-picker';

import type { Files, PickedFile } from './files.types';

let lastDownload = '';

async function pick(type: string[], multiple: boolean): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type, multiple, base64: false });
  return (assets ?? []).flatMap(({ file, uri }) =>
    file
      ? {
          name: file.name,
          bytes: file.size,
          text: () => file.text(),
          read: async () => new Uint8Array(await file.arrayBuffer()),
          slice: async (start: number, end: number) =>
            new Uint8Array(await file.slice(start, end).arrayBuffer()),
          release: () => URL.revokeObjectURL(uri),
        }
      : [],
  );
}

export const files: Files = {
  async exportText(name, type, produce) {
    // A blob lives outside the page's heap, so a large file never exists as one string.
    const pieces: Blob[] = [];
    await produce((text) => pieces.push(new Blob([text])));
    files.clearCache();
    lastDownload = URL.createObjectURL(new Blob(pieces, { type }));
    Object.assign(document.createElement('a'), { href: lastDownload, download: name }).click();
  },

  pickJson: async () => (await pick(['application/json', '.json', '.txt'], false))[0] ?? null,

  pickMany: (extensions) => pick(extensions, true),

  clearCache: () => URL.revokeObjectURL(lastDownload),
};
