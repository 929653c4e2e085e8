import type { TFunction } from 'i18next';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ChipProps } from '../../components/indicators/Chip';
import type { Submission } from '../../types/rows';
import { formatDistance, type LocationFlag } from '../../utils/distance';

const LOCATION_FLAGS: LocationFlag[] = [
  'noLocation',
  'outsideFence',
  'lowAccuracy',
  'mockLocation',
];

export function listFlagFacts(
  t: TFunction,
  { flags, distanceM, accuracyM }: Submission,
): ChipProps[] {
  return flags.map(flag => ({
    label: t(`review.flags.${flag}`, {
      distance: formatDistance(t, distanceM ?? 0),
      accuracy: formatDistance(t, accuracyM ?? 0),
    }),
    tone: 'warning',
    icon: TriangleAlert,
  }));
}

/** Returns the flags, then each check that passed. A wrong clock proves nothing about lateness. */
export function listFacts(t: TFunction, submission: Submission): ChipProps[] {
  const { flags, distanceM, capturedAt, taskDueAt } = submission;
  const facts = listFlagFacts(t, submission);
  if (!LOCATION_FLAGS.some(flag => flags.includes(flag))) {
    const distance = formatDistance(t, distanceM ?? 0);
    const label = t('review.facts.onSiteWithDistance', { distance });
    facts.push({ label, tone: 'success', icon: MapPin });
  }
  if (!flags.includes('wrongClock')) {
    const isLate = Date.parse(capturedAt) > Date.parse(taskDueAt);
    facts.push({
      label: t(isLate ? 'review.facts.late' : 'review.facts.onTime'),
      tone: isLate ? 'warning' : 'success',
      icon: Clock,
    });
  }
  if (!flags.includes('noCheckIn')) {
    const label = t('review.facts.checkedIn');
    facts.push({ label, tone: 'success', icon: ShieldCheck });
  }
  return facts;
}
