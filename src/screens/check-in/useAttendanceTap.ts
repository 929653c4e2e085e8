import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/feedback/useToast';
import { useStoreDispatch } from '../../hooks/store';
import { useAction, type Action } from '../../hooks/useAction';
import {
  checkInAtSite,
  checkOutOfSite,
  type LocationSource,
} from '../../redux/thunks/attendance';
import type { Site } from '../../types/rows';
import { formatTime } from '../../utils/dates';

/** Check in and Check out share a button, so the second tap of a double tap would undo the first. */
const DOUBLE_TAP_TIMEOUT_MS = 600;

export type AttendanceTap =
  { site: Site } | { checkInId: string; siteName: string };

export function useAttendanceTap(
  source: LocationSource,
  timeZone: string,
  onLocationDenied: () => void,
): Action<[AttendanceTap]> {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const { showToast } = useToast();

  return useAction(async (tap: AttendanceTap) => {
    const time = formatTime(Date.now(), timeZone);
    const { locationResult } = await dispatch(
      'site' in tap
        ? checkInAtSite(tap.site, source)
        : checkOutOfSite(tap.checkInId, tap.siteName, source),
    );
    showToast({
      message: t('site' in tap ? 'checkIn.checkedIn' : 'checkIn.checkedOut', {
        time,
      }),
      placement: 'top',
    });
    void locationResult.then(
      ({ status }) => status === 'denied' && onLocationDenied(),
    );
    await new Promise<void>(resolve =>
      setTimeout(resolve, DOUBLE_TAP_TIMEOUT_MS),
    );
  });
}
