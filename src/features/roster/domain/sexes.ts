import { SEXES, type Sex } from '@/shared/domain/person.types';

import { wordsOf } from './headings';
import type { Ask, Cells } from './roster.types';

const MALE =
  /^(male|man|men|boys?|b|mr|masc|masculin[oe]?|hombres?|h|varon|v|chico|nino|hommes?|garcon|monsieur|남|남자|남성|男|nam|trai)$/;
const FEMALE =
  /^(female|woman|women|girls?|w|f|ms|mrs|miss|fem|femenin[oa]|feminine?|mujer(es)?|chica|nina|femmes?|fille|madame|mme|mlle|여|여자|여성|녀|女|nu|gai)$/;

const knownSex = (word: string): Sex | null =>
  MALE.test(word) ? 'male' : FEMALE.test(word) ? 'female' : null;

export const looksLikeSex = (cell: string): boolean =>
  /^[mg]$/.test(wordsOf(cell)) || knownSex(wordsOf(cell)) !== null;

/** M is male or mujer, and G girl or garçon. The column's other words say which. */
export function sexReader({ heading, values }: Cells, ask: Ask): (cell: string) => Sex | null {
  const words = [...new Set(values.map(wordsOf))];
  const has = (pattern: RegExp) => words.some((word) => pattern.test(word));
  const title = wordsOf(heading);

  function letter(name: 'M' | 'G', male: boolean, female: boolean): Sex | null {
    if (!words.includes(name.toLowerCase())) return null;
    const guess = female && !male ? 'female' : 'male';
    if (male !== female) return guess;
    return ask({ topic: `letter${name}`, sample: name, options: SEXES, guess, sure: false });
  }

  const menAreH = has(/^(h|v|hombres?|varon)$/) || /\b(h m|m h)\b/.test(title);
  const womenAreF = has(/^(f|w|fem.*|wom[ae]n|fille)$/) || /\b(m f|f m)\b/.test(title);
  const maySayMujer = /\b(sexo|genero)\b/.test(title) || has(/^mujer/);
  const letters: Record<string, Sex | null> = {
    m: letter('M', womenAreF || !(menAreH || maySayMujer), menAreH),
    g: letter('G', has(/^(f|fille)$/), has(/^(b|boys?)$/)),
  };
  return (cell) => {
    const word = wordsOf(cell);
    return knownSex(word) ?? (word.length === 1 ? letters[word] : null) ?? null;
  };
}
