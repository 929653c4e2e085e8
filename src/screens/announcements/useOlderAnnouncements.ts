import { useState } from 'react';
import { useServerQuery, type ServerQuery } from '../../hooks/useServerQuery';
import {
  ANNOUNCEMENT_PAGE_SIZE,
  type Announcement,
} from '../../redux/selectors/announcements';

export interface OlderAnnouncements {
  /** The request for the page after the last announcement, once the list has reached it. */
  query: ServerQuery<unknown> | null;
  loadNextPage: () => void;
}

/** A page's rows enter the cache, and so `announcements`. */
export function useOlderAnnouncements(
  announcements: Announcement[],
): OlderAnnouncements {
  const [requestedId, setRequestedId] = useState<string>();
  const oldestId =
    announcements.length >= ANNOUNCEMENT_PAGE_SIZE
      ? announcements.at(-1)?.id
      : undefined;
  const beforeId = requestedId === oldestId ? oldestId : undefined;
  const query = useServerQuery(
    '/announcements',
    beforeId ? { query: { beforeId } } : null,
  );
  return {
    query: beforeId ? query : null,
    loadNextPage: () => setRequestedId(oldestId),
  };
}
