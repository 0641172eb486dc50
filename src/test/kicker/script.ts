import type { Leg } from '../../shared/domain/kickTest.types';
import type { Posture } from './figure';
import { DRILLS, kick, type Move, stance } from './moves';
import type { Random } from './random';
import { step, type Vector } from './vector';

interface KickStep {
  kicks: number;
  overMs: number;
  /** Taken in turn. Left, right by default. */
  legs?: Leg[];
  /** The ankle's top in leg lengths, so 1 is the hip. */
  height?: number;
  /** 0 is a front kick, 45 a bandal chagui (the default) and 90 a roundhouse. */
  rollDeg?: number;
  /** From foot-off to landing. By default as the cadence allows. */
  kickMs?: number;
  /** How far the athlete creeps toward the camera meanwhile. */
  towardCameraM?: number;
}

export type ScriptStep =
  | KickStep
  | { stand: number; towardCameraM?: number }
  | { drill: keyof typeof DRILLS; times: number; overMs: number };

interface TimedMove {
  move: Move;
  leg: Leg;
  top: number;
  halfMs: number;
  isKick: boolean;
}

const durationOf = (scriptStep: ScriptStep) => ('stand' in scriptStep ? scriptStep.stand : scriptStep.overMs);

function movesOf(scriptStep: ScriptStep, start: number, random: Random): TimedMove[] {
  if ('stand' in scriptStep) return [];
  const times = 'kicks' in scriptStep ? scriptStep.kicks : scriptStep.times;
  const period = scriptStep.overMs / times;
  return Array.from({ length: times }, (_, i) => {
    const top = start + (i + 0.5 + random.within(0.03)) * period;
    if ('drill' in scriptStep) {
      return {
        move: DRILLS[scriptStep.drill],
        leg: i % 2 ? 'right' : 'left',
        top,
        halfMs: period / 2,
        isKick: false,
      };
    }
    const {
      legs = ['left', 'right'],
      height,
      rollDeg = 45,
      kickMs = Math.min(620, 1.05 * period),
    } = scriptStep;
    const move = kick(height ?? 1.2 + random.within(0.06), rollDeg);
    return {
      move,
      leg: legs[i % legs.length],
      top,
      halfMs: (kickMs / 2) * (1 + random.within(0.04)),
      isKick: true,
    };
  });
}

/** Lays the script out in time. */
export function perform(script: ScriptStep[], towardCamera: Vector, random: Random, restingPosture = stance) {
  let durationMs = 0;
  const steps = script.map((scriptStep) => {
    const start = durationMs;
    durationMs += durationOf(scriptStep);
    const travelM = ('towardCameraM' in scriptStep && scriptStep.towardCameraM) || 0;
    return { start, end: durationMs, travelM, moves: movesOf(scriptStep, start, random) };
  });
  const moves = steps.flatMap((timed) => timed.moves);

  function postureAt(t: number): Posture {
    const posture = restingPosture();
    for (const { start, end, travelM } of steps) {
      if (t > start)
        posture.place = step(posture.place, [
          towardCamera,
          travelM * Math.min(1, (t - start) / (end - start)),
        ]);
    }
    for (const { move, leg, top, halfMs } of moves) {
      if (Math.abs(t - top) < halfMs) move(posture, (t - top) / halfMs, leg);
    }
    return posture;
  }

  return { durationMs, postureAt, kicks: moves.filter((timed) => timed.isKick) };
}
