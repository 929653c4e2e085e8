import { selectCompany } from '../redux/selectors/identity';
import { useStoreSelector } from './store';
import { useNow } from './useNow';

/** True once the subscription has expired, offline too. Hide every write behind it. */
export function useIsReadOnly(): boolean {
  const { expiresAt } = useStoreSelector(selectCompany);
  return useNow() >= Date.parse(expiresAt);
}
