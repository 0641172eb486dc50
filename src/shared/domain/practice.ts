import { daysBetween, type DayKey } from './day';
import type { SessionType } from './session.types';

/** What can be ticked in each kind of technical session. Anything else is the athlete's own entry, kept as typed. */
export const SYLLABUS = {
  poomsae: [
    ...([
      'taegeuk1',
      'taegeuk2',
      'taegeuk3',
      'taegeuk4',
      'taegeuk5',
      'taegeuk6',
      'taegeuk7',
      'taegeuk8',
    ] as const),
    ...([
      'koryo',
      'keumgang',
      'taebaek',
      'pyongwon',
      'sipjin',
      'jitae',
      'chonkwon',
      'hansu',
      'ilyeo',
    ] as const),
  ],
  kibon: [
    'frontKick',
    'roundhouseKick',
    'bandalKick',
    'sideKick',
    'axeKick',
    'pushKick',
    'backKick',
    'hookKick',
    'spinningHookKick',
    'doubleKick',
    'tornadoKick',
  ],
} as const;

export type PracticeType = keyof typeof SYLLABUS;
type SyllabusItem = (typeof SYLLABUS)[PracticeType][number];

export interface LastPractised {
  item: string;
  day: DayKey;
}

const NEGLECTED_AFTER_DAYS = 21;
/** An entry of the athlete's own that has lain this long has been given up. */
const FORGOTTEN_AFTER_DAYS = 365;

const ITEMS = new Set<string>(Object.values(SYLLABUS).flat());

export const isPractised = (type: SessionType | ''): type is PracticeType => type in SYLLABUS;

export const isInSyllabus = (item: string): item is SyllabusItem => ITEMS.has(item);

export const stillKnown = (history: readonly LastPractised[], today: DayKey): LastPractised[] =>
  history.filter(({ item, day }) => isInSyllabus(item) || daysBetween(day, today) <= FORGOTTEN_AFTER_DAYS);

/** Longest first. What was never practised is not neglected: it may be above the athlete's grade. */
export const neglected = (
  history: readonly LastPractised[],
  done: readonly { item: string }[],
  today: DayKey,
): { item: string; days: number }[] =>
  stillKnown(history, today)
    .map(({ item, day }) => ({ item, days: daysBetween(day, today) }))
    .filter(({ item, days }) => days >= NEGLECTED_AFTER_DAYS && !done.some((each) => each.item === item))
    .sort((a, b) => b.days - a.days);
