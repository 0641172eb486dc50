import { runLegs, totalOf } from '@/shared/domain/runLegs';
import type { Session } from '@/shared/domain/session.types';
import { paceBasis, runSplits } from '@/shared/domain/splits';
import { clockText, NO_VALUE, paceText } from '@/shared/presentation/clockText';
import type { ReportBlock, ReportSection, Stat } from '@/shared/presentation/report.types';
import { routeDrawing } from '@/shared/presentation/routeDrawing';
import { breakNotes } from '@/shared/presentation/runNotes';

import type { Words } from './context.types';

export const ROUTE_HEIGHT = 240;
/** Less standing than this is the first and the last step. */
const LEAST_STANDING_SEC = 10;

const note = (text: string | null): ReportBlock[] => (text ? [{ kind: 'text', small: true, text }] : []);

export function runTotals(session: Session, { t, format }: Words): Stat[] {
  const { distanceM, activeSec, startedAt, endedAt } = session;
  if (!distanceM) return [];
  const { symbol, size } = format.unit('distance');
  const { seconds, metres } = paceBasis(session);
  const hasStood = (endedAt - startedAt) / 1000 - activeSec >= LEAST_STANDING_SEC;
  return [
    { label: t('run.distance'), value: format.amount('distance', distanceM, 2), unit: symbol },
    { label: t('run.pace'), value: paceText(seconds, metres, size), unit: `/${symbol}` },
    ...(hasStood ? [{ label: t('run.report.movingTime'), value: clockText(activeSec) }] : []),
  ];
}

/** What the totals leave out or take on trust. */
export function runNotes(session: Session, { t, format }: Words): ReportBlock[] {
  const { legs, isCorrected } = runLegs(session);
  const isKnown = isCorrected || (session.distanceM !== null && !session.route.length);
  const notes = breakNotes(session.routeBreaks, t, format, isKnown);
  if (!notes.length) return [];
  if (isKnown) notes.push(t('run.note.corrected'));
  else if (totalOf(legs, 'lost').seconds && totalOf(legs, 'moving').metres)
    notes.push(t('run.note.paceOfRest'));
  return [{ kind: 'remarks', remarks: [{ tone: 'fair', text: notes.join(' ') }] }];
}

export function splitsSection(session: Session, { t, format }: Words): ReportSection | null {
  const { symbol, size } = format.unit('distance');
  const splits = runSplits(session, size);
  if (!splits.length) return null;
  const speeds = splits.map(({ metres, seconds }) => seconds && metres / seconds);
  const bars = splits.map(({ metres, seconds, hasGap }, index) => ({
    label: `${symbol} ${format.typed(index + metres / size)}`,
    value: seconds ? `${hasGap ? '≈ ' : ''}${paceText(seconds, metres, size)} /${symbol}` : NO_VALUE,
    fraction: speeds[index] && speeds[index] / Math.max(...speeds),
    color: 'info' as const,
  }));
  const key = splits.some(({ hasGap, seconds }) => hasGap && seconds) ? t('run.report.splitsKey') : null;
  return { title: t('run.splits'), blocks: [{ kind: 'bars', bars }, ...note(key)] };
}

export const routeKey = ({ route, routeBreaks }: Session, { t }: Pick<Words, 't'>): string | null =>
  routeBreaks.some(({ start, end }) => start >= route[0].t && end <= route[route.length - 1].t)
    ? t('run.report.routeKey')
    : null;

export function routeSection(session: Session, words: Words): ReportSection | null {
  if (session.route.length < 2) return null;
  const title = words.t('run.report.route');
  const unit = words.format.units;
  const draw = (width: number) => routeDrawing(session, { width, height: ROUTE_HEIGHT }, unit);
  return { title, blocks: [{ kind: 'chart', label: title, draw }, ...note(routeKey(session, words))] };
}
