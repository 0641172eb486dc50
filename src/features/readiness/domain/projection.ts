import { daysBetween, type DayKey } from '@/shared/domain/day';
import { sum } from '@/shared/domain/numbers';

import type { ReadinessDay } from './readiness.types';
import { FORM_EDGES, morningsAfter, trainingStart } from './trainingLoad';

const WEEK = 7;
export const PRESENT_DAYS = 28;
const TAPER_DAYS = 14;
/** Clear of the edge, so that a load a little over the plan still arrives fresh. */
const FRESH_FORM = FORM_EDGES.fresh + 1;
/** A taper to less than this share of the present load is a lay-off. */
const LIGHTEST_SHARE = 0.2;
const USUAL_SHARE = 0.5;

export interface Course {
  weeklyLoad: number;
  /** From today to the eve of the competition. */
  loads: number[];
  /** On the morning after each of those days. */
  forms: number[];
  arrival: number;
}

export interface Projection {
  present: Course;
  /** Null when the present load arrives fresh, or there is no day left to change. */
  taper: (Course & { days: number }) | null;
}

/** The averages run forward to the morning of a later day. Null before a week of training. */
export function projectForm(days: readonly ReadinessDay[], until: DayKey): Projection | null {
  const known = days.map(({ load }) => load);
  const start = trainingStart(known);
  const closed = known.slice(0, -1);
  if (start === null || closed.length - start < WEEK) return null;
  const ahead = daysBetween(days[closed.length].day, until);
  if (ahead < 1) return null;

  const recent = closed.slice(start).slice(-PRESENT_DAYS);
  const presentLoad = Math.round((WEEK * sum(recent)) / recent.length);
  const loggedToday = known[closed.length];
  // What is logged today stands as today's load, so a taper then begins tomorrow at the earliest.
  const taperDays = Math.min(TAPER_DAYS, loggedToday ? ahead - 1 : ahead);

  function courseAt(weeklyLoad: number): Course {
    const loads = Array.from(
      { length: ahead },
      (_, day) => (day < ahead - taperDays ? presentLoad : weeklyLoad) / WEEK,
    );
    loads[0] = loggedToday || loads[0];
    const forms = morningsAfter([...closed, ...loads], ahead).map(({ tsb }) => tsb ?? 0);
    return { weeklyLoad, loads, forms, arrival: forms[ahead - 1] };
  }

  const present = courseAt(presentLoad);
  if (present.arrival > FORM_EDGES.fresh || !taperDays || !presentLoad) return { present, taper: null };

  // Form on the day is linear in the taper's load, so two courses give the one that arrives fresh.
  const rested = courseAt(0).arrival;
  const share = (rested - FRESH_FORM) / (rested - present.arrival);
  const weeklyLoad = Math.floor(presentLoad * (share >= LIGHTEST_SHARE && share < 1 ? share : USUAL_SHARE));
  return { present, taper: { ...courseAt(weeklyLoad), days: taperDays } };
}
