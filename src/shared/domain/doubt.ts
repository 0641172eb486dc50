/** Why a figure was withheld instead of printed. */
export const DOUBTS = ['fewFrames', 'badAngle', 'lostFoot'] as const;
export type Doubt = (typeof DOUBTS)[number];
