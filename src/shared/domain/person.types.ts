export const SEXES = ['male', 'female'] as const;
export type Sex = (typeof SEXES)[number];

export const LANGUAGES = ['en', 'es', 'ko', 'fr', 'vi'] as const;
export type Language = (typeof LANGUAGES)[number];

export const APP_ROLES = ['athlete', 'coach', 'both'] as const;
export type AppRole = (typeof APP_ROLES)[number];

export interface Body {
  sex: Sex;
  birthYear: number;
  weightKg: number;
  heightCm: number;
  /** Hip joint to floor, standing. */
  legLengthCm: number | null;
}

export interface Profile extends Body {
  id: string;
  hrMax: number | null;
  hrRest: number | null;
  language: Language;
  /** The upper limit of an adult's weight class. */
  weightClassKg?: number | null;
  role: AppRole;
}

export interface Athlete extends Body {
  id: string;
  alias: string;
  /** Epoch ms, like every instant in the data model. */
  createdAt: number;
}

/** An athlete as screens and reports name them: no other has this `alias`. */
export interface ClubAthlete extends Athlete {
  /** The alias as it is stored. */
  typedAlias: string;
}

export const PLANS = ['monthly', 'annual'] as const;
export type Plan = (typeof PLANS)[number];

export interface Entitlement {
  plan: Plan;
  premiumUntil: number;
}
