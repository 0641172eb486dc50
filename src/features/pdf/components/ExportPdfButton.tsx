import FileDown from 'lucide-react-native/icons/file-down';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremiumAction } from '@/features/premium';
import { useLanguage } from '@/i18n';
import { logError } from '@/infrastructure/errorLog';
import type { Report } from '@/shared/presentation/report.types';
import { Button } from '@/shared/ui/Button';
import { showToast } from '@/shared/ui/toast';

import { reportHtml, reportName } from '../presentation/reportHtml';
import { PRINTER_CSS, printReport } from '../native/printer';

interface Props {
  report: Report;
  /** They end the PDF. On screen they have their own editable card. */
  notes?: string | null;
  disabled?: boolean;
}

export function ExportPdfButton({ report, notes, disabled }: Props): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const { premium, run } = usePremiumAction();
  const [busy, setBusy] = useState(false);

  async function exportPdf(): Promise<void> {
    setBusy(true);
    const sections = notes
      ? [...report.sections, { title: t('common.notes'), blocks: [{ kind: 'text' as const, text: notes }] }]
      : report.sections;
    const html = reportHtml(
      { ...report, sections },
      { language, fontCss: PRINTER_CSS, noData: t('common.noData'), footer: t('pdf.madeWith') },
    );
    await printReport(html, reportName(report)).catch((error) => {
      logError('pdf.export', error);
      showToast(t('pdf.failed'), 'low');
    });
    setBusy(false);
  }

  return (
    <Button
      kind="secondary"
      icon={premium ? FileDown : Lock}
      label={t('pdf.export')}
      busy={busy}
      disabled={disabled}
      onPress={() => run(exportPdf)}
    />
  );
}
