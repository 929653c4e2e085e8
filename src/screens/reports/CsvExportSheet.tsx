import Clock from 'lucide-react-native/icons/clock';
import Table from 'lucide-react-native/icons/table';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useServices } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import type { ExportQuery } from '../../types/routes/reports';
import { ExportProgress } from './ExportProgress';
import { useExportDownload } from './useExportDownload';

export interface CsvExportSheetProps {
  month: string;
  siteId: string | undefined;
  onClose: () => void;
}

export function CsvExportSheet({
  month,
  siteId,
  onClose,
}: CsvExportSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { share } = useServices();
  const { fraction, downloadExport } = useExportDownload(siteId);
  // The sheet closes last: iOS cannot present the share sheet while a modal is being dismissed.
  const exportCsv = useAction(async (kind: ExportQuery['kind']) => {
    await share.shareFile(await downloadExport({ kind, month, siteId }));
    onClose();
  });

  return (
    <BottomSheet isVisible title={t('reports.export.csv')} onClose={onClose}>
      <Stack gap="sm">
        <ListRow
          icon={Table}
          title={t('reports.export.summary')}
          subtitle={t('reports.export.summaryDescription')}
          onPress={() => exportCsv.run('summary_csv')}
        />
        <ListRow
          icon={Clock}
          title={t('reports.export.timesheet')}
          subtitle={t('reports.export.timesheetDescription')}
          onPress={() => exportCsv.run('timesheet_csv')}
        />
        {exportCsv.isPending && <ExportProgress fraction={fraction} />}
        <ErrorNotice message={exportCsv.errorMessage} />
      </Stack>
    </BottomSheet>
  );
}
