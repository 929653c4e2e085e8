import { useNavigation } from '@react-navigation/native';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import Timer from 'lucide-react-native/icons/timer';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserX from 'lucide-react-native/icons/user-x';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToast } from '../../components/feedback/useToast';
import { Chip } from '../../components/indicators/Chip';
import { Notice } from '../../components/indicators/Notice';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { EmptyState } from '../../components/states/EmptyState';
import { CacheGate } from '../../containers/CacheGate';
import { StackScreen } from '../../containers/StackScreen';
import { SubscriptionNotice } from '../../containers/SubscriptionNotice';
import { useStoreSelector } from '../../hooks/store';
import { useAccountAction } from '../../hooks/useAccountAction';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useRow } from '../../hooks/useRow';
import { useServerQuery } from '../../hooks/useServerQuery';
import { selectCurrentMember } from '../../redux/selectors/identity';
import { selectIsCheckedIn } from '../../redux/selectors/people';
import type { RouteProps } from '../../types/routes/routes';
import type { Member, Schemas } from '../../types/rows';
import { canManageMember, canManageRole } from '../../utils/member-permissions';
import { HandoverSheet, type HandoverMode } from './HandoverSheet';
import { RoleRow, SitesRow } from './MemberAccessRows';
import { ProfileHeader } from './ProfileHeader';
import { SeatActionNotice } from './SeatActionNotice';
import { usePeople } from './usePeople';

type MemberChange = Schemas['MemberChanges'] | 'reactivate';

interface MemberDetailsProps {
  member: Member;
}

function MemberDetails({ member }: MemberDetailsProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const currentMember = useStoreSelector(selectCurrentMember);
  const isReadOnly = useIsReadOnly();
  const isCheckedIn = useStoreSelector(state =>
    selectIsCheckedIn(state, member.id),
  );
  const path = { member_id: member.id };
  const email = usePeople().data?.emailsByMemberId[member.id];
  const work = useServerQuery('/members/{member_id}/work', { path }).data;
  const [handoverMode, setHandoverMode] = useState<HandoverMode | null>(null);

  const save = useAccountAction((api, change: MemberChange) =>
    change === 'reactivate'
      ? api.request('post', '/members/{member_id}/reactivate', { path })
      : api.request('patch', '/members/{member_id}', { path, body: change }),
  );
  async function saveChange(change: MemberChange): Promise<void> {
    if (await save.run(change)) {
      showToast({ message: t('settings.saved') });
    }
  }

  const isRoleManaged = canManageRole(currentMember, member.role);
  const isFullyManaged = canManageMember(currentMember, member);
  const isEnabled = !isReadOnly && !save.isPending;
  const restriction = isRoleManaged ? 'otherSites' : 'ownerOnly';

  return (
    <Stack gap="lg">
      <ProfileHeader
        name={member.name}
        isRingActive={isCheckedIn}
        detail={email ?? t(`people.roles.${member.role}`)}
      >
        {!member.active && (
          <Chip label={t('people.member.deactivated')} tone="danger" />
        )}
      </ProfileHeader>
      {isReadOnly && <SubscriptionNotice />}
      <SeatActionNotice action={save} />
      <View aria-busy={save.isPending}>
        <RoleRow
          member={member}
          isEditable={isEnabled && isFullyManaged}
          onChange={saveChange}
        />
        <SitesRow
          member={member}
          isEditable={isEnabled && isRoleManaged}
          onChange={saveChange}
        />
        <ListRow
          icon={Timer}
          title={t('people.member.hours')}
          onPress={() =>
            navigation.navigate('MemberHours', { memberId: member.id })
          }
        />
        {!isReadOnly && (
          <ListRow
            icon={ArrowRightLeft}
            title={t('people.handover.action.reassign')}
            subtitle={
              work &&
              t('people.member.openTasks', { count: work.openTaskCount })
            }
            onPress={() => setHandoverMode('reassign')}
          />
        )}
        {!isReadOnly && isFullyManaged && member.active && (
          <ListRow
            icon={UserX}
            tone="danger"
            title={t('people.handover.action.deactivate')}
            onPress={() => setHandoverMode('deactivate')}
          />
        )}
        {!isReadOnly && isFullyManaged && !member.active && (
          <ListRow
            icon={UserCheck}
            tone="success"
            title={t('people.member.reactivate')}
            subtitle={t('people.member.reactivateHint')}
            onPress={() => saveChange('reactivate')}
          />
        )}
      </View>
      {!isFullyManaged && member.role !== 'owner' && (
        <Notice tone="neutral" message={t(`people.member.${restriction}`)} />
      )}
      {handoverMode && (
        <HandoverSheet
          member={member}
          mode={handoverMode}
          openTaskCount={work?.openTaskCount}
          onClose={() => setHandoverMode(null)}
        />
      )}
    </Stack>
  );
}

export function MemberScreen({ route }: RouteProps<'Member'>): JSX.Element {
  const { t } = useTranslation();
  const member = useRow('members', route.params.memberId);
  return (
    <StackScreen title={t('people.member.title')} isScrollable>
      {member ? (
        <MemberDetails member={member} />
      ) : (
        <CacheGate>
          <EmptyState
            illustration="search"
            title={t('people.member.missingTitle')}
            message={t('people.member.missingMessage')}
          />
        </CacheGate>
      )}
    </StackScreen>
  );
}
