import type { TFunction } from 'i18next';

import { isInSyllabus } from '../domain/practice';

const MOST_NAMED = 3;

export const practiceName = (item: string, t: TFunction): string =>
  isInSyllabus(item) ? t(`common.syllabus.${item}`) : item;

/** "Koryo (34 days), Taegeuk 5 (22 days)". */
export const neglectedText = (items: readonly { item: string; days: number }[], t: TFunction): string =>
  items
    .slice(0, MOST_NAMED)
    .map(({ item, days }) => `${practiceName(item, t)} (${t('common.days', { count: days })})`)
    .join(', ');
