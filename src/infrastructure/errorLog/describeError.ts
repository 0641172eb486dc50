const LONGEST_MESSAGE = 240;
const FRAMES = 5;

/** A message carries data in quotes or brackets, in a path or an address, or in a word with a digit. */
const DATA = [/["“«`{[].*/s, /(?<![a-z])['‘].*/is, /\S*[/\\].*/s, /\S*[@\d]\S*/g, /\S*[^\s -~]\S*/g];

/** The functions in a stack, without the files that hold them. */
const callersIn = (stack: string): string[] =>
  [...stack.matchAll(/^(?:\s+at (?:async )?([\w$.]+) \(|([\w$.]+)@\w+:\/\/)/gm)]
    .map(([, chromeOrHermes, firefoxOrSafari]) => chromeOrHermes ?? firefoxOrSafari)
    .slice(0, FRAMES);

/** An error's kind, code, wording and callers, with whatever could be the user's own taken out. */
export function describeError(error: unknown): string {
  const { name, message = error, code, errorCode = code, stack } = Object(error) as Record<string, unknown>;
  const text = typeof message === 'string' ? message.slice(0, LONGEST_MESSAGE) : '';
  const wording = DATA.reduce((rest, data) => rest.replace(data, '…'), text);
  const kind = [name, errorCode].filter((part) => /^[\w.-]{1,60}$/.test(String(part ?? ''))).join(' ');
  const callers = callersIn(typeof stack === 'string' ? stack.replace(text, '') : '');
  return [kind && `${kind}:`, wording, callers.length && `(in ${callers.join(' < ')})`]
    .filter(Boolean)
    .join(' ');
}
