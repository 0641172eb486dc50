import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { bodyLandmarks, LEFT } from '@/test/kicker/figure';
import { heading, length, minus, mix, step, UP, type Vector } from '@/test/kicker/vector';

export const CAPTURE_HZ = 120;
/** Frames kept on each side of a kick's top. */
export const CLIP_REACH = 72;

/** A right-legged kick along x, as 33 landmarks a frame. At its middle frame, the top, the left foot is on the origin. */
export type Clip = Vector[][];

const FILES = ['JointPositions', 'Heel_Position', 'CoG_Position', 'SegmentAngles'];
const HEADER_LINES = 5;
const LOWEST_TOP_M = 0.9;
/** A foot that seems to move faster, or to turn back up within the clip, had a marker knocked off. */
const FASTEST_MS = 12.5;
const RIGHT_ANKLE = LEFT.ankle + 1;

/** Visual3D's export: each signal has three columns, to the right, ahead and up. */
function readSignals(path: string): [string, number[][]][] {
  const lines = readFileSync(path, 'latin1').trimEnd().split(/\r?\n/);
  const rows = lines.slice(HEADER_LINES).map((line) => line.split('\t').map(Number));
  return lines[1]
    .split('\t')
    .flatMap((name, at) => (at % 3 === 1 ? [[name, rows.map((row) => row.slice(at, at + 3))]] : []));
}

function readFrames(folder: string): Vector[][] {
  const signals = Object.fromEntries(FILES.flatMap((file) => readSignals(join(folder, `${file}.txt`))));
  return signals.HEAD_ANGLE.map(([, , headTurn], frame) => {
    const at = (name: string): Vector => {
      const [right, ahead, up] = signals[name][frame];
      return [ahead, up, right];
    };
    const joints = (side: string, names: string[]) => names.map((name) => at(`${side}_${name}_POSITION`));
    const arms = ['L', 'R'].map((side) => {
      const [shoulder, elbow, wrist] = joints(side, ['SHOULDER', 'ELBOW', 'WRIST']);
      const fingers = mix(wrist, at(`${side}_Hand_CoG_pos`));
      return [shoulder, elbow, wrist, fingers, fingers, fingers];
    });
    const legs = ['L', 'R'].map((side) => {
      const heel = at(`${side}_HEEL`);
      return [...joints(side, ['HIP', 'KNEE', 'ANKLE']), heel, mix(heel, at(`${side}_Foot_CoG_pos`), 1.8)];
    });
    return bodyLandmarks(step(at('Head_CoG_pos'), [UP, 0.01]), heading(-headTurn), arms, legs);
  });
}

function isSound(clip: Clip) {
  const path = clip.map((points) => points[RIGHT_ANKLE]);
  return path.slice(1).every((point, i) => {
    const speed = CAPTURE_HZ * length(minus(point, path[i]));
    const nearTop = Math.abs(i - CLIP_REACH) < 12;
    return speed < FASTEST_MS && !(nearTop && i >= CLIP_REACH - 2 && speed > FASTEST_MS / 2);
  });
}

/** One performer's roundhouse kicks from a clone of PaulMeinheit/Bachelor_Muay_Thai, and their leg's length. */
export function readCapture(clone: string, performer: string): { clips: Clip[]; legM: number } {
  const frames = readFrames(join(clone, 'Raw_Data', performer, 'roundhouse'));
  const heights = frames.map((points) => points[RIGHT_ANKLE][1]);
  const clips = heights.flatMap((height, top) => {
    const [from, to] = [top - CLIP_REACH, top + CLIP_REACH + 1];
    if (from < 0 || to > frames.length || height < LOWEST_TOP_M) return [];
    if (height < Math.max(...heights.slice(from, to))) return [];
    const [x, , z] = frames[top][LEFT.ankle];
    return [frames.slice(from, to).map((points) => points.map((point) => minus(point, [x, 0, z])))];
  });
  const [hip, knee, ankle] = [LEFT.hip, LEFT.knee, LEFT.ankle].map((part) => frames[0][part]);
  const ankleM = Math.min(ankle[1], heights[0]);
  return {
    clips: clips.filter(isSound),
    legM: length(minus(hip, knee)) + length(minus(knee, ankle)) + ankleM,
  };
}
