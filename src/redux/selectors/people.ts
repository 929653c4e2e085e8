import type { RootState } from '../store';
import { selectCheckInsByMember } from './attendance';
import { selectActiveMembers } from './members';
import { selectDraftCount, selectQueueItems } from './sync';

export function selectActiveMemberCount(state: RootState): number {
  return selectActiveMembers(state).length;
}

export function selectIsCheckedIn(state: RootState, memberId: string): boolean {
  return selectCheckInsByMember(state)(memberId).some(
    checkIn => !checkIn.outAt,
  );
}

/** Queued actions and drafts: what a sign-out leaves on the phone. */
export function selectUnsentWorkCount(state: RootState): number {
  return selectQueueItems(state).length + selectDraftCount(state);
}
