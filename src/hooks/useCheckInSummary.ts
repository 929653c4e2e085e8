import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import {
  selectCheckInSites,
  selectOpenCheckIn,
} from '../redux/selectors/attendance';
import { selectCompany, selectHasRole } from '../redux/selectors/identity';
import { formatTime } from '../utils/dates';
import { useStoreSelector } from './store';
import { useIsReadOnly } from './useIsReadOnly';
import { useRow } from './useRow';

export interface CheckInSummary {
  isCheckedIn: boolean;
  subtitle: string;
  subtitleAction?: { label: string; onPress: () => void };
}

/** The member's check-in state, for the header and the tab bar's disc. */
export function useCheckInSummary(): CheckInSummary {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const company = useStoreSelector(selectCompany);
  const checkIn = useStoreSelector(selectOpenCheckIn);
  const site = useRow('sites', checkIn?.siteId);
  const hasSites = useStoreSelector(selectCheckInSites).length > 0;
  const isReadOnly = useIsReadOnly();
  // Managers and the Owner have no Check-in tab.
  const isManager = useStoreSelector(state => selectHasRole(state, 'manager'));
  const buildAction = (label: string) =>
    isManager
      ? { label, onPress: () => navigation.navigate('SiteCheckIn') }
      : undefined;

  if (checkIn) {
    const time = formatTime(checkIn.inAt, (site ?? company).timeZone);
    return {
      isCheckedIn: true,
      subtitle:
        site && !isManager
          ? t('checkIn.header.inAtSite', { time, site: site.name })
          : t('checkIn.header.in', { time }),
      subtitleAction: buildAction(t('checkIn.header.checkOut')),
    };
  }
  if (!hasSites || isReadOnly) {
    return { isCheckedIn: false, subtitle: company.name };
  }
  return {
    isCheckedIn: false,
    subtitle: t('checkIn.header.out'),
    subtitleAction: buildAction(t('checkIn.header.checkIn')),
  };
}
