import { useNavigation } from '@react-navigation/native';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../components/indicators/Notice';
import { MemberHeader } from '../components/navigation/MemberHeader';
import { SyncPill } from '../components/navigation/SyncPill';
import { useStoreSelector } from '../hooks/store';
import { useCheckInSummary } from '../hooks/useCheckInSummary';
import { useNow } from '../hooks/useNow';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { selectCurrentMember } from '../redux/selectors/identity';
import { canRetry, selectQueueItems } from '../redux/selectors/sync';
import { spacing } from '../themes/tokens';
import { formatDay } from '../utils/dates';
import { capitalize } from '../utils/text';
import { SubscriptionNotice } from './SubscriptionNotice';

export function TabHeader(): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const member = useStoreSelector(selectCurrentMember);
  const { isCheckedIn, subtitle, subtitleAction } = useCheckInSummary();
  const { label, tone, icon, isProminent } = useSyncSummary();
  const hasRetry = useStoreSelector(state =>
    selectQueueItems(state).some(canRetry),
  );
  const openSyncDetails = () => navigation.navigate('Sync');

  return (
    <>
      <MemberHeader
        name={member.name}
        title={capitalize(formatDay(useNow()))}
        subtitle={subtitle}
        subtitleAction={subtitleAction}
        isRingActive={isCheckedIn}
        trailing={
          !isProminent && (
            <SyncPill
              label={label}
              tone={tone}
              icon={icon}
              onPress={openSyncDetails}
            />
          )
        }
      />
      <View style={styles.notices}>
        {isProminent && (
          <Notice
            message={label}
            tone={tone}
            icon={icon}
            actionLabel={
              tone === 'danger' && hasRetry ? t('common.retry') : undefined
            }
            onPress={openSyncDetails}
          />
        )}
        <SubscriptionNotice />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  notices: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xs,
  },
});
