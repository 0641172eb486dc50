/** For finding a name however it was typed: no case, no accents, and single spaces. */
export const folded = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/đ/g, 'd')
    .replace(/\s+/g, ' ')
    .trim();

/** Equal for names that read the same. Accents count: Hà and Hạ are two people. */
export const nameKey = (name: string): string =>
  name.normalize('NFKC').toLowerCase().replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim();

/** Equal for names that may be one person's, whatever their accents, hyphens and order. */
export const looseNameKey = (name: string): string =>
  folded(name)
    .split(/[\s,.'’-]+/)
    .sort()
    .join('');

/** Whether a name holds every word of what was typed. */
export function nameSearch(typed: string): (name: string) => boolean {
  const words = folded(typed).split(' ').filter(Boolean);
  return (name) => words.every((word) => folded(name).includes(word));
}
