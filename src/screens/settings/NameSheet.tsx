import { zodResolver } from '@hookform/resolvers/zod';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { FormTextField } from '../../components/forms/FormTextField';
import { Stack } from '../../components/layout/Stack';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { AccountActionNotice } from '../../containers/AccountActionNotice';
import { useAccountAction } from '../../hooks/useAccountAction';
import type { Schemas } from '../../types/rows';
import { buildNameSchema } from '../auth/account-fields';

export interface NameSheetProps {
  name: string;
  onClose: () => void;
}

export function NameSheet({ name, onClose }: NameSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: buildNameSchema(t) })),
    defaultValues: { name },
  });
  const save = useAccountAction((api, body: Schemas['NameChange']) =>
    api.request('put', '/account/name', { body }),
  );
  const submitForm = handleSubmit(async body => {
    if (await save.run(body)) {
      onClose();
    }
  });

  const footer = (
    <Button
      label={t('common.save')}
      isLoading={save.isPending}
      onPress={() => submitForm()}
    />
  );
  return (
    <BottomSheet
      isVisible
      title={t('settings.account.changeName')}
      footer={footer}
      onClose={onClose}
    >
      <Stack gap="lg">
        <FormTextField
          control={control}
          name="name"
          label={t('auth.fields.name')}
          hint={t('settings.account.nameHint')}
          autoFocus
          autoCapitalize="words"
          autoComplete="name"
          onSubmitEditing={() => submitForm()}
        />
        <AccountActionNotice errorMessage={save.errorMessage} />
      </Stack>
    </BottomSheet>
  );
}
