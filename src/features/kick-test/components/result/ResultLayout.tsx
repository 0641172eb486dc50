import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import { type ReactElement, type ReactNode, useState } from 'react';

import { ExportPdfButton } from '@/features/pdf';
import { useHistoryStart } from '@/features/premium';
import type { KickTest } from '@/shared/domain/kickTest.types';
import type { ChartSpot } from '@/shared/presentation/report.types';
import { AppText } from '@/shared/ui/AppText';
import { Button } from '@/shared/ui/Button';
import { Columns } from '@/shared/ui/layout';
import { Loaded } from '@/shared/ui/Loaded';
import { ReportCard } from '@/shared/ui/report/ReportCard';
import { Screen } from '@/shared/ui/Screen';

import { attemptsOf } from '../../domain/review';
import { useTestFiles } from '../../hooks/queries';
import { useWording } from '../../hooks/useWording';
import { describeResult, type SectionId } from '../../presentation/describeResult';
import { kickAt } from '../../presentation/timeline';
import { KickReview } from '../review/KickReview';
import { CountSheet } from './CountSheet';

interface Props {
  test: KickTest;
  alias?: string;
  /** Takes a coach's corrections, and says whether it could. */
  onCorrected(test: KickTest): Promise<boolean>;
  notice?: ReactNode;
  /** The main action, before Export PDF. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A test's result, saved or not. */
export function ResultLayout({ test, alias, onCorrected, notice, footer, children }: Props): ReactElement {
  const words = useWording();
  const { t } = words;
  const from = useHistoryStart();
  const files = useTestFiles(test.athleteId);
  const [unfolded, setUnfolded] = useState(false);
  const [counting, setCounting] = useState(false);
  const [reviewFrom, setReviewFrom] = useState<number | null>(null);

  // Drawn without its comparisons until they are read, and if they cannot be: an unsaved result must stay in view.
  const report = describeResult(test, files.data?.[test.protocol.id] ?? null, words, { alias, from });
  // Exported any sooner, the PDF would lack the comparison and the remarks.
  const exportButton = <ExportPdfButton report={report} notes={test.notes} disabled={files.isPending} />;
  // On screen the timeline is the way into the review, so it stays in view.
  const details = report.sections.flatMap(({ id, detail }) => (detail && id !== 'timeline' ? id : []));
  const half = Math.ceil(details.length / 2);
  const cards = (...ids: SectionId[]) =>
    report.sections
      .filter(({ id }) => ids.includes(id))
      .map((section) => <ReportCard key={section.id} section={section} />);
  const timeline = report.sections.find(({ id }) => id === 'timeline');
  const reviewAt = (spot: ChartSpot) =>
    setReviewFrom(kickAt(attemptsOf(test), test.protocol, spot)?.t ?? null);

  return (
    <Screen
      back
      eyebrow={report.eyebrow}
      title={report.title}
      subtitle={report.subtitle}
      footer={footer ? <Columns first={footer} second={exportButton} /> : exportButton}
    >
      {files.isError && <Loaded query={files}>{() => null}</Loaded>}
      <Columns
        first={
          <>
            {cards('verdict')}
            {notice}
            {cards('remarks')}
          </>
        }
        second={
          <>
            {cards('figures')}
            {timeline && (
              <ReportCard section={timeline} onChartTap={reviewAt}>
                <AppText kind="caption">{t('kickTest.review.hint')}</AppText>
                <Button
                  kind="secondary"
                  icon={Play}
                  label={t('kickTest.review.open')}
                  onPress={() => setReviewFrom(0)}
                />
              </ReportCard>
            )}
            <Button
              kind="secondary"
              icon={Pencil}
              label={t('kickTest.result.correct')}
              onPress={() => setCounting(true)}
            />
          </>
        }
      />
      {details.length > 0 && (
        <Button
          kind="secondary"
          icon={unfolded ? ChevronUp : ChevronDown}
          label={t(`kickTest.result.${unfolded ? 'hideDetails' : 'showDetails'}`)}
          onPress={() => setUnfolded(!unfolded)}
        />
      )}
      {unfolded && (
        <Columns first={cards(...details.slice(0, half))} second={cards(...details.slice(half))} />
      )}
      {children}
      {counting && <CountSheet test={test} onCorrected={onCorrected} onClose={() => setCounting(false)} />}
      {reviewFrom !== null && (
        <KickReview
          test={test}
          from={reviewFrom}
          onCorrected={onCorrected}
          onClose={() => setReviewFrom(null)}
        />
      )}
    </Screen>
  );
}
