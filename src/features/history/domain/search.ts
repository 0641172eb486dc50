/** Texts as they are searched: without case or accents, so that "da vong" finds "Đá vòng". */
export const searchable = (texts: readonly (string | null)[]): string =>
  texts
    .join('\n')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/[‘’]/g, "'");

/** A test for a searchable text that holds every word that was typed. */
export function matcherOf(typed: string): (text: string) => boolean {
  const words = searchable([typed]).split(/\s+/);
  return (text) => words.every((word) => text.includes(word));
}
