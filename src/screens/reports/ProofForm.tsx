import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import FileText from 'lucide-react-native/icons/file-text';
import Link from 'lucide-react-native/icons/link';
import { useEffect, useState, type JSX } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { Notice } from '../../components/indicators/Notice';
import { ChoiceChips } from '../../components/inputs/ChoiceChips';
import type { Option } from '../../components/inputs/option';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { Typography } from '../../components/text/Typography';
import { FormDateTimeField } from '../../containers/DateTimeField';
import { useAction } from '../../hooks/useAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import type { Schemas } from '../../types/rows';
import { buildProofSchema, type ProofValues } from './proof-form';

export interface ProofFormProps {
  siteOptions: Option[];
  defaultValues: ProofValues;
  isOffline: boolean;
  onShareLink: (request: Schemas['ProofLinkRequest']) => Promise<void>;
}

const LIFETIMES_DAYS = [7, 30, 90];
const DEFAULT_LIFETIME_DAYS = 30;

export function ProofForm({
  siteOptions,
  defaultValues,
  isOffline,
  onShareLink,
}: ProofFormProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isReadOnly = useIsReadOnly();
  const [lifetimeDays, setLifetimeDays] = useState(DEFAULT_LIFETIME_DAYS);
  const { control, handleSubmit, trigger } = useForm({
    resolver: zodResolver(buildProofSchema(t)),
    defaultValues,
    mode: 'onChange',
  });
  const shareLink = useAction((values: ProofValues) =>
    onShareLink({ ...values, lifetimeDays }),
  );
  const openPdf = (values: ProofValues) =>
    navigation.navigate('PdfPreview', {
      query: { kind: 'evidence_pdf', ...values },
    });

  // The range's error is shown on `endDate`, and a change of `startDate` can resolve it.
  const startDate = useWatch({ control, name: 'startDate' });
  useEffect(() => {
    void trigger('endDate');
  }, [startDate, trigger]);

  return (
    <Stack gap="lg">
      <Typography variant="paragraph" color="textSecondary">
        {t('reports.proof.introduction')}
      </Typography>
      <FormSelectField
        control={control}
        name="siteId"
        label={t('reports.proof.site')}
        placeholder={t('reports.chooseSite')}
        icon={Building2}
        options={siteOptions}
      />

      <FormDateTimeField
        control={control}
        name="startDate"
        mode="date"
        label={t('reports.proof.startDate')}
      />

      <FormDateTimeField
        control={control}
        name="endDate"
        mode="date"
        label={t('reports.proof.endDate')}
      />

      {isReadOnly ? (
        <Notice tone="neutral" message={t('reports.proof.readOnly')} />
      ) : (
        <ChoiceChips
          label={t('reports.proof.lifetime')}
          options={LIFETIMES_DAYS.map(count => ({
            value: count,
            label: t('reports.proof.days', { count }),
          }))}
          value={lifetimeDays}
          onChange={setLifetimeDays}
        />
      )}
      {isOffline && (
        <Notice tone="warning" message={t('reports.proof.linksOffline')} />
      )}
      <ErrorNotice message={shareLink.errorMessage} />
      <Row gap="sm" wrap>
        <Button
          variant={isReadOnly ? 'primary' : 'outline'}
          icon={FileText}
          label={t('reports.export.pdf')}
          disabled={isOffline}
          onPress={() => handleSubmit(openPdf)()}
          style={styles.button}
        />
        {!isReadOnly && (
          <Button
            icon={Link}
            label={t('reports.proof.shareLink')}
            disabled={isOffline}
            isLoading={shareLink.isPending}
            onPress={() => handleSubmit(values => shareLink.run(values))()}
            style={styles.button}
          />
        )}
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
