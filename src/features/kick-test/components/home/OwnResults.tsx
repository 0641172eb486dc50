import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistoryStart } from '@/features/premium';
import { NextTest, useReadiness } from '@/features/readiness';
import { useFormat } from '@/i18n';
import type { KickTestSummary } from '@/shared/domain/kickTest.types';
import { MAIN_PROTOCOL } from '@/shared/domain/protocol';
import { AppText } from '@/shared/ui/AppText';
import { Chart } from '@/shared/ui/charts/DrawingView';
import { Card, Section } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { TestRow } from '@/shared/ui/TestRow';

import { useOwnTests } from '../../hooks/queries';
import { trendDrawing } from '../../presentation/trendDrawing';

/** As many as a phone has room to label. */
const TREND_TESTS = 8;

/** The owner's next test date, last result and trend, as far as their plan shows history. */
export function OwnResults(): ReactElement {
  const { t } = useTranslation();
  const from = useHistoryStart();
  const readiness = useReadiness().data;
  const results = useOwnTests({ protocol: MAIN_PROTOCOL.id, from, limit: TREND_TESTS });
  return (
    <>
      {readiness && <NextTest readiness={readiness} />}
      <Loaded query={results}>
        {({ tests, baseline }) =>
          tests.length > 0 && (
            <Section title={t('kickTest.home.last')}>
              <TestRow test={tests[0]} isBaseline={tests[0].id === baseline?.id} />
              {tests.length > 1 && (
                <Trend tests={[...tests].reverse()} baseline={baseline?.totalKicks ?? null} />
              )}
            </Section>
          )
        }
      </Loaded>
    </>
  );
}

function Trend({ tests, baseline }: { tests: KickTestSummary[]; baseline: number | null }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t('kickTest.home.trend');
  return (
    <Card>
      <AppText kind="label">{title}</AppText>
      <Chart
        label={`${title}: ${tests.map(({ totalKicks }) => totalKicks).join(', ')}`}
        draw={(width) => trendDrawing(tests, baseline, format, width)}
      />
      {baseline !== null && <AppText kind="caption">{t('kickTest.home.baseline', { n: baseline })}</AppText>}
    </Card>
  );
}
