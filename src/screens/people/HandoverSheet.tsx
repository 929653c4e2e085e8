import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { SelectField } from '../../components/inputs/SelectField';
import { Stack } from '../../components/layout/Stack';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Typography } from '../../components/text/Typography';
import { AccountActionNotice } from '../../containers/AccountActionNotice';
import { useAccountAction } from '../../hooks/useAccountAction';
import type { Member } from '../../types/rows';
import { useSuccessorOptions } from './useMemberOptions';

export type HandoverMode = 'deactivate' | 'reassign';

export interface HandoverSheetProps {
  member: Member;
  /** A deactivation may go without a successor. */
  mode: HandoverMode;
  openTaskCount: number | undefined;
  onClose: () => void;
}

export function HandoverSheet({
  member,
  mode,
  openTaskCount,
  onClose,
}: HandoverSheetProps): JSX.Element {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const successors = useSuccessorOptions(member);
  const [successorId, setSuccessorId] = useState('');
  const [isChoosing, setIsChoosing] = useState(false);
  const isDeactivation = mode === 'deactivate';
  const options = isDeactivation
    ? [{ value: '', label: t('people.handover.nobody') }, ...successors]
    : successors;

  const handOver = useAccountAction(async api => {
    const path = { member_id: member.id };
    await (isDeactivation
      ? api.request('post', '/members/{member_id}/deactivate', {
          path,
          body: { successorId: successorId || null },
        })
      : api.request('post', '/members/{member_id}/work/reassign', {
          path,
          body: { successorId },
        }));
  });

  async function confirmHandover(): Promise<void> {
    if (await handOver.run()) {
      onClose();
      showToast({ message: t(`people.handover.done.${mode}`) });
    }
  }

  const footer = (
    <Button
      variant={isDeactivation ? 'danger' : 'primary'}
      label={t(`people.handover.action.${mode}`)}
      disabled={!isDeactivation && !successorId}
      isLoading={handOver.isPending}
      onPress={confirmHandover}
    />
  );

  return (
    <BottomSheet
      isVisible
      title={t(`people.handover.title.${mode}`, { name: member.name })}
      footer={footer}
      onClose={onClose}
    >
      <Stack gap="lg">
        <Typography variant="paragraph" color="textSecondary">
          {t(`people.handover.message.${mode}`)}
        </Typography>
        <SelectField
          icon={UserRound}
          label={t('people.handover.successor')}
          value={options.find(option => option.value === successorId)?.label}
          placeholder={t('people.handover.choose')}
          hint={
            openTaskCount
              ? t('people.handover.hint', { count: openTaskCount })
              : undefined
          }
          onPress={() => setIsChoosing(true)}
        />
        <AccountActionNotice errorMessage={handOver.errorMessage} />
      </Stack>
      <OptionSheet
        isVisible={isChoosing}
        title={t('people.handover.successor')}
        options={options}
        value={successorId}
        onSelect={setSuccessorId}
        onClose={() => setIsChoosing(false)}
      />
    </BottomSheet>
  );
}
