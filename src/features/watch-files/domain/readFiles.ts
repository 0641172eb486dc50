import { FileError, type Activity, type FileFault, type StatedActivity } from './activity.types';
import { checkActivity } from './checkActivity';
import { readFit } from './readFit';
import { readXml } from './readXml';
import { gunzip, isFit, isGzip, isZip, MOST_BYTES, zipEntries } from './unpack';

export interface Source {
  name: string;
  bytes: number;
  read(): Promise<Uint8Array>;
}

/** `place` tells it from every other of the same sources, and `done` is the share of them read so far. */
export type Finding = { name: string; place: string; done: number } & (
  { activity: Activity } | { fault: FileFault; error: unknown }
);

/** Garmin's export is a zip of zips. */
const MOST_WRAPPINGS = 3;

interface Part {
  name: string;
  place: string;
  /** Its share of the whole, as a range. */
  from: number;
  to: number;
  read(): Uint8Array | Promise<Uint8Array>;
}

interface Reading {
  now: number;
  take(finding: Finding): void | Promise<void>;
  breathe(): Promise<void>;
}

const faultOf = (error: unknown): { fault: FileFault; error: unknown } => ({
  fault: error instanceof FileError ? error.fault : 'damaged',
  error,
});

const partsOf = (whole: Pick<Part, 'place' | 'from' | 'to'>, files: Pick<Part, 'name' | 'read'>[]): Part[] =>
  files.map(({ name, read }, index) => {
    const share = (whole.to - whole.from) / files.length;
    const from = whole.from + index * share;
    return { name: name.split('/').pop()!, place: `${whole.place}/${index}`, from, to: from + share, read };
  });

/** A file is known by what it holds, since mail and chat apps change names. */
async function open(
  part: Part,
  wrappings: number,
  { breathe }: Reading,
): Promise<{ parts: Part[]; stated: StatedActivity[] }> {
  const packed = await part.read();
  const bytes = isGzip(packed) ? gunzip(packed) : packed;
  if (!bytes.length) throw new FileError('empty');
  const parts = isZip(bytes) && wrappings < MOST_WRAPPINGS ? partsOf(part, zipEntries(bytes)) : [];
  const stated = isZip(bytes) ? [] : await (isFit(bytes) ? readFit(bytes) : readXml(bytes, breathe));
  if (!parts.length && !stated.length) throw new FileError(isZip(bytes) ? 'otherKind' : 'noActivity');
  return { parts, stated };
}

async function readPart(part: Part, wrappings: number, reading: Reading): Promise<void> {
  const { now, take } = reading;
  const { name, place, to: done } = part;
  const held = await open(part, wrappings, reading).catch(faultOf);
  if ('fault' in held) return take({ name, place, done, ...held });

  for (const inner of held.parts) await readPart(inner, wrappings + 1, reading);
  for (const [index, stated] of held.stated.entries()) {
    let result: { activity: Activity } | ReturnType<typeof faultOf>;
    try {
      result = { activity: checkActivity(stated, now) };
    } catch (error) {
      result = faultOf(error);
    }
    await take({ name, place: `${place}#${index}`, done, ...result });
  }
}

/** Hands over each activity and each fault in turn, with one file in memory at a time. It ends early if `take` throws. */
export async function readFiles(
  sources: readonly Source[],
  now: number,
  take: Reading['take'],
  breathe = async (): Promise<void> => {},
): Promise<void> {
  const files = sources.map(({ name, bytes, read }) => ({
    name,
    read: () => (bytes > MOST_BYTES ? Promise.reject(new FileError('tooLarge')) : read()),
  }));
  for (const part of partsOf({ place: '', from: 0, to: 1 }, files))
    await readPart(part, 0, { now, take, breathe });
}
