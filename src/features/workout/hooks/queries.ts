import type { UseQueryResult } from '@tanstack/react-query';

import { repository } from '@/infrastructure/database';
import { logError } from '@/infrastructure/errorLog';
import { shiftDay, type DayKey } from '@/shared/domain/day';
import type { LastPractised, PracticeType } from '@/shared/domain/practice';
import type { Session, SessionSummary, StrengthSet } from '@/shared/domain/session.types';
import { latestExercises, type Exercise } from '@/shared/domain/strength';
import { useStored } from '@/shared/hooks/useStored';

/** About two years of lifting twice a week. */
const SESSIONS_SEARCHED = 200;

interface PastLifts {
  /** Each as it was last done. */
  exercises: Exercise[];
  lastSession: StrengthSet[];
}

const NO_LIFTS: PastLifts = { exercises: [], lastSession: [] };
const NO_PRACTICE: LastPractised[] = [];

async function readLifts(until?: number): Promise<PastLifts> {
  const sessions = await repository.sessions.strengthSets({ until, limit: SESSIONS_SEARCHED });
  const lists = sessions.map(({ sets }) => sets);
  return { exercises: latestExercises(lists), lastSession: lists.find((sets) => sets.length) ?? [] };
}

/** It only prefills a form, so a failed read is the same as none. */
export const usePastLifts = (until?: number): PastLifts =>
  useStored(['pastLifts', until], [], () => readLifts(until)).data ?? NO_LIFTS;

export const useLastPractised = (type: PracticeType): LastPractised[] =>
  useStored(['lastPractised', type], [], () => repository.sessions.lastPractised(type)).data ?? NO_PRACTICE;

export const useSession = (id: string): UseQueryResult<Session | null> =>
  useStored(['session', id], [], () => repository.sessions.get(id));

/** The sessions of a day and its neighbours. A failed read gives none, so that it holds up no save. */
export const nearSessions = (day: DayKey): Promise<SessionSummary[]> =>
  repository.sessions.list({ from: shiftDay(day, -1), to: shiftDay(day, 1) }).catch((error) => {
    logError('read.nearSessions', error);
    return [];
  });
