import UserPlus from 'lucide-react-native/icons/user-plus';
import { useMemo, useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { SearchField } from '../../components/inputs/SearchField';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { EmptyState } from '../../components/states/EmptyState';
import { AccountActionNotice } from '../../containers/AccountActionNotice';
import { CacheGate } from '../../containers/CacheGate';
import { QueryNotice } from '../../containers/QueryNotice';
import { StackScreen } from '../../containers/StackScreen';
import { SubscriptionNotice } from '../../containers/SubscriptionNotice';
import { useStoreSelector } from '../../hooks/store';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectMembers } from '../../redux/selectors/members';
import { selectIsOffline } from '../../redux/selectors/sync';
import type { RouteProps } from '../../types/routes/routes';
import { PendingInviteSheet } from './PendingInviteSheet';
import { buildPeopleItems, type Invite, type PeopleItem } from './people-list';
import { InviteListRow, MemberListRow } from './PeopleRows';
import { SeatCard } from './SeatCard';
import { usePeople } from './usePeople';

export function PeopleScreen({
  navigation,
}: RouteProps<'People'>): JSX.Element {
  const { t } = useTranslation();
  const members = useStoreSelector(selectMembers);
  const people = usePeople();
  const isOffline = useStoreSelector(selectIsOffline);
  const isReadOnly = useIsReadOnly();
  const { isRefreshing, onRefresh } = useSyncRefresh();
  const [search, setSearch] = useState('');
  const [openInvite, setOpenInvite] = useState<Invite | null>(null);
  const items = useMemo(
    () => buildPeopleItems(members, people.data, search),
    [members, people.data, search],
  );

  function renderItem({ item }: { item: PeopleItem }): JSX.Element {
    switch (item.type) {
      case 'section':
        return (
          <SectionHeader
            title={t(`people.sections.${item.id}`)}
            detail={String(item.count)}
          />
        );
      case 'member':
        return <MemberListRow member={item.member} />;
      case 'invite':
        return (
          <InviteListRow
            invite={item.invite}
            onPress={isReadOnly ? undefined : () => setOpenInvite(item.invite)}
          />
        );
    }
  }

  const header = (
    <Stack gap="md">
      {isReadOnly && <SubscriptionNotice />}
      {isOffline ? <AccountActionNotice /> : <QueryNotice query={people} />}
      <SeatCard usedSeatCount={people.data?.usedSeatCount} />
      <SearchField
        value={search}
        onChangeText={setSearch}
        label={t('people.search')}
      />
    </Stack>
  );
  const emptyState = (
    <CacheGate>
      <EmptyState
        illustration="search"
        title={t('people.noMatches.title')}
        message={t('people.noMatches.message')}
      />
    </CacheGate>
  );
  const footer = !isReadOnly && (
    <Button
      icon={UserPlus}
      label={t('people.invite.title')}
      onPress={() => navigation.navigate('Invite')}
    />
  );

  return (
    <StackScreen title={t('people.title')} footer={footer}>
      <List
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.id}
        getItemType={item => item.type}
        ItemSeparatorComponent={null}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyState}
        isRefreshing={isRefreshing}
        onRefresh={() => {
          onRefresh();
          people.refetch();
        }}
      />
      {openInvite && (
        <PendingInviteSheet
          invite={openInvite}
          onClose={() => setOpenInvite(null)}
        />
      )}
    </StackScreen>
  );
}
