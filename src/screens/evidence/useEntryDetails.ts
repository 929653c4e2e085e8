import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRow';
import { selectSiteTimeZone } from '../../redux/selectors/identity';
import type { Submission } from '../../types/rows';
import { formatDateTime, formatTime } from '../../utils/dates';
import { getLocalDate } from '../../utils/wall-clock';
import type { EvidenceEntry } from './evidence-entry';

export interface EntryDetails {
  /** The cached row if there is one, since it holds later and unsent decisions. */
  submission: Submission;
  memberName: string;
  siteName: string;
  timeZone: string;
  /** "21:40" on the site's current day, and "12 Jan · 21:40" on any other. */
  formatRecentTime: (instant: string) => string;
}

export function useEntryTimeZone(entry: EvidenceEntry | undefined): string {
  return useStoreSelector(
    state => entry?.timeZone ?? selectSiteTimeZone(state, entry?.siteId ?? ''),
  );
}

export function useEntryDetails(entry: EvidenceEntry): EntryDetails {
  const { t } = useTranslation();
  const site = useRow('sites', entry.siteId);
  const timeZone = useEntryTimeZone(entry);
  const nowMs = useNow();

  return {
    submission: useRow('submissions', entry.id) ?? entry,
    memberName: useRow('members', entry.memberId)?.name ?? '',
    siteName: site?.name ?? entry.siteName ?? t('tasks.formerSite'),
    timeZone,
    formatRecentTime: instant =>
      getLocalDate(instant, timeZone) === getLocalDate(nowMs, timeZone)
        ? formatTime(instant, timeZone)
        : formatDateTime(instant, timeZone),
  };
}
