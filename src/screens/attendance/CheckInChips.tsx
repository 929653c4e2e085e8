import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { JSX } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../../components/indicators/Chip';
import { Row } from '../../components/layout/Row';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { describeFlag, describeOutFlags } from '../../i18n/attendance';
import { selectCheckInsByMember } from '../../redux/selectors/attendance';
import { selectShiftsByMember } from '../../redux/selectors/schedules';
import {
  getLatenessMs,
  isForgotten,
  isUnconfirmed,
  isVerifiedOnSite,
  listWarningFlags,
  type CheckIn,
} from '../../utils/attendance';
import { formatDuration } from '../../utils/durations';

const EDIT_FLAGS = ['manualEntry', 'corrected'] as const;

export interface CheckInChipsProps {
  checkIn: CheckIn;
}

export function CheckInChips({ checkIn }: CheckInChipsProps): JSX.Element {
  const { t } = useTranslation();
  const nowMs = useNow();
  const latenessMs = useStoreSelector(state =>
    getLatenessMs(
      checkIn,
      selectShiftsByMember(state)(checkIn.memberId),
      selectCheckInsByMember(state)(checkIn.memberId),
    ),
  );
  const warnings = [
    ...listWarningFlags(checkIn, nowMs).map(flag =>
      describeFlag(t, flag, checkIn),
    ),
    ...describeOutFlags(t, checkIn),
  ];
  const editFlags = EDIT_FLAGS.filter(flag => checkIn.flags.includes(flag));
  const isConfirmed = checkIn.confirmedById !== null;
  const isPresent = !checkIn.outAt && !isForgotten(checkIn, nowMs);

  return (
    <Row gap="xs" wrap>
      {isUnconfirmed(checkIn) && (
        <Chip tone="danger" label={t('attendance.status.unconfirmed')} />
      )}
      {isConfirmed && editFlags.length === 0 && (
        <Chip
          tone="success"
          icon={Check}
          label={t('attendance.status.confirmed')}
        />
      )}
      {editFlags.map(flag => (
        <Chip key={flag} label={describeFlag(t, flag, checkIn)} />
      ))}
      {isVerifiedOnSite(checkIn) &&
        (isPresent || warnings.length + editFlags.length === 0) && (
          <Chip
            tone="success"
            icon={MapPin}
            label={t(
              isPresent
                ? 'attendance.status.onSite'
                : 'attendance.status.verified',
            )}
          />
        )}
      {warnings.map(label => (
        <Chip
          key={label}
          tone={isConfirmed ? 'neutral' : 'warning'}
          icon={TriangleAlert}
          label={label}
        />
      ))}
      {latenessMs === 0 && (
        <Chip
          tone="success"
          icon={Clock}
          label={t('attendance.status.onTime')}
        />
      )}
      {!!latenessMs && (
        <Chip
          tone="warning"
          icon={Clock}
          label={t('attendance.status.late', {
            duration: formatDuration(t, latenessMs),
          })}
        />
      )}
      {checkIn.isQueued && <Chip label={t('attendance.status.queued')} />}
    </Row>
  );
}
