import { changeText, metricsOf, metricWording, type Wording } from '@/features/kick-test';
import { daysBetween, type DayKey } from '@/shared/domain/day';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { protocolOf, type ProtocolId } from '@/shared/domain/protocol';
import { joined } from '@/shared/presentation/joined';
import type { ColorName } from '@/theme/palette';

import type { FigureColumn, SquadRow, SquadView } from '../domain/squad';

export interface SquadColumn {
  key: FigureColumn;
  heading: string;
  cell(row: SquadRow): string | null;
  /** The cell where it stands without its heading. */
  phrase(row: SquadRow): string | null;
  color?(row: SquadRow): ColorName | undefined;
}

export const fadeMetric = (protocol: ProtocolId): 'fatigue' | 'decrement' | undefined =>
  metricsOf(protocolOf(protocol)).find((metric) => metric === 'fatigue' || metric === 'decrement');

const CHANGE_COLORS = { better: 'good', same: 'secondary', worse: 'low' } as const;

/** The table's figures, on screen and on paper. With `today` a test has its age, and without it its date. */
export function squadColumns(protocol: ProtocolId, words: Wording, today?: DayKey): SquadColumn[] {
  const { t, format } = words;
  const plain = (key: FigureColumn, heading: string, cell: SquadColumn['cell']) => ({
    key,
    heading,
    cell,
    phrase: cell,
  });

  function measured(key: 'fade' | 'velocity', metric: Parameters<typeof metricWording>[0]): SquadColumn {
    const { label, heading, unit, print } = metricWording(metric, words);
    const cell = (row: SquadRow) => (row[key] === null ? null : print(row[key]));
    return {
      key,
      heading,
      cell,
      phrase: (row) => cell(row) && (unit ? `${cell(row)} ${unit}` : `${label} ${cell(row)}`),
    };
  }

  function when(day: DayKey): string {
    if (!today) return format.day(day, 'date');
    const count = daysBetween(day, today);
    return count > 0 ? t('club.squad.daysAgo', { count }) : t('common.tabs.today');
  }

  const fade = fadeMetric(protocol);
  return [
    plain('total', t('kickTest.figure.kicks'), ({ test }) => test && format.number(test.totalKicks)),
    {
      ...plain(
        'change',
        t('club.squad.change'),
        ({ change }) =>
          change && (change.verdict === 'same' ? t('club.squad.steady') : changeText(change, words)),
      ),
      color: ({ change }) => (change ? CHANGE_COLORS[change.verdict] : undefined),
    },
    ...(fade ? [measured('fade', fade)] : []),
    measured('velocity', 'velocity'),
    plain('tested', t('club.squad.tested'), ({ test }) => test && when(test.day)),
  ];
}

/** What a reader must know before trusting a test's figures. */
export const caveats = (test: KickTestSummary | null, { t }: Wording): string =>
  joined([
    test?.flagged && t('common.flagged'),
    test && test.source !== 'camera' && t(`kickTest.source.${test.source}`),
  ]);

/** Whom a filtered table holds. */
export const filterText = ({ sex, band }: SquadView, { t }: Wording): string =>
  joined([sex !== 'all' && t(`common.sex.${sex}`), band !== 'all' && t(`club.squad.band.${band}`)]);
