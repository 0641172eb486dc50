import type { Wording } from '@/features/kick-test';
import type { DayKey } from '@/shared/domain/day';
import { median } from '@/shared/domain/numbers';
import type { ProtocolId } from '@/shared/domain/protocol';
import { joined } from '@/shared/presentation/joined';
import type { Report } from '@/shared/presentation/report.types';

import type { SquadRow } from '../domain/squad';
import { caveats, squadColumns } from './columns';

/** The table as it stands on screen. `scope` says whom it holds, if not everyone. */
export interface Selection {
  rows: SquadRow[];
  protocol: ProtocolId;
  scope: string;
}

export function squadReport({ rows, protocol, scope }: Selection, today: DayKey, words: Wording): Report {
  const { t, format } = words;
  const columns = squadColumns(protocol, words);
  const tested = rows.filter(({ test }) => test);
  const untested = rows.filter(({ test }) => !test).map(({ athlete }) => athlete.alias);
  const middle = median(tested.flatMap(({ test }) => (test && !test.flagged ? test.totalKicks : [])));
  const compared = rows.flatMap(({ change }) => change?.verdict ?? []);
  const tally = (verdict: string) =>
    compared.length ? format.number(compared.filter((each) => each === verdict).length) : null;
  return {
    eyebrow: t(`protocol.${protocol}`),
    title: t('club.squad.results'),
    subtitle: joined([format.day(today, 'date'), scope]),
    sections: [
      {
        blocks: [
          {
            kind: 'stats',
            stats: [
              { label: t('club.squad.withTest'), value: `${tested.length} / ${rows.length}` },
              { label: t('club.squad.median'), value: middle === null ? null : format.typed(middle) },
              { label: t('club.squad.gained'), value: tally('better') },
              { label: t('club.squad.lost'), value: tally('worse') },
            ],
          },
        ],
      },
      {
        blocks: [
          {
            kind: 'table',
            head: [t('club.squad.athlete'), ...columns.map(({ heading }) => heading)],
            rows: tested.map((row) => [
              joined([row.athlete.alias, caveats(row.test, words)]),
              ...columns.map(({ cell }) => cell(row) ?? '–'),
            ]),
          },
          { kind: 'text', small: true, text: t('club.squad.note') },
        ],
      },
      ...(untested.length
        ? [{ title: t('club.untested'), blocks: [{ kind: 'text' as const, text: untested.join(' · ') }] }]
        : []),
    ],
  };
}
