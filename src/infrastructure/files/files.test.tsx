import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';

import { files } from '.';

const mockDisk = new Map<string, string>();
const mockHandles = { open: 0, freeBytes: 0 };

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
    create() {
      if (this.uri.includes('.')) mockDisk.set(this.uri, '');
    }
    delete() {
      if (!this.exists) throw new Error('The library throws for a path that does not exist.');
      this.paths().forEach((path) => mockDisk.delete(path));
    }
    open() {
      if (!this.exists) throw new Error('iOS opens no handle on a file that does not exist.');
      mockHandles.open++;
      const { uri } = this;
      return {
        writeBytes: (bytes) => {
          if (bytes.length > mockHandles.freeBytes) throw new Error('No space left');
          mockHandles.freeBytes -= bytes.length;
          mockDisk.set(this.uri, mockDisk.get(this.uri) + Buffer.from(bytes).toString());
        },
        offset: 0,
        readBytes(length) {
          return Buffer.from(mockDisk.get(uri)).subarray(this.offset, this.offset + length);
        },
        close: () => mockHandles.open--,
      };
    }
    bytes = async () => Buffer.from(mockDisk.get(this.uri));
  }
  return { File: Entry, Directory: Entry, FileMode: { ReadOnly: 'r' }, Paths: { cache: 'cache' } };
});

beforeEach(() => {
  mockDisk.clear();
  mockHandles.freeBytes = Infinity;
  jest.clearAllMocks();
});

it('shares a file of all its pieces, with nothing of an earlier export in it', async () => {
  mockDisk.set('cache/exports/a.json', 'old').set('cache/exports/report.pdf', 'old');
  await files.exportText('a.json', 'application/json', (append) => ['[1,', '"태권도"]'].forEach(append));
  expect([...mockDisk]).toEqual([['cache/exports/a.json', '[1,"태권도"]']]);
  expect(shareAsync).toHaveBeenCalledWith('cache/exports/a.json', { mimeType: 'application/json' });
});

it('neither shares nor keeps a file that filled the disk halfway', async () => {
  mockHandles.freeBytes = 4;
  const exporting = files.exportText('a.json', 'application/json', (append) => ['[1,', '2]'].forEach(append));
  await expect(exporting).rejects.toThrow('No space left');
  expect([mockDisk.size, mockHandles.open]).toEqual([0, 0]);
  expect(shareAsync).not.toHaveBeenCalled();
});

it("reads a picked file and removes the picker's copy", async () => {
  mockDisk.set('cache/DocumentPicker/1.json', '{}');
  getDocumentAsync
    .mockResolvedValueOnce({ assets: null })
    .mockResolvedValueOnce({ assets: [{ uri: 'cache/DocumentPicker/1.json', name: 'backup.json' }] });
  expect(await files.pickJson()).toBeNull();
  const file = await files.pickJson();
  expect([file.name, file.bytes, String(await file.read())]).toEqual(['backup.json', 2, '{}']);
  file.release();
  expect(mockDisk.size).toBe(0);
});

it('hands over the bytes of each of many picked files', async () => {
  mockDisk.set('cache/DocumentPicker/1', 'a').set('cache/DocumentPicker/2', 'bc');
  const assets = [1, 2].map((n) => ({ uri: `cache/DocumentPicker/${n}`, name: `${n}.fit` }));
  getDocumentAsync.mockResolvedValueOnce({ assets: null }).mockResolvedValueOnce({ assets });
  expect(await files.pickMany(['.fit'])).toEqual([]);
  const picked = await files.pickMany(['.fit']);
  expect([picked.length, picked[1].name, [...(await picked[1].read())]]).toEqual([2, '2.fit', [98, 99]]);
  expect([[...(await picked[1].slice(1, 9))], mockHandles.open]).toEqual([[99], 0]);
});

it("clears its copies of the user's data, and not the app's own assets", () => {
  for (const path of ['exports/a.json', 'Print/1.pdf', 'model.tflite']) mockDisk.set(`cache/${path}`, 'x');
  files.clearCache();
  expect([...mockDisk.keys()]).toEqual(['cache/model.tflite']);
});
