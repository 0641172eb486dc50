import { strFromU8, Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';

import { RosterRefusal, type Sheet } from '../domain/roster.types';
import { sheetOfCells } from '../domain/sheet';

/** 2,000 rows of 50 columns unpack to about 5 MB. */
const MOST_UNPACKED_BYTES = 20_000_000;
/** The reader fills the whole rectangle up to the last value, however empty it is. */
const MOST_CELLS = 2_000_000;
/** A step unpacks to a thousand times this at most. */
const STEP_BYTES = 4096;

/** Counts what comes out, as the sizes that a zip declares may be false. */
function unpack(bytes: Uint8Array): Record<string, Uint8Array> {
  const pieces = new Map<string, Uint8Array[]>();
  let unpacked = 0;
  const zip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const ofFile: Uint8Array[] = [];
    pieces.set(file.name, ofFile);
    file.ondata = (error, piece) => {
      if (error) throw error;
      unpacked += piece.length;
      ofFile.push(piece);
    };
    file.start();
  });
  zip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    zip.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (unpacked > MOST_UNPACKED_BYTES) throw new RosterRefusal('tooLarge');
  }
  return Object.fromEntries([...pieces].map(([name, ofFile]) => [name, joinBytes(ofFile)]));
}

function joinBytes(pieces: Uint8Array[]): Uint8Array {
  const whole = new Uint8Array(pieces.reduce((length, piece) => length + piece.length, 0));
  pieces.reduce((at, piece) => (whole.set(piece, at), at + piece.length), 0);
  return whole;
}

/** How many cells the reader would make of a sheet. */
function cellsSpanned(xml: string): number {
  let [lastRow, rows, columns] = [0, 0, 0];
  for (const [tag] of xml.matchAll(/<(?:\w+:)?(?:row|c)\s[^<>]*>/g)) {
    const [, address = ''] = /\sr\s*=\s*["']([^"']*)/.exec(tag) ?? [];
    const [, letters, digits] = /^([A-Z]*)(\d*)$/.exec(address) ?? [];
    if (digits === undefined) throw new RosterRefusal('damaged');
    lastRow = Math.max(lastRow, Number(digits));
    if (!letters || tag.endsWith('/>')) continue;
    rows = lastRow;
    columns = Math.max(
      columns,
      [...letters].reduce((n, letter) => n * 26 + parseInt(letter, 36) - 9, 0),
    );
  }
  return lastRow + rows * columns;
}

const textOf = (cell: unknown): string =>
  cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : String(cell ?? '');

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const parts = unpack(bytes);
    if (!parts['xl/workbook.xml']) throw new RosterRefusal('otherFormat');
    const spanned = Object.values(parts).reduce((cells, part) => cells + cellsSpanned(strFromU8(part)), 0);
    if (spanned > MOST_CELLS) throw new RosterRefusal('tooLarge');
    // The reader would inflate large parts in a worker, which a phone lacks. Stored parts need none.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    return sheets.map(({ sheet, data }) =>
      sheetOfCells(
        sheet,
        data.map((row) => row.map(textOf)),
      ),
    );
  } catch (error) {
    throw error instanceof RosterRefusal ? error : new RosterRefusal('damaged');
  }
}
