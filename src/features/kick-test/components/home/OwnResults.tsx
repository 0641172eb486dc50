import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHistoryStart } from '@/features/premium';
import { NextTest, useReadiness } from '@/features/readiness';
import { Section } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { TestRow } from '@/shared/ui/TestRow';

import { useTestFiles } from '../../hooks/queries';
import { TestProgress } from '../progress/TestProgress';

/** The owner's next test date, last results and progress, as far as their plan shows history. */
export function OwnResults(): ReactElement {
  const { t } = useTranslation();
  const from = useHistoryStart() ?? '';
  const readiness = useReadiness().data;
  const results = useTestFiles(null);
  return (
    <>
      {readiness && <NextTest readiness={readiness} />}
      <Loaded query={results}>
        {(files) => {
          const rows = Object.values(files).flatMap(({ tests, baseline }) => {
            const last = tests.at(-1);
            if (!last || last.day < from) return [];
            return <TestRow key={last.id} test={last} isBaseline={last.id === baseline?.id} />;
          });
          return rows.length > 0 && <Section title={t('kickTest.home.last')}>{rows}</Section>;
        }}
      </Loaded>
      <TestProgress />
    </>
  );
}
