import type { Files, PickedFile } from './files.types';

let lastDownload = '';

const bytesOf = async (blob: Blob): Promise<Uint8Array> => new Uint8Array(await blob.arrayBuffer());

const pickedFile = (file: File): PickedFile => ({
  name: file.name,
  bytes: file.size,
  read: () => bytesOf(file),
  slice: (start, end) => bytesOf(file.slice(start, end)),
  // A browser makes no copy.
  release: () => undefined,
});

/** expo-document-picker would make an object URL for each file, which holds the page for seconds over a thousand. */
function pick(types: string[], multiple: boolean): Promise<PickedFile[]> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept: types.join(),
    multiple,
    hidden: true,
  });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(Array.from(input.files ?? [], pickedFile));
      input.remove();
    };
    // Safari tells nothing of an input that is not in the page.
    document.body.appendChild(input).click();
  });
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
