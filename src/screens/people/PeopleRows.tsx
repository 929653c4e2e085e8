import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/icons/Icon';
import { Avatar } from '../../components/indicators/Avatar';
import { Chip } from '../../components/indicators/Chip';
import { ListRow } from '../../components/lists/ListRow';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { selectMemberId } from '../../redux/selectors/identity';
import { selectIsCheckedIn } from '../../redux/selectors/people';
import { useTheme } from '../../themes/theme';
import { radii } from '../../themes/tokens';
import type { Member } from '../../types/rows';
import { formatShortDate } from '../../utils/dates';
import type { Invite } from './people-list';
import { useSiteSummary } from './useSiteSummary';

export interface MemberListRowProps {
  member: Member;
}

export function MemberListRow({ member }: MemberListRowProps): JSX.Element {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSelf = useStoreSelector(selectMemberId) === member.id;
  const isCheckedIn = useStoreSelector(state =>
    selectIsCheckedIn(state, member.id),
  );
  const siteSummary = useSiteSummary(member);
  return (
    <ListRow
      leading={<Avatar name={member.name} isRingActive={isCheckedIn} />}
      title={member.name}
      subtitle={member.active ? siteSummary : t(`people.roles.${member.role}`)}
      trailing={isSelf && <Chip label={t('people.you')} />}
      onPress={() => navigation.navigate('Member', { memberId: member.id })}
    />
  );
}

export interface InviteListRowProps {
  invite: Invite;
  onPress?: () => void;
}

export function InviteListRow({
  invite,
  onPress,
}: InviteListRowProps): JSX.Element {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isExpired = Date.parse(invite.expiresAt) <= useNow();
  const role = t(`people.roles.${invite.role}`);
  const date = formatShortDate(invite.expiresAt);
  const placeholder = (
    <View style={[styles.placeholder, { borderColor: colors.textSecondary }]}>
      <Icon icon={Mail} size={18} color="textSecondary" />
    </View>
  );
  return (
    <ListRow
      leading={placeholder}
      title={invite.email}
      subtitle={isExpired ? role : t('people.pending.detail', { role, date })}
      trailing={
        isExpired && <Chip label={t('people.pending.expired')} tone="danger" />
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  placeholder: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radii.pill,
  },
});
