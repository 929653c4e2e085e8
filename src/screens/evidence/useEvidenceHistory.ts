import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '../../hooks/store';
import { translateError } from '../../i18n/errors';
import { evidenceQueries } from '../../redux/evidence-queries';
import { selectCachedEvidence } from '../../redux/selectors/evidence';
import { selectIsOffline } from '../../redux/selectors/sync';
import type { QueryError } from '../../redux/server-queries';
import type { EvidenceFilter } from '../../utils/evidence-filter';
import type { EvidenceEntry } from './evidence-entry';

export interface EvidenceHistory {
  /** Undefined until the first page arrives. Offline, the cache stands in for that page. */
  entries: EvidenceEntry[] | undefined;
  isOffline: boolean;
  errorMessage: string | undefined;
  hasNextPage: boolean;
  isRefreshing: boolean;
  loadNextPage: () => void;
  refetch: () => void;
}

export function useEvidenceHistory(filter: EvidenceFilter): EvidenceHistory {
  const { t } = useTranslation();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const [endReachedEntryId, setEndReachedEntryId] = useState<string>();
  const query = evidenceQueries.useListEvidenceInfiniteQuery(filter, {
    refetchOnMountOrArgChange: true,
  });
  const errorCode = query.isError
    ? (query.error as QueryError).code
    : undefined;
  const isOffline =
    useStoreSelector(selectIsOffline) || errorCode === 'network';
  const serverEntries = useMemo(
    () => query.currentData?.pages.flatMap(page => page.entries),
    [query.currentData],
  );
  const cachedEntries = useStoreSelector(state =>
    isOffline && !serverEntries
      ? selectCachedEvidence(state, filter)
      : undefined,
  );

  const lastEntryId = serverEntries?.at(-1)?.id;
  const hasNextPage = serverEntries !== undefined && query.hasNextPage;

  // The list reports its end once, and a page cannot be requested while another request runs.
  const { fetchNextPage, isFetching, isError } = query;
  useEffect(() => {
    if (
      endReachedEntryId === lastEntryId &&
      hasNextPage &&
      !isFetching &&
      !isError
    ) {
      void fetchNextPage();
    }
  }, [
    endReachedEntryId,
    lastEntryId,
    hasNextPage,
    isFetching,
    isError,
    fetchNextPage,
  ]);

  async function refetch(): Promise<void> {
    setIsRefreshing(true);
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    entries: serverEntries ?? cachedEntries,
    isOffline,
    errorMessage: errorCode && translateError(t, errorCode),
    hasNextPage,
    isRefreshing,
    loadNextPage: () => setEndReachedEntryId(lastEntryId),
    refetch,
  };
}
