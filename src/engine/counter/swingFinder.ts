import { STANDING } from './anatomy';
import type { FootReading } from './footReading';
import { vertex } from './curves';
import { continues, counts, GLIMPSED_MS, joined, LONGEST_DROPOUT_MS, type Swing } from './swing';

/** In leg lengths a second. No foot rises or falls faster: such a step is the model's. */
const FASTEST_CLIMB = 17;
/** How far, in leg lengths a second, a true top can stand above the frames on both sides of it. */
const SHARPEST_TOP = 8;
/** A swing is past its top once the foot has dropped this far, or has gone no higher for this long. */
const PAST_TOP = { drop: 0.15, ms: 200 };
/** A foot unseen for longer may have landed, so what follows is judged as a swing of its own. */
const LONGEST_BLINK_MS = 140;
/** Under this height two legs can pass each other between frames. */
const SCISSOR_HEIGHT = 0.8;
/** How far the standing foot may hop or jump and still have its floor remembered. */
const HIGHEST_HOP = 0.3;

/** Under this visibility, a foot that seems to be down may as well be lost. */
const SURE = 0.5;

interface SwingListener {
  /** Once for each kick that counts, as soon as it is past its top. */
  onCounted(swing: Swing): void;
  /** Once for each swing of any height, when nothing more can be added to it. */
  onEnded(swing: Swing): void;
}

/** Cuts the stream of readings into swings, and mends those that a fault of the model split. */
export function createSwingFinder({ onCounted, onEnded }: SwingListener) {
  let current: Swing | null = null;
  /** The swing before, kept while `current` may yet turn out to continue it. */
  let earlier: Swing | null = null;
  let announcedUntil = -Infinity;
  const pause = { downMs: 0, broken: false, leapt: false };
  const last = { t: -Infinity, foot: 0, knee: 0, leg: 'left', footBefore: 0, stepMs: 0 };
  let lastFrameT = -Infinity;
  let floorY = 0;

  function announce(swing: Swing) {
    if (!counts(swing) || swing.start <= announcedUntil) return;
    announcedUntil = swing.start;
    onCounted(swing);
  }

  function endEarlier() {
    if (earlier) onEnded(earlier);
    earlier = null;
  }

  const whole = (swing: Swing) => (earlier && continues(earlier, swing) ? joined(earlier, swing) : swing);

  /** Judges the previous frame as a top, now that the frames on both sides of it are known. */
  function weighTop(swing: Swing, footAfter: number, stepMs: number) {
    const reach = (foot: number, ms: number) => foot + (SHARPEST_TOP * ms) / 1000;
    const plausible = Math.max(reach(last.footBefore, last.stepMs), reach(footAfter, stepMs));
    const inAir = Math.min(last.footBefore, footAfter) > STANDING.knee / 2;
    const height = Math.min(plausible, inAir ? vertex(last.footBefore, last.foot, footAfter) : last.foot);
    if (height <= swing.top) return;
    swing.top = height;
    swing.topT = last.t;
    swing.kneeAtTop = last.knee;
  }

  function closeCurrent(footAfter = 0, stepMs = 0) {
    if (!current) return;
    weighTop(current, footAfter, stepMs);
    const swing = whole(current);
    if (swing === current) endEarlier();
    announce(swing);
    earlier = swing;
    current = null;
    pause.downMs = 0;
    pause.broken = pause.leapt = false;
  }

  function rise(t: number, { leg, seen, knee }: FootReading, foot: number) {
    current ??= {
      start: t,
      end: t,
      frames: 0,
      topT: t,
      top: 0,
      kneeAtTop: knee,
      leftVotes: 0,
      votes: 0,
      before: { ...pause },
    };
    current.end = t;
    current.frames++;
    current.leftVotes += (leg === 'left' ? 1 : -1) * seen ** 2;
    current.votes += seen ** 2;
    const falling =
      current.top - foot > PAST_TOP.drop || (t - current.topT > PAST_TOP.ms && foot <= current.top);
    if (falling && current.start > announcedUntil) announce(whole(current));
  }

  function follow(t: number, reading: FootReading) {
    const stepMs = t - last.t;
    const raised = reading.foot > STANDING.knee;
    floorY = current ? Math.max(floorY, reading.supportY) : reading.supportY;
    const foot =
      reading.foot + (raised ? Math.min(HIGHEST_HOP, (floorY - reading.supportY) / reading.legPx) : 0);
    const leapt = Math.abs(foot - last.foot) > (FASTEST_CLIMB * stepMs) / 1000;
    const scissored = reading.leg !== last.leg && Math.max(foot, last.foot) < SCISSOR_HEIGHT;

    if (!raised || scissored) closeCurrent(foot, stepMs);
    else if (current) weighTop(current, foot, stepMs);

    // Legs that merge straight out of the air are the model's collapse. After a seen descent they only overlap.
    const collapsed = reading.state === 'merged' && (pause.broken || pause.downMs === 0);
    pause.broken ||= leapt || collapsed || reading.seen < SURE;
    pause.leapt = leapt;
    if (raised) rise(t, reading, foot);
    else if (!collapsed) pause.downMs += reading.seen * Math.min(t - lastFrameT, GLIMPSED_MS);

    last.footBefore = last.foot;
    last.stepMs = Math.min(stepMs, LONGEST_BLINK_MS);
    last.t = t;
    last.foot = foot;
    last.knee = reading.knee;
    last.leg = reading.leg;
  }

  return {
    push(t: number, reading: FootReading | null) {
      if (t - last.t > LONGEST_BLINK_MS) {
        closeCurrent();
        pause.broken = true;
      }
      if (reading && reading.state !== 'hidden') follow(t, reading);
      else pause.broken = true;
      if (earlier && !current && t - earlier.end > LONGEST_DROPOUT_MS) endEarlier();
      lastFrameT = t;
    },

    flush() {
      closeCurrent();
      endEarlier();
    },
  };
}
