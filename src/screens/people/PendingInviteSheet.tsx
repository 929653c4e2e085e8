import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { IconText } from '../../components/indicators/IconText';
import { Stack } from '../../components/layout/Stack';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { Typography } from '../../components/text/Typography';
import { AccountActionNotice } from '../../containers/AccountActionNotice';
import { useAccountAction } from '../../hooks/useAccountAction';
import type { Schemas } from '../../types/rows';
import { InviteCodeCard } from './InviteCodeCard';
import type { Invite } from './people-list';
import { InviteListRow } from './PeopleRows';
import { useSiteSummary } from './useSiteSummary';

export interface PendingInviteSheetProps {
  invite: Invite;
  onClose: () => void;
}

export function PendingInviteSheet({
  invite,
  onClose,
}: PendingInviteSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const siteSummary = useSiteSummary(invite);
  const [issuedInvite, setIssuedInvite] = useState<Schemas['IssuedInvite']>();
  const request = { path: { invite_id: invite.id } };

  const reissue = useAccountAction(async api =>
    setIssuedInvite(
      await api.request('post', '/invites/{invite_id}/reissue', request),
    ),
  );
  const revoke = useAccountAction(async api => {
    await api.request('delete', '/invites/{invite_id}', request);
    onClose();
    showToast({ message: t('people.pending.revoked') });
  });

  return (
    <BottomSheet isVisible title={t('people.pending.title')} onClose={onClose}>
      {issuedInvite ? (
        <Stack gap="lg">
          <Typography variant="paragraph" color="textSecondary">
            {t('people.issued.message', { count: 1 })}
          </Typography>
          <InviteCodeCard invite={issuedInvite} />
          <Button label={t('common.done')} onPress={onClose} />
        </Stack>
      ) : (
        <Stack gap="md">
          <InviteListRow invite={invite} />
          <IconText icon={MapPin} text={siteSummary} />
          <Typography variant="paragraph" color="textSecondary">
            {t('people.pending.message')}
          </Typography>
          <AccountActionNotice
            errorMessage={revoke.errorMessage ?? reissue.errorMessage}
          />
          <Button
            label={t('auth.code.resend')}
            isLoading={reissue.isPending}
            disabled={revoke.isPending}
            onPress={() => reissue.run()}
          />
          <Button
            variant="danger"
            label={t('people.pending.revoke')}
            isLoading={revoke.isPending}
            disabled={reissue.isPending}
            onPress={() => revoke.run()}
          />
        </Stack>
      )}
    </BottomSheet>
  );
}
