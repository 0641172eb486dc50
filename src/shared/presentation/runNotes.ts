import type { TFunction } from 'i18next';

import type { Format } from '@/i18n/format';

import { breakSeconds } from '../domain/runLegs';
import type { RouteBreak } from '../domain/session.types';

/** What to say of the time without GPS and the time in a vehicle. With a distance from elsewhere, gaps lose nothing. */
export function breakNotes(
  breaks: readonly RouteBreak[],
  t: TFunction,
  format: Format,
  isCorrected = false,
): string[] {
  const [lostSec, rideSec] = [breakSeconds(breaks, 'lost'), breakSeconds(breaks, 'ride')];
  return [
    lostSec && t('run.note.lost', { time: format.duration(lostSec) }),
    lostSec && !isCorrected && t('run.note.straightLine'),
    rideSec && t('run.note.ride', { time: format.duration(rideSec) }),
  ].filter((note) => typeof note === 'string');
}
