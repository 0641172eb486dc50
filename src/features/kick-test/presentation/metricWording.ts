import type { Quantity } from '@/shared/domain/units';

import type { Change } from '../domain/comparison';
import type { Metric } from '../domain/measures';
import type { Wording } from './wording.types';

/** A `unit` is the same everywhere, and a `quantity` is in the reader's. With neither, a figure is a bare number. */
const STYLES: Record<Metric, { digits: number; quantity?: Quantity; unit?: string; percent?: true }> = {
  totalKicks: { digits: 0 },
  fatigue: { digits: 1, percent: true },
  decrement: { digits: 1, percent: true },
  asymmetry: { digits: 1, percent: true },
  velocity: { digits: 1, quantity: 'kickSpeed' },
  power: { digits: 0, unit: 'W' },
  height: { digits: 0, quantity: 'length' },
  recovery: { digits: 0, unit: 'bpm' },
  vo2: { digits: 0, unit: 'ml/kg/min' },
};

export const CAMERA_METRICS = ['velocity', 'power', 'height'] as const;

interface MetricWording {
  label: string;
  unit?: string;
  /** The label with its unit, for a table or a chart. */
  heading: string;
  /** How much of the stored value one shown unit is. */
  size: number;
  print(value: number): string;
}

export function metricWording(metric: Metric, { t, format }: Wording): MetricWording {
  const { digits, quantity, percent, unit: fixed } = STYLES[metric];
  const { symbol: unit, size } = quantity ? format.unit(quantity) : { symbol: fixed, size: 1 };
  const label = t(`kickTest.figure.${metric}`);
  return {
    label,
    unit,
    heading: unit ? `${label} (${unit})` : label,
    size,
    print: (value) => (percent ? format.percent(value, digits) : format.number(value / size, digits)),
  };
}

/** What is no clear change gets no figure, which rounding could lift over the threshold. */
export const changeText = ({ verdict, pct }: Change, { t, format }: Wording): string =>
  verdict === 'same' ? t('kickTest.compare.same') : (pct > 0 ? '+' : '−') + format.percent(Math.abs(pct), 1);

export const setName = (set: number, { t }: Wording): string => t('kickTest.set', { n: set + 1 });
