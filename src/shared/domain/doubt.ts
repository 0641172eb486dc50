/** Why a figure was withheld instead of printed. Stored tests hold these names, so none may go. */
export const DOUBTS = [
  'fewFrames',
  'badAngle',
  'lostFoot',
  'fewKicks',
  'peopleBehind',
  'poorLight',
  'tiltedCamera',
  'oneLeg',
] as const;
export type Doubt = (typeof DOUBTS)[number];
