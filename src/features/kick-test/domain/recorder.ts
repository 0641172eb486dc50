import { createFeetCheck, createKickCounter, type KickerBody, type PoseFrame } from '@/engine';
import type { Kick } from '@/shared/domain/kickTest.types';
import type { Protocol } from '@/shared/domain/protocol';

import { type Cue, createCueSheet, isCoaching } from './cues';
import { COUNTDOWN_MS, isDuring, LOST_AFTER_MS, setsOf, type Step, stepsOf } from './timetable';
import { type AnalysedFrame, type TrackingQuality, trackingQuality } from './trackingQuality';

/** How long "Higher" shows after a low attempt. */
const LOW_SHOWN_MS = 1200;

/** What the screen shows. It changes with a second, a kick or a warning, never with a frame. */
export interface Live {
  step: Step;
  secondsLeft: number;
  /** Of this set, or in a rest of the one before. */
  kicks: number;
  warning: 'stepIntoFrame' | 'higher' | null;
}

/** Times are from the start of set 1. */
export interface Recording {
  protocol: Protocol;
  kicks: Kick[];
  /** One for each set. */
  quality: TrackingQuality[];
}

/** Every time that it is given is on the one monotonic clock. */
export interface Recorder {
  /** When set 1 starts. */
  readonly startsAt: number;
  addFrame(frame: PoseFrame): void;

  /** `live` is null once the test is over. */
  advance(now: number): { live: Live | null; cue: Cue | null };
  finish(): Recording;
}

/** One run of the protocol, whose countdown begins at `createdAt`. */
export function createRecorder(protocol: Protocol, body: KickerBody, createdAt: number): Recorder {
  const startsAt = createdAt + COUNTDOWN_MS;
  const steps = stepsOf(protocol);
  const sets = setsOf(protocol);
  const cueDue = createCueSheet(protocol);
  const counter = createKickCounter(body);
  const showsFeet = createFeetCheck();
  const sightings: AnalysedFrame[] = [];

  const counts = sets.map(() => 0);
  let seenAt = -Infinity;
  let lowAt = -Infinity;
  let advancedTo = -Infinity;
  let wasLost = false;

  function tally({ t: topAt, tooLow }: Kick) {
    const t = topAt - startsAt;
    const set = sets.find((step) => isDuring(t, step))?.set;
    if (set === undefined) return;
    lowAt = tooLow ? t : -Infinity;
    if (!tooLow) counts[set]++;
  }

  return {
    startsAt,

    addFrame(frame) {
      const sighting = { t: frame.t - startsAt, seen: showsFeet(frame) };
      sightings.push(sighting);
      if (sighting.seen) seenAt = sighting.t;
      const kick = counter.push(frame);
      if (kick) tally(kick);
    },

    advance(now) {
      const t = now - startsAt;
      // The step follows from the time alone, so nothing can skip, pause or stretch one.
      const step = steps.find(({ end }) => t < end);
      const kicking = step?.kind === 'set';
      const lost = kicking && t - Math.max(seenAt, step.start) >= LOST_AFTER_MS;
      const due = cueDue(advancedTo, t);
      const cue = lost && !wasLost ? 'stepIntoFrame' : lost && due && isCoaching(due) ? null : due;
      advancedTo = t;
      wasLost = lost;
      if (!step) return { live: null, cue };

      const warning = lost ? 'stepIntoFrame' : kicking && t - lowAt < LOW_SHOWN_MS ? 'higher' : null;
      return {
        live: { step, secondsLeft: Math.ceil((step.end - t) / 1000), kicks: counts[step.set], warning },
        cue,
      };
    },

    finish: () => ({
      protocol,
      kicks: counter.finish().map((kick) => ({ ...kick, t: Math.floor(kick.t - startsAt) })),
      quality: sets.map((set) => trackingQuality(sightings, set)),
    }),
  };
}
