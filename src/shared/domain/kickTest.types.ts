import type { Dated } from './day';
import type { Doubt } from './doubt';
import type { HrSample, Physiology } from './heartRate.types';
import type { Body } from './person.types';
import type { Protocol } from './protocol';

export const LEGS = ['left', 'right'] as const;
export type Leg = (typeof LEGS)[number];

export const POSE_MODELS = ['full', 'lite'] as const;
export type PoseModel = (typeof POSE_MODELS)[number];

export interface Kick {
  /** Time of the top. In a stored test, ms from the start of set 1. */
  t: number;
  leg: Leg;
  /** An attempt that stayed under the counting height. It is shown and never counted. */
  tooLow: boolean;
  velocityMs: number | null;
  heightCm: number | null;
  powerW: number | null;
  doubt: Doubt | null;
}

export interface TestSet {
  /** The count that stands: the camera's, unless a coach corrected it. */
  kicks: number;
  /** The camera's own count is `leftKicks + rightKicks`. */
  leftKicks: number;
  rightKicks: number;
  tooLow: number;
  avgVelocityMs: number | null;
  avgPowerW: number | null;
  impactHeightCm: number | null;
  doubt: Doubt | null;
  trackedPct: number;
  longestHoleMs: number;
  fps: number;
  flagged: boolean;
}

/** Only completed tests are stored. What lists load: a test without its kicks and samples. */
export interface KickTestSummary extends Dated {
  id: string;
  /** Null for the owner's own test. */
  athleteId: string | null;
  protocol: Protocol;
  sets: TestSet[];
  totalKicks: number;
  flagged: boolean;
  /** The pulse at the end of the last set, and of the recovery after it. */
  hrEndSet3: number | null;
  hrEndRest3: number | null;
  hrRecovery: number | null;
  fatigueIndexPct: number | null;
  asymmetryPct: number | null;
  vo2Est: number | null;
  kcal: number | null;
  trimp: number | null;
  load: number;
  notes: string | null;
  counterVersion: number;
}

export interface KickTest extends KickTestSummary {
  kicks: Kick[];
  hrSamples: HrSample[];
  body: Body;
  physiology: Physiology;
  poseModel: PoseModel;
}
