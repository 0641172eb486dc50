import type { Dated } from './day';
import type { Doubt } from './doubt';
import type { HrSample, Physiology } from './heartRate.types';
import type { Body } from './person.types';
import type { Protocol } from './protocol';

export const LEGS = ['left', 'right'] as const;
export type Leg = (typeof LEGS)[number];

export const POSE_MODELS = ['full', 'lite'] as const;
export type PoseModel = (typeof POSE_MODELS)[number];

export const TEST_SOURCES = ['camera', 'video', 'hand'] as const;
export type TestSource = (typeof TEST_SOURCES)[number];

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
  /** Enough keypoints to show the kick again, packed as text. */
  replay?: string;
}

/** A coach's word on the camera's kick at `t`, or on one that it missed there. */
export interface Ruling {
  t: number;
  leg: Leg;
  counts: boolean;
}

export interface TestSet {
  /** The count that stands: `leftKicks + rightKicks`, unless a coach typed another. */
  kicks: number;
  /** The camera's own count, once a ruling has changed the legs' counts. */
  cameraKicks?: number;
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
  /** Over the slowest 3 s. Tests of format 1 lack it. */
  slowestFps?: number;
  flagged: boolean;
}

/** Only completed tests are stored. What lists load: a test without its kicks and samples. */
export interface KickTestSummary extends Dated {
  id: string;
  /** Null for the owner's own test. */
  athleteId: string | null;
  protocol: Protocol;
  source: TestSource;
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
  /** As the camera saw them. `rulings` say what a coach changed. */
  kicks: Kick[];
  rulings: Ruling[];
  hrSamples: HrSample[];
  body: Body;
  physiology: Physiology;
  /** Null in a test that was counted by hand. */
  poseModel: PoseModel | null;
}
