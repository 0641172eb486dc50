import type { CameraPhase } from './camera.types';
import { blendIdentity, createIdentity, mismatch } from './identity';
import type { Identity, Picture } from './tracking.types';

/** A kicking athlete stays under this mismatch with their own standing self. */
export const DOUBTFUL_MISMATCH = 1;
/** Each second without the athlete, a poorer match will do: the light or their place may have changed. */
const LENIENCE_PER_MS = 1 / 1000;
const MAX_BYSTANDERS = 4;
/** A bystander is forgotten when this long a run of surveys has not seen them. */
const BYSTANDER_MEMORY_MS = 3000;
/** A tap stops outranking the centre when that person has been gone this long during framing. */
const TAP_MEMORY_MS = 5000;
/** Time constants with which the athlete's identity follows the tracked body. A rest teaches nothing. */
const LEARNING_MS = { framing: 300, set: 3000, doubtful: 12000 };
/** Someone smaller than this share of the picture's height is in the background, however central. */
const FOREGROUND_REACH = 0.2;

/** Who the athlete is, and who is known not to be. */
export interface AthleteLock {
  athlete: Identity;
  known: boolean;
  tapped: boolean;
  seenAt: number;
  bystanders: { identity: Identity; seenAt: number }[];
  surveyedAt: number;
}

export function createLock(): AthleteLock {
  'worklet';
  const bystanders = Array.from({ length: MAX_BYSTANDERS }, () => ({
    identity: createIdentity(),
    seenAt: -Infinity,
  }));
  return { athlete: createIdentity(), known: false, tapped: false, seenAt: 0, bystanders, surveyedAt: 0 };
}

export function lockOnto(lock: AthleteLock, body: Identity, t: number, tapped: boolean): void {
  'worklet';
  blendIdentity(lock.athlete, body, 1);
  lock.known = true;
  lock.tapped = tapped;
  lock.seenAt = t;
  for (const bystander of lock.bystanders) bystander.seenAt = -Infinity;
}

/** Whether the lock still goes to whoever is nearest the centre. */
export function isOpen(lock: AthleteLock, phase: CameraPhase, t: number): boolean {
  'worklet';
  return !lock.known || (phase === 'framing' && (!lock.tapped || t - lock.seenAt > TAP_MEMORY_MS));
}

/** Scaled so that the tracker's margin for changing person is a twentieth of the picture's width. */
export function offCentre(body: Identity, picture: Picture): number {
  'worklet';
  const across = body.x / picture.width - 0.5;
  const down = body.y / picture.height - 0.5;
  const background = Math.max(0, FOREGROUND_REACH - body.reach / picture.height);
  return 6 * (Math.hypot(across, down / 2) + 3 * background);
}

export function isRemembered(surveyedAt: number, seenAt: number): boolean {
  'worklet';
  return surveyedAt - seenAt < BYSTANDER_MEMORY_MS;
}

export function isBystander(lock: AthleteLock, body: Identity): boolean {
  'worklet';
  const fromAthlete = mismatch(lock.athlete, body);
  if (fromAthlete < DOUBTFUL_MISMATCH) return false;
  for (const { identity, seenAt } of lock.bystanders) {
    if (isRemembered(lock.surveyedAt, seenAt) && mismatch(identity, body) < fromAthlete / 2) return true;
  }
  return false;
}

/** Records someone seen beside the athlete, over their earlier record or else over the oldest. */
export function noteBystander(lock: AthleteLock, body: Identity, t: number): void {
  'worklet';
  let record = lock.bystanders[0];
  for (const bystander of lock.bystanders) {
    if (bystander.seenAt > -Infinity && mismatch(bystander.identity, body) < DOUBTFUL_MISMATCH / 2) {
      record = bystander;
      break;
    }
    if (bystander.seenAt < record.seenAt) record = bystander;
  }
  blendIdentity(record.identity, body, 1);
  record.seenAt = t;
}

/** The worst mismatch at which a body is taken for the missing athlete. */
export function tolerance(lock: AthleteLock, t: number): number {
  'worklet';
  return DOUBTFUL_MISMATCH + (t - lock.seenAt) * LENIENCE_PER_MS;
}

export function learn(
  lock: AthleteLock,
  body: Identity,
  phase: CameraPhase,
  t: number,
  elapsedMs: number,
): void {
  'worklet';
  lock.seenAt = t;
  if (phase === 'rest') return;
  const doubtful = phase === 'set' && mismatch(lock.athlete, body) > DOUBTFUL_MISMATCH;
  blendIdentity(lock.athlete, body, 1 - Math.exp(-elapsedMs / LEARNING_MS[doubtful ? 'doubtful' : phase]));
}
