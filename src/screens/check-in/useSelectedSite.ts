import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useStoreSelector } from '../../hooks/store';
import { useNow } from '../../hooks/useNow';
import { useRow } from '../../hooks/useRow';
import { selectCheckInSites } from '../../redux/selectors/attendance';
import { selectOwnShifts } from '../../redux/selectors/schedules';
import type { Coordinates } from '../../services/views/views';
import type { Site } from '../../types/rows';
import type { CheckIn } from '../../utils/attendance';
import { suggestCheckInSite } from '../../utils/check-in-site';

export interface SelectedSite {
  siteId: string;
  site: Site | undefined;
  chooseSite: (siteId: string) => void;
}

/** The member's own choice, else the site of `openCheckIn`, else the suggested one. */
export function useSelectedSite(
  openCheckIn: CheckIn | undefined,
  position: Coordinates | null,
): SelectedSite {
  const nowMs = useNow();
  const sites = useStoreSelector(selectCheckInSites);
  const ownShifts = useStoreSelector(selectOwnShifts);
  const [chosenId, setChosenId] = useState<string>();
  // A tab stays mounted, and yesterday's choice must not hide today's suggestion.
  useFocusEffect(useCallback(() => setChosenId(undefined), []));

  const siteId =
    sites.find(site => site.id === chosenId)?.id ??
    openCheckIn?.siteId ??
    suggestCheckInSite(sites, ownShifts, position, nowMs)?.id ??
    '';
  return { siteId, site: useRow('sites', siteId), chooseSite: setChosenId };
}
