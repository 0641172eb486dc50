import type { Leg } from '@/shared/domain/kickTest.types';

import { STANDING } from './anatomy';
import { vertex } from './curves';
import type { FootReading } from './footReading';
import { GLIMPSED_MS, type Pause, type Swing } from './swing';
import { SwingMender, type SwingListener } from './swingMender';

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

/** The higher foot in a frame that showed it, and the step that brought it there. Heights are in leg lengths. */
interface Sighting {
  t: number;
  leg: Leg;
  foot: number;
  knee: number;
  /** The floor's row in the picture. */
  floorY: number;
  footBefore: number;
  stepMs: number;
}

const NEVER: Sighting = { t: -Infinity, leg: 'left', foot: 0, knee: 0, floorY: 0, footBefore: 0, stepMs: 0 };
const NO_PAUSE: Pause = { downMs: 0, broken: false, leapt: false };

const isRaised = (reading: FootReading) => reading.foot > STANDING.knee;

/** In mid-swing the floor stays where it was, so that a hop adds to the foot's height. */
function sightingAfter(last: Sighting, t: number, reading: FootReading, inSwing: boolean): Sighting {
  const floorY = inSwing ? Math.max(last.floorY, reading.supportY) : reading.supportY;
  const hop = isRaised(reading) ? Math.min(HIGHEST_HOP, (floorY - reading.supportY) / reading.legPx) : 0;
  const stepMs = Math.min(t - last.t, LONGEST_BLINK_MS);
  return {
    t,
    leg: reading.leg,
    foot: reading.foot + hop,
    knee: reading.knee,
    floorY,
    footBefore: last.foot,
    stepMs,
  };
}

/** Judges a sighting as the swing's top, now that the frame after it is known. */
function withTop(swing: Swing, at: Sighting, footAfter: number, stepMs: number): Swing {
  const reach = (foot: number, ms: number) => foot + (SHARPEST_TOP * ms) / 1000;
  const plausible = Math.max(reach(at.footBefore, at.stepMs), reach(footAfter, stepMs));
  const inAir = Math.min(at.footBefore, footAfter) > STANDING.knee / 2;
  const top = Math.min(plausible, inAir ? vertex(at.footBefore, at.foot, footAfter) : at.foot);
  return top > swing.top ? { ...swing, top, topT: at.t, kneeAtTop: at.knee } : swing;
}

function withFrame(swing: Swing | null, { t, leg, knee }: Sighting, seen: number, before: Pause): Swing {
  const so = swing ?? {
    start: t,
    frames: 0,
    topT: t,
    top: 0,
    kneeAtTop: knee,
    leftVotes: 0,
    votes: 0,
    before,
  };
  const leftVotes = so.leftVotes + (leg === 'left' ? 1 : -1) * seen ** 2;
  return { ...so, end: t, frames: so.frames + 1, leftVotes, votes: so.votes + seen ** 2 };
}

function withReading(pause: Pause, reading: FootReading, leapt: boolean, frameMs: number): Pause {
  // Legs that merge straight out of the air are the model's collapse. After a seen descent they only overlap.
  const collapsed = reading.state === 'merged' && (pause.broken || pause.downMs === 0);
  const downMs = isRaised(reading) || collapsed ? 0 : reading.seen * Math.min(frameMs, GLIMPSED_MS);
  return {
    downMs: pause.downMs + downMs,
    broken: pause.broken || leapt || collapsed || reading.seen < SURE,
    leapt,
  };
}

const isPastTop = ({ top, topT }: Swing, { t, foot }: Sighting) =>
  top - foot > PAST_TOP.drop || (t - topT > PAST_TOP.ms && foot <= top);

/** Cuts the stream of readings into swings: runs of frames with a foot above the knee. */
export class SwingFinder {
  private readonly mender: SwingMender;
  private swing: Swing | null = null;
  private pause = NO_PAUSE;
  private last = NEVER;
  private lastFrameT = -Infinity;

  constructor(listener: SwingListener) {
    this.mender = new SwingMender(listener);
  }

  push(t: number, reading: FootReading | null): void {
    const blinked = t - this.last.t > LONGEST_BLINK_MS;
    const shown = reading && reading.state !== 'hidden';
    if (blinked) this.close();
    if (blinked || !shown) this.pause = { ...this.pause, broken: true };
    if (shown) this.follow(t, reading);
    if (!this.swing) this.mender.idleAt(t);
    this.lastFrameT = t;
  }

  flush(): void {
    this.close();
    this.mender.idleAt(Infinity);
  }

  private follow(t: number, reading: FootReading) {
    const { last } = this;
    const now = sightingAfter(last, t, reading, this.swing !== null);
    const stepMs = t - last.t;
    const scissored = now.leg !== last.leg && Math.max(now.foot, last.foot) < SCISSOR_HEIGHT;
    if (!isRaised(reading) || scissored) this.close(now.foot, stepMs);
    else if (this.swing) this.swing = withTop(this.swing, last, now.foot, stepMs);

    const leapt = Math.abs(now.foot - last.foot) > (FASTEST_CLIMB * stepMs) / 1000;
    this.pause = withReading(this.pause, reading, leapt, t - this.lastFrameT);
    this.last = now;
    if (!isRaised(reading)) return;
    this.swing = withFrame(this.swing, now, reading.seen, this.pause);
    if (isPastTop(this.swing, now)) this.mender.pastTop(this.swing);
  }

  private close(footAfter = 0, stepMs = 0) {
    if (!this.swing) return;
    this.mender.add(withTop(this.swing, this.last, footAfter, stepMs));
    this.swing = null;
    this.pause = NO_PAUSE;
  }
}
