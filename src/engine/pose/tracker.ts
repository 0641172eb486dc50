import type { PoseFrame } from '../frame.types';
import type { CameraPhase } from './camera.types';
import {
  createLock,
  DOUBTFUL_MISMATCH,
  isBystander,
  isOpen,
  learn,
  lockOnto,
  noteBystander,
  offCentre,
  tolerance,
} from './athleteLock';
import { createCrop, createSighting, type BodyFinder } from './bodyFinder';
import { distance, mismatch } from './identity';
import { setUprightCrop } from './crop';
import { lookAtRoom } from './room';
import type { Crop, Picture, PoseDetector, Spot } from './tracking.types';

/** How often to look at who else is there. A set spends nothing on it until the tracked body is in doubt. */
const SURVEY_MS = { framing: 600, rest: 1000, set: Infinity };
/** How often to look at the room's light and uprights. A look costs five frames' work, so a set spends none. */
const ROOM_MS = { framing: 1200, rest: 3000, set: Infinity };
/** Doubt must last this long to be looked into, and the looks are this far apart. */
const DOUBT_MS = 100;
const RECHECK_MS = 250;
/** Another body takes over only when it suits this much better. */
const SWITCH_MARGIN = 0.3;
/** In reaches. Hips closer than this belong to one person, and hips move no faster than this. */
const SAME_PERSON = 0.35;
const MAX_SPEED_PER_MS = 3 / 1000;
/** In reaches. A tap farther than this from anyone's hips is ignored. */
const TAP_REACH = 1;

/** Follows one athlete from frame to frame, and looks at other people only when it has a reason to. */
export function createTracker(finder: BodyFinder): PoseDetector {
  'worklet';
  const frame: PoseFrame = { t: 0, width: 0, height: 0, points: null };
  const view = createCrop();
  const tapAt = { x: 0, y: 0 };
  let lock = createLock();
  let body = createSighting();
  let trial = createSighting();
  let found = false;
  let open = true;
  let scans = 0;
  let lookedAt = 0;
  let trustedAt = 0;
  let roomAt = 0;

  function takeTrial() {
    const previous = body;
    body = trial;
    trial = previous;
    found = true;
  }

  function follow(picture: Picture, elapsedMs: number) {
    found = false;
    if (!finder.inspect(picture, body, trial)) return;
    const jumped = distance(body, trial) > SAME_PERSON + MAX_SPEED_PER_MS * elapsedMs;
    if (!jumped && (open || !isBystander(lock, trial))) takeTrial();
  }

  /** Takes the body in `crop` if it suits better than the one in hand. */
  function consider(picture: Picture, crop: Crop) {
    if (!finder.inspect(picture, crop, trial)) return;
    const toBeat = open ? offCentre(body, picture) : mismatch(lock.athlete, body);
    const limit = found ? toBeat - SWITCH_MARGIN : open ? Infinity : tolerance(lock, frame.t);
    if (open && offCentre(trial, picture) < limit) {
      takeTrial();
      lockOnto(lock, body, frame.t, false);
    } else if (!open && mismatch(lock.athlete, trial) < limit && !isBystander(lock, trial)) {
      takeTrial();
    } else if (found && distance(body, trial) > SAME_PERSON && (open || toBeat < DOUBTFUL_MISMATCH)) {
      noteBystander(lock, trial, frame.t);
    }
  }

  /** Scans in turn the whole picture and a closer view, in which a small athlete's face is large enough to find. */
  function survey(picture: Picture) {
    const { width, height } = picture;
    const { athlete } = lock;
    if (scans++ % 2 === 0) setUprightCrop(view, width / 2, height / 2, Math.max(width, height) / 2);
    else if (open) setUprightCrop(view, width / 2, height / 2, Math.min(width, height) * 0.4);
    else setUprightCrop(view, athlete.x, athlete.y, athlete.reach * 1.5);

    const count = finder.scan(picture, view);
    for (let i = 0; i < count; i++) {
      if (!found || distance(body, finder.people[i]) > SAME_PERSON) consider(picture, finder.people[i]);
    }
    if (found && mismatch(lock.athlete, body) < DOUBTFUL_MISMATCH) lock.surveyedAt = frame.t;
  }

  /** The test is kicked on the spot, so the athlete's own place is the best guess, and it needs no face in view. */
  function checkAthletesPlace(picture: Picture) {
    const { x, y, reach } = lock.athlete;
    if (lock.known) consider(picture, setUprightCrop(view, x, y, reach));
  }

  function lockOntoTap(picture: Picture, tap: Spot) {
    tapAt.x = tap.x * picture.width;
    tapAt.y = tap.y * picture.height;
    const halfSide = Math.min(picture.width, picture.height) * 0.6;
    const count = finder.scan(picture, setUprightCrop(view, tapAt.x, tapAt.y, halfSide));
    let nearest = found ? Math.min(TAP_REACH, distance(body, tapAt)) : TAP_REACH;
    for (let i = 0; i < count; i++) {
      if (!finder.inspect(picture, finder.people[i], trial) || distance(trial, tapAt) >= nearest) continue;
      nearest = distance(trial, tapAt);
      takeTrial();
    }
    if (nearest < TAP_REACH) lockOnto(lock, body, frame.t, true);
  }

  function lookAround(picture: Picture, phase: CameraPhase) {
    const { t } = frame;
    if (!found || open || mismatch(lock.athlete, body) < DOUBTFUL_MISMATCH) trustedAt = t;
    const inDoubt = t - trustedAt >= DOUBT_MS && t - lookedAt >= RECHECK_MS;
    if (found && !inDoubt && t - lookedAt < SURVEY_MS[phase]) return;
    lookedAt = t;
    if (!found || inDoubt) checkAthletesPlace(picture);
    const settled = found && phase === 'set' && mismatch(lock.athlete, body) < DOUBTFUL_MISMATCH;
    if (!settled) survey(picture);
  }

  return {
    cropFor: () => (found ? body : null),
    detect(picture, t, phase, tap) {
      // A turned phone gives another picture, in which no remembered place means anything.
      if (picture.width !== frame.width || picture.height !== frame.height) {
        lock = createLock();
        found = false;
        frame.room = undefined;
      }
      const elapsedMs = Math.max(0, t - frame.t);
      frame.t = t;
      frame.width = picture.width;
      frame.height = picture.height;

      open = isOpen(lock, phase, t);
      if (found) follow(picture, elapsedMs);
      if (tap && phase !== 'set') lockOntoTap(picture, tap);
      else lookAround(picture, phase);
      if (found) learn(lock, body, phase, t, elapsedMs);
      if (found && (!frame.room || t - roomAt >= ROOM_MS[phase])) {
        frame.room = lookAtRoom(picture, lock, frame.room);
        roomAt = t;
      }
      frame.points = found ? body.points : null;
      return frame;
    },
  };
}
