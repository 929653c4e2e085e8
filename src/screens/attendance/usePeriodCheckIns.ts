import { useMemo } from 'react';
import { useStoreSelector } from '../../hooks/store';
import { useServerQuery, type ServerQuery } from '../../hooks/useServerQuery';
import { selectCheckInsByMember } from '../../redux/selectors/attendance';
import { selectCompany } from '../../redux/selectors/identity';
import { selectRows, selectTable } from '../../redux/selectors/tables';
import type { CheckIn } from '../../utils/attendance';
import {
  createSitePeriodFilter,
  getQueryRange,
  type CalendarPeriod,
} from '../../utils/calendar-period';
import { sortBy } from '../../utils/collections';

export function useSitePeriodFilter(
  period: CalendarPeriod,
): (siteId: string, instant: string) => boolean {
  const sites = useStoreSelector(state => selectTable(state, 'sites'));
  const company = useStoreSelector(selectCompany);
  const { unit, startDate } = period;
  return useMemo(
    () =>
      createSitePeriodFilter(
        { unit, startDate },
        siteId => (sites[siteId] ?? company).timeZone,
      ),
    [unit, startDate, sites, company],
  );
}

export interface PeriodCheckIns {
  /** Newest first. Until `query` has data, only those that the phone already holds. */
  checkIns: CheckIn[];
  query: ServerQuery<unknown>;
}

/** Without `memberId`, the whole team's. */
export function usePeriodCheckIns(
  period: CalendarPeriod,
  memberId?: string,
): PeriodCheckIns {
  const query = useServerQuery('/check-ins', {
    query: { ...getQueryRange(period), memberId },
  });
  const isInPeriod = useSitePeriodFilter(period);
  const rows = useStoreSelector(state =>
    memberId
      ? selectCheckInsByMember(state)(memberId)
      : selectRows(state, 'checkIns'),
  );
  const checkIns = useMemo(
    () =>
      sortBy(
        rows.filter(row => isInPeriod(row.siteId, row.inAt)),
        row => -Date.parse(row.inAt),
      ),
    [rows, isInPeriod],
  );
  return { checkIns, query };
}
