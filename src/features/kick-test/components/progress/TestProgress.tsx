import { type ReactElement, useState } from 'react';

import { ExportPdfButton } from '@/features/pdf';
import { useHistoryStart } from '@/features/premium';
import type { Athlete } from '@/shared/domain/person.types';
import { PROTOCOL_IDS, type ProtocolId } from '@/shared/domain/protocol';
import { Choices } from '@/shared/ui/Choices';
import { Section } from '@/shared/ui/layout';
import { ReportCard } from '@/shared/ui/report/ReportCard';
import { Staged } from '@/shared/ui/Staged';

import type { Metric } from '../../domain/measures';
import { useTestFiles } from '../../hooks/queries';
import { useWording } from '../../hooks/useWording';
import { metricWording } from '../../presentation/metricWording';
import { allSeries, bestsSection, progressReport, seriesBlocks } from '../../presentation/progressReport';

/** Any figure over time, and the personal bests, of a Club athlete or else the owner. It takes two tests to show. */
export function TestProgress({ athlete }: { athlete?: Athlete }): ReactElement | null {
  const words = useWording();
  const { t } = words;
  const from = useHistoryStart() ?? '';
  const files = useTestFiles(athlete?.id ?? null).data;
  const [protocol, setProtocol] = useState<ProtocolId | null>(null);
  const [metric, setMetric] = useState<Metric | null>(null);

  const followed = PROTOCOL_IDS.flatMap((id) => {
    const tests = files?.[id].tests.filter(({ day }) => day >= from) ?? [];
    return files && tests.length > 1 ? { ...files[id], id, tests } : [];
  });
  if (followed.length === 0) return null;
  const file = followed.find(({ id }) => id === protocol) ?? followed[0];
  const all = allSeries(file);
  const series = all.find((some) => some.metric === metric) ?? all[0];
  const title = `${t(`protocol.${file.id}`)} · ${metricWording(series.metric, words).heading}`;
  return (
    <Section title={t('kickTest.progress.title')}>
      {followed.length > 1 && (
        <Choices
          label={t('common.tabs.test')}
          options={followed.map(({ id }) => ({ value: id, label: t(`protocol.${id}`) }))}
          value={file.id}
          onChange={(id) => setProtocol(id)}
        />
      )}
      {all.length > 1 && (
        <Choices
          scroll
          label={t('kickTest.progress.figure')}
          options={all.map((some) => ({
            value: some.metric,
            label: metricWording(some.metric, words).label,
          }))}
          value={series.metric}
          onChange={(chosen) => setMetric(chosen)}
        />
      )}
      <Staged>
        <ReportCard
          section={{ blocks: [{ kind: 'text', small: true, text: title }, ...seriesBlocks(series, words)] }}
        />
        {all.some(({ best }) => best) && <ReportCard section={bestsSection(all, words)} />}
        <ExportPdfButton report={() => progressReport(file, words, athlete?.alias)} />
      </Staged>
    </Section>
  );
}
