import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons/Button';
import { useToast } from '../../components/feedback/useToast';
import { ErrorNotice } from '../../components/indicators/ErrorNotice';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { OptionList } from '../../components/sheets/OptionList';
import { Typography } from '../../components/text/Typography';
import { useStoreDispatch, useStoreSelector } from '../../hooks/store';
import { useAction } from '../../hooks/useAction';
import { useRow } from '../../hooks/useRow';
import { formatShiftPeriod } from '../../i18n/attendance';
import {
  selectCurrentMember,
  selectSiteTimeZone,
} from '../../redux/selectors/identity';
import { selectActiveMembers } from '../../redux/selectors/members';
import { selectShiftsByMember } from '../../redux/selectors/schedules';
import { enqueueOperation } from '../../redux/thunks/queue';
import { spacing } from '../../themes/tokens';
import type { Member } from '../../types/rows';
import type { Shift } from '../../types/schedules';
import { listCoverCandidates, type CoverCandidate } from './cover-candidates';

export interface CoverSheetProps {
  shift: Shift;
  onClose: () => void;
}

export function CoverSheet({ shift, onClose }: CoverSheetProps): JSX.Element {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();
  const [memberId, setMemberId] = useState<string>();
  const chosenMember = useRow('members', memberId);
  const absentMember = useRow('members', shift.memberId);
  const timeZone = useStoreSelector(state =>
    selectSiteTimeZone(state, shift.siteId),
  );
  const candidates = listCoverCandidates(
    shift,
    useStoreSelector(selectActiveMembers),
    useStoreSelector(selectCurrentMember),
    useStoreSelector(selectShiftsByMember),
  );

  const cover = useAction(async ({ id, name }: Member) => {
    await dispatch(
      enqueueOperation(
        {
          entity: 'shiftCover',
          op: 'update',
          entityId: shift.id,
          payload: { memberId: id },
        },
        { subject: name, baseUpdatedAt: shift.updatedAt },
      ),
    );
    onClose();
    showToast({ message: t('shifts.cover.done', { name }) });
  });

  function describeCandidate({
    isAtSite,
    overlappingShift,
  }: CoverCandidate): string {
    return overlappingShift
      ? t('shifts.cover.busy', {
          period: formatShiftPeriod(t, overlappingShift, timeZone),
        })
      : t(isAtSite ? 'shifts.cover.atSite' : 'shifts.cover.gainsSite');
  }

  const footer = (
    <>
      <ErrorNotice message={cover.errorMessage} />
      <Button
        label={
          chosenMember
            ? t('shifts.cover.confirm', { name: chosenMember.name })
            : t('shifts.cover.select')
        }
        disabled={!chosenMember}
        isLoading={cover.isPending}
        onPress={() => chosenMember && cover.run(chosenMember)}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={t('shifts.cover.title')}
      isScrollable={false}
      footer={footer}
      onClose={onClose}
    >
      <Typography
        variant="paragraph"
        color="textSecondary"
        style={styles.message}
      >
        {t('shifts.cover.message', {
          name: absentMember?.name,
          period: formatShiftPeriod(t, shift, timeZone),
        })}
      </Typography>
      <OptionList
        optionRole="radio"
        options={candidates.map(candidate => ({
          value: candidate.member.id,
          label: candidate.member.name,
          description: describeCandidate(candidate),
        }))}
        selectedValues={[memberId]}
        onPress={setMemberId}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
