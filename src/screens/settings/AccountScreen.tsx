import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Lock from 'lucide-react-native/icons/lock';
import Mail from 'lucide-react-native/icons/mail';
import Trash2 from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../components/indicators/Chip';
import { Divider } from '../../components/layout/Divider';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { AccountActionNotice } from '../../containers/AccountActionNotice';
import { StackScreen } from '../../containers/StackScreen';
import { useStoreSelector } from '../../hooks/store';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { selectCurrentMember } from '../../redux/selectors/identity';
import { AccountGate, type AccountProps } from './AccountGate';
import { NameSheet } from './NameSheet';

function AccountDetails({ account }: AccountProps): JSX.Element {
  const { email, isEmailVerified, hasPassword } = account;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, role } = useStoreSelector(selectCurrentMember);
  const isReadOnly = useIsReadOnly();
  const [isEditingName, setIsEditingName] = useState(false);
  const isOwner = role === 'owner';

  const emailChip = isEmailVerified ? (
    <Chip label={t('settings.account.confirmed')} tone="success" />
  ) : (
    <Chip label={t('settings.account.unconfirmed')} tone="warning" />
  );

  return (
    <StackScreen title={t('settings.account.title')} isScrollable>
      <Stack gap="md">
        <AccountActionNotice />
        <View>
          <ListRow
            icon={User}
            title={t('settings.account.name')}
            subtitle={name}
            onPress={isReadOnly ? undefined : () => setIsEditingName(true)}
          />
          <ListRow
            icon={Mail}
            title={t('auth.fields.email')}
            subtitle={email}
            trailing={emailChip}
            onPress={
              isEmailVerified
                ? undefined
                : () => navigation.navigate('VerifyEmail')
            }
          />
          <ListRow
            icon={Lock}
            title={t('auth.fields.password')}
            subtitle={t(
              hasPassword
                ? 'settings.account.hasPassword'
                : 'settings.account.noPassword',
            )}
            onPress={() => navigation.navigate('NewPassword')}
          />
        </View>
        <Divider />
        <View>
          {isOwner && !isReadOnly && (
            <ListRow
              icon={ArrowRightLeft}
              title={t('settings.transfer.title')}
              subtitle={t('settings.transfer.summary')}
              onPress={() => navigation.navigate('TransferOwnership')}
            />
          )}
          <ListRow
            icon={Trash2}
            tone="danger"
            title={t(
              `settings.delete.title.${isOwner ? 'company' : 'account'}`,
            )}
            subtitle={t(
              `settings.delete.summary.${isOwner ? 'company' : 'account'}`,
            )}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </View>
      </Stack>
      {isEditingName && (
        <NameSheet name={name} onClose={() => setIsEditingName(false)} />
      )}
    </StackScreen>
  );
}

export function AccountScreen(): JSX.Element {
  const { t } = useTranslation();
  return (
    <AccountGate title={t('settings.account.title')}>
      {account => <AccountDetails account={account} />}
    </AccountGate>
  );
}
