import { nameKey } from '@/shared/domain/names';
import type { Athlete, ClubAthlete } from '@/shared/domain/person.types';

/** Namesakes get their birth year, and those of one year a number too, in the order that they joined. */
export function toldApart<Each extends Athlete>(athletes: readonly Each[]): (Each & ClubAthlete)[] {
  const namesakes = new Map<string, Each[]>();
  for (const athlete of [...athletes].sort((a, b) => a.createdAt - b.createdAt || (a.id < b.id ? -1 : 1))) {
    const key = nameKey(athlete.alias);
    namesakes.set(key, [...(namesakes.get(key) ?? []), athlete]);
  }
  return athletes.map((athlete) => {
    const { alias, birthYear } = athlete;
    const all = namesakes.get(nameKey(alias)) ?? [];
    const ofYear = all.filter((other) => other.birthYear === birthYear);
    const mark = ofYear.length > 1 ? `${birthYear}, ${ofYear.indexOf(athlete) + 1}` : birthYear;
    return { ...athlete, typedAlias: alias, alias: all.length > 1 ? `${alias} (${mark})` : alias };
  });
}
