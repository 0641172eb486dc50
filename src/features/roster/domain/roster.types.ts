import type { DayKey } from '@/shared/domain/day';
import type { Body, Sex } from '@/shared/domain/person.types';
import type { ProtocolId } from '@/shared/domain/protocol';

export const ROSTER_LIMITS = { rows: 2000, bytes: 5_000_000 };

/** Why a whole file is not read. */
export class RosterRefusal extends Error {
  constructor(readonly reason: 'tooLarge' | 'tooManyRows' | 'empty' | 'otherFormat' | 'damaged') {
    super(reason);
  }
}

export interface SheetRow {
  /** As the spreadsheet numbers it. */
  row: number;
  cells: string[];
}

/** Its rows that hold anything. */
export interface Sheet {
  name: string;
  rows: SheetRow[];
}

export const SET_ROLES = ['set1', 'set2', 'set3', 'set4', 'set5'] as const;

export const ROLES = [
  'name',
  'firstName',
  'lastName',
  'secondLastName',
  'sex',
  'birth',
  'age',
  'weight',
  'height',
  'inches',
  'leg',
  'testDay',
  ...SET_ROLES,
] as const;

/** What a column holds. */
export type Role = (typeof ROLES)[number];

export interface Column {
  /** Empty where the sheet has none. */
  heading: string;
  role: Role | null;
}

/** A sheet without its titles, headings and totals. */
export interface Table {
  name: string;
  columns: Column[];
  rows: SheetRow[];
}

/** One column, to be read as a whole: its other cells often settle what one of them means. */
export interface Cells {
  heading: string;
  values: string[];
}

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

type Answer = Sex | DateOrder | 'kg' | 'lb';

/** Something that the file leaves open. */
export interface Question<Option extends Answer = Answer> {
  topic: 'weightUnit' | 'letterM' | 'letterG' | 'birthOrder' | 'testOrder';
  /** A cell that it concerns. */
  sample: string;
  options: readonly Option[];
  guess: Option;
  /** Whether the guess may stand without an answer. */
  sure: boolean;
}

/** `testDay` dates the results of a sheet that has no column for it. */
export type Answers = Partial<Record<Question['topic'] | 'testDay', string>>;

/** Gives the coach's answer, or the guess until there is one. */
export type Ask = <Option extends Answer>(question: Question<Option>) => Option;

export interface OldResult {
  protocol: ProtocolId;
  day: DayKey;
  counts: number[];
}

/** One athlete as the roster has them. Someone who is already in Club needs only a name. */
export interface Entry {
  row: number;
  alias: string;
  body: Partial<Body>;
  results: OldResult[];
}

export interface Problem {
  row: number;
  alias: string;
  kind:
    | 'missing'
    | 'unreadable'
    | 'decimalFeet'
    | 'outOfRange'
    | 'tooLong'
    | 'garbled'
    | 'shifted'
    | 'repeated'
    | 'implausible'
    | 'future'
    | 'sets';
  role: Role;
  /** The cell, or for a repeat the earlier row's number. */
  value: string;
  /** What is left out because of it. */
  loses: 'row' | 'value' | 'result';
}
