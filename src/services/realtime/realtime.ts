export const SERVER_EVENTS = [
  'submission:new',
  'submission:reviewed',
  'announcement:new',
  'checkin:flag',
  'sync:changed',
] as const;

/** `connect` follows every connection, because events may have been missed before it. */
export type RealtimeEventName = (typeof SERVER_EVENTS)[number] | 'connect';

export interface RealtimeService {
  /** Does nothing while the socket is connected or is reconnecting by itself. */
  connect(): void;
  disconnect(): void;
  /** Returns the unsubscribe function. */
  onEvent(
    listener: (name: RealtimeEventName, ids: string[]) => void,
  ): () => void;
}
