import type { DayKey } from '@/shared/domain/day';
import type { Profile, Sex } from '@/shared/domain/person.types';

const ADULT_YEARS = 18;

/** World Taekwondo's senior limits in kg. The heaviest class has none. */
export const SENIOR_CLASSES: Record<Sex, number[]> = {
  male: [54, 58, 63, 68, 74, 80, 87],
  female: [46, 49, 53, 57, 62, 67, 73],
};

/** Only the year of birth is known, so the whole year of the eighteenth birthday still counts as under age. */
export const isSurelyAdult = ({ birthYear }: Pick<Profile, 'birthYear'>, today: DayKey): boolean =>
  Number(today.slice(0, 4)) - birthYear > ADULT_YEARS;

/** The limit to show. Never one for a child, whatever is stored. */
export const weightClassOf = (profile: Profile, today: DayKey): number | null =>
  isSurelyAdult(profile, today) ? (profile.weightClassKg ?? null) : null;
