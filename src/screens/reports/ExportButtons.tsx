import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { Row } from '../../components/layout/Row';
import { CsvExportSheet } from './CsvExportSheet';

export interface ExportButtonsProps {
  month: string;
  siteId: string | undefined;
  disabled: boolean;
}

export function ExportButtons({
  month,
  siteId,
  disabled,
}: ExportButtonsProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isCsvSheetOpen, setIsCsvSheetOpen] = useState(false);

  return (
    <>
      <Row gap="sm" wrap>
        <Button
          variant="outline"
          icon={Share2}
          label={t('reports.export.csv')}
          disabled={disabled}
          onPress={() => setIsCsvSheetOpen(true)}
          style={styles.button}
        />
        <Button
          icon={FileText}
          label={t('reports.export.pdf')}
          disabled={disabled}
          onPress={() =>
            navigation.navigate('PdfPreview', {
              query: { kind: 'summary_pdf', month, siteId },
            })
          }
          style={styles.button}
        />
      </Row>
      {isCsvSheetOpen && (
        <CsvExportSheet
          month={month}
          siteId={siteId}
          onClose={() => setIsCsvSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
