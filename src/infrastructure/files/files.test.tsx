import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { files } from '.';

const mockDisk = new Map<string, string>();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    constructor(...parts) {
      this.uri = parts.map((part) => part.uri ?? part).join('/');
    }
    paths = () => [...mockDisk.keys()].filter((path) => `${path}/`.startsWith(`${this.uri}/`));
    get exists() {
      return this.paths().length > 0;
    }
    get size() {
      return mockDisk.get(this.uri).length;
    }
    create() {}
    delete() {
      if (!this.exists) throw new Error('The library throws for a path that does not exist.');
      this.paths().forEach((path) => mockDisk.delete(path));
    }
    write = (text, { append }) => mockDisk.set(this.uri, ((append && mockDisk.get(this.uri)) || '') + text);
    text = async () => mockDisk.get(this.uri);
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache' } };
});

beforeEach(() => {
  mockDisk.clear();
  jest.clearAllMocks();
});

it('shares a file of all its pieces, with nothing of an earlier export in it', async () => {
  mockDisk.set('cache/exports/a.json', 'old').set('cache/exports/report.pdf', 'old');
  await files.exportText('a.json', 'application/json', (append) => ['[1,', '2]'].forEach(append));
  expect([...mockDisk]).toEqual([['cache/exports/a.json', '[1,2]']]);
  expect(shareAsync).toHaveBeenCalledWith('cache/exports/a.json', { mimeType: 'application/json' });
});

it('neither shares nor keeps a file that failed halfway', async () => {
  const exporting = files.exportText('a.json', 'application/json', (append) => {
    append('[1,');
    throw new Error('No space left');
  });
  await expect(exporting).rejects.toThrow('No space left');
  expect(mockDisk.size).toBe(0);
  expect(shareAsync).not.toHaveBeenCalled();
});

it("reads a picked file and removes the picker's copy", async () => {
  mockDisk.set('cache/DocumentPicker/1.json', '{}');
  getDocumentAsync
    .mockResolvedValueOnce({ assets: null })
    .mockResolvedValueOnce({ assets: [{ uri: 'cache/DocumentPicker/1.json', name: 'backup.json' }] });
  expect(await files.pickJson()).toBeNull();
  const file = await files.pickJson();
  expect([file.name, file.bytes, await file.text()]).toEqual(['backup.json', 2, '{}']);
  file.release();
  expect(mockDisk.size).toBe(0);
});

it("clears its copies of the user's data, and not the app's own assets", () => {
  for (const path of ['exports/a.json', 'Print/1.pdf', 'model.tflite']) mockDisk.set(`cache/${path}`, 'x');
  files.clearCache();
  expect([...mockDisk.keys()]).toEqual(['cache/model.tflite']);
});
