import type { TFunction } from 'i18next';

import type { Format } from '@/i18n';
import { shiftDay, type DayKey } from '@/shared/domain/day';
import {
  barPath,
  linePath,
  type Drawing,
  type Point,
  type Shape,
} from '@/shared/presentation/charts/drawing';
import { marker, type LegendItem } from '@/shared/presentation/charts/marker';
import { niceTicks, plotFrame, xLabels } from '@/shared/presentation/charts/scale';
import type { Tone } from '@/theme/palette';

import { PRESENT_DAYS, type Course, type Projection } from '../domain/projection';
import type { ReadinessDay } from '../domain/readiness.types';
import { FORM_EDGES, formBand } from '../domain/trainingLoad';
import { FORM_TONES } from './tones';
import { levelText, metricText } from './wording';

const HEIGHT = 170;
const LABEL_PX = 56;
const LOOK = {
  past: { color: 'ink', marker: 'dash' },
  present: { color: 'secondary', marker: 'square' },
  taper: { color: 'info', marker: 'circle' },
} as const;

interface CourseText {
  name: string;
  detail: string;
  form: string;
  word: string;
  tone: Tone;
}

export function describeCourses(
  { present, taper }: Projection,
  day: DayKey,
  t: TFunction,
  format: Format,
): { courses: CourseText[]; legend: LegendItem[]; note: string } {
  const describe = ({ arrival }: Course, name: string, detail: string): CourseText => ({
    name,
    detail,
    form: metricText('form', arrival, format),
    word: levelText(formBand(arrival), t),
    tone: FORM_TONES[formBand(arrival)],
  });
  const courses = [
    describe(
      present,
      t('readiness.weeks.present'),
      t('readiness.weeks.presentLoad', { load: format.number(present.weeklyLoad) }),
    ),
  ];
  const legend: LegendItem[] = [
    { label: t('readiness.weeks.soFar'), ...LOOK.past },
    { label: courses[0].name, ...LOOK.present },
  ];
  const notes: string[] = [t('readiness.weeks.method')];
  if (taper) {
    const from = format.day(shiftDay(day, -taper.days));
    courses.push(
      describe(
        taper,
        t('readiness.weeks.taper'),
        t('readiness.weeks.taperLoad', { load: format.number(taper.weeklyLoad), from }),
      ),
    );
    legend.push({ label: courses[1].name, ...LOOK.taper });
    if (formBand(taper.arrival) !== 'fresh') notes.unshift(t('readiness.weeks.notFresh'));
  } else if (formBand(present.arrival) === 'fresh') notes.unshift(t('readiness.weeks.noTaper'));
  return { courses, legend, note: notes.join(' ') };
}

/** Each morning's form: four weeks as it was, then dashed to the competition. The fresh range is shaded. */
export function projectionChart(
  days: readonly ReadinessDay[],
  { present, taper }: Projection,
  width: number,
  format: Format,
): Drawing {
  const past = days.slice(-PRESENT_DAYS).flatMap(({ openingTsb }) => openingTsb ?? []);
  const [first, last] = [1 - past.length, present.forms.length];
  const values = [...past, ...present.forms, ...(taper?.forms ?? []), FORM_EDGES.ready, FORM_EDGES.fresh + 4];
  const plot = plotFrame({
    width,
    height: HEIGHT,
    xSpan: [first, last],
    yTicks: niceTicks(Math.min(...values), Math.max(...values), 5),
    yLabel: (form) => format.signed(form),
  });
  const placed = (forms: readonly number[], from: number): Point[] =>
    forms.map((form, index) => [plot.x(from + index), plot.y(form)]);

  function ahead(
    { forms, arrival }: Course,
    { color, marker: kind }: (typeof LOOK)['present' | 'taper'],
  ): Shape[] {
    return [
      {
        kind: 'path',
        d: linePath(placed([...past.slice(-1), ...forms], 0)),
        stroke: color,
        strokeWidth: 2,
        dash: '4 5',
      },
      marker(kind, [plot.x(last), plot.y(arrival)], 4.5, color),
    ];
  }

  const today = days[days.length - 1].day;
  const isClear = (at: number, of: number): boolean => Math.abs(plot.x(at) - plot.x(of)) > LABEL_PX;
  const labelled = [last, ...(isClear(0, last) ? [0] : []), ...(isClear(first, 0) ? [first] : [])];
  const shapes: Shape[] = [
    { kind: 'path', d: barPath(plot.left, plot.right, plot.top, plot.y(FORM_EDGES.fresh)), fill: 'infoTint' },
    ...plot.grid,
    { kind: 'line', x1: plot.x(0), x2: plot.x(0), y1: plot.top, y2: plot.bottom, stroke: 'inputBorder' },
    ...xLabels(
      plot,
      labelled.map((at) => ({ at, text: format.day(shiftDay(today, at), 'short') })),
    ),
    { kind: 'path', d: linePath(placed(past, first)), stroke: LOOK.past.color, strokeWidth: 1.5 },
    ...(taper ? ahead(taper, LOOK.taper) : []),
    ...ahead(present, LOOK.present),
  ];
  return { width, height: HEIGHT, shapes };
}
