import type { ColorName, Tone } from '@/theme/palette';

import type { FormBand } from '../domain/readiness.types';
import type { Level } from './statusSeries';

export const FORM_TONES: Record<FormBand, Tone> = {
  fresh: 'info',
  ready: 'good',
  tired: 'fair',
  overloaded: 'low',
};

/** Best first, which is the order of a legend. */
export const LEVEL_TONES: Record<Level, Tone> = {
  ...FORM_TONES,
  good: 'good',
  fair: 'fair',
  low: 'low',
  enough: 'good',
  short: 'fair',
  veryShort: 'low',
  normal: 'good',
  under: 'fair',
  farUnder: 'low',
  raised: 'fair',
  warning: 'low',
  unwell: 'low',
  noBaseline: 'info',
};

/** A tone as a ring, a bar or a dot. The amber that is dark enough for text looks brown as a shape. */
export const markColor = (tone: Tone): ColorName => (tone === 'fair' ? 'fairMark' : tone);
