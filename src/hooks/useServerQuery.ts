import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { translateError } from '../i18n/errors';
import { serverQueries, type QueryError } from '../redux/server-queries';
import type { PathOf, RequestOf, ResponseOf } from '../services/api/api-types';

export interface ServerQuery<TData> {
  /** The last answer for these arguments. It stays when a later request fails. */
  data: TData | undefined;
  isFetching: boolean;
  isOffline: boolean;
  errorMessage: string | undefined;
  refetch: () => void;
}

/**
 * Reads a GET route while the screen is focused; pass null to skip. Rows under a
 * response's `changes` also enter the cache, where the table selectors find them.
 */
export function useServerQuery<TPath extends PathOf<'get'>>(
  path: TPath,
  request: RequestOf<'get', TPath> | null,
): ServerQuery<ResponseOf<'get', TPath>> {
  const { t } = useTranslation();
  const { getResource } = serverQueries.endpoints;
  const queryArguments = request ? { path, request } : skipToken;
  const isActive = useIsFocused() && request !== null;
  const { refetch } = getResource.useQuerySubscription(queryArguments, {
    skip: !isActive,
    refetchOnMountOrArgChange: true,
  });
  const { currentData, isFetching, isError, error } =
    getResource.useQueryState(queryArguments);
  const errorCode = isError ? (error as QueryError).code : undefined;

  return {
    data: currentData as ResponseOf<'get', TPath> | undefined,
    isFetching,
    isOffline: errorCode === 'network',
    errorMessage: errorCode && translateError(t, errorCode),
    refetch() {
      if (isActive) {
        void refetch();
      }
    },
  };
}
