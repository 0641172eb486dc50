/** Everything is stored and calculated in metric. These convert at the edge, for showing and typing. */
import type { NumberLimit } from './limits';
import { roundTo } from './numbers';

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export interface Unit {
  symbol: string;
  /** One of it, in the unit that is stored. */
  size: number;
  /** The most decimals that a field shows. */
  digits: number;
}

const MILE_M = 1609.344;
export const FOOT_IN = 12;

const unit = (symbol: string, size: number, digits: number): Unit => ({ symbol, size, digits });

const UNITS = {
  /** Stored in kg. */
  weight: { metric: unit('kg', 1, 2), imperial: unit('lb', 0.45359237, 1) },
  /** Stored in cm. */
  length: { metric: unit('cm', 1, 2), imperial: unit('in', 2.54, 1) },
  /** Stored in m. */
  distance: { metric: unit('km', 1000, 2), imperial: unit('mi', MILE_M, 2) },
  /** Stored in km/h. */
  speed: { metric: unit('km/h', 1, 2), imperial: unit('mph', MILE_M / 1000, 1) },
  /** Stored in m/s. */
  kickSpeed: { metric: unit('m/s', 1, 1), imperial: unit('mph', MILE_M / 3600, 1) },
} satisfies Record<string, Record<UnitSystem, Unit>>;

export type Quantity = keyof typeof UNITS;

export const unitOf = (quantity: Quantity, system: UnitSystem): Unit => UNITS[quantity][system];

/** A stored value as a field shows it. */
export const inUnit = (stored: number, { size, digits }: Unit): number => roundTo(stored / size, digits);

/** A typed value as it is stored. If it is what the field showed for `was`, then `was` stands and cannot drift. */
export const fromUnit = (typed: number, shownIn: Unit, was?: number | null): number =>
  typeof was === 'number' && inUnit(was, shownIn) === typed ? was : roundTo(typed * shownIn.size, 4);

/** A limit in the unit that is typed, rounded inward so that whatever passes it can be stored. */
export function limitIn({ min, max }: NumberLimit, { size, digits }: Unit): NumberLimit {
  const steps = (stored: number): number => roundTo((stored / size) * 10 ** digits, 6);
  return { min: Math.ceil(steps(min)) / 10 ** digits, max: Math.floor(steps(max)) / 10 ** digits };
}

export function feetAndInches(cm: number): [feet: number, inches: number] {
  const inches = inUnit(cm, UNITS.length.imperial);
  return [Math.floor(inches / FOOT_IN), roundTo(inches % FOOT_IN, 1)];
}

const IMPERIAL_REGIONS = ['US', 'LR', 'MM', 'AS', 'GU', 'MP', 'VI'];

export const usualUnits = (region: string | null): UnitSystem =>
  IMPERIAL_REGIONS.includes(region ?? '') ? 'imperial' : 'metric';
