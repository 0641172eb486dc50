import {
  canBeBaseline,
  changeIn,
  changeText,
  seriesBlocks,
  seriesOf,
  type TestFile,
  type Wording,
} from '@/features/kick-test';
import { joined } from '@/shared/presentation/joined';
import type { Report, ReportSection, Stat } from '@/shared/presentation/report.types';

import { caveats } from './columns';

/** As many tests as keep the sheet to one page. */
const LISTED = 6;

/** One page for a parent, made of one athlete's tests alone. `file` holds at least one. */
export function progressSheet(alias: string, file: TestFile, words: Wording): Report {
  const { t, format } = words;
  const { tests, baseline } = file;
  const latest = tests[tests.length - 1];
  const { id: protocol } = latest.protocol;
  const series = seriesOf('totalKicks', file);
  const start = baseline && baseline.startedAt < latest.startedAt ? baseline : null;
  const change = start && canBeBaseline(latest) ? changeIn('totalKicks', start, latest) : null;
  const verdict = !canBeBaseline(latest) ? 'unsound' : (change?.verdict ?? 'first');

  const kicks = (label: string, test: typeof baseline | undefined): Stat[] =>
    test
      ? [
          {
            label,
            value: format.number(test.totalKicks),
            note: joined([format.day(test.day, 'date'), caveats(test, words)]),
          },
        ]
      : [];
  const stats = [
    ...kicks(t('club.sheet.latest'), latest),
    ...kicks(t('club.sheet.start'), start),
    ...kicks(t('club.sheet.best'), tests.length > 1 ? series.best?.test : null),
    ...(change && change.verdict !== 'same'
      ? [{ label: t('club.squad.change'), value: changeText(change, words) }]
      : []),
  ];
  const chart: ReportSection = {
    title: t('club.sheet.chart'),
    blocks: seriesBlocks(series, words),
  };
  const rows = tests
    .slice(-LISTED)
    .reverse()
    .map((test) => [
      joined([format.day(test.day, 'date'), caveats(test, words)]),
      ...(latest.sets.length > 1 ? latest.sets.map((_, set) => String(test.sets[set]?.kicks ?? '')) : []),
      format.number(test.totalKicks),
    ]);
  const setNames =
    latest.sets.length > 1 ? latest.sets.map((_, set) => t('kickTest.set', { n: set + 1 })) : [];

  return {
    eyebrow: t('club.sheet.title'),
    title: alias,
    subtitle: joined([t(`protocol.${protocol}`), format.day(latest.day, 'date')]),
    sections: [
      {
        blocks: [
          { kind: 'stats', stats },
          {
            kind: 'remarks',
            remarks: [
              {
                tone: verdict === 'better' ? 'good' : 'info',
                text: t(`club.sheet.verdict.${verdict}`, {
                  from: (start ?? latest).totalKicks,
                  to: latest.totalKicks,
                }),
              },
            ],
          },
        ],
      },
      ...(tests.length > 1 ? [chart] : []),
      {
        title: t('club.sheet.recent'),
        blocks: [
          {
            kind: 'table',
            head: [t('kickTest.compare.date'), ...setNames, t('kickTest.compare.total')],
            rows,
          },
        ],
      },
      {
        title: t('club.sheet.about'),
        blocks: [{ kind: 'text', text: `${t(`club.sheet.what.${protocol}`)} ${t('club.sheet.reading')}` }],
      },
    ],
  };
}
