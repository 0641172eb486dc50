/** Without case or accents, so that "da vong" finds "Đá vòng". */
const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/[‘’]/g, "'");

/** A test for texts that between them hold every word that was typed. */
export function matcherOf(typed: string): (texts: readonly (string | null)[]) => boolean {
  const words = folded(typed).split(/\s+/);
  return (texts) => {
    const text = folded(texts.join('\n'));
    return words.every((word) => text.includes(word));
  };
}
