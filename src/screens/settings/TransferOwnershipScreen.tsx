import { zodResolver } from '@hookform/resolvers/zod';
import UserRound from 'lucide-react-native/icons/user-round';
import type { JSX } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { FormSelectField } from '../../components/forms/FormSelectField';
import { Stack } from '../../components/layout/Stack';
import { AccountActionNotice } from '../../containers/AccountActionNotice';
import { StackScreen } from '../../containers/StackScreen';
import { SubscriptionNotice } from '../../containers/SubscriptionNotice';
import { useStoreSelector } from '../../hooks/store';
import { useAccountAction } from '../../hooks/useAccountAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { selectCurrentMember } from '../../redux/selectors/identity';
import type { Schemas } from '../../types/rows';
import { FormIntro } from '../auth/FormIntro';
import { useSuccessorOptions } from '../people/useMemberOptions';
import { AccountGate, type AccountProps } from './AccountGate';
import {
  buildCurrentPasswordSchema,
  CurrentPasswordField,
} from './CurrentPasswordField';

function TransferForm({ account }: AccountProps): JSX.Element {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const isReadOnly = useIsReadOnly();
  const options = useSuccessorOptions(useStoreSelector(selectCurrentMember));
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        memberId: z.string().min(1, t('settings.transfer.memberRequired')),
        currentPassword: buildCurrentPasswordSchema(t, account),
      }),
    ),
    defaultValues: { memberId: '', currentPassword: '' },
  });

  // The screen closes by itself when the member stops being the Owner.
  const transfer = useAccountAction(
    async (api, body: Schemas['OwnershipTransfer']) => {
      await api.request('post', '/company/transfer', { body });
      showToast({ message: t('settings.transfer.done') });
    },
  );

  const footer = (
    <>
      <AccountActionNotice errorMessage={transfer.errorMessage} />
      <Button
        variant="danger"
        label={t('settings.transfer.title')}
        isLoading={transfer.isPending}
        onPress={handleSubmit(body => transfer.run(body))}
      />
    </>
  );

  return (
    <StackScreen
      title={t('settings.transfer.title')}
      isScrollable
      footer={isReadOnly ? <SubscriptionNotice /> : footer}
    >
      <Stack gap="lg">
        <FormIntro
          heading={t('settings.transfer.heading')}
          message={t('settings.transfer.message')}
        />
        <FormSelectField
          control={control}
          name="memberId"
          icon={UserRound}
          label={t('settings.transfer.member')}
          placeholder={t('people.handover.choose')}
          options={options}
        />
        <CurrentPasswordField
          account={account}
          control={control}
          name="currentPassword"
        />
      </Stack>
    </StackScreen>
  );
}

export function TransferOwnershipScreen(): JSX.Element {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('settings.transfer.title')}>
      {account => <TransferForm account={account} />}
    </AccountGate>
  );
}
