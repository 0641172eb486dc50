import { LEGS } from '@/shared/domain/kickTest.types';
import { clamp } from '@/shared/domain/numbers';
import type { Protocol } from '@/shared/domain/protocol';
import { type Drawing, linePath, type Point, type Shape } from '@/shared/presentation/charts/drawing';
import { type LegendItem, marker } from '@/shared/presentation/charts/marker';
import { linearScale } from '@/shared/presentation/charts/scale';
import type { ChartSpot, ReportBlock } from '@/shared/presentation/report.types';

import { cadenceWindowMs } from '../domain/evidence';
import type { Attempt } from '../domain/review';
import { setsOf } from '../domain/timetable';
import { MARKS } from './charts';
import { setName } from './metricWording';
import type { Wording } from './wording.types';

const STRIP = { height: 62, heading: 18, stem: 17, side: 12 };

const RULED = {
  rejected: { color: 'ink', marker: 'square', hollow: true },
  added: { color: 'ink', marker: 'diamond' },
} as const satisfies Record<string, Omit<LegendItem, 'label'>>;

const isRejected = ({ counts, tooLow }: Attempt): boolean => !counts && !tooLow;

const timeScale = ({ setMs }: Protocol, width: number) =>
  linearScale([0, setMs], [STRIP.side, width - STRIP.side]);

/** A strip a set, with a stem for each kick: up for the left leg, and down for the right. */
function timelineDrawing(attempts: Attempt[], protocol: Protocol, words: Wording, width: number): Drawing {
  const x = timeScale(protocol, width);
  const strokeWidth = width * protocol.sets > 5 * attempts.length ? 3 : 2;
  const strips = setsOf(protocol).flatMap(({ set, start }): Shape[] => {
    const top = set * STRIP.height;
    const middle = top + STRIP.heading + STRIP.stem + 2;
    const own = attempts.filter((kick) => kick.set === set);
    const at = ({ t, leg }: Attempt, out: number): Point => [
      x(t - start),
      middle + (leg === 'left' ? -out : out),
    ];
    const stems = LEGS.map((leg): Shape => {
      const counted = own.filter((kick) => kick.leg === leg && kick.counts);
      const d = counted.map((kick) => linePath([at(kick, 2), at(kick, STRIP.stem)])).join('');
      return { kind: 'path', d, stroke: MARKS[leg].color, strokeWidth };
    });
    const marks = own.flatMap((kick) => {
      if (kick.counts && kick.camera) return [];
      const mark = kick.tooLow ? MARKS.tooLow : RULED[kick.counts ? 'added' : 'rejected'];
      return marker(mark.marker, at(kick, kick.counts ? STRIP.stem : 8), 3, mark.color, 'hollow' in mark);
    });
    return [
      { kind: 'text', x: 0, y: top + 12, text: setName(set, words), bold: true, fill: 'ink' },
      { kind: 'line', x1: x(0), x2: x(protocol.setMs), y1: middle, y2: middle, stroke: 'hairline' },
      ...stems,
      ...marks,
    ];
  });

  const bottom = protocol.sets * STRIP.height;
  const windowMs = cadenceWindowMs(protocol);
  const seconds = Array.from({ length: Math.round(protocol.setMs / windowMs) + 1 }, (_, index): Shape => {
    const text = `${words.format.typed((index * windowMs) / 1000)} s`;
    return { kind: 'text', x: x(index * windowMs), y: bottom + 10, text, anchor: 'middle' };
  });
  return { width, height: bottom + 14, shapes: [...strips, ...seconds] };
}

export function timelineBlock(attempts: Attempt[], protocol: Protocol, words: Wording): ReportBlock {
  const { t } = words;
  const ruled = { rejected: attempts.some(isRejected), added: attempts.some(({ camera }) => !camera) };
  return {
    kind: 'chart',
    label: t('kickTest.section.timeline'),
    legend: [
      ...LEGS.map((leg) => ({ ...MARKS[leg], label: t(`kickTest.leg.${leg}`) })),
      { ...MARKS.tooLow, label: t('kickTest.figure.tooLow') },
      ...(['rejected', 'added'] as const).flatMap((kind) =>
        ruled[kind] ? { ...RULED[kind], label: t(`kickTest.review.${kind}`) } : [],
      ),
    ],
    draw: (width) => timelineDrawing(attempts, protocol, words, width),
  };
}

/** The kick nearest to a tap on the timeline, unless that set has none. */
export function kickAt(
  attempts: Attempt[],
  protocol: Protocol,
  { x, y, width }: ChartSpot,
): Attempt | undefined {
  const { set, start } = setsOf(protocol)[clamp(Math.floor(y / STRIP.height), 0, protocol.sets - 1)];
  const away = ({ t }: Attempt) => Math.abs(timeScale(protocol, width)(t - start) - x);
  return attempts.filter((kick) => kick.set === set).sort((a, b) => away(a) - away(b))[0];
}
