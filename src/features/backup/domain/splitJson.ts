/**
 * Splits a JSON object of lists into its values as its text arrives, so that a backup is never in memory whole.
 * In a file with one record a line, as the app writes it, damage to a record ends at the end of its line.
 */

export const LONGEST_RECORD_CHARS = 8_000_000;
/** Strings and brackets. Parsing takes memory by these, far more than by length. */
const MOST_TOKENS = 200_000;
export const DEEPEST_NESTING = 16;

/** A value that is not JSON is undefined. */
export type Piece =
  | { part: 'value'; key: string; value: unknown }
  | { part: 'list'; key: string }
  | { part: 'item'; key: string; index: number; value: unknown };

export class SplitFault extends Error {
  constructor(readonly reason: 'notJson' | 'pastLimit') {
    super(reason);
  }
}

const STRING = '"[^"\\\\\\n]*(?:\\\\.[^"\\\\\\n]*)*"';
const TOKEN = new RegExp(`${STRING}|[{}[\\]"]`, 'g');
const KEY = new RegExp(`(${STRING})\\s*:\\s*(?=\\S)`, 'y');
const UNFINISHED_KEY = new RegExp(`(${STRING}\\s*(:\\s*)?|"[^"\\n]*)$`, 'y');
const GAP = /[\s,]*/y;
const PLAIN_VALUE = /[^][^\s,{}[\]]*(?=[\s,{}[\]])/y;
/** With one record a line, a `]` that is followed by anything else is a piece of a damaged record. */
const LIST_END = /\](?=,\r?\n|\s*\}\s*$)/y;
const UNDECIDED = /[^][\s,]*$/y;
const NEXT_RECORD = /\n(?=\{"|\])/g;

function matchAt(pattern: RegExp, text: string, at: number): RegExpExecArray | null {
  pattern.lastIndex = at;
  return pattern.exec(text);
}

/** Where the value that starts at `start` ends, or null if it does not before `limit`. */
function endOfValue(text: string, start: number, limit: number): number | null {
  if (!'{["'.includes(text[start])) return matchAt(PLAIN_VALUE, text, start) && PLAIN_VALUE.lastIndex;
  let depth = 0;
  for (let at = start, tokens = 0; ; tokens++) {
    const token = matchAt(TOKEN, text, at)?.[0];
    at = TOKEN.lastIndex;
    if (!token || token === '"' || at > limit) return null;
    if (token.length === 1) depth += '{['.includes(token) ? 1 : -1;
    if (depth > DEEPEST_NESTING || tokens > MOST_TOKENS) throw new SplitFault('pastLimit');
    if (depth === 0) return at;
  }
}

function parsed(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

export interface JsonSplitter {
  /** The pieces that this text completes. Throws a `SplitFault`. */
  push(chunk: string): Generator<Piece>;
  /** How far the text has got: `empty` if there was only white space. */
  state(): 'empty' | 'open' | 'closed';
}

export function createJsonSplitter(): JsonSplitter {
  let text = '';
  let at = 0;
  let state: ReturnType<JsonSplitter['state']> = 'empty';
  let list: { key: string; index: number } | null = null;
  let recordALine: boolean | undefined;

  // Each of these takes one step from `start`, or returns null to wait for more text.

  function inObject(start: number): Piece[] | null {
    if (state === 'empty' ? text[start] === '{' : state === 'open' && text[start] === '}') {
      state = state === 'empty' ? 'open' : 'closed';
      at = start + 1;
      return [];
    }
    const named = state === 'open' && matchAt(KEY, text, start);
    if (!named && state === 'open' && matchAt(UNFINISHED_KEY, text, start)) return null;
    if (!named) throw new SplitFault('notJson');
    const [key, from] = [String(parsed(named[1])), KEY.lastIndex];
    if (text[from] === '[') {
      [list, at] = [{ key, index: 0 }, from + 1];
      return [{ part: 'list', key }];
    }
    const end = endOfValue(text, from, text.length);
    if (end === null) return null;
    at = end;
    return [{ part: 'value', key, value: parsed(text.slice(from, end)) }];
  }

  function inList(start: number, { key, index }: NonNullable<typeof list>): Piece[] | null {
    if (matchAt(UNDECIDED, text, start)) return null;
    if (text[start] === ']' && (!recordALine || matchAt(LIST_END, text, start))) {
      [list, at] = [null, start + 1];
      return [];
    }
    recordALine ??= text.startsWith('\n{"', start - 1);
    const ownsLine = recordALine && text.slice(at, start).includes('\n');
    const lineEnd = recordALine ? matchAt(NEXT_RECORD, text, start)?.index : undefined;
    const end = endOfValue(text, start, lineEnd ?? text.length);
    const value = end === null ? undefined : parsed(text.slice(start, end));
    const isRecord = typeof value === 'object' && value !== null && !Array.isArray(value);
    const next = end === null || (ownsLine && !isRecord) ? lineEnd : end;
    if (next === undefined) return null;
    [list, at] = [{ key, index: index + 1 }, next];
    return [{ part: 'item', key, index, value }];
  }

  return {
    state: () => state,
    *push(chunk) {
      [text, at] = [text.slice(at) + chunk, 0];
      for (;;) {
        matchAt(GAP, text, at);
        const start = GAP.lastIndex;
        const pieces = start === text.length ? null : list ? inList(start, list) : inObject(start);
        if (!pieces) break;
        yield* pieces;
      }
      if (text.length - at > LONGEST_RECORD_CHARS) throw new SplitFault('pastLimit');
    },
  };
}
