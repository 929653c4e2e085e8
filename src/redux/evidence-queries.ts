import type { Schemas } from '../types/rows';
import type { EvidenceFilter } from '../utils/evidence-filter';
import { SERVER_TAG, serverQueries } from './server-queries';

export const evidenceQueries = serverQueries.injectEndpoints({
  endpoints: build => ({
    listEvidence: build.infiniteQuery<
      Schemas['EvidencePage'],
      EvidenceFilter,
      string | null
    >({
      query:
        ({ queryArg, pageParam }) =>
        api =>
          api.request('get', '/evidence', {
            query: { ...queryArg, cursor: pageParam },
          }),
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      providesTags: [SERVER_TAG],
    }),
  }),
});
