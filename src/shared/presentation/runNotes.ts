import type { TFunction } from 'i18next';

import type { Format } from '@/i18n/format';

import { breakSeconds } from '../domain/runLegs';
import type { RouteBreak } from '../domain/session.types';

/** A sentence on the time without GPS, and one on the time in a vehicle, where there was any. */
export const breakNotes = (breaks: readonly RouteBreak[], t: TFunction, format: Format): string[] =>
  (['lost', 'ride'] as const).flatMap((cause) => {
    const seconds = breakSeconds(breaks, cause);
    return seconds ? t(`run.note.${cause}`, { time: format.duration(seconds) }) : [];
  });
