/** A hint without content: the app syncs, and builds the notification from the synced rows. */
export interface PushMessage {
  topic: 'announcement:new' | 'submission:reviewed';
  ids: string[];
}

export interface PushService {
  /** Starts delivery for the signed-in member. */
  registerDevice(): Promise<void>;
  /** Returns the unsubscribe function. */
  onMessage(listener: (message: PushMessage) => void): () => void;
}
