import { getCalendars } from 'expo-localization';

import { logError } from '@/infrastructure/errorLog';
import { followTimeZone } from '@/shared/domain/timeZone';

/** Asking crosses into native code, and a health sync dates thousands of readings at once. */
const FRESH_MS = 1000;

let last = { at: -Infinity, zone: null as string | null };

function readZone(): string | null {
  if (Math.abs(Date.now() - last.at) >= FRESH_MS) last = { at: Date.now(), zone: getCalendars()[0].timeZone };
  return last.zone;
}

followTimeZone(readZone, (error) => logError('timeZone.follow', error));
