/**
 * Every constant of the measuring that was fitted to footage, on the tuning seeds of `scripts/kicks/cases`. Those that
 * come from the body are in `anatomy.ts`. Lengths are in leg lengths and times in phases. An error is a standard one.
 */
export const FITTED = {
  /** The standing leg as the model draws it, from the ankle to between the hips. */
  standingLeg: 0.94,
  /** That leg alone, with the trunk, and up to the ears: each one's say in the scale, and what it loses seen from the front. */
  rulers: [
    { share: 0.75, aboveHips: 0, facingLoss: 0.06 },
    { share: 0.1, aboveHips: 0.565, facingLoss: 0.125 },
    { share: 0.15, aboveHips: 0.735, facingLoss: 0.08 },
  ],
  /** The steep part of a usual rise, and the share that a set's own has in its unit of time. */
  steepMs: 175,
  ownTiming: 0.41,

  // One frame: its error, and how far off its track, how unseen or how stalled (a second) it is when it loses trust.
  frameError: 0.031,
  strayFrame: 0.08,
  unseen: 0.1,
  stall: 0.9,

  // How far one kick departs from its leg's usual one, and how much a track bends from node to node.
  kickTempo: 0.125,
  kickLift: 0.1,
  kickOffset: 0.06,
  trackBend: 0.032,
  ankleTrackBend: 0.06,

  // The model's errors that no number of kicks averages out, what makes them worse, and from how many a track loses trust.
  hipError: 0.058,
  kneeError: 0.022,
  ankleError: 0.0175,
  depthError: 0.73,
  endOnPenalty: 1,
  behindPenalty: 1,
  scatterBias: 1,
  strayTrack: 1.1,

  // The bones as the model draws them: it sets the ankle a little up the shin, and too low when the shin looks short.
  thighError: 0.033,
  shinError: 0.023,
  shinLoss: 0.014,
  endOnShin: 0.35,

  // How far one leg departs from the mean of the two.
  legDelay: 0.1,
  legTempo: 0.035,
  legLift: 0.08,
  legOffset: 0.06,

  // The swing of a usual kick, and how far kicks depart from it.
  kneeOut: 0.22,
  footOut: 0.26,
  hipOutError: 0.08,
  outError: 0.33,
  foldError: 0.6,
  inwardError: 0.05,
  hipAheadError: 0.2,
  aheadError: 0.49,

  // Usual accelerations and jerks, the share of them that goes outward, and the foot's changes of speed before its peak.
  hipBend: 3,
  kneeBend: 16,
  ankleBend: 28,
  kneeJerk: 180,
  ankleJerk: 100,
  outwardEase: 0.58,
  gainsUntil: 0.08,
  gainError: 4.3,
  lossError: 0.7,

  // The height of a lens whose tilt is not known, and how far (as a sine) cameras stand behind the athlete.
  lensUp: 1.15,
  awayError: 0.05,

  // From the smoothed path to the true peak: the says of the sustained speed and the sideways part, and what smoothing takes.
  sustainedShare: 0.15,
  sidewaysSay: 0.65,
  peakGain: 1.135,
  /** Smoothing takes this much more from a peak for each node that it lies nearer the top than a slow stop's length. */
  stopGain: 0.013,
  slowStop: 8,
};

/** Beyond these signs of trouble, which `signs.ts` describes, a figure is withheld. Fitted in the same way. */
export const LIMITS = {
  away: 0.45,
  obliqueForHeight: 0.33,
  obliqueForVelocity: 0.6,
  frontal: 0.84,
  scatter: 0.075,
  discord: 0.08,
  frontalDiscord: 0.045,
  suspectPeak: 0.009,
  stride: 0.8,
  topDiscord: 0.1,
  steepness: 0.22,
};
