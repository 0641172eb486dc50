import type { Session } from '../../shared/domain/session.types';
import { aPhysiology, nextId, when } from './common';

/** An hour of kibon at RPE 6 without heart rate. `endedAt` and `load` follow `activeSec` and `rpe`. */
export function aSession(given: Partial<Session> = {}): Session {
  const { activeSec = 3600, rpe = 6 } = given;
  const dated = when(given);
  return {
    id: nextId('session'),
    ...dated,
    type: 'kibon',
    endedAt: dated.startedAt + activeSec * 1000,
    hasStartTime: true,
    classId: null,
    enteredOn: null,
    practice: [],
    activeSec,
    rounds: null,
    distanceM: null,
    volumeKg: null,
    rpe,
    notes: null,
    hrSource: 'none',
    avgBpm: null,
    peakBpm: null,
    zoneSec: [0, 0, 0, 0, 0],
    trimp: null,
    kcal: null,
    load: ((rpe ?? 0) * activeSec) / 600,
    loadSource: 'rpe',
    healthExported: false,
    physiology: aPhysiology(),
    hrSamples: [],
    route: [],
    routeBreaks: [],
    roundSpans: [],
    typedRounds: null,
    speedEntries: [],
    strengthSets: [],
    ...given,
  };
}
