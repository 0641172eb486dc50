import en from './locales/en';
import es from './locales/es';
import fr from './locales/fr';
import ko from './locales/ko';
import vi from './locales/vi';

const flatten = (tree, path = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'string' ? [[path + key, value]] : flatten(value, `${path}${key}.`),
  );
const placeholders = (text) => [...new Set(text.match(/{{.*?}}/g))].sort();
const english = new Map(flatten(en));

describe.each(Object.entries({ es, ko, fr, vi }))('%s', (language, tree) => {
  const translated = new Map(flatten(tree));
  const hasSingular = new Intl.PluralRules(language).select(1) === 'one';

  it('has every key that English has, and no other', () => {
    const needed = (keys) => [...keys].filter((key) => hasSingular || !key.endsWith('_one')).sort();
    expect(needed(translated.keys())).toEqual(needed(english.keys()));
  });

  it('keeps every placeholder', () => {
    const differing = [...translated].filter(
      ([key, text]) => !text.trim() || `${placeholders(text)}` !== `${placeholders(english.get(key) ?? '')}`,
    );
    expect(differing).toEqual([]);
  });

  it('leaves no sentence in English', () => {
    const isSentence = (text) => (text.replace(/{{.*?}}/g, '').match(/[a-z]{3,}/gi) ?? []).length >= 4;
    expect([...translated].filter(([key, text]) => isSentence(text) && text === english.get(key))).toEqual(
      [],
    );
  });
});
