/** A line breaks between parts, never between a figure and its unit. */
export const joined = (parts: unknown[]): string =>
  parts
    .filter(Boolean)
    .map((part) => String(part).replace(/(\d) /g, '$1\u00a0'))
    .join(' · ');
