import { selectHasRole } from '../redux/selectors/identity';
import { useStoreSelector } from './store';
import { useIsReadOnly } from './useIsReadOnly';

/** True for a Manager or the Owner while the company is not read-only. */
export function useCanManage(): boolean {
  const isManager = useStoreSelector(state => selectHasRole(state, 'manager'));
  return !useIsReadOnly() && isManager;
}
