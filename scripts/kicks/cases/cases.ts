import type { KickerBody, Lens } from '@/engine';
import { createKicker } from '@/test/kicker';
import { type Camera, createCamera } from '@/test/kicker/camera';
import { createRandom, type Random } from '@/test/kicker/random';
import type { Performance } from '@/test/kicker/truth';

import { readCapture } from './capture';
import { splice } from './splice';

const DRAWN = 'drawn';
const BATCHES = [
  { first: 0, count: 160, tuning: true, performers: ['E1', 'N1', 'N3', 'N4', DRAWN] },
  { first: 1000, count: 40, tuning: true, performers: ['E3', 'N2', 'E3', 'N2', DRAWN] },
  { first: 2000, count: 20, tuning: false, performers: ['E1', 'N2', 'N1', 'E3', 'N3', 'N4', DRAWN] },
];

/** Constants are fitted on the tuning seeds, and never on the others. */
export const seedsFor = (tuning: boolean): number[] =>
  BATCHES.filter((batch) => batch.tuning === tuning).flatMap(({ first, count }) =>
    Array.from({ length: count }, (_, i) => first + i),
  );

const ROOMS = [
  'plain',
  'bag',
  'floor',
  'handheld',
  'wide',
  'dim',
  'baggy',
  'mirror',
  'class',
  'front',
] as const;
type Room = (typeof ROOMS)[number];

export interface Case extends Performance {
  seed: number;
  performer: string;
  room: Room;
  azimuthDeg: number;
  fps: number;
  body: KickerBody;
  legM: number;
  camera: Camera;
  /** What a phone's sensors would say, up to a degree out. */
  lens: Lens;
}

const KICKS = 20;
const STAND_MS = 1000;
const captures = new Map<string, ReturnType<typeof readCapture>>();

function captured(clone: string, performer: string, size: number, random: Random) {
  if (!captures.has(performer)) captures.set(performer, readCapture(clone, performer));
  const { clips, legM } = captures.get(performer)!;
  const tempo = random.between(0.95, 1.4);
  const style = { tempo, width: random.between(0.7, 1.05), lift: random.between(0.75, 1) };
  // Half of the athletes have a weaker leg.
  const gap = random.chance(0.5) ? 0 : 1;
  const vary = () => ({
    tempo: style.tempo * (1 + gap * random.within(0.07)),
    width: style.width + gap * random.within(0.1),
    lift: style.lift + gap * random.within(0.07),
  });
  const legs = { left: vary(), right: vary() };
  const plan = { standMs: STAND_MS, kicks: KICKS, periodMs: 740 / tempo, fatigue: random.between(0, 0.2) };
  return { ...splice(clips, { ...plan, size, legs }, random), legM: legM * size };
}

function drawn(seed: number, size: number, random: Random) {
  const legM = 0.9 * size;
  const kickMs = random.between(480, 680);
  const kicks = { kicks: KICKS, overMs: KICKS * kickMs, kickMs, rollDeg: random.between(20, 80) };
  const body = { heightCm: (100 * legM) / 0.53, weightKg: 60, legLengthCm: 100 * legM };
  const { durationMs, landmarksAt, ...kicker } = createKicker({
    seed,
    body,
    script: [{ stand: STAND_MS }, kicks, { stand: 300 }],
  });
  return { durationMs, landmarksAt, kicks: kicker.kicks, legM };
}

function placement(room: Room, legM: number, random: Random) {
  const usual = {
    azimuthDeg: random.between(-5, 45),
    heightM: random.between(0.75, 1.2),
    distanceM: legM * random.between(3.2, 4.2),
    rollDeg: random.within(1.5),
    fieldOfViewDeg: random.between(62, 72),
  };
  const askew = { azimuthDeg: random.between(0, 55), rollDeg: random.within(6) };
  if (room === 'floor') return { ...usual, ...askew, heightM: random.between(0.1, 0.45) };
  if (room === 'handheld') return { ...usual, ...askew, heightM: random.between(1.25, 1.6) };
  if (room === 'front') return { ...usual, azimuthDeg: random.between(50, 85) };
  if (room !== 'wide') return usual;
  const near = { distanceM: legM * random.between(2.4, 2.9), heightM: random.between(0.6, 1.1) };
  return { ...usual, ...near, fieldOfViewDeg: random.between(78, 90) };
}

/** The set that a seed stands for. `clone` is a clone of PaulMeinheit/Bachelor_Muay_Thai. */
export function caseOf(seed: number, clone: string): Case {
  const random = createRandom(seed);
  const room = ROOMS[seed % ROOMS.length];
  const { performers } = BATCHES.findLast(({ first }) => first <= seed) ?? BATCHES[0];
  const performer = performers[(seed + Math.floor(seed / ROOMS.length)) % performers.length];
  const size = random.chance(0.15) ? random.between(0.75, 0.9) : random.between(0.95, 1.08);
  const { legM, ...performance } =
    performer === DRAWN ? drawn(seed, size, random) : captured(clone, performer, size, random);

  const { azimuthDeg, ...place } = placement(room, legM, random);
  const tiltDeg = (Math.atan2(legM - place.heightM, place.distanceM) * 180) / Math.PI + random.within(3);
  const [width, height] = random.chance(0.6) ? [480, 640] : [640, 480];
  const side = random.chance(0.3) ? 180 - azimuthDeg : azimuthDeg;
  return {
    ...performance,
    seed,
    performer,
    room,
    azimuthDeg,
    legM,
    fps: room === 'dim' ? 24 : random.pick([15, 30, 30, 30, 30, 30, 30, 30]),
    body: { heightCm: (100 * legM) / 0.53, weightKg: 75 * legM ** 2, legLengthCm: 100 * legM },
    camera: createCamera(legM, { ...place, azimuthDeg: side, tiltDeg, width, height }),
    lens: {
      pitchDeg: tiltDeg + random.within(1),
      rollDeg: place.rollDeg + random.within(1),
      fovDeg: place.fieldOfViewDeg + random.within(1),
    },
  };
}
