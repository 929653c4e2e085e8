import type { MemberStore } from '../redux/store';
import type { Services } from '../services/services';

export interface SyncContext {
  services: Services;
  store: MemberStore;
  memberId: string;
  /** Aborted at sign-out, so that nothing of this member is sent with another's token. */
  signal: AbortSignal;
}

export function canSend({ store, signal }: SyncContext): boolean {
  return !signal.aborted && store.getState().connection.isConnected;
}
