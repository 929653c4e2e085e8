import Share2 from 'lucide-react-native/icons/share-2';
import { useEffect, useEffectEvent, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Illustration } from '../../components/illustrations/Illustration';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Notice } from '../../components/indicators/Notice';
import { Stack } from '../../components/layout/Stack';
import { ErrorState } from '../../components/states/ErrorState';
import { StackScreen } from '../../containers/StackScreen';
import { useServices } from '../../hooks/contexts';
import { useAction } from '../../hooks/useAction';
import type { SharedFile } from '../../services/share/share';
import { spacing } from '../../themes/tokens';
import type { RouteProps } from '../../types/routes/routes';
import { ExportProgress } from './ExportProgress';
import { useExportDownload } from './useExportDownload';

export function PdfPreviewScreen({
  route,
}: RouteProps<'PdfPreview'>): JSX.Element {
  const { query } = route.params;
  const { t } = useTranslation();
  const { share, views, crashReports } = useServices();
  const { fraction, downloadExport } = useExportDownload(query.siteId);
  const [file, setFile] = useState<SharedFile>();
  const [hasPreviewFailed, setHasPreviewFailed] = useState(false);
  const download = useAction(async () => setFile(await downloadExport(query)));
  const shareFile = useAction((sharedFile: SharedFile) =>
    share.shareFile(sharedFile),
  );
  const startDownload = useEffectEvent(() => download.run());
  useEffect(() => {
    void startDownload();
  }, []);

  function handlePreviewError(error: unknown): void {
    crashReports.recordError(error);
    setHasPreviewFailed(true);
  }

  const title = t(
    query.kind === 'evidence_pdf'
      ? 'reports.export.evidenceTitle'
      : 'reports.export.reportTitle',
  );

  if (download.errorMessage) {
    const isOffline = download.errorCode === 'network';
    return (
      <StackScreen title={title} isScrollable>
        <ErrorState
          isOffline={isOffline}
          message={
            isOffline ? t('reports.export.offline') : download.errorMessage
          }
          onRetry={() => download.run()}
        />
      </StackScreen>
    );
  }
  if (!file) {
    return (
      <StackScreen title={title}>
        <Stack gap="xxl" style={styles.progress}>
          <Illustration name="reports" />
          <ExportProgress fraction={fraction} />
        </Stack>
      </StackScreen>
    );
  }

  const footer = (
    <Stack gap="sm">
      {hasPreviewFailed && (
        <Notice tone="warning" message={t('reports.export.previewFailed')} />
      )}
      <ErrorNotice message={shareFile.errorMessage} />
      <Button
        icon={Share2}
        label={t('reports.export.share')}
        onPress={() => shareFile.run(file)}
      />
    </Stack>
  );
  return (
    <StackScreen title={title} footer={footer}>
      <views.PdfView
        uri={file.uri}
        onError={handlePreviewError}
        style={styles.preview}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  progress: { flex: 1, justifyContent: 'center', padding: spacing.xxxl },
  preview: { flex: 1 },
});
