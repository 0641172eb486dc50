import { Gunzip, unzipSync } from 'fflate';

import { FileError } from './activity.types';

export const MOST_BYTES = 50_000_000;

/** A zip's entries are unpacked about this much at a time. */
const BATCH_BYTES = 4_000_000;
/** Deflate packs a thousand to one at most, so a piece this small cannot overshoot the limit by much. */
const PIECE_BYTES = 16_384;

const startsWith = (bytes: Uint8Array, ...head: number[]): boolean =>
  head.every((byte, index) => bytes[index] === byte);

export const isGzip = (bytes: Uint8Array): boolean => startsWith(bytes, 0x1f, 0x8b);
export const isZip = (bytes: Uint8Array): boolean => startsWith(bytes, 0x50, 0x4b);
export const isFit = (bytes: Uint8Array): boolean => startsWith(bytes.subarray(8), 0x2e, 0x46, 0x49, 0x54);

/** The size that a gzip states can be false, so it is counted as it comes. */
export function gunzip(bytes: Uint8Array): Uint8Array {
  const pieces: Uint8Array[] = [];
  let size = 0;
  const stream = new Gunzip((piece) => {
    size += piece.length;
    if (size > MOST_BYTES) throw new FileError('tooLarge');
    pieces.push(piece);
  });
  for (let at = 0; at < bytes.length; at += PIECE_BYTES)
    stream.push(bytes.subarray(at, at + PIECE_BYTES), at + PIECE_BYTES >= bytes.length);

  const whole = new Uint8Array(size);
  pieces.reduce((at, piece) => (whole.set(piece, at), at + piece.length), 0);
  return whole;
}

export interface Entry {
  name: string;
  /** Throws for an entry that is damaged or too large. */
  read(): Uint8Array;
}

/** An account's export also holds pictures and tables, and a Mac adds a hidden twin of each file. */
const isWatchFile = (path: string): boolean =>
  /\.(fit|tcx|gpx|zip)(\.gz)?$/i.test(path) && !/(^|\/)\._/.test(path);

/** The watch files in a zip. Read in order, only a batch of them is in memory at a time. */
export function zipEntries(zip: Uint8Array): Entry[] {
  const listed: { name: string; originalSize: number }[] = [];
  unzipSync(zip, { filter: (entry) => (isWatchFile(entry.name) && listed.push(entry), false) });
  let batch: Record<string, Uint8Array | undefined> = {};
  const unpack = (names: Set<string>): typeof batch =>
    unzipSync(zip, { filter: ({ name }) => names.has(name) });

  function batchFrom(first: number): typeof batch {
    const names = new Set([listed[first].name]);
    for (let next = first + 1, size = listed[first].originalSize; next < listed.length; next++) {
      if ((size += listed[next].originalSize) > BATCH_BYTES) break;
      names.add(listed[next].name);
    }
    try {
      return unpack(names);
    } catch {
      // The damaged entry may be another, and will throw in its own turn.
      return unpack(new Set([listed[first].name]));
    }
  }

  return listed.map(({ name, originalSize }, index) => ({
    name,
    read() {
      if (originalSize > MOST_BYTES) throw new FileError('tooLarge');
      if (!batch[name]) batch = batchFrom(index);
      return batch[name]!;
    },
  }));
}
