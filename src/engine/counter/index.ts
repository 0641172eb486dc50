export { type KickerBody, legLengthM } from './anatomy';
export { createFramingCheck, type Framing, FRAMING_PROBLEMS, type FramingProblem } from './framingCheck';
export { COUNTER_VERSION, createKickCounter, type KickCounter } from './kickCounter';
export { setFigures } from './setFigures';
export { createFeetCheck } from './feetCheck';
