import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ExportPdfButton } from '@/features/pdf';
import { useFormat } from '@/i18n';
import type { KickTest } from '@/shared/domain/kickTest.types';
import { Columns } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { ReportCard } from '@/shared/ui/report/ReportCard';
import { Screen } from '@/shared/ui/Screen';

import { describeResult } from '../../presentation/describeResult';
import { useReferences } from '../../hooks/queries';

interface Props {
  test: KickTest;
  alias?: string;
  notice?: ReactNode;
  /** A control under the table of sets. */
  setsAction?: ReactNode;
  /** The main action, before Export PDF. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A test's result, saved or not. */
export function ResultLayout({ test, alias, notice, setsAction, footer, children }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();

  const references = useReferences(test);
  // Drawn without its comparisons until they are read, and if they cannot be: an unsaved result must stay in view.
  const report = describeResult(test, references.data ?? null, { t, format }, alias);
  // Exported any sooner, the PDF would lack the comparison and the remarks.
  const exportButton = <ExportPdfButton report={report} notes={test.notes} disabled={references.isPending} />;
  const cards = (evidence: boolean) =>
    report.sections
      .filter((section) => section.evidence === evidence)
      .map((section) => (
        <ReportCard key={section.id} section={section}>
          {section.id === 'sets' && setsAction}
        </ReportCard>
      ));
  return (
    <Screen
      back
      eyebrow={report.eyebrow}
      title={report.title}
      subtitle={report.subtitle}
      footer={footer ? <Columns first={footer} second={exportButton} /> : exportButton}
    >
      {notice}
      {references.isError && <Loaded query={references}>{() => null}</Loaded>}
      <Columns first={cards(false)} second={cards(true)} />
      {children}
    </Screen>
  );
}
