import type { TFunction } from 'i18next';
import Archive from 'lucide-react-native/icons/archive';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ChipProps } from '../../components/indicators/Chip';
import { describeFlag, describeOutFlags } from '../../i18n/attendance';
import type { Site } from '../../types/rows';
import {
  listWarningFlags,
  WARNING_FLAGS,
  type CheckIn,
} from '../../utils/attendance';
import { DAY_MS, formatTime } from '../../utils/dates';
import { formatDistance } from '../../utils/distance';
import type { SiteStatus } from '../../utils/site-status';

/** "40 Wharf Road · 100 m" */
export function describeSiteLocation(t: TFunction, site: Site): string {
  return [site.addressText, formatDistance(t, site.radiusM)]
    .filter(Boolean)
    .join(' · ');
}

function describeWorstFlag(
  t: TFunction,
  checkIns: CheckIn[],
  nowMs: number,
): string {
  for (const flag of WARNING_FLAGS) {
    const checkIn = checkIns.find(row =>
      listWarningFlags(row, nowMs).includes(flag),
    );
    if (checkIn) {
      return flag === 'outsideFence'
        ? t('sites.status.outsideFence')
        : describeFlag(t, flag, checkIn);
    }
  }
  return checkIns.flatMap(checkIn => describeOutFlags(t, checkIn))[0] ?? '';
}

/** Names the worst thing about a site. The conditions are in the order of `SiteCondition`. */
export function buildStatusChip(
  t: TFunction,
  status: SiteStatus,
  nowMs: number,
): ChipProps {
  const {
    site,
    absences: [absence],
    flaggedCheckIns,
    openCheckIns,
    overdueCount,
    nextShift,
  } = status;
  if (site.archived) {
    return {
      tone: 'neutral',
      icon: Archive,
      label: t('sites.status.archived'),
    };
  }
  if (absence) {
    const hasEnded = Date.parse(absence.shift.endsAt) <= nowMs;
    const time = formatTime(absence.shift.startsAt, site.timeZone);
    return {
      tone: 'danger',
      icon: Clock,
      label: t(hasEnded ? 'sites.status.missed' : 'sites.status.waiting', {
        time,
      }),
    };
  }
  if (flaggedCheckIns.length > 0) {
    return {
      tone: 'warning',
      icon: TriangleAlert,
      label: describeWorstFlag(t, flaggedCheckIns, nowMs),
    };
  }
  if (overdueCount > 0) {
    return {
      tone: 'warning',
      icon: Clock,
      label: t('sites.status.overdue', { count: overdueCount }),
    };
  }
  if (openCheckIns.length > 0) {
    return {
      tone: 'success',
      icon: Check,
      label: t('sites.status.everyoneOnSite'),
    };
  }
  if (nextShift && Date.parse(nextShift.startsAt) < nowMs + DAY_MS) {
    const time = formatTime(nextShift.startsAt, site.timeZone);
    return {
      tone: 'neutral',
      icon: Clock,
      label: t('sites.status.nextShift', { time }),
    };
  }
  return { tone: 'neutral', label: t('sites.status.idle') };
}
