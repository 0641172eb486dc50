import { countedPart } from '@/shared/domain/countedPart';
import { datedAt, dayOf, MINUTE_MS, type Dated, type DayKey } from '@/shared/domain/day';
import type { Physiology } from '@/shared/domain/heartRate.types';
import { runFields } from '@/shared/domain/runLegs';
import type { Session, SessionType } from '@/shared/domain/session.types';
import { parseDecimal, parseSeconds } from '@/shared/domain/typedNumber';
import { cleanText } from '@/shared/domain/typedText';
import { fromUnit, inUnit, type Unit } from '@/shared/domain/units';

import { endsInFuture, pastStart, type StartProblem } from './pastStart';
import { sessionOf } from './recording';

/** The form that logs a past session and edits a saved one, as typed. */
export interface SessionForm extends Pick<Session, 'roundSpans' | 'strengthSets' | 'practice'> {
  type: SessionType | '';
  day: DayKey;
  time: string;
  minutes: string;
  rpe: string;
  distance: string;
  rounds: string;
  roundLength: string;
  notes: string;
}

/** What a form is read against. A field that still shows what `was` holds leaves that value exactly as it is. */
export interface FormBasis {
  was: Session | null;
  distanceUnit: Unit;
}

const durationOf = ({ startedAt, endedAt }: Session): number => endedAt - startedAt;

export const shownMinutes = (session: Session): number =>
  Math.max(1, Math.round(durationOf(session) / MINUTE_MS));

const shownTime = ({ startedAt, utcOffsetMin, hasStartTime }: Session): string =>
  hasStartTime ? new Date(startedAt + utcOffsetMin * MINUTE_MS).toISOString().slice(11, 16) : '';

export const blankForm = (day: DayKey): SessionForm => ({
  type: '',
  day,
  time: '',
  minutes: '',
  rpe: '',
  distance: '',
  rounds: '',
  roundLength: '',
  notes: '',
  roundSpans: [],
  strengthSets: [],
  practice: [],
});

/** `typed` writes a number as the athlete would type it. */
export const formOf = (
  session: Session,
  distanceUnit: Unit,
  typed: (value: number) => string,
): SessionForm => ({
  type: session.type,
  day: session.day,
  time: shownTime(session),
  minutes: String(shownMinutes(session)),
  rpe: String(session.rpe ?? ''),
  distance: session.distanceM ? typed(inUnit(session.distanceM, distanceUnit)) : '',
  rounds: String(session.typedRounds?.count ?? ''),
  roundLength: String(session.typedRounds?.workSec ?? ''),
  notes: session.notes ?? '',
  roundSpans: session.roundSpans,
  strengthSets: session.strengthSets,
  practice: session.practice,
});

export function durationMsOf(form: Pick<SessionForm, 'minutes'>, { was }: FormBasis): number {
  const minutes = parseDecimal(form.minutes) ?? 0;
  return was && minutes === shownMinutes(was) ? durationOf(was) : minutes * MINUTE_MS;
}

export function startOf(form: SessionForm, basis: FormBasis, now: number): Dated | StartProblem {
  const { was } = basis;
  const durationMs = durationMsOf(form, basis);
  if (was && form.day === was.day && form.time.trim() === shownTime(was)) {
    const isLonger = was.hasStartTime && durationMs > durationOf(was);
    if (isLonger && endsInFuture(was.startedAt, durationMs, now)) return 'endsInFuture';
    return { startedAt: was.startedAt, day: was.day, utcOffsetMin: was.utcOffsetMin };
  }
  const start = pastStart(form.day, form.time, durationMs, now);
  return typeof start === 'string' ? start : datedAt(start);
}

/** Null where the distance is to be measured: it was left empty, or was measured and the session's end has moved. */
export function typedDistanceOf(form: SessionForm, basis: FormBasis): number | null {
  const { was, distanceUnit } = basis;
  const typed = parseDecimal(form.distance);
  const metres = typed && fromUnit(typed, distanceUnit, was?.distanceM);
  if (!was || !metres || metres !== was.distanceM) return metres;
  const measuredM = runFields(countedPart(was), durationOf(was), null).distanceM ?? 0;
  const hasMoved = form.type === was.type && durationMsOf(form, basis) !== durationOf(was);
  return hasMoved && Math.abs(measuredM - metres) < 0.005 * metres ? null : metres;
}

/** For a form that passed its checks. `fresh` serves a new session: an old one keeps its id and its physiology. */
export function sessionOfForm(
  form: SessionForm,
  basis: FormBasis,
  fresh: { id: string; physiology: Physiology },
  now: number,
): Session {
  const { was } = basis;
  const { type, roundSpans, strengthSets, practice } = form;
  const dated = startOf(form, basis, now);
  if (typeof dated === 'string' || !type) throw new Error('The form has not passed its checks.');
  const count = type === 'kyorugi' ? parseDecimal(form.rounds) : null;
  const staysOnDay = was?.day === dated.day;

  const session = sessionOf(
    {
      ...(was ?? fresh),
      ...dated,
      type,
      durationMs: durationMsOf(form, basis),
      hasStartTime: Boolean(form.time.trim()),
      classId: staysOnDay ? was.classId : null,
      enteredOn: staysOnDay ? was.enteredOn : dayOf(now),
      roundSpans,
      typedRounds: count ? { count, workSec: parseSeconds(form.roundLength) } : null,
      strengthSets,
      practice,
    },
    { rpe: Number(form.rpe), notes: cleanText(form.notes), typedDistanceM: typedDistanceOf(form, basis) },
    (was ?? fresh).physiology,
  );
  // The active time of a watch's file, or of an earlier release, cannot be worked out again.
  const isSameWork =
    was?.type === type &&
    type !== 'kyorugi' &&
    durationOf(was) === durationOf(session) &&
    was.distanceM === session.distanceM;
  return isSameWork ? { ...session, activeSec: was.activeSec } : session;
}
