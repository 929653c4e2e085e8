import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Images from 'lucide-react-native/icons/images';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Timer from 'lucide-react-native/icons/timer';
import User from 'lucide-react-native/icons/user';
import Users from 'lucide-react-native/icons/users';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Notice } from '../../components/indicators/Notice';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { Typography } from '../../components/text/Typography';
import { useServices } from '../../hooks/contexts';
import { useStoreSelector } from '../../hooks/store';
import { useCheckInSummary } from '../../hooks/useCheckInSummary';
import { useServerQuery } from '../../hooks/useServerQuery';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import {
  selectCompany,
  selectCurrentMember,
} from '../../redux/selectors/identity';
import { selectActiveMemberCount } from '../../redux/selectors/people';
import { hasRole } from '../../utils/roles';
import { ProfileHeader } from '../people/ProfileHeader';
import { SubscriptionCard } from '../subscription/SubscriptionCard';
import { useStatusText } from '../subscription/useStatusText';
import { PreferenceRows } from './PreferenceRows';
import { SignOutRow } from './SignOutRow';

export function SettingsScreen(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { configuration } = useServices();
  const member = useStoreSelector(selectCurrentMember);
  const company = useStoreSelector(selectCompany);
  const memberCount = useStoreSelector(selectActiveMemberCount);
  const account = useServerQuery('/account', {}).data;
  const { isCheckedIn } = useCheckInSummary();
  const syncSummary = useSyncSummary();
  const subscriptionStatus = useStatusText();

  return (
    <Screen isScrollable hasTabBar>
      <Stack gap="lg">
        <ProfileHeader
          name={member.name}
          detail={t('settings.roleAtCompany', {
            role: t(`people.roles.${member.role}`),
            company: company.name,
          })}
          isRingActive={isCheckedIn}
        />
        {account?.isEmailVerified === false && (
          <Notice
            tone="warning"
            icon={MailWarning}
            message={t('settings.verifyEmail.title')}
            onPress={() => navigation.navigate('VerifyEmail')}
          />
        )}
        <SubscriptionCard />
        <View>
          {hasRole(member, 'manager') && (
            <ListRow
              icon={Users}
              title={t('people.title')}
              value={memberCount > 0 ? String(memberCount) : undefined}
              onPress={() => navigation.navigate('People')}
            />
          )}
          {hasRole(member, 'owner') && (
            <ListRow
              icon={CreditCard}
              title={t('subscription.title')}
              value={subscriptionStatus.label}
              onPress={() => navigation.navigate('Subscription')}
            />
          )}
          <ListRow
            icon={Timer}
            title={t('settings.myHours')}
            onPress={() => navigation.navigate('MyHours')}
          />
          <ListRow
            icon={Images}
            title={t('settings.mySubmissions')}
            onPress={() => navigation.navigate('MySubmissions')}
          />
          <ListRow
            icon={RefreshCw}
            title={t('sync.title')}
            value={syncSummary.label}
            onPress={() => navigation.navigate('Sync')}
          />
          <PreferenceRows />
          <ListRow
            icon={User}
            title={t('settings.account.title')}
            onPress={() => navigation.navigate('Account')}
          />
          <SignOutRow />
        </View>
        <Typography variant="footnote" color="textSecondary" align="center">
          {t('settings.version', { version: configuration.appVersion })}
        </Typography>
      </Stack>
    </Screen>
  );
}
