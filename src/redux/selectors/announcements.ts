import type { RootState } from '../store';

export function selectUnreadAnnouncementCount(_state: RootState): number {
  return 0;
}
