import type { ColorName, Tone } from '@/theme/palette';

import type { Drawing } from './charts/drawing';
import type { LegendItem } from './charts/marker';

export interface Stat {
  label: string;
  /** Null shows "No data". */
  value: string | null;
  unit?: string;
  note?: string;
  color?: ColorName;
}

export interface Remark {
  text: string;
  title?: string;
  tone?: Tone;
}

export interface Bar {
  label: string;
  value: string;
  /** Of the full width, 0 to 1. */
  fraction: number;
  color: ColorName;
}

/** The one figure that a report leads with, and what it means. */
export interface Verdict {
  kind: 'verdict';
  label: string;
  value: string;
  tone: Tone;
  title?: string;
  /** Worth a trophy. */
  triumph?: boolean;
  lines: string[];
  tags: string[];
  /** Stands beside the figure. */
  chart?: { label: string; draw(width: number): Drawing };
}

/** A place in a chart that was drawn this wide. */
export interface ChartSpot {
  x: number;
  y: number;
  width: number;
}

export type ReportBlock =
  | Verdict
  | { kind: 'stats'; stats: Stat[] }
  | { kind: 'ring'; fraction: number | null; color: ColorName; value: string; title: string; text: string }
  | { kind: 'bars'; bars: Bar[] }
  /** The first cell of a row names it. */
  | { kind: 'table'; head: string[]; rows: string[][] }
  /** `label` says in words what the chart shows. */
  | { kind: 'chart'; label: string; draw(width: number): Drawing; legend?: LegendItem[] }
  | { kind: 'remarks'; remarks: Remark[] }
  | { kind: 'text'; text: string; small?: boolean };

export interface ReportSection {
  title?: string;
  blocks: ReportBlock[];
  /** Folded away on screen, and after a page break in the PDF. */
  detail?: boolean;
}

/** A session report or a test result, already in the reader's language. The screen and the PDF both show it. */
export interface Report {
  eyebrow: string;
  title: string;
  subtitle: string;
  sections: ReportSection[];
}
