import type { TFunction } from 'i18next';

import type { Format } from '@/i18n/format';

import type { SessionSummary } from '../domain/session.types';
import { totalSeconds } from '../domain/sessionList';
import { joined } from './joined';

export const startText = (session: SessionSummary, format: Format): string | false =>
  session.hasStartTime && format.time(session);

/** "Kyorugi · Thu, Mar 19 · 6:30 PM · 1 h 30 min". */
export const sessionLine = (session: SessionSummary, t: TFunction, format: Format): string =>
  joined([
    t(`common.sessionType.${session.type}`),
    format.day(session.day),
    startText(session, format),
    format.duration(totalSeconds([session])),
  ]);

/** "Kibon + Poomsae + Kyorugi". */
export const classTitle = (parts: readonly SessionSummary[], t: TFunction): string =>
  [...new Set(parts.map(({ type }) => t(`common.sessionType.${type}`)))].join(' + ');
