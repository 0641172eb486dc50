import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Files from 'lucide-react-native/icons/files';
import type { ReactElement } from 'react';

import { useWording } from '@/features/kick-test';
import { usePdfExport } from '@/features/pdf';
import { useToday } from '@/shared/hooks/useNow';
import { joined } from '@/shared/presentation/joined';
import { Button } from '@/shared/ui/Button';
import { VStack } from '@/shared/ui/layout';
import { Row } from '@/shared/ui/Row';
import { Sheet } from '@/shared/ui/Sheet';

import { useExportCsv } from '../hooks/mutations';
import { squadReport, type Selection } from '../presentation/squadReport';
import { progressSheets } from '../services/squadFiles';

export function ExportSheet({ selection, onClose }: { selection: Selection; onClose(): void }): ReactElement {
  const words = useWording();
  const { t, format } = words;
  const today = useToday();
  const { exportPdf, busy } = usePdfExport();
  const csv = useExportCsv();
  const { rows, protocol, scope } = selection;
  const tested = rows.flatMap(({ athlete, test }) => (test ? athlete : []));
  return (
    <Sheet
      visible
      title={t('club.export.title')}
      message={joined([t(`protocol.${protocol}`), scope, t('club.athletes', { count: rows.length })])}
      onClose={onClose}
      footer={
        <Button kind="secondary" label={t('common.close')} busy={busy || csv.writing} onPress={onClose} />
      }
    >
      <VStack gap="sm">
        <Row
          icon={FileText}
          title={t('club.export.squad')}
          detail={t('club.export.squadDetail')}
          disabled={busy || !tested.length}
          onPress={() => exportPdf(async () => [squadReport(selection, today, words)])}
        />
        <Row
          icon={Files}
          title={t('club.export.sheets')}
          detail={t('club.export.sheetsDetail')}
          disabled={busy || !tested.length}
          onPress={() =>
            exportPdf(
              () => progressSheets(tested, protocol, words),
              `${t('club.export.sheets')} ${format.day(today, 'date')}`,
            )
          }
        />
        <Row
          icon={FileSpreadsheet}
          title={t('club.export.csv')}
          detail={t('club.export.csvDetail')}
          onPress={() => csv.write(selection)}
        />
      </VStack>
    </Sheet>
  );
}
