import type { JSX, ReactNode } from 'react';
import { Stack } from '../../components/layout/Stack';
import { List } from '../../components/lists/List';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { useSyncRefresh } from '../../hooks/useSyncRefresh';
import { selectSiteStatuses } from '../../redux/selectors/attendance';
import { SiteCard } from './SiteCard';
import { SiteFigures } from './SiteFigures';

export interface LiveSitesSegmentProps {
  header: ReactNode;
}

export function LiveSitesSegment({
  header,
}: LiveSitesSegmentProps): JSX.Element {
  const nowMs = useNow();
  const statuses = useStoreSelector(state => selectSiteStatuses(state, nowMs));
  return (
    <List
      data={statuses}
      keyExtractor={status => status.site.id}
      renderItem={({ item }) => <SiteCard status={item} />}
      {...useSyncRefresh()}
      ListHeaderComponent={
        <Stack gap="sm">
          {header}
          <SiteFigures statuses={statuses} />
        </Stack>
      }
    />
  );
}
