import FileDown from 'lucide-react-native/icons/file-down';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremium } from '@/features/premium';
import type { Report, ReportSection } from '@/shared/presentation/report.types';
import { Button } from '@/shared/ui/Button';

import { usePdfExport } from '../hooks/usePdfExport';

interface Props {
  /** A function, where the screen does not show the report and so has not made it. */
  report: Report | (() => Report);
  /** They come last in the PDF, before any details. On screen they have their own editable card. */
  notes?: string | null;
  disabled?: boolean;
}

export function ExportPdfButton({ report, notes, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const premium = usePremium();
  const { busy, exportPdf } = usePdfExport();
  const noted: ReportSection[] = notes
    ? [{ title: t('common.notes'), blocks: [{ kind: 'text', text: notes }] }]
    : [];

  async function make(): Promise<Report[]> {
    const made = typeof report === 'function' ? report() : report;
    return [{ ...made, sections: [...made.sections, ...noted] }];
  }

  return (
    <Button
      kind="secondary"
      icon={premium ? FileDown : Lock}
      label={t('pdf.export')}
      busy={busy}
      disabled={disabled}
      onPress={() => exportPdf(make)}
    />
  );
}
