import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { analyse } from 'chardet';

import { ROSTER_LIMITS, RosterRefusal, type Sheet } from '../domain/roster.types';
import { sheetOfText } from '../domain/sheet';
import { readWorkbook } from './readWorkbook';

/** What spreadsheets save the five languages in. */
const ENCODINGS = ['UTF-8', 'UTF-16LE', 'UTF-16BE', 'ISO-8859-1', 'windows-1252', 'windows-1258', 'EUC-KR'];
const SAMPLE_BYTES = 200_000;

/** How a zip begins, and how .xls, PDF, PNG and JPEG files do. */
const ZIP = /^PK\x03\x04/;
const OTHER_FORMAT = /^(\xd0\xcf\x11\xe0|%PDF|\x89PNG|\xff\xd8\xff)/;

function textOf(bytes: Uint8Array): string {
  const match = analyse(bytes.subarray(0, SAMPLE_BYTES)).find(({ name }) => ENCODINGS.includes(name));
  return legacyHookDecode(bytes, match?.name);
}

/** The sheets of a CSV or .xlsx file, or a `RosterRefusal`. */
export async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  if (bytes.length > ROSTER_LIMITS.bytes) throw new RosterRefusal('tooLarge');
  const start = String.fromCharCode(...bytes.subarray(0, 4));
  if (OTHER_FORMAT.test(start)) throw new RosterRefusal('otherFormat');
  return ZIP.test(start) ? readWorkbook(bytes) : [sheetOfText(textOf(bytes))];
}
