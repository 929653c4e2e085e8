import { serverQueriesInvalidated } from '../redux/server-queries';
import type { Api } from '../services/api/api';
import { useMemberRuntime, useServices } from './contexts';
import { useStoreDispatch } from './store';
import { useAction, type Action } from './useAction';

/** An online change to people or the account. It stays pending until the screens show its result. */
export function useAccountAction<TArguments extends unknown[]>(
  perform: (api: Api, ...values: TArguments) => Promise<unknown>,
): Action<TArguments> {
  const { api } = useServices();
  const { engine } = useMemberRuntime();
  const dispatch = useStoreDispatch();
  return useAction(async (...values: TArguments) => {
    await perform(api, ...values);
    dispatch(serverQueriesInvalidated);
    await engine.syncNow();
  });
}
