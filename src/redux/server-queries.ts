import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Api } from '../services/api/api';
import type { PathOf } from '../services/api/api-types';
import type { Services } from '../services/services';
import type { ErrorCode } from '../types/queue';
import type { Changes } from '../types/rows';
import { toCodedError } from '../utils/errors';
import { rowsFetched } from './reducers/cache';

export type ServerCall = (api: Api) => Promise<unknown>;

export interface QueryError {
  code: ErrorCode;
}

export interface QueryArguments {
  path: PathOf<'get'>;
  request: object;
}

/** Invalidated on reconnection, after a snapshot and after this phone's own writes. */
export const SERVER_TAG = 'server';

const callServer: BaseQueryFn<ServerCall, unknown, QueryError> = async (
  call,
  { extra },
) => {
  try {
    return { data: await call((extra as { services: Services }).services.api) };
  } catch (error) {
    return { error: { code: toCodedError(error).code } };
  }
};

function buildGetCall({ path, request }: QueryArguments): ServerCall {
  // `useServerQuery` has already checked `request` against `path`.
  return api => api.request('get', path, request as never);
}

/** Reads of what the cache does not hold. Paged lists add endpoints with `injectEndpoints`. */
export const serverQueries = createApi({
  reducerPath: 'serverQueries',
  baseQuery: callServer,
  tagTypes: [SERVER_TAG],
  endpoints: build => ({
    getResource: build.query<unknown, QueryArguments>({
      query: buildGetCall,
      providesTags: [SERVER_TAG],
      async onQueryStarted(_arguments, { dispatch, queryFulfilled }) {
        const result = await queryFulfilled.catch(() => null);
        const { changes } = (result?.data ?? {}) as { changes?: Changes };
        if (changes) {
          dispatch(rowsFetched(changes));
        }
      },
    }),
  }),
});

export const serverQueriesInvalidated = serverQueries.util.invalidateTags([
  SERVER_TAG,
]);
