import { clamp, mean, sum } from '@/shared/domain/numbers';

import { FITTED } from './fitted';
import type { Footage } from './footage';
import { expectKick, slot, usualAhead, usualOut } from './kickShape';
import { createLeastSquares } from './leastSquares';
import type { Peak } from './peak';
import { nearestNode, nodeOf, NODES, TOP_PHASE } from './phase';
import {
  DELAY,
  expectTracks,
  flatPlace,
  HEADING,
  LIFT,
  OFFSET,
  type Reading,
  SLOWER,
  UNKNOWNS,
} from './reading';
import { radians } from './sight';
import { ANKLE, HIP, JOINTS } from './take';
import { viewpointOf } from './viewpoint';

export interface Path extends Reading {
  /** How badly the reading suits the footage and what is known of kicks. */
  cost: number;
  /** For each leg and node, the square of the distance from the ankle's track to the path. */
  ankleMisses: Float64Array[];
}

/** A set, worked out. */
export interface Measured {
  footage: Footage;
  path: Path;
  peak: Peak;
}

/** A flat picture has several readings, so the search starts from each of these headings and follows the best. */
const FIRST_HEADINGS_DEG = [-45, 5, 30, 55, 80];
const ROUNDS = { each: 3, best: 5 };
/** Standard errors that hold an unknown still, and that only keep its steps short. */
const [HELD, STEP] = [0.001, 0.5];
/** The sine of the heading beyond which kicks away from the camera get no less likely. */
const PLAINLY_AWAY = 0.4;

function firstReading(footage: Footage, heading: number): Reading {
  const { standing, upperBody, levelled, legs } = footage;
  let lens = viewpointOf(standing, upperBody, 0, heading);
  for (let round = 0; round < ROUNDS.each && !levelled; round++)
    lens = viewpointOf(standing, upperBody, lens.pitch + (lens.up - FITTED.lensUp) / lens.range, heading);

  const values = new Float64Array(UNKNOWNS);
  values[HEADING] = heading;
  const cos = Math.cos(heading);
  for (let node = 0; node < NODES; node++) {
    for (let joint = 0; joint < JOINTS.length; joint++) {
      const between = (axis: 'x' | 'y') => mean(legs.map(({ tracks }) => tracks[joint][axis][node])) ?? 0;
      const { x, y } = flatPlace(footage, lens, between('x'), between('y'));
      values.set(
        [x * cos + (1 - cos ** 2) * usualAhead(node, joint), y, usualOut(node, joint)],
        slot(node, joint),
      );
    }
  }
  return { values, lens };
}

/** One step of Gauss and Newton. The first keeps its heading and forgives more, so that the path can find its feet. */
function improved(footage: Footage, reading: Reading, first = false): Path {
  const { values, lens } = reading;
  const problem = createLeastSquares(UNKNOWNS);
  const legs = footage.legs.map((leg) => expectTracks(problem, footage, leg, reading, first ? 3 : 1));
  expectKick(problem, values);

  problem.expect(HEADING, 0, first ? HELD : STEP);
  const away = clamp(-Math.sin(values[HEADING]), 0, PLAINLY_AWAY);
  if (away) {
    problem.term(HEADING, away < PLAINLY_AWAY ? Math.cos(values[HEADING]) : 0);
    problem.equals(away, 1 / FITTED.awayError ** 2);
  }
  const legsDiffer = (unknown: number, error: number) => problem.expect(unknown, -values[unknown], error);
  legsDiffer(DELAY, FITTED.legDelay);
  legsDiffer(SLOWER, FITTED.legTempo);
  legsDiffer(LIFT, FITTED.legLift);
  legsDiffer(OFFSET, FITTED.legOffset);

  const changes = problem.solve();
  const next = values.map((value, i) => value + changes[i]);
  return {
    values: next,
    lens: viewpointOf(footage.standing, footage.upperBody, lens.pitch, next[HEADING]),
    cost: problem.misfit() + sum(legs.map((leg) => leg.forgiven)),
    ankleMisses: legs.map((leg) => leg.ankleMisses),
  };
}

/**
 * The usual kick's path in space. The two legs' kicks are nearly mirror images, so one camera sees the same path from
 * two sides; the bones' lengths give the depth that this leaves open.
 */
export function pathInSpace(footage: Footage): Path {
  const settled = (path: Path, rounds: number): Path =>
    rounds ? settled(improved(footage, path), rounds - 1) : path;
  const top = nearestNode(nodeOf(TOP_PHASE));
  const rightward = sum(footage.legs.map(({ tracks }) => tracks[ANKLE].x[top] - tracks[HIP].x[top])) > 0;
  const paths = FIRST_HEADINGS_DEG.map((degrees) => {
    const start = firstReading(footage, radians(rightward ? degrees : 180 - degrees));
    return settled(improved(footage, start, true), ROUNDS.each - 1);
  });
  return settled(
    paths.reduce((best, path) => (path.cost < best.cost ? path : best)),
    ROUNDS.best,
  );
}
