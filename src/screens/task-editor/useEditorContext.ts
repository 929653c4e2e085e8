import { useState } from 'react';
import { useStore } from 'react-redux';
import { selectSiteTimeZone } from '../../redux/selectors/identity';
import { selectSiteMembers } from '../../redux/selectors/members';
import { selectActiveSites } from '../../redux/selectors/sites';
import type { RootState } from '../../redux/store';
import {
  getDefaultMemberId,
  getDefaultSiteId,
  getRepeatValues,
  type EditorContext,
  type EditTarget,
  type ScheduleValues,
} from './schedule-form';

interface Prefill {
  siteId?: string;
  memberId?: string;
}

/** Read once, so that a pull during the edit cannot make a field look changed. */
export function useEditorContext<TValues, TTarget extends EditTarget>(
  target: TTarget,
  prefill: Prefill,
  buildValues: (
    values: Omit<ScheduleValues, 'date'>,
    timeZone: string,
  ) => TValues,
): EditorContext<TValues, TTarget> {
  const store = useStore<RootState>();
  const [context] = useState(() => {
    const state = store.getState();
    const row = target.occurrence ?? target.series ?? prefill;
    const siteId = row.siteId ?? getDefaultSiteId(selectActiveSites(state));
    const siteMembers = siteId ? selectSiteMembers(state, siteId) : [];
    const memberId =
      ('assigneeId' in row ? row.assigneeId : row.memberId) ??
      getDefaultMemberId(siteMembers);
    const isAvailable = siteMembers.some(member => member.id === memberId);
    const values = {
      siteId,
      memberId: isAvailable ? memberId : '',
      ...getRepeatValues(target.series),
    };
    const getTimeZone = (id: string) =>
      selectSiteTimeZone(store.getState(), id);
    return {
      target,
      getTimeZone,
      initialValues: buildValues(values, getTimeZone(siteId)),
    };
  });
  return context;
}
