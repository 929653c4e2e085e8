import { cacheCleared, pullCompleted } from '../redux/reducers/cache';
import { connectionChanged } from '../redux/reducers/connection';
import { syncCompleted } from '../redux/reducers/last-sync';
import { serverQueriesInvalidated } from '../redux/server-queries';
import { retryItems } from '../redux/thunks/queue';
import { createNetworkError } from '../services/api/http-errors';
import type { ErrorCode } from '../types/queue';
import type { Changes } from '../types/rows';
import { CodedError, toCodedError } from '../utils/errors';
import type { SyncContext } from './context';

interface PullResult {
  pages: Changes[];
  cursor: string;
  isSnapshot: boolean;
}

async function fetchPages({
  services,
  store,
  signal,
}: SyncContext): Promise<PullResult> {
  const result: PullResult = {
    pages: [],
    cursor: store.getState().cache.cursor,
    isSnapshot: false,
  };
  for (let hasMore = true; hasMore;) {
    const page = await services.api.request(
      'get',
      '/sync/pull',
      { query: { since: result.cursor } },
      signal,
    );
    if (typeof page.cursor !== 'string') {
      throw createNetworkError('The pull response has no cursor');
    }
    result.pages = page.startsSnapshot
      ? [page.changes]
      : [...result.pages, page.changes];
    result.isSnapshot ||= page.startsSnapshot;
    result.cursor = page.cursor;
    hasMore = page.hasMore;
  }
  return result;
}

/** Returns the errors whose cause this successful pull shows to be gone. */
function listResolvedErrors(
  result: PullResult,
  previousError: ErrorCode | null,
): ErrorCode[] {
  const hasCompanyChanged = result.pages.some(page => page.companies);
  return [
    ...(previousError ? [previousError] : []),
    ...(hasCompanyChanged ? (['subscription_expired'] as const) : []),
  ];
}

/** Resolves with whether the cache now reflects everything that the server had applied. */
export async function pullChanges(context: SyncContext): Promise<boolean> {
  const { store } = context;
  const outcome = await fetchPages(context).catch(toCodedError);
  if (context.signal.aborted) {
    return false;
  }
  if (outcome instanceof CodedError) {
    store.dispatch(connectionChanged({ pullError: outcome.code }));
    const isDeactivated = outcome.code === 'member_deactivated';
    if (isDeactivated) {
      store.dispatch(cacheCleared());
    }
    return isDeactivated;
  }

  const previousError = store.getState().connection.pullError;
  store.dispatch(pullCompleted(outcome));
  if (outcome.isSnapshot) {
    // A delta can wait for the throttled write, but without this there may be no cache at all.
    await store.saveCache().catch(context.services.crashReports.recordError);
  }
  store.dispatch(syncCompleted(Date.now()));
  store.dispatch(connectionChanged({ pullError: null }));
  if (previousError || outcome.isSnapshot) {
    store.dispatch(serverQueriesInvalidated);
  }
  const resolvedErrors = listResolvedErrors(outcome, previousError);
  await store.dispatch(
    retryItems(item => resolvedErrors.some(code => code === item.lastError)),
  );
  return true;
}
