import { useNavigation } from '@react-navigation/native';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import { useState, type JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/buttons/Button';
import { Chip } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { ListRow } from '../../components/lists/ListRow';
import { BottomSheet } from '../../components/sheets/BottomSheet';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRow';
import { formatShiftPeriod } from '../../i18n/attendance';
import { formatDay } from '../../utils/dates';
import { canWorkAt } from '../../utils/schedules';
import { capitalize } from '../../utils/text';
import { RepeatChip } from '../task-editor/RepeatChip';
import { CoverSheet } from './CoverSheet';

export interface ShiftSheetProps {
  shiftId: string;
  onClose: () => void;
}

export function ShiftSheet({
  shiftId,
  onClose,
}: ShiftSheetProps): JSX.Element | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const nowMs = useNow();
  const isReadOnly = useIsReadOnly();
  const [isCovering, setIsCovering] = useState(false);
  const shift = useRow('shifts', shiftId);
  const site = useRow('sites', shift?.siteId);
  const member = useRow('members', shift?.memberId);

  if (!shift || shift.deleted || !site || !member) {
    return null;
  }
  const isOver = Date.parse(shift.endsAt) <= nowMs;

  function editShift(): void {
    onClose();
    navigation.navigate('ShiftEditor', { shiftId });
  }

  const footer = (
    <>
      {!isOver && (
        <Button
          icon={Users}
          label={t('shifts.cover.open')}
          onPress={() => setIsCovering(true)}
        />
      )}
      <Button
        variant="outline"
        icon={Pencil}
        label={t('shifts.editor.editTitle')}
        onPress={editShift}
      />
    </>
  );

  return (
    <BottomSheet
      isVisible
      title={member.name}
      footer={!isReadOnly && footer}
      onClose={onClose}
    >
      <Row gap="sm" wrap>
        {shift.seriesId ? (
          <RepeatChip seriesId={shift.seriesId} />
        ) : (
          <Chip label={t('taskEditor.repeat.none')} />
        )}
        {!isOver && !canWorkAt(member, site) && (
          <Chip tone="danger" label={t('shifts.week.needsCover')} />
        )}
        {shift.isQueued && (
          <Chip tone="warning" label={t('tasks.card.waitingToSend')} />
        )}
      </Row>
      <Stack>
        <ListRow icon={MapPin} title={site.name} />
        <ListRow
          icon={Calendar}
          title={capitalize(formatDay(shift.startsAt, site.timeZone))}
        />
        <ListRow
          icon={Clock}
          title={formatShiftPeriod(t, shift, site.timeZone)}
        />
      </Stack>
      {isCovering && (
        <CoverSheet shift={shift} onClose={() => setIsCovering(false)} />
      )}
    </BottomSheet>
  );
}
