import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { usePremiumAction } from '@/features/premium';
import { useLanguage } from '@/i18n';
import { logError } from '@/infrastructure/errorLog';
import type { Report } from '@/shared/presentation/report.types';
import { showToast } from '@/shared/ui/toast';

import { PRINTER_CSS, printReport } from '../native/printer';
import { reportHtml, reportName } from '../presentation/reportHtml';

export interface PdfExport {
  busy: boolean;
  /** Prints one or more reports as one file, which is called after the first unless it has a `name`. */
  exportPdf(make: () => Promise<Report[]>, name?: string): void;
}

/** Without Premium it opens the offer instead. */
export function usePdfExport(): PdfExport {
  const { t } = useTranslation();
  const language = useLanguage();
  const { run } = usePremiumAction();
  const [busy, setBusy] = useState(false);

  function print(reports: Report[], given?: string): Promise<void> {
    const name = reportName(given ? { title: given, subtitle: '' } : reports[0]);
    const context = {
      name,
      language,
      fontCss: PRINTER_CSS,
      noData: t('common.noData'),
      footer: t('pdf.madeWith'),
    };
    return printReport(reportHtml(reports, context), name);
  }

  return {
    busy,
    exportPdf: (make, name) =>
      run(async () => {
        setBusy(true);
        await make()
          .then((reports) => print(reports, name))
          .catch((error) => {
            logError('pdf.export', error);
            showToast(t('pdf.failed'), 'low');
          });
        setBusy(false);
      }),
  };
}
