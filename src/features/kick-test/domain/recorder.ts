import { createFeetCheck, createKickCounter, type KickerBody, type PoseFrame } from '@/engine';
import type { Kick } from '@/shared/domain/kickTest.types';
import type { Protocol } from '@/shared/domain/protocol';

import { type Cue, createCueSheet, isCoaching } from './cues';
import { packReplay, REPLAY_SPAN, type Sighted } from './replay';
import { COUNTDOWN_MS, isDuring, lastSetEnd, LOST_AFTER_MS, setsOf, type Step, stepsOf } from './timetable';
import { type AnalysedFrame, isCrawling, type TrackingQuality, trackingQuality } from './trackingQuality';

/** How long "Higher" shows after a low attempt. */
const LOW_SHOWN_MS = 1200;
/** A test that ends with a set is watched this much longer, for the frames of its last kick. */
const FOLLOW_THROUGH_MS = 600;

/** What the screen shows. It changes with a second, a kick or a warning, never with a frame. */
export interface Live {
  step: Step;
  secondsLeft: number;
  /** Of this set, or in a rest of the one before. */
  kicks: number;
  /** Of the best set before this one. */
  bestBefore: number;
  warning: 'stepIntoFrame' | 'slowCamera' | 'higher' | null;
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
  const poses: Sighted[] = [];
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

  const bearsOnKicks = (t: number) =>
    sets.some(({ start, end }) => t >= start + REPLAY_SPAN.from && t < end + REPLAY_SPAN.to);

  function warningIn(set: Step, t: number): Live['warning'] {
    if (isCrawling(sightings, set)) return 'slowCamera';
    return t - lowAt < LOW_SHOWN_MS ? 'higher' : null;
  }

  function recorded(kick: Kick): Kick {
    const t = Math.floor(kick.t - startsAt);
    const replay = packReplay(poses, t);
    return replay ? { ...kick, t, replay } : { ...kick, t };
  }

  return {
    startsAt,

    addFrame(frame) {
      const sighting = { t: frame.t - startsAt, seen: showsFeet(frame) };
      sightings.push(sighting);
      if (sighting.seen) seenAt = sighting.t;
      if (frame.points && bearsOnKicks(sighting.t))
        poses.push({ t: sighting.t, points: frame.points.slice() });
      const kick = counter.push(frame);
      if (kick) tally(kick);
    },

    advance(now) {
      const t = now - startsAt;
      // The step follows from the time alone, so nothing can skip, pause or stretch one.
      const step =
        steps.find(({ end }) => t < end) ??
        (t < lastSetEnd(protocol) + FOLLOW_THROUGH_MS ? sets[sets.length - 1] : null);
      const kicking = step?.kind === 'set' && t < step.end;
      const lost = kicking && t - Math.max(seenAt, step.start) >= LOST_AFTER_MS;
      const due = cueDue(advancedTo, t);
      const cue = lost && !wasLost ? 'stepIntoFrame' : lost && due && isCoaching(due) ? null : due;
      advancedTo = t;
      wasLost = lost;
      if (!step) return { live: null, cue };

      const warning = lost ? 'stepIntoFrame' : kicking ? warningIn(step, t) : null;
      return {
        live: {
          step,
          secondsLeft: Math.max(0, Math.ceil((step.end - t) / 1000)),
          kicks: counts[step.set],
          bestBefore: Math.max(0, ...counts.slice(0, step.set)),
          warning,
        },
        cue,
      };
    },

    finish: () => ({
      protocol,
      kicks: counter.finish().map(recorded),
      quality: sets.map((set) => trackingQuality(sightings, set)),
    }),
  };
}
