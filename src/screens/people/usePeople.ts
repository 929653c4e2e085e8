import { useEffect, useEffectEvent } from 'react';
import { useStoreSelector } from '../../hooks/store';
import { useServerQuery, type ServerQuery } from '../../hooks/useServerQuery';
import { selectActiveMemberCount } from '../../redux/selectors/people';
import type { Schemas } from '../../types/rows';

/** Emails, invites and seat use. They are read again when someone joins or leaves. */
export function usePeople(): ServerQuery<Schemas['PeopleResponse']> {
  const query = useServerQuery('/people', {});
  const activeMemberCount = useStoreSelector(selectActiveMemberCount);
  const refetch = useEffectEvent(query.refetch);
  useEffect(() => refetch(), [activeMemberCount]);
  return query;
}
