export const NO_VALUE = '–';

const twoDigits = (value: number): string => String(value).padStart(2, '0');

/** `m:ss`, or `h:mm:ss` from an hour. Parts of a second are dropped, as on a stopwatch. */
export function clockText(seconds: number): string {
  const whole = Math.floor(seconds);
  const minutes = Math.floor(whole / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(whole % 60)}`;
}

/** Minutes and seconds for `perM` metres, or a dash while there is no distance. */
export const paceText = (seconds: number, metres: number | null, perM = 1000): string =>
  metres && seconds > 0 ? clockText(Math.round((seconds * perM) / metres)) : NO_VALUE;
