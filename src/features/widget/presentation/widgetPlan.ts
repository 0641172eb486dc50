import type { TFunction } from 'i18next';

import { basisText, recoveryMark, verdictText, type Readiness } from '@/features/readiness';
import type { Format } from '@/i18n/format';
import { instantAt, shiftDay } from '@/shared/domain/day';
import { palettes, type ColorName } from '@/theme/palette';

export type Scheme = keyof typeof palettes;

/** Finished words and colours: a widget runs outside the app, without its translations or theme. */
export interface WidgetCard {
  heading: string;
  advice: string;
  score: string;
  scoreLabel: string;
  colors: Record<Scheme, { ground: string; ink: string; secondary: string; score: string }>;
}

/** `current` until the instant `until`, and `expired` from then on. */
export interface WidgetPlan {
  current: WidgetCard;
  until: number;
  expired: WidgetCard;
}

function colorsFor(score: ColorName): WidgetCard['colors'] {
  const inScheme = (scheme: Scheme): WidgetCard['colors'][Scheme] => {
    const palette = palettes[scheme];
    return { ground: palette.surface, ink: palette.ink, secondary: palette.secondary, score: palette[score] };
  };
  return { light: inScheme('light'), dark: inScheme('dark') };
}

const invitation = (t: TFunction): WidgetCard => ({
  heading: t('common.tabs.today'),
  advice: t('devices.widget.open'),
  score: '',
  scoreLabel: '',
  colors: colorsFor('secondary'),
});

/** What shows before there is a profile, and after the data is deleted. */
export const emptyPlan = (t: TFunction): WidgetPlan => ({
  current: invitation(t),
  until: 0,
  expired: invitation(t),
});

export function widgetPlan(readiness: Readiness, t: TFunction, format: Format): WidgetPlan {
  const { today } = readiness;
  const { word, tone } = recoveryMark(today, t);
  const { from, sole } = basisText(today, t);
  return {
    current: {
      // The date, not "Today": the system may redraw a widget some time after midnight.
      heading: format.day(today.day),
      advice: verdictText(readiness, t, format).title,
      score: today.recovery === null ? '' : format.number(today.recovery),
      scoreLabel: sole ? `${word} · ${from}` : `${t('readiness.metric.recovery')}: ${word}`,
      colors: colorsFor(tone ?? 'secondary'),
    },
    until: instantAt(shiftDay(today.day, 1)),
    expired: invitation(t),
  };
}

export const cardAt = (plan: WidgetPlan, now: number): WidgetCard =>
  now < plan.until ? plan.current : plan.expired;
