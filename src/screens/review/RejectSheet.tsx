import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { ChoiceChips } from '../../components/inputs/ChoiceChips';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useRow } from '../../hooks/useRow';
import type { Submission } from '../../types/rows';
import {
  buildRejectionSchema,
  joinReasons,
  MAX_REASON_LENGTH,
} from './rejection-form';

const COMMON_REASONS = [
  'notClean',
  'missedArea',
  'supplies',
  'unclearPhoto',
  'wrongArea',
] as const;

export interface RejectSheetProps {
  isVisible: boolean;
  submission: Submission;
  errorMessage: string | undefined;
  onReject: (reason: string) => void;
  onClose: () => void;
}

/** Keeps its text while closed, so that the reviewer can look at the photos again. */
export function RejectSheet({
  submission,
  errorMessage,
  onReject,
  ...sheetProps
}: RejectSheetProps): JSX.Element {
  const { t } = useTranslation();
  const name = useRow('members', submission.memberId)?.name;
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(buildRejectionSchema(t)),
    defaultValues: { commonReasons: [], text: '' },
  });
  const { field } = useController({
    control,
    name: 'commonReasons',
    rules: { deps: 'text' },
  });
  const submitRejection = handleSubmit(values => onReject(joinReasons(values)));

  return (
    <BottomSheet
      {...sheetProps}
      title={t('review.rejectSheet.title', { title: submission.taskTitle })}
      footer={
        <>
          <ErrorNotice message={errorMessage} />
          <Button
            variant="danger"
            label={t('review.rejectSheet.confirm')}
            onPress={() => submitRejection()}
          />
        </>
      }
    >
      <ChoiceChips
        isMultiple
        label={t('review.rejectSheet.commonReasons')}
        value={field.value}
        onChange={field.onChange}
        options={COMMON_REASONS.map(key => {
          const label = t(`review.rejectSheet.reasons.${key}`);
          return { value: label, label };
        })}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('review.rejectSheet.reason')}
        placeholder={t('review.rejectSheet.placeholder', { name })}
        multiline
        maxLength={MAX_REASON_LENGTH}
      />
    </BottomSheet>
  );
}
