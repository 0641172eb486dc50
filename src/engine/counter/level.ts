import { clamp } from '@/shared/domain/numbers';

import type { Pose } from './poseHistory';
import { distance, type Joint, legPixels, PARTS } from './skeleton';

/** A lean up to the first angle is the athlete's stance. From the second it is all the phone's tilt. In radians. */
const LEAN = { stance: 0.07, tilt: 0.12 };
const MEMORY_FRAMES = 600;
/** Standing means feet within this many leg lengths of each other, and shoulders this far from them. */
const UPRIGHT_STANCE = { feetWithin: 0.6, shouldersBeyond: 1.35 };

/** Returns a function that turns each pose upright, in place. Without the camera's roll, the athlete is the plumb line. */
export function createLeveller() {
  let lean = 0;
  let frames = 0;
  const turn = { cos: 1, sin: 0, x: 0, y: 0 };

  function learn({ left, right }: Pose) {
    const legPx = Math.max(legPixels(left), legPixels(right));
    const across = (left.shoulder.x + right.shoulder.x - left.ankle.x - right.ankle.x) / 2;
    const up = (left.ankle.y + right.ankle.y - left.shoulder.y - right.shoulder.y) / 2;
    const tall = Math.hypot(across, up) > UPRIGHT_STANCE.shouldersBeyond * legPx && up > Math.abs(across);
    if (!tall || distance(left.ankle, right.ankle) > UPRIGHT_STANCE.feetWithin * legPx) return;
    frames = Math.min(frames + 1, MEMORY_FRAMES);
    lean += (Math.atan2(across, up) - lean) / frames;
  }

  function rotate(joint: Joint) {
    const x = joint.x - turn.x;
    const y = joint.y - turn.y;
    joint.x = turn.x + x * turn.cos + y * turn.sin;
    joint.y = turn.y - x * turn.sin + y * turn.cos;
  }

  function leanOfPicture(pose: Pose) {
    learn(pose);
    return lean * clamp((Math.abs(lean) - LEAN.stance) / (LEAN.tilt - LEAN.stance), 0, 1);
  }

  return (pose: Pose, roll: number | undefined) => {
    const tilt = roll === undefined ? leanOfPicture(pose) : -roll;
    if (!tilt) return;
    turn.cos = Math.cos(tilt);
    turn.sin = Math.sin(tilt);
    turn.x = pose.width / 2;
    turn.y = pose.height / 2;
    for (let i = 0; i < PARTS.length; i++) {
      rotate(pose.left[PARTS[i]]);
      rotate(pose.right[PARTS[i]]);
    }
  };
}
