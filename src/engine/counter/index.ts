export { type KickerBody, legLengthM } from './anatomy';
export {
  createFramingCheck,
  type Framing,
  type FramingHint,
  FRAMING_PROBLEMS,
  type FramingProblem,
} from './framingCheck';
export { COUNTER_VERSION, createKickCounter, type KickCounter } from './kickCounter';
export { RESOLVED_CHANGE, setFigures } from './setFigures';
export { createFeetCheck } from './feetCheck';
